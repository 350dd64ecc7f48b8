import { z } from 'zod';
import type { UnitChoices } from '../account';
import type { Formats } from '../locale';
import { formatStored } from './display';
import type { ReadingType } from './reading-types';
import { limitsOfType, safeRangeSchema, type RangeLimits } from './safe-range';
import { readTypedQuantity } from './typed-quantity';
import { unitOf } from './units';

const typedLimitsSchema = z.object({
  low: z.string(),
  high: z.string(),
  low2: z.string(),
  high2: z.string(),
});
export type TypedLimits = z.infer<typeof typedLimitsSchema>;

/** What the range editor's fields start with, in the editor's own units. */
export function rangeFormValues(
  type: ReadingType,
  choices: UnitChoices,
  formats: Pick<Formats, 'number'>,
  current?: RangeLimits,
): TypedLimits {
  const text = (stored?: number | null) =>
    stored == null ? '' : formatStored(stored, unitOf(type, choices), formats);
  return {
    low: text(current?.low),
    high: text(current?.high),
    low2: text(current?.low2),
    high2: text(current?.high2),
  };
}

/** Turns the range editor's text into stored limits. A limit left as it was keeps its exact value. */
export const rangeFormSchema = (type: ReadingType, choices: UnitChoices, current?: RangeLimits) =>
  typedLimitsSchema
    .transform((typed, context) => {
      const unit = unitOf(type, choices);
      const limits: RangeLimits = { low: NaN, high: NaN };
      for (const [name, quantity] of limitsOfType(type)) {
        const { value, problem } = readTypedQuantity(typed[name], quantity, unit, current?.[name]);
        if (value !== undefined) limits[name] = value;
        else context.addIssue({ code: 'custom', path: [name], message: problem });
      }
      return limits;
    })
    .pipe(safeRangeSchema(type));
