import type { ReadingSeries, SampleDetail } from '../readings';
import {
  DAY,
  localDateOf,
  localMinuteOf,
  localTimeOf,
  MINUTE,
  timeOfMinute,
  type Instant,
  type LocalDate,
  type LocalTime,
  type Span,
  type Zone,
} from '../time';
import { quantileOf, sumOf } from './samples';
import type { DayTotal } from './steps';

/** One record, from going to bed until waking, with the minutes that no longer record covers. */
export interface SleepRecord extends Span, Pick<SampleDetail, 'id' | 'source' | 'note'> {
  minutes: number;
}

/** A night or a nap. */
export interface Sleep extends Span {
  minutes: number;
  nap: boolean;
  records: SleepRecord[];
}

/** The sleeps that ended on a date; `total` is in minutes. */
export interface SleepDay extends DayTotal {
  sleeps: Sleep[];
}

/** Lying awake for up to this long does not end the night. */
const LONGEST_WAKING = 90 * MINUTE;
const DAYTIME_NAP = { from: '09:00', until: '19:00', underMinutes: 180 };
const MINUTES_A_DAY = DAY / MINUTE;

const recordsOf = ({ times, values, details }: ReadingSeries): SleepRecord[] =>
  details.map(({ id, source, note, spanMinutes }, index) => ({
    from: times[index]! - Math.max(1, spanMinutes ?? values[index]!) * MINUTE,
    to: times[index]!,
    minutes: values[index]!,
    source,
    id,
    note,
  }));

/** Gathers spans that overlap, or lie within `slack` of each other, oldest first. */
function runsOf<T extends Span>(spans: readonly T[], slack: number) {
  const runs: (Span & { members: T[] })[] = [];
  for (const span of [...spans].sort((a, b) => a.from - b.from)) {
    const run = runs.at(-1);
    if (run && span.from <= run.to + slack) {
      run.to = Math.max(run.to, span.to);
      run.members.push(span);
    } else runs.push({ from: span.from, to: span.to, members: [span] });
  }
  return runs;
}

const lengthOf = ({ from, to }: Span) => to - from;
const overlapOf = (a: Span, b: Span) =>
  Math.max(0, Math.min(a.to, b.to) - Math.max(a.from, b.from));

/** The longest record counts in full; each other one for the part of it that is still uncovered. */
function countedOnce(records: SleepRecord[]): SleepRecord[] {
  const longestFirst = records.sort((a, b) => lengthOf(b) - lengthOf(a) || b.minutes - a.minutes);
  const counted: SleepRecord[] = [];
  let covered: Span[] = [];
  for (const record of longestFirst) {
    const share = 1 - sumOf(covered.map(span => overlapOf(span, record))) / lengthOf(record);
    if (share === 0) continue;
    counted.push({ ...record, minutes: Math.round(record.minutes * share) });
    covered = runsOf([...covered, record], 0);
  }
  return counted.sort((a, b) => a.from - b.from);
}

function dayOf(date: LocalDate, sleeps: Omit<Sleep, 'nap'>[], zone: Zone): SleepDay {
  const [night] = sleeps
    .filter(({ from, minutes }) => {
      const start = localTimeOf(from, zone);
      const daytime = start >= DAYTIME_NAP.from && start < DAYTIME_NAP.until;
      return !daytime || minutes >= DAYTIME_NAP.underMinutes;
    })
    .sort((a, b) => b.minutes - a.minutes);
  const records = sleeps.flatMap(sleep => sleep.records);
  const { to, id, note } = records[0]!;
  return {
    date,
    total: sumOf(sleeps.map(sleep => sleep.minutes)),
    sources: [...new Set(records.map(record => record.source))],
    ...(records.length === 1 && { only: { at: to, id, note } }),
    sleeps: sleeps.map(sleep => ({ ...sleep, nap: sleep !== night })),
  };
}

/** Each day's sleep, on the date of waking. Time that several records cover counts once. */
export function sleepByDay(series: ReadingSeries, zone: Zone): SleepDay[] {
  const days = new Map<LocalDate, Omit<Sleep, 'nap'>[]>();
  for (const { from, to, members } of runsOf(recordsOf(series), LONGEST_WAKING)) {
    const records = countedOnce(members);
    const minutes = sumOf(records.map(record => record.minutes));
    const date = localDateOf(to, zone);
    days.set(date, [...(days.get(date) ?? []), { from, to, minutes, records }]);
  }
  return [...days].map(([date, sleeps]) => dayOf(date, sleeps, zone));
}

/** The median on a clock face, where 23:50 and 00:10 are twenty minutes apart. */
function usualTime(instants: Instant[], zone: Zone): LocalTime {
  const minutes = instants.map(instant => localMinuteOf(instant, zone));
  const turn = (2 * Math.PI) / MINUTES_A_DAY;
  const pull = (axis: (angle: number) => number) => sumOf(minutes.map(m => axis(m * turn)));
  const farSide = Math.atan2(pull(Math.sin), pull(Math.cos)) / turn + MINUTES_A_DAY / 2;
  const unrolled = minutes.map(minute => (minute < farSide ? minute + MINUTES_A_DAY : minute));
  const median = quantileOf(Float64Array.from(unrolled).sort(), 0.5);
  return timeOfMinute(Math.round(median) % MINUTES_A_DAY);
}

export interface SleepTimes {
  bed: LocalTime;
  wake: LocalTime;
}

export function usualSleepTimes(days: readonly SleepDay[], zone: Zone): SleepTimes | null {
  const nights = days.flatMap(day => day.sleeps.filter(sleep => !sleep.nap));
  if (nights.length === 0) return null;
  const usual = (edge: keyof Span) =>
    usualTime(
      nights.map(night => night[edge]),
      zone,
    );
  return { bed: usual('from'), wake: usual('to') };
}
