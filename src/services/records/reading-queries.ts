import {
  withoutEchoes,
  type Instant,
  type Reading,
  type ReadingSeries,
  type ReadingType,
  type SampleDetail,
  type Span,
} from '@daykeel/domain';
import { detailOf, isRemoved, toReading, type Sample } from './sample';
import { visitPoints } from './sample-codec';
import type { Shelves } from './shelves';

const oldestFirst = (a: Reading, b: Reading) =>
  a.takenAt === b.takenAt ? (a.id < b.id ? -1 : 1) : a.takenAt < b.takenAt ? -1 : 1;

const shows = (span: Span, time: Instant, state: Sample['state']) =>
  !isRemoved(state) && time >= span.from && time < span.to;

/** The last `limit` items of a run of days that comes latest day first. */
function lastOf<T>(latestDays: Iterable<readonly T[]>, limit: number): T[] {
  let items: T[] = [];
  for (const day of latestDays) {
    items = items.concat(day.slice(Math.max(0, day.length - (limit - items.length))));
    if (items.length >= limit) break;
  }
  return items;
}

/** Reads typed readings and packed samples as one. */
export function readingQueries({ readings, samples, patientId }: Shelves) {
  function* latestSampleDays(type: ReadingType, span: Span) {
    for (const bucket of samples.within(type, span).reverse()) {
      yield samples.read(bucket).filter(({ time, state }) => shows(span, time, state));
    }
  }

  const lastWithin = (type: ReadingType, span: Span, limit: number) =>
    lastOf(latestSampleDays(type, span), limit)
      .map((sample): Reading => toReading(sample, patientId))
      .concat(lastOf(readings.latestDays(type, span), limit))
      .sort(oldestFirst);

  function series(type: ReadingType, span: Span): ReadingSeries {
    const result: ReadingSeries = { type, times: [], values: [], details: [] };
    const add = (time: Instant, value: number, detail: SampleDetail) => {
      result.times.push(time);
      result.values.push(value);
      result.details.push(detail);
    };

    const typed = readings.within(type, span);
    const typedTimes = typed.map(reading => Date.parse(reading.takenAt));
    let next = 0;
    const addTypedUpTo = (time: Instant) => {
      for (; next < typed.length && typedTimes[next]! <= time; next++) {
        add(typedTimes[next]!, typed[next]!.value1, typed[next]!);
      }
    };

    const details = new Map<string, SampleDetail>();
    for (const bucket of samples.within(type, span)) {
      const bytes = samples.bytesOf(bucket);
      if (!bytes) continue;
      visitPoints(bytes, (time, value, shape, state) => {
        if (!shows(span, time, state)) return;
        let detail = details.get(shape);
        if (!detail) details.set(shape, (detail = detailOf(shape)));
        addTypedUpTo(time);
        add(time, value, detail);
      });
    }
    addTypedUpTo(Infinity);
    return withoutEchoes(result);
  }

  return {
    series,
    readings: (type: ReadingType, span: Span) => lastWithin(type, span, Infinity),
    latestReadings: (type: ReadingType, limit: number, before: Instant = Infinity) =>
      lastWithin(type, { from: -Infinity, to: before }, limit).reverse().slice(0, limit),
  };
}
