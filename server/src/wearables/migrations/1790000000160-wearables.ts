import type { MigrationInterface, QueryRunner } from 'typeorm';

export class Wearables1790000000160 implements MigrationInterface {
  async up(runner: QueryRunner) {
    await runner.query(`
      CREATE TABLE gateway_users (
        patient_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
        id uuid NOT NULL UNIQUE,
        next_poll_at timestamptz NOT NULL,
        failures integer NOT NULL
      );
      CREATE TABLE wearable_links (
        patient_id uuid REFERENCES gateway_users ON DELETE CASCADE,
        provider text,
        name text NOT NULL,
        types text[] NOT NULL,
        status text NOT NULL,
        begun_at timestamptz NOT NULL,
        last_sync_at timestamptz,
        history_read_at timestamptz,
        invalid integer NOT NULL DEFAULT 0,
        PRIMARY KEY (patient_id, provider)
      )`);
  }

  async down(runner: QueryRunner) {
    await runner.query('DROP TABLE wearable_links, gateway_users');
  }
}
