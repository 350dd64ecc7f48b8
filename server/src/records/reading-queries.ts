import {
  withoutEchoes,
  type Reading,
  type ReadingSeries,
  type ReadingSource,
  type ReadingType,
  type SampleDetail,
  type Span,
} from '@daykeel/domain';
import { Injectable } from '@nestjs/common';
import { DataSource, type EntityManager } from 'typeorm';
import { firstInIndexOrder } from '../database/index-order';
import { appendDay, utcDayOf, type ReadingDay } from './reading-days';

/** A reading as its JSON text, with the values that its flag depends on. */
export interface ReadingRow extends Pick<Reading, 'type' | 'value1' | 'value2'> {
  body: string;
}

export interface PageRequest {
  types: readonly ReadingType[];
  span: Span;
  limit: number;
  /** The last reading of the page before. */
  after?: Pick<Reading, 'id' | 'takenAt'>;
}

export interface ImportFilter {
  source: ReadingSource;
  externalIdPrefix?: string;
}

export const ALL_TIME: Span = { from: Number.MIN_SAFE_INTEGER, to: Number.MAX_SAFE_INTEGER };

@Injectable()
export class ReadingQueries {
  constructor(private readonly database: DataSource) {}

  /** Its details carry no ids. */
  async seriesOf(patientId: string, type: ReadingType, span: Span): Promise<ReadingSeries> {
    const days = await this.database.query<ReadingDay[]>(
      `SELECT day, samples, details FROM reading_days
       WHERE patient_id = $1 AND type = $2 AND day BETWEEN $3 AND $4 ORDER BY day`,
      [patientId, type, utcDayOf(span.from), utcDayOf(span.to - 1)],
    );
    const series: ReadingSeries = { type, times: [], values: [], details: [] };
    const shared = new Map<string, SampleDetail>();
    for (const day of days) appendDay(series, day, span, shared);
    return withoutEchoes(series);
  }

  /** Newest first. */
  async latest(patientId: string, type: ReadingType, limit: number): Promise<Reading[]> {
    const rows = await this.database.query<{ body: string }[]>(
      `SELECT body FROM records WHERE patient_id = $1 AND kind = $2
       ORDER BY at DESC, id DESC ${firstInIndexOrder('$3')}`,
      [patientId, type, limit],
    );
    return rows.map(({ body }) => JSON.parse(body));
  }

  /** Oldest first. */
  page(patientId: string, { types, span, limit, after }: PageRequest): Promise<ReadingRow[]> {
    const from = after ? Math.max(span.from, Date.parse(after.takenAt)) : span.from;
    // With a branch for each type, PostgreSQL merges their index scans and sorts nothing.
    const branches = types.map(
      (_, i) => `(SELECT at, id, kind, body, value1, value2 FROM records
        WHERE patient_id = $1 AND kind = $${6 + i} AND at >= $2 AND at < $3
          AND ($4::uuid IS NULL OR (at, id) > ($2, $4))
        ORDER BY at, id ${firstInIndexOrder('$5')})`,
    );
    return this.database.query(
      `SELECT body, kind AS type, value1, value2 FROM (${branches.join(' UNION ALL ')}) readings
       ORDER BY at, id ${firstInIndexOrder('$5')}`,
      [patientId, from, span.to, after?.id, limit, ...types],
    );
  }

  /** The ids of the readings that one connection brought. */
  async importedIds(manager: EntityManager, patientId: string, filter: ImportFilter) {
    const { source, externalIdPrefix } = filter;
    // Quotes within values are escaped, so these pieces of JSON can match only the fields themselves.
    const pieces = [
      JSON.stringify({ source }).slice(1, -1),
      JSON.stringify({ externalId: externalIdPrefix }).slice(1, -2),
    ];
    const rows = await manager.query<{ id: string }[]>(
      `SELECT id FROM records WHERE patient_id = $1 AND kind IS NOT NULL AND entity = 'reading'
         AND strpos(body, $2) > 0 AND strpos(body, $3) > 0
       ORDER BY kind, at`,
      [patientId, ...pieces],
    );
    return rows.map(({ id }) => id);
  }
}
