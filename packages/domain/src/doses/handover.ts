import { DAY, HOUR, toIso, weekdayOf, type Instant, type Zone } from '../time';
import type { DoseSource } from './dose';
import { dosesIn } from './generator';
import { firstIntervalDose, intervalStart } from './pattern';
import { widen } from './planned-doses';
import { latestRevision, revisionsOf } from './revisions';
import { MAX_INTERVAL_HOURS, type Revision, type Schedule, type Timing } from './schedule';

export type PatientHistory = Pick<DoseSource, 'zone' | 'answers'>;

const HALF_A_WEEK = 3.5 * DAY;

export function dosesAround(schedule: Schedule, now: Instant, patient: PatientHistory) {
  const around = widen({ from: now, to: now }, MAX_INTERVAL_HOURS * HOUR);
  return dosesIn({ ...patient, medicines: [], schedules: [schedule] }, around, now);
}

/** When the last dose was due that has come, or that was answered ahead of its time. */
function lastDueAt(schedule: Schedule, now: Instant, patient: PatientHistory): Instant {
  let last = -Infinity;
  for (const dose of dosesAround(schedule, now, patient)) {
    if (dose.dueAt > now && !dose.answer) break;
    last = dose.dueAt;
  }
  return last;
}

/** The number of the interval dose that one at `at` replaces, or else a number never used. */
function continuedNumber(
  schedule: Schedule,
  at: Instant,
  settledUntil: Instant,
  zone: Zone,
): number {
  const old = revisionsOf(schedule)
    .filter(revision => revision.everyHours)
    .at(-1);
  if (!old?.everyHours) return 0;
  const [first, gap] = [firstIntervalDose(old, zone), old.everyHours * HOUR];
  const passed = Math.max(0, Math.floor((settledUntil - first.at) / gap) + 1);
  const replacesNext = Math.abs(first.at + passed * gap - at) <= DAY;
  return first.number + passed + (replacesNext ? 0 : 1);
}

/** A new taper brings a start date of its own, which is no reason to shift the doses. */
const sameInterval = (previous: Timing, next: Timing) =>
  previous.everyHours === next.everyHours &&
  previous.times[0]?.time === next.times[0]?.time &&
  (next.steps && !previous.steps
    ? previous.startDate <= next.startDate
    : previous.startDate === next.startDate);

const isWeekly = ({ weekdays, everyHours }: Timing) => weekdays.length === 1 && !everyHours;

/**
 * Slots keep an edit between clock times from doubling a dose. They do not reach across weekdays,
 * and intervals have none, so those edits start at least half a gap after the last dose.
 */
export function handover(
  schedule: Schedule,
  next: Timing,
  now: Instant,
  patient: PatientHistory,
): Partial<Revision> {
  const previous = latestRevision(schedule);
  const last = lastDueAt(schedule, now, patient);

  if (next.everyHours) {
    if (sameInterval(previous, next)) return { firstDose: previous.firstDose };
    const [start, gap] = [intervalStart(next, patient.zone), next.everyHours * HOUR];
    const earliest = Math.max(start, last + gap / 2, now - gap / 2);
    const at = start + Math.ceil((earliest - start) / gap) * gap;
    const number = continuedNumber(schedule, at, Math.max(now, last), patient.zone);
    return { firstDose: { at: toIso(at), number } };
  }

  if (isWeekly(previous) && schedule.subjectType === 'medicine') {
    const taken = dosesAround(schedule, now, patient)
      .filter(({ status, date }) => status === 'taken' && weekdayOf(date) !== next.weekdays[0])
      .at(-1);
    return taken && isWeekly(next) ? { notBefore: toIso(taken.dueAt + HALF_A_WEEK) } : {};
  }

  if (!previous.everyHours) return previous.notBefore ? { notBefore: previous.notBefore } : {};
  const gap = Math.min(previous.everyHours * HOUR, DAY / next.times.length);
  return Number.isFinite(last) ? { notBefore: toIso(last + gap / 2) } : {};
}
