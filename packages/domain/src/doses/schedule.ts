import { z } from 'zod';
import {
  dateSchema,
  idSchema,
  instantSchema,
  recordFields,
  textSchema,
  timeSchema,
} from '../common';
import { READING_TYPES } from '../readings';
import { zoneNameSchema } from '../time';
import { amountSchema, dayCountSchema } from './medicine';
import { doseProblems } from './problems';

export const MAX_TIMES = 8;
export const MAX_INTERVAL_HOURS = 72;
const MAX_REVISIONS = 2000;
export const EVERY_WEEKDAY = [1, 2, 3, 4, 5, 6, 7];

/** How much one dose is. Revisions and answers keep their own copy, so history outlives edits. */
export const dosageFields = {
  amount: amountSchema.nullish(),
  unit: textSchema(40).nullish(),
  strength: textSchema(80).nullish(),
};

const weekdaysSchema = z.array(z.int().min(1).max(7)).min(1, doseProblems.noDays).max(7);
const doseTimeSchema = z.object({ time: timeSchema, amount: amountSchema.nullish() });

/** Each part narrows or varies the others, so any of them can be combined. */
const timingParts = z.object({
  /** None means as needed. An amount here replaces the medicine's at that time. */
  times: z.array(doseTimeSchema).max(MAX_TIMES, doseProblems.tooManyTimes),
  weekdays: weekdaysSchema,
  startDate: dateSchema,
  endDate: dateSchema.nullish(),
  /** Repeats in elapsed hours from the one time on the start date. */
  everyHours: z
    .int(doseProblems.hoursOutOfRange)
    .min(1, doseProblems.hoursOutOfRange)
    .max(MAX_INTERVAL_HOURS, doseProblems.hoursOutOfRange)
    .nullish(),
  /** Days on, then days off, from the start date. Every third day is 1 on and 2 off. */
  cycle: z.object({ on: dayCountSchema, off: dayCountSchema }).nullish(),
  /** A day that a month lacks falls on its last. */
  monthDays: z.array(z.int().min(1).max(31)).min(1, doseProblems.noDays).max(31).nullish(),
  /** A taper: each amount for so many days from the start date, then nothing. */
  steps: z
    .array(z.object({ days: dayCountSchema, amount: amountSchema }))
    .min(1)
    .max(24, doseProblems.tooManySteps)
    .nullish(),
  /** Keeps the times on this zone's clock wherever the patient is. */
  homeZone: zoneNameSchema.nullish(),
});
export type Timing = z.infer<typeof timingParts>;

type Dates = Pick<Timing, 'startDate' | 'endDate'>;

function checkDates({ startDate, endDate }: Dates, context: z.RefinementCtx) {
  if (endDate && endDate < startDate) {
    context.addIssue({ code: 'custom', path: ['endDate'], message: doseProblems.endBeforeStart });
  }
}

function checkTiming(timing: Timing, context: z.RefinementCtx) {
  const refuse = (message: string) =>
    context.addIssue({ code: 'custom', path: ['times'], message });
  const { times, everyHours } = timing;
  checkDates(timing, context);
  if (new Set(times.map(({ time }) => time)).size < times.length) refuse(doseProblems.repeatedTime);
  if (everyHours && times.length !== 1) refuse(doseProblems.intervalNeedsOneTime);
}

export const timingSchema = timingParts.superRefine(checkTiming);

const midnightsSchema = z.int().min(-MAX_REVISIONS).max(MAX_REVISIONS).nullish();

const slottedTimeSchema = doseTimeSchema.extend({
  slot: z.int().min(0).lt(MAX_TIMES),
  /** Midnights that the time has been moved across. Its doses keep the dates they had before. */
  dayShift: midnightsSchema,
  /** Those of them crossed during this course. Its end, cycle and steps move with the time. */
  courseShift: midnightsSchema,
});

/** The timing in force from one moment until the next revision. */
const revisionSchema = timingParts
  .extend({
    ...dosageFields,
    from: instantSchema,
    /** In clock order. A time keeps its slot when it is moved. */
    times: z.array(slottedTimeSchema).max(MAX_TIMES),
    /** With `everyHours`: this revision's first dose, and its number. */
    firstDose: z.object({ at: instantSchema, number: z.int().min(0).max(1e8) }).nullish(),
    /** Keeps its first doses clear of the last one by an interval, or on another weekday. */
    notBefore: instantSchema.nullish(),
    paused: z.boolean().nullish(),
  })
  .superRefine(checkTiming);
export type Revision = z.infer<typeof revisionSchema>;
export type Dosage = Pick<Revision, keyof typeof dosageFields>;

export const scheduleSchema = z
  .object({
    ...recordFields,
    subjectType: z.enum(['medicine', 'reading', 'activity']),
    medicineId: idSchema.nullish(),
    title: textSchema(600),
    readingType: z.enum(READING_TYPES).nullish(),
    /** These four repeat the latest revision. Without revisions they count from `updatedAt`. */
    times: z.array(timeSchema).max(MAX_TIMES, doseProblems.tooManyTimes),
    weekdays: weekdaysSchema,
    startDate: dateSchema,
    endDate: dateSchema.nullish(),
    /** Oldest first. */
    revisions: z.array(revisionSchema).max(MAX_REVISIONS).nullish(),
    /** Deleted by the patient, and kept for its history. */
    archived: z.boolean().nullish(),
  })
  .superRefine(checkDates)
  .refine(
    ({ times, subjectType, revisions }) =>
      times.length > 0 || (subjectType === 'medicine' && Boolean(revisions?.length)),
    { path: ['times'], message: doseProblems.noTimes },
  );
export type Schedule = z.infer<typeof scheduleSchema>;
