import type { MigrationInterface, QueryRunner } from 'typeorm';

export class TriageDigests1790000000140 implements MigrationInterface {
  async up(runner: QueryRunner) {
    await runner.query(`
      CREATE TABLE triage_digests (
        patient_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
        version text NOT NULL,
        valid int8range NOT NULL,
        digest json NOT NULL
      ) WITH (toast_tuple_target = 8160)`);
  }

  async down(runner: QueryRunner) {
    await runner.query('DROP TABLE triage_digests');
  }
}
