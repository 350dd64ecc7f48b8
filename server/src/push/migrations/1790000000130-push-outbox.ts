import type { MigrationInterface, QueryRunner } from 'typeorm';

export class PushOutbox1790000000130 implements MigrationInterface {
  async up(runner: QueryRunner) {
    await runner.query(`
      CREATE TABLE push_outbox (
        session_id uuid NOT NULL REFERENCES sessions ON DELETE CASCADE,
        message_id uuid NOT NULL,
        payload jsonb NOT NULL,
        created_at timestamptz NOT NULL,
        PRIMARY KEY (session_id, message_id)
      )`);
  }

  async down(runner: QueryRunner) {
    await runner.query('DROP TABLE push_outbox');
  }
}
