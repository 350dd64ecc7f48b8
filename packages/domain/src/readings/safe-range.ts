import { z } from 'zod';
import { boundsProblem, firstQuantityOf, type Quantity } from './bounds';
import { readingProblems } from './problems';
import type { ReadingType } from './reading-types';
import { STORED_UNITS, toStored } from './units';

/** Inclusive limits in stored units; the second pair is for diastolic pressure. */
export interface RangeLimits {
  low: number;
  high: number;
  low2?: number | null;
  high2?: number | null;
}

/** A range that a member of the care team set. Only the server writes these. */
export interface SafeRange extends RangeLimits {
  id: string;
  patientId?: string;
  type: ReadingType;
  /** Null once that member's account is deleted. */
  setBy: string | null;
  setByName: string | null;
  updatedAt: string;
}

/** The limits in force for each type. A type without any is never flagged. */
export type RangeTable = Partial<Record<ReadingType, RangeLimits>>;

const DEFAULT_DIASTOLIC = { low2: 60, high2: 89 };

export const DEFAULT_RANGES: RangeTable = {
  bp: { low: 90, high: 139, ...DEFAULT_DIASTOLIC },
  glucose: { low: 70, high: 180 },
  pulse: { low: 50, high: 100 },
};

/** The defaults, replaced by whatever the care team has set. */
export function effectiveRanges(set: readonly (RangeLimits & { type: ReadingType })[]): RangeTable {
  const table = { ...DEFAULT_RANGES };
  for (const range of set) table[range.type] = range;
  return table;
}

/** The limits that a range of this type has, each with the quantity that it bounds. */
export function limitsOfType(type: ReadingType): [keyof RangeLimits, Quantity][] {
  const first = firstQuantityOf(type);
  const limits: [keyof RangeLimits, Quantity][] = [
    ['low', first],
    ['high', first],
  ];
  return type === 'bp' ? [...limits, ['low2', 'diastolic'], ['high2', 'diastolic']] : limits;
}

function completeLimits(type: ReadingType, limits: RangeLimits): RangeLimits {
  const stored = (value: number) => toStored(value, STORED_UNITS[type]);
  const diastolic = (name: 'low2' | 'high2') =>
    type === 'bp' ? stored(limits[name] ?? DEFAULT_DIASTOLIC[name]) : null;
  return {
    low: stored(limits.low),
    high: stored(limits.high),
    low2: diastolic('low2'),
    high2: diastolic('high2'),
  };
}

export const rangeLimitsSchema = z.object({
  low: z.number(),
  high: z.number(),
  low2: z.number().nullish(),
  high2: z.number().nullish(),
});

/** A type's limits in stored units. A pressure range without diastolic limits gets the defaults. */
export const safeRangeSchema = (type: ReadingType) =>
  rangeLimitsSchema
    .overwrite(limits => completeLimits(type, limits))
    .superRefine((limits, context) => {
      const lowerOf = { low: null, low2: null, high: limits.low, high2: limits.low2 };
      for (const [name, quantity] of limitsOfType(type)) {
        const value = limits[name] ?? NaN;
        const inverted = value <= (lowerOf[name] ?? -Infinity);
        const message =
          boundsProblem(quantity, value, STORED_UNITS[type]) ??
          (inverted && readingProblems.upperLimitNotAboveLower);
        if (message) context.addIssue({ code: 'custom', path: [name], message });
      }
    });

/** The shortest calendar day, when the clocks go forward. */
const WHOLE_DAY_MINUTES = 23 * 60;

interface Stretched {
  type: ReadingType;
  spanMinutes?: number | null;
}

export const isPartOfDayCount = ({ type, spanMinutes }: Stretched): boolean =>
  type === 'steps' && (spanMinutes ?? Infinity) < WHOLE_DAY_MINUTES;

/** The limits that judge a reading. A range for steps is for whole days, not an hour's count. */
export const limitsFor = (reading: Stretched, ranges: RangeTable): RangeLimits | undefined =>
  isPartOfDayCount(reading) ? undefined : ranges[reading.type];
