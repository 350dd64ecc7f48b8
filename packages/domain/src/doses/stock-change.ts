import { z } from 'zod';
import { idSchema, instantSchema, recordFields } from '../common';
import { MAX_AMOUNT } from './medicine';
import { doseProblems } from './problems';

/** A count or a refill. What is left is worked out from these and the doses taken since. */
export const stockChangeSchema = z.object({
  ...recordFields,
  medicineId: idSchema,
  kind: z.enum(['count', 'refill']),
  amount: z.number().min(0).max(MAX_AMOUNT, doseProblems.amountTooLarge),
  at: instantSchema,
});
export type StockChange = z.infer<typeof stockChangeSchema>;
