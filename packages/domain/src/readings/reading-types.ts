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

/** The numbers of a reading, in stored units. */
export interface Measurement {
  type: ReadingType;
  value1: number;
  value2?: number | null;
}
