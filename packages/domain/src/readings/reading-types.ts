export const READING_TYPES = [
  'bp',
  'pulse',
  'glucose',
  'weight',
  'heart_rate',
  'steps',
  'sleep',
  'spo2',
  'temperature',
] as const;
export type ReadingType = (typeof READING_TYPES)[number];

/** Sleep and steps are judged by each day's total, and everything else by the reading. */
export const isDailyTotal = (type: ReadingType): type is 'sleep' | 'steps' =>
  type === 'sleep' || type === 'steps';

/** The numbers of a reading, in stored units. */
export interface Measurement {
  type: ReadingType;
  value1: number;
  value2?: number | null;
}
