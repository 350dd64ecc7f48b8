import { z } from 'zod';
import { idSchema, instantSchema, recordFields, textSchema } from '../common';
import { dosageFields } from './schedule';

/** A person's answer to a dose. Records that say `pending` or `missed` are valid and say nothing. */
export const occurrenceSchema = z.object({
  ...recordFields,
  ...dosageFields,
  scheduleId: idSchema,
  scheduledAt: instantSchema,
  status: z.enum(['pending', 'taken', 'skipped', 'missed']),
  actedAt: instantSchema.nullish(),
  lateRecorded: z.boolean(),
  /** Which of the schedule's doses: "date/slot", or "#number" for one taken every so many hours. */
  position: z
    .string()
    .regex(/^(\d{4}-\d\d-\d\d\/[0-7]|#\d{1,9})$/)
    .nullish(),
  asNeeded: z.boolean().nullish(),
  skipReason: textSchema(200).nullish(),
});
export type Occurrence = z.infer<typeof occurrenceSchema>;

export const isAnswer = ({ status }: Pick<Occurrence, 'status'>): boolean =>
  status === 'taken' || status === 'skipped';
