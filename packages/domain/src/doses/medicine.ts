import { z } from 'zod';
import { recordFields, requiredTextSchema, textSchema } from '../common';

export const medicineSchema = z.object({
  ...recordFields,
  name: requiredTextSchema(600),
  rxcui: textSchema(16).nullish(),
  strength: textSchema(80),
  doseAmount: z.number().positive(),
  doseUnit: requiredTextSchema(40),
  photoUri: textSchema(200).nullish(),
  active: z.boolean(),
});
export type Medicine = z.infer<typeof medicineSchema>;
