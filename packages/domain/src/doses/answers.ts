import { commonProblems, newId } from '../common';
import type { Edit } from '../sync/entities';
import { HOUR, toIso, type Instant } from '../time';
import { isMissedAt, occurrenceOf, type Dose } from './dose';
import type { Medicine } from './medicine';
import type { Occurrence } from './occurrence';
import { doseProblems } from './problems';
import type { Schedule } from './schedule';

export const EARLY_AFTER = 2 * HOUR;
const EARLIEST_TAKE = 12 * HOUR;

/** Take asks first only when this is true. */
export const isEarly = (dose: Dose, now: Instant): boolean => dose.dueAt - now > EARLY_AFTER;

/** The times that a person may give for when they took a dose, both included. */
export const takenTimeLimits = (dose: Dose, now: Instant) => ({
  earliest: Math.min(dose.dueAt, now) - EARLIEST_TAKE,
  latest: now,
});

export function takenTimeProblem(dose: Dose, takenAt: Instant, now: Instant): string | undefined {
  const { earliest, latest } = takenTimeLimits(dose, now);
  if (takenAt > latest) return commonProblems.inFuture;
  return takenAt < earliest ? doseProblems.takenTooEarly : undefined;
}

const answer = (dose: Dose, change: Partial<Occurrence>): Edit[] => [
  { entity: 'occurrence', record: { ...occurrenceOf(dose), ...change } },
];

const isLate = (dose: Dose, now: Instant) => !dose.optional && isMissedAt(dose.dueAt, now);

/** Records a missed dose as taken at a given time, or corrects the time of a taken one. */
export function takeDoseAt(dose: Dose, takenAt: Instant, now: Instant): Edit[] {
  const problem = takenTimeProblem(dose, takenAt, now);
  if (problem) throw new RangeError(problem);
  const actedAt = toIso(takenAt);
  if (dose.asNeeded) return answer(dose, { actedAt, scheduledAt: actedAt });
  if (dose.status === 'taken') return answer(dose, { actedAt });
  return answer(dose, {
    status: 'taken',
    actedAt,
    lateRecorded: isLate(dose, now),
    skipReason: null,
  });
}

/** Takes a dose, or marks a task done. A second press changes nothing. */
export const takeDose = (dose: Dose, now: Instant): Edit[] =>
  dose.status === 'taken' ? [] : takeDoseAt(dose, now, now);

/** Skips a dose, or gives a skipped one its reason. */
export function skipDose(dose: Dose, now: Instant, reason?: string): Edit[] {
  const skipReason = reason || null;
  if (dose.status === 'skipped') return answer(dose, { skipReason });
  return answer(dose, {
    status: 'skipped',
    actedAt: toIso(now),
    lateRecorded: isLate(dose, now),
    skipReason,
  });
}

export const undoAnswer = (dose: Dose): Edit[] =>
  dose.answer ? [{ entity: 'occurrence', record: dose.answer, remove: true }] : [];

export function takeAsNeeded(
  medicine: Medicine,
  schedule: Schedule,
  takenAt: Instant,
  amount = medicine.doseAmount,
): Edit[] {
  const at = toIso(takenAt);
  const record = {
    id: newId(),
    scheduleId: schedule.id,
    scheduledAt: at,
    status: 'taken',
    actedAt: at,
    lateRecorded: false,
    asNeeded: true,
    amount,
    unit: medicine.doseUnit,
    strength: medicine.strength,
  } as const;
  return [{ entity: 'occurrence', record }];
}
