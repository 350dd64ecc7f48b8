import { readTypedNumber, type TypedNumber } from '../common';
import { boundsProblem, type Quantity } from './bounds';
import { decimalsOf, fromStored, toStored, type ReadingUnit } from './units';

/**
 * A field's text as a stored value. A field that still shows `before` yields exactly that, since
 * converting it again would move it: 100 mg/dL shows as 5.6 mmol/L, which is 101.
 */
export function readTypedQuantity(
  text: string,
  quantity: Quantity,
  unit: ReadingUnit,
  before?: number | null,
): TypedNumber {
  const typed = readTypedNumber(text, { whole: decimalsOf(unit) === 0 });
  if (typed.value === undefined) return typed;
  if (before != null && typed.value === fromStored(before, unit)) return { value: before };
  const problem = boundsProblem(quantity, typed.value, unit);
  return problem ? { problem } : { value: toStored(typed.value, unit) };
}
