import {
  DAY,
  dosesIn,
  effectiveRanges,
  instantOfBound,
  plannedUntil,
  READING_TYPES,
  type Dose,
  type ExportQuery,
  type Instant,
  type Reading,
  type Schedule,
  type Span,
} from '@daykeel/domain';
import { Injectable } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { Clock } from '../../common/clock';
import { NoteEntity, toNote } from '../../notes/note.entity';
import { ALL_TIME, ReadingQueries } from '../../records/reading-queries';
import { RecordQueries } from '../../records/record-queries';

const READINGS_A_PAGE = 2000;
const DOSE_STRIDE = 30 * DAY;

/** A patient's records for an export. What grows with time comes a page at a time, oldest first. */
@Injectable()
export class RecordPages {
  constructor(
    private readonly database: DataSource,
    private readonly clock: Clock,
    private readonly records: RecordQueries,
    private readonly readings: ReadingQueries,
  ) {}

  async open(patientId: string, { from, to }: ExportQuery) {
    const [zone, ranges, medicines, schedules, goals] = await Promise.all([
      this.records.zoneOf(patientId),
      this.records.listedOf('safe_range', patientId).then(effectiveRanges),
      this.records.listedOf('medicine', patientId),
      this.records.listedOf('schedule', patientId),
      this.records.listedOf('goal', patientId),
    ]);
    const now = this.clock.now();
    const span = {
      from: from ? instantOfBound(from, 'from', zone) : ALL_TIME.from,
      to: to ? instantOfBound(to, 'to', zone) : ALL_TIME.to,
    };
    return {
      now,
      zone,
      ranges,
      medicines,
      schedules,
      goals,
      readings: () => this.readingPages(patientId, span),
      doses: () => this.dosePages(patientId, schedules, span, now),
      notes: () => this.notes(patientId, span),
    };
  }

  private async *readingPages(patientId: string, span: Span): AsyncGenerator<Reading[]> {
    const request = { types: READING_TYPES, span, limit: READINGS_A_PAGE };
    let page: Reading[] = [];
    do {
      const rows = await this.readings.page(patientId, { ...request, after: page.at(-1) });
      yield (page = rows.map(({ body }) => JSON.parse(body)));
    } while (page.length === READINGS_A_PAGE);
  }

  /** The doses and tasks that were taken, skipped or missed. */
  private async *dosePages(
    patientId: string,
    schedules: readonly Schedule[],
    span: Span,
    now: Instant,
  ): AsyncGenerator<Dose[]> {
    const [{ at: firstAnswer }] = await this.database.query<[{ at: Instant | null }]>(
      `SELECT min(at) AS at FROM records WHERE patient_id = $1 AND kind = 'occurrence'`,
      [patientId],
    );
    const starts = schedules.map(({ revisions, updatedAt }) =>
      Date.parse(revisions?.[0]?.from ?? updatedAt),
    );
    const start = Math.max(span.from, Math.min(firstAnswer ?? now, ...starts) - DAY);
    const end = Math.min(span.to, plannedUntil(now));
    for (let from = start; from < end; from += DOSE_STRIDE) {
      const stride = { from, to: Math.min(from + DOSE_STRIDE, end) };
      const doses = dosesIn(await this.records.doseSourceOf(patientId, stride), stride, now);
      yield doses.filter(({ status }) => status !== 'pending');
    }
  }

  private async notes(patientId: string, { from, to }: Span) {
    const notes = await this.database.manager.find(NoteEntity, {
      where: { patientId },
      relations: { patient: true, author: true },
      order: { sentAt: 'ASC' },
    });
    return notes
      .filter(({ sentAt }) => sentAt.getTime() >= from && sentAt.getTime() < to)
      .map(toNote);
  }
}

export type OpenRecord = Awaited<ReturnType<RecordPages['open']>>;
