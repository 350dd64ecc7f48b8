import type { Instant, TriageDigest } from '@daykeel/domain';
import { Injectable } from '@nestjs/common';
import pLimit from 'p-limit';
import { DataSource } from 'typeorm';
import { DigestBuilder } from './digest-builder';

const BATCH = 50;

/** PostgreSQL reads for some batches while another is worked out, and connections remain for syncs. */
const BATCHES_AT_ONCE = 3;

/** Changes whenever the patient's records do. */
const VERSION = `concat(counter.seq, ':', counter.mark, ':', counter.first_zone)`;

/** Joins each `patient_id` to its digest, if that is still good at $1. */
const WITH_GOOD_DIGEST = `
  LEFT JOIN change_counters counter USING (patient_id)
  LEFT JOIN triage_digests kept ON kept.patient_id = wanted.patient_id
    AND kept.version = ${VERSION} AND kept.valid @> $1::bigint`;

interface Row {
  id: string;
  version: string;
  digest: TriageDigest | null;
}

/**
 * A cache of each linked patient's digest, so that a roster reads one small row for each. A digest
 * that is out of date is never used, and the table may be emptied at any time.
 */
@Injectable()
export class TriageDigests {
  constructor(
    private readonly database: DataSource,
    private readonly builder: DigestBuilder,
  ) {}

  async of(patientIds: string[], now: Instant): Promise<Map<string, TriageDigest>> {
    const rows = await this.database.query<Row[]>(
      `SELECT wanted.patient_id AS id, ${VERSION} AS version, digest
       FROM unnest($2::uuid[]) wanted (patient_id) ${WITH_GOOD_DIGEST}`,
      [now, [...new Set(patientIds)]],
    );
    await this.fill(
      rows.filter(row => !row.digest),
      now,
    );
    return new Map(rows.map(({ id, digest }) => [id, digest!]));
  }

  /** Rebuilds what is out of date before anyone asks for it. */
  async renewAll(now: Instant) {
    const stale = await this.database.query<Row[]>(
      `SELECT wanted.patient_id AS id, ${VERSION} AS version, digest
       FROM (SELECT DISTINCT patient_id FROM care_links WHERE active) wanted ${WITH_GOOD_DIGEST}
       WHERE digest IS NULL`,
      [now],
    );
    await this.fill(stale, now);
  }

  private async fill(rows: Row[], now: Instant) {
    const inTurn = pLimit(BATCHES_AT_ONCE);
    const batches = Array.from({ length: Math.ceil(rows.length / BATCH) }, (_, index) =>
      rows.slice(index * BATCH, (index + 1) * BATCH),
    );
    await Promise.all(batches.map(batch => inTurn(() => this.fillBatch(batch, now))));
  }

  /** Each version was read before the records, so a change in between only causes another rebuild. */
  private async fillBatch(batch: Row[], now: Instant) {
    const patientIds = batch.map(row => row.id);
    const digests = await this.builder.build(patientIds, now);
    batch.forEach((row, index) => (row.digest = digests[index]!));
    await this.database.query(
      `INSERT INTO triage_digests
       SELECT id, version, int8range($2, (digest ->> 'expiresAt')::bigint), digest
       FROM json_to_recordset($1) built (id uuid, version text, digest json) JOIN users USING (id)
       ORDER BY id FOR KEY SHARE OF users
       ON CONFLICT (patient_id) DO UPDATE
         SET version = excluded.version, valid = excluded.valid, digest = excluded.digest`,
      [JSON.stringify(batch), now],
    );
  }
}
