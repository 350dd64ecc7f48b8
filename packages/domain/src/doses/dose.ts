import { derivedId } from '../common';
import {
  HOUR,
  shiftDays,
  toIso,
  type Instant,
  type LocalDate,
  type Span,
  type Zone,
} from '../time';
import type { Medicine } from './medicine';
import type { Occurrence } from './occurrence';
import { revisionAt } from './revisions';
import type { Schedule } from './schedule';

export const MISSED_AFTER = 2 * HOUR;

export const isMissedAt = (dueAt: Instant, now: Instant): boolean => now >= dueAt + MISSED_AFTER;

/** One patient's records, wherever they are kept. */
export interface DoseSource {
  /** Deleted medicines and archived schedules too: they hold history. */
  medicines: readonly Medicine[];
  schedules: readonly Schedule[];
  zone: Zone;
  /** The stored occurrences whose `scheduledAt` lies in the span. Returning more does no harm. */
  answers(span: Span): readonly Occurrence[];
}

export type DoseStatus = Occurrence['status'];

/** One dose of a medicine, or one turn of a reading or activity task, as of some moment. */
export interface Dose {
  /** Unique, and the same before and after it is answered or moved. */
  key: string;
  position: string | null;
  schedule: Schedule;
  medicine: Medicine | undefined;
  /** The medicine's name or the task's title. */
  name: string;
  /** These three are as they were at the time. A task has no amount. */
  amount: number | null;
  unit: string;
  strength: string;
  dueAt: Instant;
  /** The patient's date at `dueAt`. */
  date: LocalDate;
  status: DoseStatus;
  /** Its time had passed when it was set up: it is never reminded of or missed, and lasts a day. */
  optional: boolean;
  asNeeded: boolean;
  actedAt: Instant | null;
  answer: Occurrence | undefined;
}

export const doseKey = (scheduleId: string, position: string): string =>
  `${scheduleId}/${position}`;

export const clockPosition = (date: LocalDate, slot: number): string => `${date}/${slot}`;

export function readClockPosition(position: string | null) {
  const [date, slot] = position?.split('/') ?? [];
  return date && slot ? { date, slot: Number(slot) } : undefined;
}

/** The slot of a dose that follows the clock, and the date on which its time comes round. */
export function clockPlaceOf({ position, schedule, dueAt }: Dose) {
  const place = readClockPosition(position);
  const time = revisionAt(schedule, dueAt).times.find(({ slot }) => slot === place?.slot);
  return place && time?.dayShift ? { ...place, date: shiftDays(place.date, time.dayShift) } : place;
}

export const isMedicineDose = (dose: Dose): boolean => dose.schedule.subjectType === 'medicine';

export const withSchedules = (
  source: DoseSource,
  keep: (schedule: Schedule) => boolean,
): DoseSource => ({
  ...source,
  schedules: source.schedules.filter(keep),
});

export const onlyMedicine = (source: DoseSource, medicineId: string): DoseSource =>
  withSchedules(source, schedule => schedule.medicineId === medicineId);

/** The dose as a record. Deriving an id costs a hash, so lists use `key` instead. */
export const occurrenceOf = (dose: Dose): Omit<Occurrence, 'updatedAt'> =>
  dose.answer ?? {
    id: derivedId('occurrence', dose.key),
    scheduleId: dose.schedule.id,
    position: dose.position,
    scheduledAt: toIso(dose.dueAt),
    status: dose.status,
    actedAt: null,
    lateRecorded: false,
    ...(dose.amount !== null && { amount: dose.amount, unit: dose.unit, strength: dose.strength }),
  };
