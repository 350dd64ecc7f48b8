import { readingProblems as problems } from './problems';
import type { Measurement, ReadingType } from './reading-types';
import { toStored, type ReadingUnit } from './units';

/** One number of a reading: a blood pressure has two. */
export type Quantity = Exclude<ReadingType, 'bp'> | 'systolic' | 'diastolic';

export const firstQuantityOf = (type: ReadingType): Quantity => (type === 'bp' ? 'systolic' : type);

interface Bounds {
  min: number;
  max: number;
  problem: string;
}

/** What can be a real measurement, in stored units, both ends included. */
export const VALID_BOUNDS: Record<Quantity, Bounds> = {
  systolic: { min: 60, max: 260, problem: problems.systolicOutOfBounds },
  diastolic: { min: 30, max: 160, problem: problems.diastolicOutOfBounds },
  pulse: { min: 30, max: 220, problem: problems.pulseOutOfBounds },
  glucose: { min: 20, max: 600, problem: problems.glucoseOutOfBounds },
  weight: { min: 20, max: 300, problem: problems.weightOutOfBounds },
  heart_rate: { min: 20, max: 250, problem: problems.heartRateOutOfBounds },
  steps: { min: 0, max: 200_000, problem: problems.stepsOutOfBounds },
  sleep: { min: 1, max: 24 * 60, problem: problems.sleepOutOfBounds },
  spo2: { min: 50, max: 100, problem: problems.oxygenOutOfBounds },
  temperature: { min: 30, max: 45, problem: problems.temperatureOutOfBounds },
};

const BOUNDS_IN_OTHER_UNITS: Partial<Record<ReadingUnit, Bounds>> = {
  'mmol/L': { min: 1.1, max: 33.3, problem: problems.glucoseMmolOutOfBounds },
  lb: { min: 44.1, max: 661.3, problem: problems.weightPoundsOutOfBounds },
  '°F': { min: 86, max: 113, problem: problems.temperatureFahrenheitOutOfBounds },
};

/** Why `value`, given in `unit`, cannot be a measurement; undefined if it can. */
export function boundsProblem(
  quantity: Quantity,
  value: number,
  unit: ReadingUnit,
): string | undefined {
  const own = BOUNDS_IN_OTHER_UNITS[unit];
  const { min, max, problem } = own ?? VALID_BOUNDS[quantity];
  const compared = own ? value : toStored(value, unit);
  return compared >= min && compared <= max ? undefined : problem;
}

/** What is wrong with each number of a measurement that is given in `unit`. */
export function measurementProblems(
  { type, value1, value2 }: Measurement,
  unit: ReadingUnit,
): { value1?: string; value2?: string } {
  const first = boundsProblem(firstQuantityOf(type), value1, unit);
  if (type !== 'bp') {
    return { value1: first, value2: value2 == null ? undefined : problems.secondValueUnexpected };
  }
  if (value2 == null) return { value1: first, value2: problems.diastolicMissing };
  const second = boundsProblem('diastolic', value2, unit);
  if (first || second) return { value1: first, value2: second };
  const ordered = toStored(value1, unit) > toStored(value2, unit);
  return ordered ? {} : { value1: problems.systolicNotAboveDiastolic };
}
