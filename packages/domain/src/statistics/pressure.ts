import type { ReadingSeries } from '../readings';
import {
  HOUR,
  localDayOf,
  localTimeOf,
  shiftDays,
  spanOfDates,
  type Instant,
  type LocalDate,
  type Zone,
} from '../time';
import { averageOf, type Average } from './figures';
import { groupSamples, samplesWithin } from './samples';

export const HOME_AVERAGE = { days: 7, leastDays: 4 } as const;

export interface PressureInsights {
  morning: Average | null;
  evening: Average | null;
  home: {
    first: LocalDate;
    last: LocalDate;
    /** Days with both a morning and an evening reading. */
    fullDays: number;
    /** Null until there are enough full days. */
    average: Average | null;
  };
}

/** A reading before going to bed at 01:00 belongs to the evening before. */
const EVENING_OVERRUN = 4 * HOUR;

function partOfDay(at: Instant, zone: Zone) {
  const time = localTimeOf(at, zone);
  if (time >= '17:00' || time < '04:00') return 'evening';
  return time < '12:00' ? 'morning' : 'afternoon';
}

const averageOrNull = (series?: ReadingSeries) => (series ? averageOf(series) : null);

/** Morning and evening readings of seven days, without the first day's, which tend to run high. */
function homeAverage(series: ReadingSeries, last: LocalDate, zone: Zone): PressureInsights['home'] {
  const first = shiftDays(last, 1 - HOME_AVERAGE.days);
  const wakingZone: Zone = at => zone(at) - EVENING_OVERRUN;
  const week = samplesWithin(series, spanOfDates(first, last, wakingZone));
  const parts = groupSamples(week, at => partOfDay(at, zone));
  const daysWith = (part: 'morning' | 'evening') =>
    new Set(parts.get(part)?.times.map(at => localDayOf(at, wakingZone)));
  const [mornings, evenings] = [daysWith('morning'), daysWith('evening')];
  const fullDays = [...mornings].filter(day => evenings.has(day)).length;
  if (fullDays < HOME_AVERAGE.leastDays) return { first, last, fullDays, average: null };

  const dayOne = Math.min(...mornings, ...evenings);
  const counts = (at: Instant) =>
    localDayOf(at, wakingZone) > dayOne && partOfDay(at, zone) !== 'afternoon';
  return { first, last, fullDays, average: averageOrNull(groupSamples(week, counts).get(true)) };
}

/** `recent` reaches back at least seven days from `lastDay`. */
export function pressureInsights(
  inPeriod: ReadingSeries,
  recent: ReadingSeries,
  lastDay: LocalDate,
  zone: Zone,
): PressureInsights {
  const parts = groupSamples(inPeriod, at => partOfDay(at, zone));
  return {
    morning: averageOrNull(parts.get('morning')),
    evening: averageOrNull(parts.get('evening')),
    home: homeAverage(recent, lastDay, zone),
  };
}
