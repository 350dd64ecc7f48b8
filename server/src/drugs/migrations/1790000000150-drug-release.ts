import type { MigrationInterface, QueryRunner } from 'typeorm';

export class DrugRelease1790000000150 implements MigrationInterface {
  async up(runner: QueryRunner) {
    await runner.query(`
      CREATE TABLE drug_releases (
        id integer GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
        products jsonb NOT NULL
      )
    `);
  }

  async down(runner: QueryRunner) {
    await runner.query('DROP TABLE drug_releases');
  }
}
