import {
  decimalsOf,
  flagOf,
  flagOfValue,
  fromStored,
  type RangeLimits,
  type ReadingSeries,
  type ReadingType,
  type ReadingUnit,
} from '../readings';
import { instantOf, type Instant, type Zone } from '../time';
import { sumOf } from './samples';
import type { DayTotal } from './steps';

/** In stored units; `value2` is diastolic pressure. */
export interface Amount {
  value1: number;
  value2?: number;
}

export interface TimedAmount extends Amount {
  at: Instant;
  beyondLimit?: true;
}

export interface Average extends Amount {
  count: number;
}

export interface Figures {
  average: Average;
  /** A blood pressure is ranked by its systolic part. Of equals, the first. */
  lowest: TimedAmount;
  highest: TimedAmount;
  /** How many are flagged low, and high. */
  below: number;
  above: number;
}

export function amountAt({ times, values, details }: ReadingSeries, index: number): TimedAmount {
  const { value2, beyondLimit } = details[index]!;
  const amount: TimedAmount = { at: times[index]!, value1: values[index]! };
  if (value2 != null) amount.value2 = value2;
  if (beyondLimit) amount.beyondLimit = true;
  return amount;
}

export function averageOf({ type, values, details }: ReadingSeries): Average | null {
  const count = values.length;
  if (count === 0) return null;
  const average: Average = { count, value1: sumOf(values) / count };
  if (type === 'bp') average.value2 = sumOf(details.map(detail => detail.value2 ?? 0)) / count;
  return average;
}

export function figuresOf(series: ReadingSeries, limits?: RangeLimits): Figures | null {
  const average = averageOf(series);
  if (!average) return null;
  const { values, details } = series;
  let [lowest, highest, below, above] = [0, 0, 0, 0];
  for (let index = 0; index < values.length; index++) {
    const value1 = values[index]!;
    if (value1 < values[lowest]!) lowest = index;
    if (value1 > values[highest]!) highest = index;
    const flag =
      series.type === 'bp'
        ? flagOf({ value1, value2: details[index]!.value2 }, limits)
        : flagOfValue(value1, limits?.low, limits?.high);
    if (flag === 'low') below++;
    if (flag === 'high') above++;
  }
  return {
    average,
    lowest: amountAt(series, lowest),
    highest: amountAt(series, highest),
    below,
    above,
  };
}

/** The figure that stands for a period. A lone reading stands for itself, as "<40" must. */
export const headlineOf = ({ average, lowest }: Figures): Amount =>
  average.count === 1 ? lowest : average;

/** One average over several sets, such as a cuff's pulses and a watch's. */
export function pooledAverage(parts: readonly (Average | null)[]): Average | null {
  const known = parts.filter(part => part !== null);
  if (known.length < 2) return known[0] ?? null;
  const count = sumOf(known.map(part => part.count));
  return { count, value1: sumOf(known.map(part => part.value1 * part.count)) / count };
}

export function pooledFigures(parts: readonly Figures[]): Figures | null {
  const average = pooledAverage(parts.map(part => part.average));
  if (!average) return null;
  return {
    average,
    lowest: parts.map(part => part.lowest).reduce((a, b) => (b.value1 < a.value1 ? b : a)),
    highest: parts.map(part => part.highest).reduce((a, b) => (b.value1 > a.value1 ? b : a)),
    below: sumOf(parts.map(part => part.below)),
    above: sumOf(parts.map(part => part.above)),
  };
}

/** Daily totals as one sample at each noon, so that days without data count for nothing. */
export const totalsAsSeries = (
  type: ReadingType,
  days: readonly DayTotal[],
  zone: Zone,
): ReadingSeries => ({
  type,
  times: days.map(day => instantOf(day.date, '12:00', zone)),
  values: days.map(day => day.total),
  details: days.map(day => ({ source: day.sources[0]! })),
});

/** The difference in `unit` between two averages as they are shown, so that the sum comes out. */
export function changeBetween(before: Amount, after: Amount, unit: ReadingUnit): Amount {
  const difference = (from: number, to: number) =>
    Number((fromStored(to, unit) - fromStored(from, unit)).toFixed(decimalsOf(unit)));
  const value1 = difference(before.value1, after.value1);
  if (before.value2 === undefined || after.value2 === undefined) return { value1 };
  return { value1, value2: difference(before.value2, after.value2) };
}
