import type { Reading } from '../readings';
import type { Edit } from '../sync/entities';
import { DAY, localDateOf, spanOfDates, type Instant, type LocalDate } from '../time';
import { EARLY_AFTER, takeDoseAt } from './answers';
import { isMissedAt, withSchedules, type Dose, type DoseSource } from './dose';
import { dosesIn } from './generator';
import { nearestTo, widen } from './planned-doses';

type LoggedReading = Pick<Reading, 'type' | 'takenAt'>;

export const MISSED_LIST_DAYS = 7;

/** Most next doses are near; the last step covers the longest cycle. */
const SEARCH_DAYS = [2, 32, 732];

/** The doses of the patient's dates from `first` to `last`, both included. */
export function dosesOnDates(
  source: DoseSource,
  first: LocalDate,
  last: LocalDate,
  now: Instant,
): Dose[] {
  // After a flight, a date's doses can lie outside the span between its midnights.
  const around = widen(spanOfDates(first, last, source.zone), DAY);
  return dosesIn(source, around, now).filter(({ date }) => date >= first && date <= last);
}

/** Today's doses, after those of last night that are still open or were answered after midnight. */
export function dosesToday(source: DoseSource, now: Instant): Dose[] {
  const today = localDateOf(now, source.zone);
  const day = spanOfDates(today, today, source.zone);
  const lingers = ({ dueAt, actedAt, asNeeded }: Dose) =>
    !asNeeded &&
    dueAt <= now &&
    !isMissedAt(dueAt, day.from) &&
    (actedAt === null ? !isMissedAt(dueAt, now) : actedAt >= day.from);
  return dosesIn(source, widen(day, DAY), now).filter(dose => dose.date === today || lingers(dose));
}

/** The missed doses and tasks of the past seven days, newest first. */
export const missedDoses = (source: DoseSource, now: Instant): Dose[] =>
  dosesIn(source, { from: now - MISSED_LIST_DAYS * DAY, to: now }, now)
    .filter(dose => dose.status === 'missed')
    .reverse();

/** The first unanswered dose still to come. Narrow the source to ask about one medicine. */
export function nextDose(source: DoseSource, now: Instant): Dose | undefined {
  for (const days of SEARCH_DAYS) {
    const ahead = dosesIn(source, { from: now + 1, to: now + days * DAY }, now);
    const next = ahead.find(dose => dose.status === 'pending');
    if (next) return next;
  }
  return undefined;
}

/** The task that a logged reading completes: that day's nearest, unless it is answered or far off. */
export function taskForReading(
  source: DoseSource,
  reading: LoggedReading,
  now: Instant,
): Dose | undefined {
  const at = Date.parse(reading.takenAt);
  const date = localDateOf(at, source.zone);
  const ofType = withSchedules(
    source,
    ({ subjectType, readingType }) => subjectType === 'reading' && readingType === reading.type,
  );
  const tasks = dosesIn(ofType, { from: at - DAY, to: at + EARLY_AFTER + 1 }, now).filter(
    task => task.date === date || !isMissedAt(task.dueAt, at),
  );
  const nearest = nearestTo(at, tasks);
  return nearest?.answer ? undefined : nearest;
}

/** Marks that task done. Apply these edits together with the reading's own. */
export function completeReadingTask(
  source: DoseSource,
  reading: LoggedReading,
  now: Instant,
): Edit[] {
  const task = taskForReading(source, reading, now);
  return task ? takeDoseAt(task, Math.min(Date.parse(reading.takenAt), now), now) : [];
}
