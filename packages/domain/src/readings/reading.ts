import { z } from 'zod';
import { derivedId, idSchema, instantSchema, recordFields, textSchema } from '../common';
import { MINUTE, type Instant } from '../time';
import { measurementProblems } from './bounds';
import { readingProblems } from './problems';
import { READING_TYPES } from './reading-types';
import { readUnit, STORED_UNITS, toStored } from './units';

export const READING_SOURCES = ['manual', 'photo', 'health_connect', 'wearable', 'file'] as const;
export type ReadingSource = (typeof READING_SOURCES)[number];

/** The sources that keep their readings up to date, and would overwrite a changed value. */
export const CONNECTED_SOURCES: readonly ReadingSource[] = ['health_connect', 'wearable'];

export const isEnteredByHand = (source: ReadingSource): boolean =>
  source === 'manual' || source === 'photo';

export const MEAL_TAGS = ['fasting', 'before_meal', 'after_meal', 'bedtime'] as const;
export type MealTag = (typeof MEAL_TAGS)[number];

export const READING_NOTE_LENGTH = 1000;

const sentReadingSchema = z.object({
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
  photoUri: textSchema(1000).nullish(),
  note: textSchema(READING_NOTE_LENGTH).nullish(),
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
export type Reading = z.infer<typeof sentReadingSchema>;

function checkValues(reading: Reading, context: z.RefinementCtx): void {
  const unit = readUnit(reading.type, reading.unit);
  const problems = unit
    ? measurementProblems(reading, unit)
    : { unit: readingProblems.unknownUnit };
  for (const [field, message] of Object.entries(problems)) {
    if (message) context.addIssue({ code: 'custom', path: [field], message });
  }
}

function inStoredUnit(reading: Reading): Reading {
  const { type, value1, value2 } = reading;
  const unit = readUnit(type, reading.unit);
  if (!unit) return reading;
  const stored = { ...reading, unit: STORED_UNITS[type], value1: toStored(value1, unit) };
  return value2 == null ? stored : { ...stored, value2: toStored(value2, unit) };
}

/** Checks the values in the unit that they came in, and yields them in the stored unit. */
export const readingSchema = sentReadingSchema.superRefine(checkValues).overwrite(inStoredUnit);

export const CLOCK_LEEWAY = 5 * MINUTE;

/** Whether a reading's time is further ahead of `now` than two clocks commonly differ. */
export const isTakenInFuture = (takenAt: string, now: Instant): boolean =>
  Date.parse(takenAt) > now + CLOCK_LEEWAY;

export const importedReadingId = (patientId: string, externalId: string): string =>
  derivedId('reading', patientId, externalId);
