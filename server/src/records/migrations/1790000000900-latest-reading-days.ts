import type { MigrationInterface, QueryRunner } from 'typeorm';

export class LatestReadingDays1790000000900 implements MigrationInterface {
  async up(runner: QueryRunner) {
    // The roster finds a patient's latest days with one search, and not one for each type.
    await runner.query('CREATE INDEX reading_days_by_day ON reading_days (patient_id, day)');
  }

  async down(runner: QueryRunner) {
    await runner.query('DROP INDEX reading_days_by_day');
  }
}
