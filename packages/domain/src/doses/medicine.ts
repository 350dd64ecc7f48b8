import { z } from 'zod';
import { recordFields, requiredTextSchema, textSchema } from '../common';
import { doseProblems } from './problems';

export const MAX_AMOUNT = 1_000_000;

export const amountSchema = z
  .number()
  .positive(doseProblems.amountNotPositive)
  .max(MAX_AMOUNT, doseProblems.amountTooLarge);

export const dayCountSchema = z
  .int(doseProblems.daysOutOfRange)
  .min(1, doseProblems.daysOutOfRange)
  .max(365, doseProblems.daysOutOfRange);

export const medicineSchema = z.object({
  ...recordFields,
  name: requiredTextSchema(600),
  rxcui: textSchema(16).nullish(),
  strength: textSchema(80),
  doseAmount: amountSchema,
  doseUnit: requiredTextSchema(40),
  photoUri: textSchema(1000).nullish(),
  /** False once deleted. The record stays, so that its history keeps a name. */
  active: z.boolean(),
  /** Such as "with food". */
  instruction: textSchema(200).nullish(),
  /** Present while the supply is tracked. */
  supply: z
    .object({
      /** What one refill adds. */
      refillAmount: amountSchema,
      /** How many days before it runs out to remind. */
      remindDays: dayCountSchema,
    })
    .nullish(),
});
export type Medicine = z.infer<typeof medicineSchema>;
