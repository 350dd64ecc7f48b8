import { unitChoicesSchema, type UnitChoices } from '../account';
import type { Formats } from '../locale';
import { decimalsOf, type NumberFieldName, type ReadingUnit } from '../readings';
import type { ScanResult } from './scan';

/** The number fields as the device wrote them: "6.0" keeps its zero, and "68.45" its hundredths. */
export function entryOfScan(
  { value1, value2, pulse, unit }: ScanResult,
  formats: Pick<Formats, 'number'>,
): Record<NumberFieldName, string> {
  const ownDecimals = String(value1).split('.')[1]?.length ?? 0;
  const whole = (value: number | null) => (value === null ? '' : formats.number(value));
  return {
    value1: formats.number(value1, Math.max(ownDecimals, decimalsOf(unit))),
    value2: whole(value2),
    pulse: whole(pulse),
  };
}

/** The setting that someone whose own unit is `unit` would have; empty if it is not a choice. */
export const unitChoiceFor = (unit: ReadingUnit): Partial<UnitChoices> =>
  Object.fromEntries(
    Object.entries(unitChoicesSchema.shape)
      .filter(([, choices]) => choices.safeParse(unit).success)
      .map(([setting]) => [setting, unit]),
  );
