import { z } from 'zod';
import { idSchema, instantSchema, recordFields } from '../common';

export const occurrenceSchema = z.object({
  ...recordFields,
  scheduleId: idSchema,
  scheduledAt: instantSchema,
  status: z.enum(['pending', 'taken', 'skipped', 'missed']),
  actedAt: instantSchema.nullish(),
  lateRecorded: z.boolean(),
});
export type Occurrence = z.infer<typeof occurrenceSchema>;
