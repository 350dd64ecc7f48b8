import type { MigrationInterface, QueryRunner } from 'typeorm';

export class Sessions1790000000003 implements MigrationInterface {
  async up(runner: QueryRunner) {
    await runner.query(`
      CREATE TABLE sessions (
        id uuid PRIMARY KEY,
        user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
        token_hash bytea NOT NULL UNIQUE,
        device_name text,
        may_reset_password boolean NOT NULL,
        created_at timestamptz NOT NULL,
        last_seen_at timestamptz NOT NULL
      );
      CREATE INDEX ON sessions (user_id);

      CREATE TABLE deleted_account_tokens (token_hash bytea PRIMARY KEY);

      CREATE TABLE sign_in_codes (
        email_hash bytea PRIMARY KEY,
        code_hash bytea NOT NULL,
        wrong_tries integer NOT NULL,
        expires_at timestamptz NOT NULL
      )`);
  }

  async down(runner: QueryRunner) {
    await runner.query('DROP TABLE sign_in_codes, deleted_account_tokens, sessions');
  }
}
