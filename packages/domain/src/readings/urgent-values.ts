import { readingProblems } from './problems';
import type { Measurement } from './reading-types';

export type UrgentValue = 'low_glucose' | 'high_glucose' | 'high_pressure' | 'low_oxygen';

/** In stored units. No safe range moves these. */
export const URGENT_LIMITS = {
  glucoseBelow: 54,
  glucoseAbove: 400,
  systolicFrom: 180,
  diastolicFrom: 120,
  oxygenUpTo: 88,
} as const;

/** Why a measurement calls for advice to seek care; null for most. */
export function urgentValueOf({ type, value1, value2 }: Measurement): UrgentValue | null {
  const { glucoseBelow, glucoseAbove, systolicFrom, diastolicFrom, oxygenUpTo } = URGENT_LIMITS;
  if (type === 'glucose' && value1 < glucoseBelow) return 'low_glucose';
  if (type === 'glucose' && value1 > glucoseAbove) return 'high_glucose';
  if (type === 'spo2' && value1 <= oxygenUpTo) return 'low_oxygen';
  const crisis = type === 'bp' && (value1 >= systolicFrom || (value2 ?? 0) >= diastolicFrom);
  return crisis ? 'high_pressure' : null;
}

const ALARMING_PROBLEMS = new Set<string | undefined>([
  readingProblems.systolicOutOfBounds,
  readingProblems.diastolicOutOfBounds,
  readingProblems.glucoseOutOfBounds,
  readingProblems.glucoseMmolOutOfBounds,
  readingProblems.oxygenOutOfBounds,
]);

/** Whether a field was refused for a number that, if it is no slip, is an emergency. */
export const isAlarmingRefusal = (problem: string | undefined): boolean =>
  ALARMING_PROBLEMS.has(problem);
