import {
  comesWithPulse,
  isDailyTotal,
  localDateOf,
  READING_TYPES,
  shiftDays,
  sleepByDay,
  spanOfDates,
  stepsByDay,
  type Instant,
  type Reading,
  type ReadingType,
} from '@daykeel/domain';
import type { PatientRecords } from '../../services/records/patient-records';

/** Where a reading is. A watch or sensor sample in a series has no id at hand. */
export type ReadingAddress = { type: ReadingType; takenAt: Instant; id?: string };

export const addressOf = ({ type, takenAt, id }: Reading): ReadingAddress => ({
  type,
  takenAt: Date.parse(takenAt),
  id,
});

const readingsAt = (records: PatientRecords, type: ReadingType, instant: Instant) =>
  records.readings(type, { from: instant, to: instant + 1 });

export const findReading = (records: PatientRecords, { type, takenAt, id }: ReadingAddress) =>
  readingsAt(records, type, takenAt).find(reading => (id ? reading.id === id : reading.externalId));

/** The pulse that was entered together with a blood pressure or an oxygen level. */
export function pulseTakenWith(records: PatientRecords, reading: Reading): Reading | undefined {
  if (!comesWithPulse(reading.type)) return undefined;
  const alongside = (type: ReadingType) => readingsAt(records, type, Date.parse(reading.takenAt));
  const [pulse, ...otherPulses] = alongside('pulse');
  // Two readings dated to the same minute leave it open whose pulse is whose.
  const owners = READING_TYPES.filter(comesWithPulse).flatMap(alongside);
  const certain = owners.length === 1 && otherPulses.length === 0;
  return certain && pulse?.source === reading.source ? pulse : undefined;
}

/** A type's newest reading. For steps and sleep it carries that day's total, overlaps removed. */
export function latestFigure(records: PatientRecords, type: ReadingType): Reading | undefined {
  const [latest] = records.latestReadings(type, 1);
  if (!latest || !isDailyTotal(type)) return latest;
  const zone = records.zone();
  const date = localDateOf(Date.parse(latest.takenAt), zone);
  const series = records.series(type, spanOfDates(shiftDays(date, -1), date, zone));
  const day = (type === 'steps' ? stepsByDay : sleepByDay)(series, zone).at(-1);
  return day && { ...latest, value1: day.total, spanMinutes: null };
}
