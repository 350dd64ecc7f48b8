import {
  CONNECTED_SOURCES,
  isDailyTotal,
  type Reading,
  type ReadingSeries,
  type ReadingSource,
  type ReadingType,
} from '../readings';
import { MINUTE } from '../time';

/** The ways in which a device's measurement arrives. Of its copies, the earliest route's counts. */
const ROUTES: readonly ReadingSource[] = [...CONNECTED_SOURCES, 'file'];

/** Some routes drop the seconds. */
const SAME_MOMENT = MINUTE;

/** How far a value can drift, in stored units, by being rounded in another unit on its way. */
const ROUNDING: Partial<Record<ReadingType, number>> = {
  glucose: 1,
  weight: 0.06,
  temperature: 0.06,
};

function hasSeveralRoutes({ details }: ReadingSeries): boolean {
  const first = details.find(({ source }) => ROUTES.includes(source))?.source;
  return details.some(({ source }) => source !== first && ROUTES.includes(source));
}

/** The places of the samples that only repeat another. */
function echoesIn(series: ReadingSeries): Set<number> {
  const { type, times, values, details } = series;
  const echoes = new Set<number>();
  const agree = (a: number, b: number) =>
    Math.abs(values[a]! - values[b]!) <= (ROUNDING[type] ?? 0) &&
    (details[a]!.value2 ?? null) === (details[b]!.value2 ?? null);

  // Within a connection, two apps or two makers can pass on the very same moment.
  for (let index = 1; index < times.length; index++) {
    for (let twin = index - 1; twin >= 0 && times[twin] === times[index]; twin--) {
      const { source } = details[index]!;
      if (!CONNECTED_SOURCES.includes(source) || echoes.has(index)) break;
      if (details[twin]!.source === source && agree(twin, index)) echoes.add(index);
    }
  }
  if (!hasSeveralRoutes(series)) return echoes;

  const routes = details.map(({ source }) => ROUTES.indexOf(source));
  for (let route = 1; route < ROUTES.length; route++) {
    const echoed = new Set<number>();
    const isOriginal = (at: number) =>
      routes[at]! >= 0 && routes[at]! < route && !echoes.has(at) && !echoed.has(at);
    let nearFrom = 0;
    times.forEach((time, index) => {
      if (routes[index] !== route) return;
      while (times[nearFrom]! <= time - SAME_MOMENT) nearFrom++;
      for (let near = nearFrom; near < times.length && times[near]! < time + SAME_MOMENT; near++) {
        if (!isOriginal(near) || !agree(near, index)) continue;
        echoed.add(near);
        echoes.add(index);
        return;
      }
    });
  }
  return echoes;
}

/** The series with each measurement once, however many routes delivered it. */
export function withoutEchoes(series: ReadingSeries): ReadingSeries {
  const { type, times, values, details } = series;
  // Steps and sleep cover stretches of time, and their totals have overlap rules of their own.
  const echoes = !isDailyTotal(type) && echoesIn(series);
  if (!echoes || echoes.size === 0) return series;
  const counts = (_: unknown, index: number) => !echoes.has(index);
  return {
    type,
    times: times.filter(counts),
    values: values.filter(counts),
    details: details.filter(counts),
  };
}

/** The same for readings of one type that come newest first. */
export function latestWithoutEchoes(type: ReadingType, readings: readonly Reading[]): Reading[] {
  const details = [...readings].reverse();
  const times = details.map(({ takenAt }) => Date.parse(takenAt));
  const values = details.map(({ value1 }) => value1);
  const counted = new Set(withoutEchoes({ type, times, values, details }).details);
  return readings.filter(reading => counted.has(reading));
}
