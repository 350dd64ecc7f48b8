import type { Instant, TriageDigest } from '@daykeel/domain';
import { Injectable } from '@nestjs/common';
import pLimit from 'p-limit';
import { DataSource } from 'typeorm';
import { Clock } from '../common/clock';
import { asLines, lines } from '../database/columns';
import { Jobs } from '../jobs/jobs';
import { DigestBuilder } from './digest-builder';

const BATCH = 50;

/** PostgreSQL reads for some batches while another is worked out, and connections remain for syncs. */
const BATCHES_AT_ONCE = 3;

/** Raise it when a digest's shape or rules change, so that the kept ones are rebuilt. */
const EDITION = 2;

/** Changes whenever the patient's records do. */
const VERSION = `concat('${EDITION}:', counter.seq, ':', counter.mark, ':', counter.first_zone)`;

/** The active links, each with its patient's counter and their digest, if that is still good at $1. */
const LINKS_WITH_DIGESTS = `care_links link JOIN users patient ON patient.id = patient_id AND active
  LEFT JOIN change_counters counter USING (patient_id)
  LEFT JOIN triage_digests kept ON kept.patient_id = link.patient_id
    AND kept.version = ${VERSION} AND kept.valid @> $1::bigint`;

/** SQL over `link`, `patient` and `counter`. The first of `values` is $2. */
interface LinkSelection {
  columns: string;
  where: string;
  values?: unknown[];
}

interface Versioned {
  patientId: string;
  version: string;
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
    clock: Clock,
    jobs: Jobs,
  ) {
    jobs.every('renew-digests', '* * * * *', () => this.renewAll(clock.now()));
  }

  /**
   * What `read` makes of each selected link and its patient's digest, in no order. Digests are
   * unpacked one at a time: holding thousands costs more in garbage collection than reading them.
   */
  async map<Link extends { patientId: string }, Result>(
    { columns, where, values = [] }: LinkSelection,
    now: Instant,
    read: (link: Link, digest: TriageDigest) => Result,
  ): Promise<Result[]> {
    const links = await this.database.query<(Link & Versioned & { digest: string | null })[]>(
      `SELECT link.patient_id AS "patientId", digest::text, ${columns},
              CASE WHEN digest IS NULL THEN ${VERSION} END AS version
       FROM ${LINKS_WITH_DIGESTS} WHERE ${where}`,
      [now, ...values],
    );
    const results: Result[] = [];
    for (const link of links) if (link.digest) results.push(read(link, JSON.parse(link.digest)));
    const stale = links.filter(link => !link.digest);
    await this.renew(stale, now, (link, digest) => results.push(read(link, digest)));
    return results;
  }

  /** Rebuilds what is out of date before anyone asks for it. */
  async renewAll(now: Instant) {
    const stale = await this.database.query<Versioned[]>(
      `SELECT DISTINCT link.patient_id AS "patientId", ${VERSION} AS version
       FROM ${LINKS_WITH_DIGESTS} WHERE digest IS NULL`,
      [now],
    );
    await this.renew(stale, now);
  }

  /** Each version was read before the records, so a change in between only causes another rebuild. */
  private async renew<Row extends Versioned>(
    rows: Row[],
    now: Instant,
    onBuilt?: (row: Row, digest: TriageDigest) => void,
  ) {
    const inTurn = pLimit(BATCHES_AT_ONCE);
    const renewBatch = async (batch: Row[]) => {
      const patientIds = batch.map(row => row.patientId);
      const digests = await this.builder.build(patientIds, now);
      batch.forEach((row, index) => onBuilt?.(row, digests[index]!));
      return this.keep(batch, digests, now);
    };
    await Promise.all(
      Array.from({ length: Math.ceil(rows.length / BATCH) }, (_, index) =>
        inTurn(renewBatch, rows.slice(index * BATCH, (index + 1) * BATCH)),
      ),
    );
  }

  /** Digests travel as lines, which need no escaping. A cache need not wait for the disk. */
  private keep(rows: Versioned[], digests: TriageDigest[], now: Instant) {
    return this.database.query(
      `INSERT INTO triage_digests
       SELECT id, version, int8range($1, expires_at), digest::json
       FROM unnest($2::uuid[], $3::text[], $4::bigint[], ${lines('$5')})
              AS built (id, version, expires_at, digest)
         JOIN users USING (id), set_config('synchronous_commit', 'off', true)
       ORDER BY id FOR KEY SHARE OF users
       ON CONFLICT (patient_id) DO UPDATE
         SET version = excluded.version, valid = excluded.valid, digest = excluded.digest`,
      [
        now,
        rows.map(row => row.patientId),
        rows.map(row => row.version),
        digests.map(digest => digest.expiresAt),
        asLines(digests, digest => JSON.stringify(digest)),
      ],
    );
  }
}
