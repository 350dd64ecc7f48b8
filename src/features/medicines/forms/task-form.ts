import { READING_TYPES, requiredTextSchema } from '@daykeel/domain';
import { z } from 'zod';
import { timingDraftSchema } from './timing-schema';

export const TASK_KINDS = ['reading', 'activity'] as const;

export const taskFormSchema = z.object({
  subjectType: z.enum(TASK_KINDS),
  readingType: z.enum(READING_TYPES),
  title: requiredTextSchema(600),
  timing: timingDraftSchema,
});
