// Other clients may send records without revisions or positions. These keep their history whole.
import type { Zone } from '../time';
import type { Medicine } from './medicine';
import { isAnswer, type Occurrence } from './occurrence';
import { positionAt } from './planned-doses';
import { amended, dosageOf, type Regimen } from './revise';
import { latestRevision, plainTiming, revisionsOf } from './revisions';
import type { Schedule } from './schedule';

const amendedBy = (
  schedule: Schedule,
  change: Partial<Regimen>,
  write: { updatedAt: string },
  zone: Zone,
) => amended(schedule, change, Date.parse(write.updatedAt), { zone, answers: () => [] });

/**
 * The schedule to store when `incoming` wins over `stored`: `incoming` itself if it needs nothing.
 * Its sender may not have heard of the medicine's latest amount, so that is put right too.
 */
export function scheduleAfterWrite(
  stored: Schedule | undefined,
  incoming: Schedule,
  zone: Zone,
  medicine?: Medicine,
): Schedule {
  const history = incoming.revisions?.length ? incoming : stored;
  if (!history) return incoming;
  const [latest, timing] = [latestRevision(history), plainTiming(incoming)];
  const change = {
    ...timing,
    times: timing.times.map(entry => latest.times.find(({ time }) => time === entry.time) ?? entry),
    everyHours: timing.times.length === 1 ? latest.everyHours : null,
    paused: history.archived ? incoming.archived : latest.paused,
    ...(medicine && latest.amount != null && dosageOf(medicine)),
  };
  const { revisions } = amendedBy(history, change, incoming, zone);
  return revisions === incoming.revisions ? incoming : { ...incoming, revisions };
}

/**
 * The schedules that must change because a stored medicine was deleted, switched off or on, or
 * given another dose, as of the write's `updatedAt`. Empty when they already say so.
 */
export function schedulesAfterMedicineWrite(
  stored: Medicine,
  incoming: Medicine | { updatedAt: string; deleted: true },
  schedules: readonly Schedule[],
  zone: Zone,
): Schedule[] {
  const medicine = 'deleted' in incoming ? { ...stored, active: false } : incoming;
  const change = {
    ...dosageOf(medicine),
    ...(medicine.active !== stored.active && { paused: !medicine.active }),
  };
  return schedules
    .filter(schedule => schedule.medicineId === stored.id && !schedule.archived)
    .flatMap(schedule => {
      const revisions = revisionsOf(schedule).map(revision => ({
        ...dosageOf(stored),
        ...revision,
      }));
      const next = amendedBy({ ...schedule, revisions }, change, incoming, zone);
      return next.revisions === revisions ? [] : [next];
    });
}

/** Ties an answer that names only an instant to its dose, so that it follows later edits. */
export function matchOccurrence(
  occurrence: Occurrence,
  schedule: Schedule,
  zone: Zone,
): Occurrence {
  if (occurrence.position || occurrence.asNeeded || !isAnswer(occurrence)) return occurrence;
  const position = positionAt(schedule, Date.parse(occurrence.scheduledAt), zone);
  return position ? { ...occurrence, position } : occurrence;
}
