import type { ReadingSeries, SampleDetail } from '../readings';
import {
  datesBetween,
  localDateOf,
  shiftDays,
  spanOfDates,
  type Instant,
  type LocalDate,
  type Span,
  type Zone,
} from '../time';

export const sumOf = (values: readonly number[]): number =>
  values.reduce((sum, value) => sum + value, 0);

/** How many of the sorted `times` lie before `instant`. */
export function countBefore(times: readonly Instant[], instant: Instant): number {
  let [low, high] = [0, times.length];
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (times[middle]! < instant) low = middle + 1;
    else high = middle;
  }
  return low;
}

const sliceOf = (series: ReadingSeries, start: number, end: number): ReadingSeries => ({
  type: series.type,
  times: series.times.slice(start, end),
  values: series.values.slice(start, end),
  details: series.details.slice(start, end),
});

export const samplesWithin = (series: ReadingSeries, { from, to }: Span): ReadingSeries =>
  sliceOf(series, countBefore(series.times, from), countBefore(series.times, to));

/** One series for each key, in order of first appearance. Samples without a key are left out. */
export function groupSamples<Key>(
  series: ReadingSeries,
  keyOf: (at: Instant, detail: SampleDetail) => Key | null | undefined,
): Map<Key, ReadingSeries> {
  const { times, values, details } = series;
  const groups = new Map<Key, ReadingSeries>();
  // A sensor's samples come in long runs of one key, so the work is done a run at a time.
  for (let start = 0, end = 0; start < times.length; start = end) {
    const key = keyOf(times[start]!, details[start]!);
    do end++;
    while (end < times.length && keyOf(times[end]!, details[end]!) === key);
    if (key == null) continue;
    const group = groups.get(key);
    if (!group) groups.set(key, sliceOf(series, start, end));
    for (let index = start; group && index < end; index++) {
      group.times.push(times[index]!);
      group.values.push(values[index]!);
      group.details.push(details[index]!);
    }
  }
  return groups;
}

/** The days that have samples, oldest first. */
export function samplesByDate(series: ReadingSeries, zone: Zone): [LocalDate, ReadingSeries][] {
  const [first, last] = [series.times[0], series.times.at(-1)];
  if (first === undefined || last === undefined) return [];
  // A flight west repeats part of a date, which then lies in the span of the date beside it.
  return datesBetween(
    shiftDays(localDateOf(first, zone), -1),
    shiftDays(localDateOf(last, zone), 1),
  )
    .map((date): [LocalDate, ReadingSeries] => [
      date,
      samplesWithin(series, spanOfDates(date, date, zone)),
    ])
    .filter(([, samples]) => samples.times.length > 0);
}

/** The value that a `share` of the sorted values lie below, between neighbours where need be. */
export function quantileOf(sorted: ArrayLike<number>, share: number): number {
  const place = (sorted.length - 1) * share;
  const [below, above] = [sorted[Math.floor(place)]!, sorted[Math.ceil(place)]!];
  return below + (above - below) * (place % 1);
}
