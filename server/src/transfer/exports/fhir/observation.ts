import {
  bandsOf,
  beyondSignOf,
  flagOf,
  isPartOfDayCount,
  limitsFor,
  MINUTE,
  type Band,
  type Reading,
} from '@daykeel/domain';
import { zonedIso } from '../wall-clock';
import type { BundleContext } from './context';
import {
  hl7,
  loinc,
  MEASURE_CODES,
  notesOf,
  PART_DAY_STEPS,
  PRESSURE_CODES,
  quantity,
  type Resource,
} from './codes';

const INTERPRETATIONS = { low: 'L', normal: 'N', high: 'H' };

function effectiveOf({ type, takenAt, spanMinutes }: Reading, { record: { zone } }: BundleContext) {
  const at = Date.parse(takenAt);
  if (!spanMinutes) return { effectiveDateTime: zonedIso(at, zone) };
  const start = type === 'sleep' ? at - spanMinutes * MINUTE : at;
  return {
    effectivePeriod: {
      start: zonedIso(start, zone),
      end: zonedIso(start + spanMinutes * MINUTE, zone),
    },
  };
}

const valueIn = (unit: string, value: number, band?: Band, comparator?: string) => ({
  valueQuantity: { ...quantity(value, unit), comparator },
  referenceRange: band && [{ low: quantity(band.low, unit), high: quantity(band.high, unit) }],
});

export function observationOf(reading: Reading, context: BundleContext): Resource {
  const {
    subject,
    record,
    reader: { word },
  } = context;
  const { id, type, value1, value2, mealTag } = reading;
  const { code, unit, category } = isPartOfDayCount(reading) ? PART_DAY_STEPS : MEASURE_CODES[type];
  const limits = limitsFor(reading, record.ranges);
  const [band, band2] = bandsOf(limits);
  const values =
    value2 == null
      ? valueIn(unit, value1, band, reading.beyondLimit ? beyondSignOf(value1) : undefined)
      : {
          component: [
            { code: loinc(PRESSURE_CODES.systolic), ...valueIn(unit, value1, band) },
            { code: loinc(PRESSURE_CODES.diastolic), ...valueIn(unit, value2, band2) },
          ],
        };
  return {
    resourceType: 'Observation',
    id,
    status: 'final',
    category: [hl7('observation-category', category)],
    code: loinc(code, word(reading.sensor ? 'columns.sensorGlucose' : `types.${type}`)),
    subject,
    ...effectiveOf(reading, context),
    ...values,
    interpretation: limits && [
      hl7('v3-ObservationInterpretation', INTERPRETATIONS[flagOf(reading, limits)]),
    ],
    method: { text: word(`sources.${reading.source}`) },
    note: notesOf(reading.note, mealTag && word(`mealTags.${mealTag}`)),
  };
}
