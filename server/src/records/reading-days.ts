import {
  DAY,
  READING_TYPES,
  withoutEchoes,
  type LedgerEntry,
  type ReadingSeries,
  type ReadingType,
  type SampleDetail,
  type Span,
} from '@daykeel/domain';
import type { EntityManager } from 'typeorm';

/**
 * One UTC day of one type of reading, kept in step with the records so that a month of sensor data
 * is read as 31 rows. `samples` alternates milliseconds into the day and values. `details` has a
 * line of JSON for each sample; a line that is empty or missing repeats the one before.
 */
export interface ReadingDay {
  day: number;
  samples: string;
  details: string;
}

export const utcDayOf = (instant: number) => Math.floor(instant / DAY);

/** Packs again each day that holds, or held, one of these entries. */
export async function repackDays(
  manager: EntityManager,
  patientId: string,
  entries: readonly LedgerEntry[],
) {
  const touched = new Map<string, { type: string; takenAt: string }>();
  for (const { record } of entries) {
    if ('takenAt' in record) touched.set(record.type + record.takenAt.slice(0, 10), record);
  }
  if (touched.size === 0) return;

  const days = [...touched.values()];
  await manager.query(
    `WITH packed AS (
       SELECT type, day, samples, details
       FROM unnest($2::text[], $3::bigint[]) AS touched (type, day), LATERAL (
         SELECT string_agg(concat(at - day * ${DAY}, ',', value1), ',') AS samples,
                rtrim(string_agg(coalesce(new_detail, ''), chr(10)), chr(10)) AS details
         FROM (SELECT at, value1, nullif(detail, lag(detail) OVER (ORDER BY at, id)) AS new_detail
               FROM records
               WHERE patient_id = $1 AND kind = type
                 AND at >= day * ${DAY} AND at < (day + 1) * ${DAY}
               ORDER BY at, id) readings
       ) whole_day
     ), emptied AS (
       DELETE FROM reading_days old USING packed
       WHERE patient_id = $1 AND old.type = packed.type AND old.day = packed.day
         AND packed.samples IS NULL
     )
     INSERT INTO reading_days SELECT $1, * FROM packed WHERE samples IS NOT NULL
     ON CONFLICT (patient_id, type, day)
       DO UPDATE SET samples = excluded.samples, details = excluded.details`,
    [patientId, days.map(({ type }) => type), days.map(day => utcDayOf(Date.parse(day.takenAt)))],
  );
}

/** Adds the day's samples that lie in the span. Equal details become one object, through `shared`. */
export function appendDay(
  series: ReadingSeries,
  { day, samples, details }: ReadingDay,
  span: Span,
  shared: Map<string, SampleDetail>,
) {
  const numbers: number[] = JSON.parse(`[${samples}]`);
  const lines = details.split('\n');
  let detail: SampleDetail | undefined;
  for (let i = 0; 2 * i < numbers.length; i++) {
    const line = lines[i];
    if (line) {
      if (!shared.has(line)) shared.set(line, JSON.parse(line));
      detail = shared.get(line);
    }
    const time = day * DAY + numbers[2 * i]!;
    if (time < span.from || time >= span.to) continue;
    series.times.push(time);
    series.values.push(numbers[2 * i + 1]!);
    series.details.push(detail!);
  }
}

/** The time of the last sample in a row of `reading_days`. */
export const LAST_SAMPLE_AT = `day::bigint * ${DAY} + (('[' || samples || ']')::json ->> -2)::bigint`;

/** Joins rows of `reading_days` into one text, which is far cheaper to receive. JSON has no tabs. */
export const JOINED_DAYS = `coalesce(
  string_agg(concat_ws(chr(9), type, day, samples, details), chr(9)), '')`;

/** A series for each type among days that were joined oldest first. */
export function seriesInJoinedDays(joined: string, span: Span, shared: Map<string, SampleDetail>) {
  const cells = joined.split('\t');
  const byType: Partial<Record<ReadingType, ReadingSeries>> = {};
  for (let i = 0; i + 3 < cells.length; i += 4) {
    const type = READING_TYPES.find(known => known === cells[i])!;
    const day = { day: Number(cells[i + 1]), samples: cells[i + 2]!, details: cells[i + 3]! };
    appendDay((byType[type] ??= { type, times: [], values: [], details: [] }), day, span, shared);
  }
  return READING_TYPES.filter(type => byType[type]).map(type => withoutEchoes(byType[type]!));
}
