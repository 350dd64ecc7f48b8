import type { DoseUnit } from '@daykeel/domain';

const QUANTITY = String.raw`[\d.]+(?:%| (?:mg|mcg|g|mEq|units))(?:/(?:[\d.]+ )?(?:mL|puff))?`;
const NAME_THEN_STRENGTH = new RegExp(`^(.+?) (${QUANTITY}(?: / ${QUANTITY})*)$`);

/** The first that matches wins: an insulin pen is dosed in units, another pen by the injection. */
const FORMS: [RegExp, DoseUnit][] = [
  [/\b(units|UNT)\/mL/i, 'unit'],
  [/\bcapsule\b/i, 'capsule'],
  [/\b(pen|injector|injection|injectable|syringe)\b/i, 'injection'],
  [/\binhaler\b/i, 'puff'],
  [/\b(drops|ophthalmic solution)\b/i, 'drop'],
  [/\boral (solution|suspension)\b/i, 'mL'],
  [/\btransdermal system\b/i, 'patch'],
  [/\bspray\b/i, 'spray'],
  [/\b(cream|ointment|gel)\b/i, 'application'],
];

/** What a suggested product's name says about it. It says nothing of how much to take. */
export function readDrugName(product: string): { name: string; strength: string; unit: DoseUnit } {
  const [, name = product, strength = ''] = NAME_THEN_STRENGTH.exec(product) ?? [];
  return { name, strength, unit: FORMS.find(([form]) => form.test(product))?.[1] ?? 'tablet' };
}
