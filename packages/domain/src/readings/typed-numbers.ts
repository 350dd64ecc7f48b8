import type { UnitChoices } from '../account';
import { firstQuantityOf, measurementProblems, VALID_BOUNDS, type Quantity } from './bounds';
import { readingProblems } from './problems';
import type { Measurement, ReadingType } from './reading-types';
import { readTypedQuantity } from './typed-quantity';
import { STORED_UNITS, unitOf, unitsOf, type ReadingUnit } from './units';

export type NumberFieldName = 'value1' | 'value2' | 'pulse';

export interface NumberField {
  name: NumberFieldName;
  quantity: Quantity;
  unit: ReadingUnit;
  optional?: boolean;
}

/** Pressure monitors and oximeters show a pulse as well. */
export const comesWithPulse = (type: ReadingType): boolean => type === 'bp' || type === 'spo2';

/** The numbers that are typed for a reading, in the order that a device shows them. */
export function numberFieldsOf(type: ReadingType, units: UnitChoices): NumberField[] {
  const unit = unitOf(type, units);
  const fields: NumberField[] = [{ name: 'value1', quantity: firstQuantityOf(type), unit }];
  if (type === 'bp') fields.push({ name: 'value2', quantity: 'diastolic', unit });
  if (comesWithPulse(type)) {
    fields.push({ name: 'pulse', quantity: 'pulse', unit: STORED_UNITS.pulse, optional: true });
  }
  return fields;
}

/** Whether a whole-number field holds a valid value that one more digit could only spoil. */
export function isFullyTyped(text: string, { quantity, unit }: NumberField): boolean {
  const { value } = readTypedQuantity(text, quantity, unit);
  return value !== undefined && value * 10 > VALID_BOUNDS[quantity].max;
}

/** Whoever types "120/80 65" is in the next field by the time of the stroke or the space. */
export const withoutLeadingSeparator = (text: string): string => text.replace(/^[\s/]+/, '');

/** The type's other unit, if `text` can be a measurement only in that one. */
export function likelierUnit(
  type: ReadingType,
  text: string,
  units: UnitChoices,
): ReadingUnit | undefined {
  const fits = (unit: ReadingUnit) => !readTypedQuantity(text, firstQuantityOf(type), unit).problem;
  return fits(unitOf(type, units)) ? undefined : unitsOf(type).find(fits);
}

/** These fields share one place for their problems, so each names itself. */
const MISSING: Partial<Record<Quantity, string>> = {
  systolic: readingProblems.systolicMissing,
  diastolic: readingProblems.diastolicMissing,
};

interface TypedNumbers {
  /** In stored units; absent until they make a valid reading. */
  values?: Omit<Measurement, 'type'>;
  pulse?: number;
  problems: Partial<Record<NumberFieldName, string>>;
}

export function readTypedNumbers(
  type: ReadingType,
  typed: Record<NumberFieldName, string>,
  units: UnitChoices,
  before: Partial<Record<NumberFieldName, number | null>> = {},
): TypedNumbers {
  const numbers: Partial<Record<NumberFieldName, number>> = {};
  const problems: TypedNumbers['problems'] = {};
  for (const { name, quantity, unit, optional } of numberFieldsOf(type, units)) {
    const blank = typed[name].trim() === '';
    if (optional && blank) continue;
    const { value, problem } = readTypedQuantity(typed[name], quantity, unit, before[name]);
    numbers[name] = value;
    problems[name] = (blank && MISSING[quantity]) || problem;
  }
  const { value1, value2 = null, pulse } = numbers;
  if (value1 === undefined || problems.value2) return { pulse, problems };
  problems.value1 = measurementProblems({ type, value1, value2 }, STORED_UNITS[type]).value1;
  return { values: problems.value1 ? undefined : { value1, value2 }, pulse, problems };
}
