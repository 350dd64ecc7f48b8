import {
  medicineSchema,
  stockChangeSchema,
  typedNumberSchema,
  type Medicine,
  type Timing,
} from '@daykeel/domain';
import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import type { Photo } from '../../../platform/photo-picker';
import { draftOfTiming } from './timing-draft';
import { numberReader, timingDraftSchema, typedAmount, typedDays } from './timing-schema';
import { typedText } from './typed-text';

const USUAL_REMIND_DAYS = 7;

/** A stored photo's `photoUri`, or a picked one that is stored when the medicine is. */
export type PhotoChoice = string | Photo | null;

const typedCount = typedNumberSchema().pipe(stockChangeSchema.shape.amount);

const supplyFormSchema = z
  .object({
    tracked: z.boolean(),
    count: z.string(),
    refillAmount: z.string(),
    remindDays: z.string(),
  })
  .transform((supply, context) => {
    if (!supply.tracked) return null;
    const read = numberReader(context);
    return {
      count: read(typedCount, supply.count, 'count'),
      refillAmount: read(typedAmount, supply.refillAmount, 'refillAmount'),
      remindDays: read(typedDays, supply.remindDays, 'remindDays'),
    };
  });

export const medicineFormSchema = medicineSchema
  .pick({ name: true, rxcui: true, strength: true, doseUnit: true, instruction: true })
  .extend({
    doseAmount: typedAmount,
    photo: z.custom<PhotoChoice>(),
    timing: timingDraftSchema,
    supply: supplyFormSchema,
  });
export type MedicineValues = z.input<typeof medicineFormSchema>;
export type CheckedMedicine = z.output<typeof medicineFormSchema>;
export type MedicineForm = UseFormReturn<MedicineValues, unknown, CheckedMedicine>;

export const medicineValues = (
  timing: Timing,
  medicine?: Medicine,
  supplyLeft?: number,
): MedicineValues => ({
  name: medicine?.name ?? '',
  rxcui: medicine?.rxcui ?? null,
  strength: medicine?.strength ?? '',
  doseAmount: typedText(medicine?.doseAmount ?? 1),
  doseUnit: medicine?.doseUnit ?? 'tablet',
  instruction: medicine?.instruction ?? null,
  photo: medicine?.photoUri ?? null,
  timing: draftOfTiming(timing),
  supply: {
    tracked: Boolean(medicine?.supply),
    count: typedText(supplyLeft),
    refillAmount: typedText(medicine?.supply?.refillAmount),
    remindDays: typedText(medicine?.supply?.remindDays ?? USUAL_REMIND_DAYS),
  },
});
