import { z } from 'zod';
import { recordFields } from '../common';

/** The patient's own daily aim: minutes of sleep, or steps. */
export const goalSchema = z.object({
  ...recordFields,
  type: z.enum(['sleep', 'steps']),
  target: z.int().positive(),
});
export type Goal = z.infer<typeof goalSchema>;
