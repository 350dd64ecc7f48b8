import type { MigrationInterface, QueryRunner } from 'typeorm';

export class CareLinks1790000000110 implements MigrationInterface {
  async up(runner: QueryRunner) {
    await runner.query(`
      CREATE TABLE link_codes (
        patient_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
        code text NOT NULL UNIQUE,
        expires_at timestamptz NOT NULL,
        used boolean NOT NULL
      );
      CREATE TABLE care_links (
        id uuid PRIMARY KEY,
        patient_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
        member_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
        created_at timestamptz NOT NULL,
        active boolean NOT NULL DEFAULT true,
        last_viewed_at timestamptz,
        dose_alerts_wanted boolean NOT NULL DEFAULT false,
        dose_alerts_allowed boolean NOT NULL DEFAULT true,
        dose_alerts_since timestamptz,
        reviewed_concerns jsonb
      );
      CREATE UNIQUE INDEX care_links_one_active ON care_links (member_id, patient_id) WHERE active;
      CREATE INDEX care_links_patient ON care_links (patient_id);
      CREATE INDEX care_links_member ON care_links (member_id)`);
  }

  async down(runner: QueryRunner) {
    await runner.query('DROP TABLE care_links, link_codes');
  }
}
