import type { MigrationInterface, QueryRunner } from 'typeorm';

export class Clamps1790000000005 implements MigrationInterface {
  async up(runner: QueryRunner) {
    await runner.query(`
      CREATE TABLE clamped_changes (
        patient_id uuid REFERENCES change_counters ON DELETE CASCADE,
        device uuid,
        change_id text,
        stamp timestamptz NOT NULL,
        PRIMARY KEY (patient_id, device, change_id)
      )`);
  }

  async down(runner: QueryRunner) {
    await runner.query('DROP TABLE clamped_changes');
  }
}
