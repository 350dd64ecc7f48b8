import { z } from 'zod';
import { dateSchema, idSchema, recordFields, textSchema, timeSchema } from '../common';
import { READING_TYPES } from '../readings';

export const scheduleSchema = z.object({
  ...recordFields,
  subjectType: z.enum(['medicine', 'reading', 'activity']),
  medicineId: idSchema.nullish(),
  title: textSchema(600),
  readingType: z.enum(READING_TYPES).nullish(),
  times: z.array(timeSchema).max(8),
  weekdays: z.array(z.int().min(1).max(7)).max(7),
  startDate: dateSchema,
  endDate: dateSchema.nullish(),
});
export type Schedule = z.infer<typeof scheduleSchema>;
