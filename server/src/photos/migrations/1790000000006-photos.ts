import type { MigrationInterface, QueryRunner } from 'typeorm';

export class Photos1790000000006 implements MigrationInterface {
  async up(runner: QueryRunner) {
    await runner.query(`
      CREATE TABLE photos (
        patient_id uuid REFERENCES users ON DELETE CASCADE,
        id uuid,
        jpeg bytea NOT NULL,
        last_used_at timestamptz NOT NULL,
        PRIMARY KEY (patient_id, id)
      );
      CREATE INDEX ON photos (last_used_at);
      ALTER TABLE photos ALTER jpeg SET STORAGE EXTERNAL`);
  }

  async down(runner: QueryRunner) {
    await runner.query('DROP TABLE photos');
  }
}
