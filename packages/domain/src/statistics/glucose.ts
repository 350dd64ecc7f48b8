import {
  decimalsOf,
  flagOfValue,
  fromStored,
  MEAL_TAGS,
  toStored,
  URGENT_LIMITS,
  type MealTag,
  type RangeLimits,
  type ReadingSeries,
  type ReadingUnit,
} from '../readings';
import { figuresOf, type Figures } from './figures';
import { groupSamples, sumOf } from './samples';
import { isContinuous } from './trace';

export const GLUCOSE_LEVELS = ['veryLow', 'low', 'inRange', 'high', 'veryHigh'] as const;
export type GlucoseLevel = (typeof GLUCOSE_LEVELS)[number];

/** In mg/dL. */
const FAR_GLUCOSE = { below: URGENT_LIMITS.glucoseBelow, above: 250 } as const;

export interface GlucoseShares {
  /** Shares of time need a sensor; finger-sticks give shares of readings. */
  of: 'time' | 'readings';
  /** From very low to very high. The percentages add up to 100. */
  levels: { level: GlucoseLevel; count: number; percent: number }[];
}

export interface MealFigures extends Figures {
  tag: MealTag;
}

function levelOf(value: number, limits?: RangeLimits): GlucoseLevel {
  const flag = flagOfValue(value, limits?.low, limits?.high);
  if (flag === 'normal') return 'inRange';
  if (flag === 'low') return value < FAR_GLUCOSE.below ? 'veryLow' : 'low';
  return value > FAR_GLUCOSE.above ? 'veryHigh' : 'high';
}

/** In mg/dL. The outer levels lie beyond a value, and the others between two that they include. */
export type LevelExtent = { side: 'under' | 'over'; value: number } | RangeLimits;

/** What each level covers, in steps that `unit` shows. A wide range can leave no low or no high. */
export function levelExtents(
  { low, high }: RangeLimits,
  unit: ReadingUnit,
): Partial<Record<GlucoseLevel, LevelExtent>> {
  const { below, above } = FAR_GLUCOSE;
  const stepped = (value: number, steps: number) =>
    toStored(fromStored(value, unit) + steps * 10 ** -decimalsOf(unit), unit);
  return {
    veryLow: { side: 'under', value: Math.min(low, below) },
    ...(stepped(low, -1) >= below && { low: { low: below, high: stepped(low, -1) } }),
    inRange: { low, high },
    ...(stepped(high, 1) <= above && { high: { low: stepped(high, 1), high: above } }),
    veryHigh: { side: 'over', value: Math.max(high, above) },
  };
}

/** Whatever happened at all gets at least 1%, so that a short low is never rounded away. */
export function wholePercents(counts: readonly number[]): number[] {
  const total = sumOf(counts);
  const shares = counts.map(count => {
    const exact = (100 * count) / total;
    return { exact, percent: count === 0 ? 0 : Math.max(1, Math.round(exact)) };
  });
  let missing = 100 - sumOf(shares.map(share => share.percent));
  for (const step = Math.sign(missing); missing !== 0; missing -= step) {
    const [furthestOff] = shares
      .filter(({ exact, percent }) => exact > 0 && percent + step > 0)
      .sort((a, b) => step * (b.exact - b.percent - (a.exact - a.percent)));
    furthestOff!.percent += step;
  }
  return shares.map(share => share.percent);
}

export function glucoseShares(series: ReadingSeries, limits?: RangeLimits): GlucoseShares | null {
  const { type, values, details } = series;
  if (values.length === 0) return null;
  const fromSensor = details.some(detail => isContinuous(type, detail));
  const counts = { veryLow: 0, low: 0, inRange: 0, high: 0, veryHigh: 0 };
  for (let index = 0; index < values.length; index++) {
    if (isContinuous(type, details[index]!) !== fromSensor) continue;
    counts[levelOf(values[index]!, limits)]++;
  }
  const percents = wholePercents(GLUCOSE_LEVELS.map(level => counts[level]));
  return {
    of: fromSensor ? 'time' : 'readings',
    levels: GLUCOSE_LEVELS.map((level, i) => ({
      level,
      count: counts[level],
      percent: percents[i]!,
    })),
  };
}

export const percentInRange = ({ levels }: GlucoseShares): number =>
  levels.find(({ level }) => level === 'inRange')?.percent ?? 0;

export function figuresByMeal(series: ReadingSeries, limits?: RangeLimits): MealFigures[] {
  const byTag = groupSamples(series, (_, detail) => detail.mealTag);
  return MEAL_TAGS.flatMap(tag => {
    const tagged = byTag.get(tag);
    return tagged ? [{ tag, ...figuresOf(tagged, limits)! }] : [];
  });
}
