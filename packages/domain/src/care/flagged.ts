import {
  flagOf,
  isDailyTotal,
  urgentValueOf,
  type Measurement,
  type RangeLimits,
  type ReadingSeries,
} from '../readings';
import { isContinuous, sleepByDay, SPELL_ENDS_AFTER, stepsByDay } from '../statistics';
import { spanOfDates, type Instant, type Zone } from '../time';

/** A reading outside its safe range, or a sensor's spell of them. */
export interface Flagged extends Measurement {
  flag: 'low' | 'high';
  /** For a spell, the time of its last sample; the values are those of its worst. */
  at: Instant;
  /** How far beyond the limit. For blood pressure, that of the part that is further out. */
  excess: number;
}

export const isUrgentMeasurement = (measurement: Measurement): boolean =>
  urgentValueOf(measurement) !== null;

/** Of two with the same type and flag, the one further out. */
export function worseOf(a: Flagged, b: Flagged): Flagged {
  const lead =
    Number(isUrgentMeasurement(b)) - Number(isUrgentMeasurement(a)) || b.excess - a.excess;
  return lead > 0 ? b : a;
}

function excessOf(
  { value1, value2 }: Pick<Measurement, 'value1' | 'value2'>,
  flag: Flagged['flag'],
  limits: RangeLimits,
) {
  const outward = flag === 'high' ? 1 : -1;
  const limit2 = flag === 'high' ? limits.high2 : limits.low2;
  const second = value2 == null || limit2 == null ? 0 : outward * (value2 - limit2);
  return Math.max(outward * (value1 - limits[flag]), second);
}

function flaggedSamples({ type, times, values, details }: ReadingSeries, limits: RangeLimits) {
  const found: Flagged[] = [];
  const spells: Partial<Record<Flagged['flag'], Flagged>> = {};
  details.forEach((detail, index) => {
    const [at, value1, value2] = [times[index]!, values[index]!, detail.value2];
    const flag = flagOf({ value1, value2 }, limits);
    if (flag === 'normal') return;
    const sample = {
      type,
      flag,
      at,
      value1,
      value2,
      excess: excessOf({ value1, value2 }, flag, limits),
    };
    const spell = spells[flag];
    if (!isContinuous(type, detail)) {
      found.push(sample);
    } else if (spell && at - spell.at <= SPELL_ENDS_AFTER) {
      Object.assign(spell, worseOf(spell, sample), { at });
    } else {
      spells[flag] = sample;
      found.push(sample);
    }
  });
  return found;
}

/** Sleep and steps are judged by the day, and a day's steps are not too few until it has ended. */
function flaggedDays(series: ReadingSeries, limits: RangeLimits, zone: Zone, now: Instant) {
  const days =
    series.type === 'sleep'
      ? sleepByDay(series, zone).map(day => ({ value1: day.total, at: day.sleeps.at(-1)!.to }))
      : stepsByDay(series, zone).map(({ total, date }) => ({
          value1: total,
          at: spanOfDates(date, date, zone).to - 1,
        }));
  return days.flatMap((day): Flagged[] => {
    const flag = flagOf(day, limits);
    const mayYetRise = flag === 'low' && series.type === 'steps' && day.at > now;
    if (flag === 'normal' || mayYetRise) return [];
    return [{ ...day, type: series.type, flag, excess: excessOf(day, flag, limits) }];
  });
}

export const flaggedIn = (
  series: ReadingSeries,
  limits: RangeLimits,
  zone: Zone,
  now: Instant,
): Flagged[] =>
  isDailyTotal(series.type)
    ? flaggedDays(series, limits, zone, now)
    : flaggedSamples(series, limits);
