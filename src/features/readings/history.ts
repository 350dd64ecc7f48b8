import {
  isEnteredByHand,
  localDateOf,
  spanOfDates,
  type Instant,
  type LocalDate,
  type Measurement,
  type ReadingSeries,
  type ReadingType,
  type SampleDetail,
} from '@daykeel/domain';
import type { PatientRecords } from '../../services/records/patient-records';

export type HistorySource = Pick<PatientRecords, 'latestReadings' | 'series' | 'zone'>;

export interface HistoryDay {
  date: LocalDate;
  loose: SampleRow[];
  bundles: ReadingSeries[];
}

export interface SampleRow {
  kind: 'sample';
  key: string;
  takenAt: Instant;
  reading: Measurement & SampleDetail;
}

/** A day's many watch or sensor samples of one type, as one row that opens. */
export interface BundleRow {
  kind: 'bundle';
  key: string;
  series: ReadingSeries;
  open: boolean;
}

export type HistoryRow =
  | { kind: 'day'; key: string; date: LocalDate }
  | ((SampleRow | BundleRow) & { first: boolean; last: boolean });

/** More samples of one type than this in a day would bury what the patient typed. */
const MOST_LOOSE_SAMPLES = 8;

/**
 * Reads the days that have readings, newest first from `lastDate`. Each day is read once, and only
 * when it is asked for, so the cost does not depend on how long the history is.
 */
export function historyReader(
  source: HistorySource,
  types: readonly ReadingType[],
  lastDate?: LocalDate,
): (count: number) => HistoryDay[] {
  const zone = source.zone();
  const days: HistoryDay[] = [];
  let before = lastDate ? spanOfDates(lastDate, lastDate, zone).to : undefined;

  return count => {
    while (days.length < count) {
      const newest = types.flatMap(type => source.latestReadings(type, 1, before));
      if (newest.length === 0) break;
      const latest = Math.max(...newest.map(({ takenAt }) => Date.parse(takenAt)));
      const date = localDateOf(latest, zone);
      // After a flight west, a date can come round twice; these spans still meet end to end.
      const span = { from: Math.min(latest, spanOfDates(date, date, zone).from), to: latest + 1 };
      days.push(
        sortDay(
          date,
          newest.map(({ type }) => source.series(type, span)),
        ),
      );
      before = span.from;
    }
    return days.slice(0, count);
  };
}

/** How many of the newest days it takes to have `rowCount` rows, or else all that there are. */
export function daysToFill(readDays: (count: number) => HistoryDay[], rowCount: number): number {
  for (let count = 1; ; count++) {
    const days = readDays(count);
    if (days.length < count || historyRows(days, new Set()).length >= rowCount) return count;
  }
}

const isPersonal = ({ source, note }: SampleDetail) => isEnteredByHand(source) || Boolean(note);

function samplesWhere(series: ReadingSeries, keep: (detail: SampleDetail) => boolean) {
  const kept = (_: unknown, index: number) => keep(series.details[index]!);
  return {
    type: series.type,
    times: series.times.filter(kept),
    values: series.values.filter(kept),
    details: series.details.filter(keep),
  };
}

const sampleRows = ({ type, times, values, details }: ReadingSeries): SampleRow[] =>
  details.map((detail, index) => ({
    kind: 'sample',
    key: detail.id ?? `${type}/${times[index]}/${index}`,
    takenAt: times[index]!,
    reading: { ...detail, type, value1: values[index]! },
  }));

function sortDay(date: LocalDate, series: ReadingSeries[]): HistoryDay {
  const day: HistoryDay = { date, loose: [], bundles: [] };
  for (const all of series) {
    const automatic = samplesWhere(all, detail => !isPersonal(detail));
    const many = automatic.times.length > MOST_LOOSE_SAMPLES;
    day.loose = day.loose.concat(sampleRows(many ? samplesWhere(all, isPersonal) : all));
    if (many) day.bundles.push(automatic);
  }
  day.loose.sort((a, b) => b.takenAt - a.takenAt);
  return day;
}

const rowsOfDay = ({ date, loose, bundles }: HistoryDay, opened: ReadonlySet<string>) => [
  ...loose,
  ...bundles.flatMap((series): (SampleRow | BundleRow)[] => {
    const key = `${date}/${series.type}`;
    const open = opened.has(key);
    return [{ kind: 'bundle', key, series, open }, ...(open ? sampleRows(series).reverse() : [])];
  }),
];

/** The list's rows: each day's heading, its readings newest first, and then its bundles. */
export const historyRows = (days: readonly HistoryDay[], opened: ReadonlySet<string>) =>
  days.flatMap((day): HistoryRow[] => [
    { kind: 'day', key: day.date, date: day.date },
    ...rowsOfDay(day, opened).map((row, index, rows) => ({
      ...row,
      first: index === 0,
      last: index === rows.length - 1,
    })),
  ]);
