import type { RangeLimits } from './safe-range';

export type Flag = 'normal' | 'low' | 'high';

interface Values {
  value1: number;
  value2?: number | null;
}

export function flagOfValue(value: number, low?: number | null, high?: number | null): Flag {
  if (high != null && value > high) return 'high';
  return low != null && value < low ? 'low' : 'normal';
}

/** The flag of each number: for a blood pressure, systolic and then diastolic. */
export const partFlags = ({ value1, value2 }: Values, limits?: RangeLimits): [Flag, Flag] => [
  flagOfValue(value1, limits?.low, limits?.high),
  value2 == null ? 'normal' : flagOfValue(value2, limits?.low2, limits?.high2),
];

/** A reading's one flag. Where one part is high and the other low, it is high. */
export function flagOf(values: Values, limits?: RangeLimits): Flag {
  const [first, second] = partFlags(values, limits);
  return first === 'normal' || second === 'high' ? second : first;
}
