import type { ReadingSeries, SampleDetail } from '../readings';
import {
  dateOfDayNumber,
  localDayOf,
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

export function samplesWithin(series: ReadingSeries, span: Span): ReadingSeries {
  const [start, end] = [countBefore(series.times, span.from), countBefore(series.times, span.to)];
  return {
    type: series.type,
    times: series.times.slice(start, end),
    values: series.values.slice(start, end),
    details: series.details.slice(start, end),
  };
}

/** Splits a series into one for each key, in the order that the keys first appear. */
export function groupSamples<Key>(
  { type, times, values, details }: ReadingSeries,
  keyOf: (at: Instant, detail: SampleDetail) => Key,
): Map<Key, ReadingSeries> {
  const groups = new Map<Key, ReadingSeries>();
  for (let index = 0; index < times.length; index++) {
    const key = keyOf(times[index]!, details[index]!);
    let group = groups.get(key);
    if (!group) groups.set(key, (group = { type, times: [], values: [], details: [] }));
    group.times.push(times[index]!);
    group.values.push(values[index]!);
    group.details.push(details[index]!);
  }
  return groups;
}

/** The days that have samples, oldest first. */
export const samplesByDate = (series: ReadingSeries, zone: Zone): [LocalDate, ReadingSeries][] =>
  [...groupSamples(series, at => localDayOf(at, zone))]
    .sort(([a], [b]) => a - b)
    .map(([day, samples]) => [dateOfDayNumber(day), samples]);

/** The value that a `share` of the sorted values lie below, between neighbours where need be. */
export function quantileOf(sorted: ArrayLike<number>, share: number): number {
  const place = (sorted.length - 1) * share;
  const [below, above] = [sorted[Math.floor(place)]!, sorted[Math.ceil(place)]!];
  return below + (above - below) * (place % 1);
}
