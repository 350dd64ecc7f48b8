import type { UnitChoices } from '../account';
import type { Formats } from '../locale';
import type { Measurement } from './reading-types';
import { decimalsOf, fromStored, unitOf, type ReadingUnit } from './units';

type NumberFormats = Pick<Formats, 'number'>;

/** One stored number in `unit`, as a screen shows it and a field holds it. */
export const formatStored = (stored: number, unit: ReadingUnit, formats: NumberFormats): string =>
  formats.number(fromStored(stored, unit), decimalsOf(unit));

function hoursAndMinutes(totalMinutes: number, { number }: NumberFormats): string {
  const minutes = Math.round(totalMinutes);
  return `${number(Math.floor(minutes / 60))}:${number(minutes % 60).padStart(2, number(0))}`;
}

/** Sensors stop reading near 40 and 400 mg/dL, so which side of this a value lies on tells which. */
const MID_SENSOR_SCALE = 200;

export const beyondSignOf = (limit: number) => (limit < MID_SENSOR_SCALE ? '<' : '>');

/** "128/82", "5.6", "<40" or, for sleep, "7:05": the figure in `unitOf` its type, without the unit. */
export function formatMeasurement(
  { type, value1, value2, beyondLimit }: Measurement & { beyondLimit?: boolean | null },
  choices: UnitChoices,
  formats: NumberFormats,
): string {
  if (type === 'sleep') return hoursAndMinutes(value1, formats);
  const unit = unitOf(type, choices);
  const first = formatStored(value1, unit, formats);
  if (beyondLimit) return beyondSignOf(value1) + first;
  return value2 == null ? first : `${first}/${formatStored(value2, unit, formats)}`;
}
