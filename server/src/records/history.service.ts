import {
  DAY,
  dosesIn,
  effectiveRanges,
  flagOf,
  instantOfBound,
  isDateBound,
  limitsFor,
  namedZone,
  occurrenceOf,
  plannedUntil,
  READING_TYPES,
  readingsCursorAfter,
  type Dose,
  type OccurrencesQuery,
  type ReadingsQuery,
  type Span,
} from '@daykeel/domain';
import { Injectable } from '@nestjs/common';
import { Clock } from '../common/clock';
import { invalidField } from '../common/refusal';
import { ALL_TIME, ReadingQueries } from './reading-queries';
import { RecordQueries } from './record-queries';

const MAX_DAYS = 400;
const MAX_DOSES = 20_000;
const STRIDE = 7 * DAY;

@Injectable()
export class HistoryService {
  constructor(
    private readonly clock: Clock,
    private readonly records: RecordQueries,
    private readonly readings: ReadingQueries,
  ) {}

  /** `{items, nextCursor}`, joined from the stored JSON: parsing it would double the time. */
  async readingsJson(patientId: string, query: ReadingsQuery): Promise<string> {
    const { type, limit, cursor } = query;
    const span = await this.spanOf(patientId, query);
    const types = type ? [type] : READING_TYPES;
    const [rows, ranges] = await Promise.all([
      this.readings.page(patientId, { types, span, limit: limit + 1, after: cursor }),
      this.records.listedOf('safe_range', patientId).then(effectiveRanges),
    ]);

    const items = rows.slice(0, limit).map(row => {
      // Only the limits of steps depend on more than the row has.
      const flag = flagOf(
        row,
        limitsFor(row.type === 'steps' ? JSON.parse(row.body) : row, ranges),
      );
      return `${row.body.slice(0, -1)},"patientId":"${patientId}","flag":"${flag}"}`;
    });
    const last = rows.length > limit ? rows[limit - 1] : undefined;
    const nextCursor = last ? readingsCursorAfter(JSON.parse(last.body)) : null;
    return `{"items":[${items.join(',')}],"nextCursor":${JSON.stringify(nextCursor)}}`;
  }

  async occurrences(patientId: string, query: OccurrencesQuery) {
    const span = await this.spanOf(patientId, query);
    if (span.to - span.from > MAX_DAYS * DAY) {
      throw invalidField('to', `Ask for at most ${MAX_DAYS} days at a time`);
    }
    const source = await this.records.doseSourceOf(patientId, span);
    const now = this.clock.now();
    const end = Math.min(span.to, plannedUntil(now));

    let doses: Dose[] = [];
    for (let from = span.from; from < end; from += STRIDE) {
      doses = doses.concat(dosesIn(source, { from, to: Math.min(from + STRIDE, end) }, now));
      if (doses.length > MAX_DOSES) {
        throw invalidField('to', `These days hold over ${MAX_DOSES} doses. Ask for fewer days`);
      }
    }
    return doses.map(dose => ({ ...occurrenceOf(dose), patientId }));
  }

  private async spanOf(patientId: string, { from, to }: Partial<OccurrencesQuery>): Promise<Span> {
    const hasDates = isDateBound(from) || isDateBound(to);
    const zone = hasDates ? await this.records.zoneOf(patientId) : namedZone('UTC');
    const span = {
      from: from ? instantOfBound(from, 'from', zone) : ALL_TIME.from,
      to: to ? instantOfBound(to, 'to', zone) : ALL_TIME.to,
    };
    if (span.to < span.from) throw invalidField('to', 'The end is before the start');
    return span;
  }
}
