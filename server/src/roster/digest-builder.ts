import {
  answerSpan,
  ATTENTION_WINDOW,
  CLOCK_LEEWAY,
  DEFAULT_RANGES,
  effectiveRanges,
  triageDigestOf,
  triageSpan,
  type Instant,
  type SampleDetail,
  type TriageDigest,
} from '@daykeel/domain';
import { Injectable } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { JOINED_DAYS, LAST_SAMPLE_AT, seriesInJoinedDays, utcDayOf } from '../records/reading-days';
import {
  doseSourceIn,
  listParameters,
  RECORD_LISTS,
  UNTIMED,
  type RecordLists,
} from '../records/record-lists';

/**
 * The days from $5 to $6 of each type that has a standard range ($7), or one that a member set.
 * Shown the kind itself, the planner may search the index of everyone's ranges for each patient.
 */
const JUDGED_DAYS = `(
  SELECT ${JOINED_DAYS} FROM (
    SELECT * FROM reading_days
    WHERE patient_id = patient AND day BETWEEN $5 AND $6 AND type = ANY ($7::text[] || ARRAY(
      SELECT body::json ->> 'type' FROM records
      WHERE patient_id = patient AND kind = (SELECT 'safe_range')))
    ORDER BY day) judged)`;

/** Of any type, however long before day $6. */
const LAST_READING_AT = `(
  SELECT max(${LAST_SAMPLE_AT}) FROM (
    SELECT day, samples FROM reading_days WHERE patient_id = patient AND day <= $6
    ORDER BY day DESC FETCH FIRST ROW WITH TIES) last_day)`;

/** Up to $8. Tasks do not count; their JSON is searched, which costs far less than parsing it. */
const LAST_DOSE_AT = `(
  SELECT dose_taken_at FROM records dose
  WHERE patient_id = patient AND dose_taken_at <= $8 AND NOT EXISTS (
    SELECT FROM records task WHERE patient_id = patient AND kind = 'schedule'
      AND strpos(coalesce(history, body), '"subjectType":"medicine"') = 0
      AND strpos(dose.body, '"scheduleId":"' || task.id) > 0 OFFSET 0)
  ORDER BY dose_taken_at DESC LIMIT 1)`;

interface Row {
  lists: string;
  days: string;
  lastActivityAt: Instant | null;
}

@Injectable()
export class DigestBuilder {
  constructor(private readonly database: DataSource) {}

  /** Makes each patient's digest from their records, in the order asked for. */
  async build(patientIds: string[], now: Instant): Promise<TriageDigest[]> {
    const span = triageSpan(now);
    const taken = { from: span.from, to: now + CLOCK_LEEWAY + 1 };
    const wanted = {
      medicine: UNTIMED,
      schedule: UNTIMED,
      zone_change: UNTIMED,
      safe_range: UNTIMED,
      occurrence: answerSpan({ ...span, from: now - ATTENTION_WINDOW }),
    };
    const rows = await this.database.query<Row[]>(
      `SELECT ${RECORD_LISTS} AS lists, ${JUDGED_DAYS} AS days,
              greatest(${LAST_READING_AT}, ${LAST_DOSE_AT}) AS "lastActivityAt"
       FROM unnest($1::uuid[]) WITH ORDINALITY asked (patient, place) ORDER BY place`,
      [
        patientIds,
        ...listParameters(wanted),
        utcDayOf(taken.from),
        utcDayOf(taken.to),
        Object.keys(DEFAULT_RANGES),
        taken.to,
      ],
    );
    const shared = new Map<string, SampleDetail>();
    return rows.map(row => {
      const lists: RecordLists<keyof typeof wanted> = JSON.parse(row.lists);
      return triageDigestOf(
        {
          doses: doseSourceIn(lists),
          ranges: effectiveRanges(lists.safe_range),
          series: seriesInJoinedDays(row.days, taken, shared),
          lastActivityAt: row.lastActivityAt,
        },
        now,
      );
    });
  }
}
