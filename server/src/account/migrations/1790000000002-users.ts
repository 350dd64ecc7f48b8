import type { MigrationInterface, QueryRunner } from 'typeorm';

export class Users1790000000002 implements MigrationInterface {
  async up(runner: QueryRunner) {
    await runner.query(`
      CREATE TABLE users (
        id uuid PRIMARY KEY,
        role text NOT NULL CHECK (role IN ('patient', 'doctor', 'caregiver')),
        display_name text NOT NULL,
        email text NOT NULL UNIQUE,
        language text NOT NULL,
        glucose_unit text NOT NULL,
        weight_unit text NOT NULL,
        temperature_unit text NOT NULL,
        password_hash text,
        created_at timestamptz NOT NULL
      )`);
  }

  async down(runner: QueryRunner) {
    await runner.query('DROP TABLE users');
  }
}
