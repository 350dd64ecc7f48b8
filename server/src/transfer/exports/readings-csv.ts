import {
  flagOf,
  formatMeasurement,
  fromStored,
  fromStoredExactly,
  limitsFor,
  toStored,
  unitOf,
  unitsOf,
  type Reading,
  type ReadingType,
  type ReadingUnit,
} from '@daykeel/domain';
import type { Reader } from '../reader';
import { csvOf, type Cell } from './csv';
import type { OpenRecord } from './record-pages';
import { wallClockOf } from './wall-clock';

/** Each measure has a column of its own, so that a spreadsheet can chart it. */
const SINGLE_MEASURES = [
  'pulse',
  'heart_rate',
  'glucose',
  'weight',
  'steps',
  'sleep',
  'spo2',
  'temperature',
] as const;

/** As the screens show it, with a second decimal where reading it back needs one. */
function exactly(stored: number, unit: ReadingUnit): number {
  const shown = fromStored(stored, unit);
  return toStored(shown, unit) === stored
    ? shown
    : Number(fromStoredExactly(stored, unit).toFixed(2));
}

export function readingsCsv(
  { readings, zone, ranges }: OpenRecord,
  { t, word, units, locale }: Reader,
) {
  const unitFor = (type: ReadingType) => (type === 'sleep' ? 'min' : unitOf(type, units));
  const named = (type: ReadingType, name = t(`types.${type}`)) =>
    type === 'bp' || unitsOf(type).length > 1 ? `${name} (${unitFor(type)})` : name;

  const header = [
    t('columns.date'),
    t('columns.time'),
    named('bp', t('columns.systolic')),
    named('bp', t('columns.diastolic')),
    ...SINGLE_MEASURES.map(type => named(type)),
    named('glucose', t('columns.sensorGlucose')),
    t('columns.meal'),
    t('columns.note'),
    t('columns.flag'),
    t('columns.source'),
    named('sleep', t('columns.span')),
    t('columns.zone'),
    t('columns.milliseconds'),
  ];

  function valueOf(reading: Reading): Cell {
    const value = exactly(reading.value1, unitFor(reading.type));
    return reading.beyondLimit
      ? formatMeasurement(reading, units, { number: () => String(value) })
      : value;
  }

  function rowOf(reading: Reading): Cell[] {
    const { date, time, milliseconds, offset } = wallClockOf(Date.parse(reading.takenAt), zone);
    const column = reading.type === 'glucose' && reading.sensor ? 'sensor' : reading.type;
    const valueIn = (wanted: typeof column) => (wanted === column ? valueOf(reading) : null);
    const flag = flagOf(reading, limitsFor(reading, ranges));
    return [
      date,
      time,
      valueIn('bp'),
      reading.value2,
      ...SINGLE_MEASURES.map(valueIn),
      valueIn('sensor'),
      reading.mealTag && word(`mealTags.${reading.mealTag}`),
      reading.note,
      flag === 'normal' ? null : word(`flags.${flag}`),
      word(`sources.${reading.source}`),
      reading.spanMinutes,
      `UTC${offset}`,
      Number(milliseconds) || null,
    ];
  }

  return csvOf(locale, header, readings(), page => page.map(rowOf));
}
