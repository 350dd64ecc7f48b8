import type { MigrationInterface, QueryRunner } from 'typeorm';

export class Records1790000000004 implements MigrationInterface {
  async up(runner: QueryRunner) {
    await runner.query(`
      CREATE TABLE change_counters (
        patient_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
        seq bigint NOT NULL DEFAULT 0,
        mark integer NOT NULL DEFAULT 0,
        first_zone text,
        device_zones jsonb NOT NULL DEFAULT '[]',
        has_clamps boolean NOT NULL DEFAULT false,
        last_sync_at timestamptz
      ) WITH (fillfactor = 70);

      CREATE TABLE past_marks (
        patient_id uuid REFERENCES change_counters ON DELETE CASCADE,
        seq bigint,
        mark integer NOT NULL,
        passed_at timestamptz NOT NULL,
        PRIMARY KEY (patient_id, seq)
      );

      -- No foreign key, which would be checked once for each sample of an import. Writers hold the
      -- counter's row instead, and deleting an account deletes these rows under the same lock.
      CREATE TABLE records (
        patient_id uuid NOT NULL,
        id uuid NOT NULL,
        device uuid,
        alias uuid,
        seq bigint NOT NULL,
        at bigint NOT NULL,
        dose_taken_at bigint,
        value1 double precision,
        value2 double precision,
        restored boolean NOT NULL,
        entity text COLLATE "C" NOT NULL,
        kind text COLLATE "C",
        detail text COLLATE "C",
        photo_uri text,
        history text,
        body text NOT NULL
      );
      -- Each is partial, so that only the queries it is meant for can use it. For a patient whom its
      -- statistics do not know yet, the planner would take any, and an import would be quadratic.
      CREATE UNIQUE INDEX records_by_id ON records (patient_id, id, entity) WHERE id IS NOT NULL;
      CREATE INDEX records_by_seq ON records (patient_id, seq) WHERE seq IS NOT NULL;
      CREATE INDEX records_by_time ON records (patient_id, kind, at, id) WHERE kind IS NOT NULL;
      CREATE INDEX records_by_alias ON records (patient_id, alias) WHERE alias IS NOT NULL;
      CREATE INDEX records_by_photo ON records (patient_id, photo_uri) WHERE photo_uri IS NOT NULL;
      CREATE INDEX doses_by_taking ON records (patient_id, dose_taken_at)
        WHERE dose_taken_at IS NOT NULL;
      CREATE INDEX ranges_by_setter ON records ((body::jsonb ->> 'setBy'))
        WHERE kind = 'safe_range';

      CREATE TABLE reading_days (
        patient_id uuid REFERENCES change_counters ON DELETE CASCADE,
        type text COLLATE "C",
        day integer,
        samples text NOT NULL,
        details text NOT NULL,
        PRIMARY KEY (patient_id, type, day)
      ) WITH (toast_tuple_target = 8160)`);
  }

  async down(runner: QueryRunner) {
    await runner.query('DROP TABLE reading_days, records, past_marks, change_counters');
  }
}
