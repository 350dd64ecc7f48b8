import { DAY, dayNumber, HOUR, MINUTE, minuteOfDay, type Instant } from '../time';
import { clockPlaceOf, type Dose, type DoseSource } from './dose';
import { answerSpan } from './generator';
import { dayFilter } from './pattern';
import { revisionAt } from './revisions';

const LOOK_BACK_DAYS = 31;
const CLOSE_SHARE_OF_GAP = 0.75;

/** When a medicine was last taken, looking back a month unless told otherwise. */
export function lastTakenAt(
  source: DoseSource,
  medicineId: string,
  now: Instant,
  since = now - LOOK_BACK_DAYS * DAY,
): Instant | null {
  const ids = source.schedules
    .filter(schedule => schedule.medicineId === medicineId)
    .map(({ id }) => id);
  let latest = -Infinity;
  for (const answer of source.answers(answerSpan({ from: since, to: now }))) {
    if (answer.status === 'taken' && ids.includes(answer.scheduleId)) {
      latest = Math.max(latest, Date.parse(answer.actedAt ?? answer.scheduledAt));
    }
  }
  return latest > since ? latest : null;
}

/** The time since the dose before, as the schedule means it: flights and late takes aside. */
function usualGap(dose: Dose): number {
  const revision = revisionAt(dose.schedule, dose.dueAt);
  if (revision.everyHours) return revision.everyHours * HOUR;

  const place = clockPlaceOf(dose);
  const index = revision.times.findIndex(({ slot }) => slot === place?.slot);
  const [own, previous] = [revision.times[index], revision.times.at(index - 1)];
  if (!place || !own || !previous) return 0;

  const [hasDoses, day] = [dayFilter(revision, previous.courseShift ?? 0), dayNumber(place.date)];
  let daysBack = index === 0 ? 1 : 0;
  while (daysBack <= LOOK_BACK_DAYS && !hasDoses(day - daysBack)) daysBack++;
  const days = daysBack > LOOK_BACK_DAYS ? 1 : daysBack;
  return days * DAY + (minuteOfDay(own.time) - minuteOfDay(previous.time)) * MINUTE;
}

/** When the medicine was last taken, if this open dose would follow it unusually soon. */
export function lastTakenWarning(source: DoseSource, dose: Dose, now: Instant): Instant | null {
  if (!dose.medicine || dose.status !== 'pending') return null;
  const since = Math.max(dose.dueAt, now) - usualGap(dose) * CLOSE_SHARE_OF_GAP;
  return since < now ? lastTakenAt(source, dose.medicine.id, now, since) : null;
}
