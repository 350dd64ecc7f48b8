import type { Reading } from '../readings';

const MEASURED = ['takenAt', 'value1', 'value2', 'spanMinutes', 'sensor', 'beyondLimit'] as const;

export const measuresTheSame = (a: Reading, b: Reading): boolean =>
  MEASURED.every(field => (a[field] ?? null) === (b[field] ?? null));

/** The new measurement, with what the patient added to the old one. */
export function keepingNotes<T extends Reading>(reading: T, { note, mealTag }: Reading): T {
  return { ...reading, ...(note && { note }), ...(mealTag && { mealTag }) };
}
