import type { MigrationInterface, QueryRunner } from 'typeorm';

export class Imports1790000000170 implements MigrationInterface {
  async up(runner: QueryRunner) {
    await runner.query(`
      CREATE TABLE imports (
        patient_id uuid REFERENCES users ON DELETE CASCADE,
        id uuid,
        started_at timestamptz NOT NULL,
        progress real NOT NULL DEFAULT 0,
        added integer,
        types text[] NOT NULL DEFAULT '{}',
        PRIMARY KEY (patient_id, id)
      )`);
  }

  async down(runner: QueryRunner) {
    await runner.query('DROP TABLE imports');
  }
}
