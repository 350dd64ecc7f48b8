import type { MigrationInterface, QueryRunner } from 'typeorm';

export class Notes1790000000120 implements MigrationInterface {
  async up(runner: QueryRunner) {
    await runner.query(`
      CREATE TABLE notes (
        id uuid PRIMARY KEY,
        patient_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
        author_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
        kind text NOT NULL,
        title text NOT NULL,
        body text NOT NULL,
        sent_at timestamptz NOT NULL,
        read_at timestamptz
      );
      CREATE INDEX notes_received ON notes (patient_id, sent_at, id);
      CREATE INDEX notes_sent ON notes (author_id, sent_at, id)`);
  }

  async down(runner: QueryRunner) {
    await runner.query('DROP TABLE notes');
  }
}
