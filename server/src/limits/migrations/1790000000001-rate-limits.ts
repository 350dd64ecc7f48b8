import type { MigrationInterface, QueryRunner } from 'typeorm';

export class RateLimits1790000000001 implements MigrationInterface {
  async up(runner: QueryRunner) {
    // Unlogged: counting a request waits for no disk, and a crash only resets the counts.
    await runner.query(`
      CREATE UNLOGGED TABLE rate_limits (
        key bytea PRIMARY KEY,
        hits integer NOT NULL,
        expires_at timestamptz NOT NULL
      )`);
  }

  async down(runner: QueryRunner) {
    await runner.query('DROP TABLE rate_limits');
  }
}
