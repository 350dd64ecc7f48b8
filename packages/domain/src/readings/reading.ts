import { z } from 'zod';
import { derivedId, idSchema, instantSchema, recordFields, textSchema } from '../common';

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

export const READING_SOURCES = ['manual', 'photo', 'health_connect', 'wearable', 'file'] as const;
export type ReadingSource = (typeof READING_SOURCES)[number];

export const MEAL_TAGS = ['fasting', 'before_meal', 'after_meal', 'bedtime'] as const;
export type MealTag = (typeof MEAL_TAGS)[number];

/** The unit that each type is stored and sent in. */
export const STORED_UNITS = {
  bp: 'mmHg',
  pulse: 'bpm',
  glucose: 'mg/dL',
  weight: 'kg',
  heart_rate: 'bpm',
  steps: 'steps',
  sleep: 'min',
  spo2: '%',
  temperature: '°C',
} as const satisfies Record<ReadingType, string>;

export const readingSchema = z.object({
  ...recordFields,
  type: z.enum(READING_TYPES),
  value1: z.number(),
  /** Diastolic pressure. */
  value2: z.number().nullish(),
  unit: textSchema(16),
  /** For sleep, the time of waking. For steps, the start of the counted stretch. */
  takenAt: instantSchema,
  source: z.enum(READING_SOURCES),
  externalId: textSchema(200).nullish(),
  photoUri: textSchema(200).nullish(),
  note: textSchema(1000).nullish(),
  mealTag: z.enum(MEAL_TAGS).nullish(),
  /**
   * For sleep, the minutes from going to bed until `takenAt`; without it, `value1`.
   * For steps, the minutes counted from `takenAt`; without it, the count is that day's total.
   */
  spanMinutes: z.int().min(1).max(1500).nullish(),
  /** Glucose from a continuous sensor, not a finger-stick. */
  sensor: z.boolean().nullish(),
  /** The sensor showed "Low" or "High": the true value lies beyond `value1`. */
  beyondLimit: z.boolean().nullish(),
  /** The file import that brought it, so that the import can be undone. */
  importId: idSchema.nullish(),
});
export type Reading = z.infer<typeof readingSchema>;

export const importedReadingId = (patientId: string, externalId: string): string =>
  derivedId('reading', patientId, externalId);
