import { DAY, HOUR, toIso, type Instant, type Zone } from '../time';
import type { Medicine } from './medicine';
import { firstIntervalDose, intervalStart } from './pattern';
import { plannedDoses } from './planned-doses';
import { latestRevision, revisionsOf, tidyTiming } from './revisions';
import {
  MAX_INTERVAL_HOURS,
  type Dosage,
  type Revision,
  type Schedule,
  type Timing,
} from './schedule';
import { assignSlots } from './slots';

/** What a person decides about a revision; the rest is worked out. */
export type Regimen = Timing & Dosage & Pick<Revision, 'paused'>;

export const dosageOf = (
  medicine: Pick<Medicine, 'doseAmount' | 'doseUnit' | 'strength'>,
): Dosage => ({
  amount: medicine.doseAmount,
  unit: medicine.doseUnit,
  strength: medicine.strength,
});

const tidyRegimen = (regimen: Regimen): Regimen => ({
  ...tidyTiming(regimen),
  ...(regimen.amount != null && {
    amount: regimen.amount,
    unit: regimen.unit,
    strength: regimen.strength,
  }),
  ...(regimen.paused && { paused: true }),
});

function timingFields(earlier: readonly Revision[], latest: Revision) {
  const { times, weekdays, startDate, endDate } = latest;
  return {
    times: times.map(({ time }) => time),
    weekdays,
    startDate,
    endDate,
    revisions: [...earlier, latest],
  };
}

function newRevision(regimen: Regimen, earlier: readonly Revision[], from: Instant): Revision {
  const tidy = tidyRegimen(regimen);
  return { ...tidy, times: assignSlots(tidy.times, earlier), from: toIso(from) };
}

/** The timing fields of a new schedule. */
export function firstTimingFields(regimen: Regimen, now: Instant, zone: Zone) {
  const revision = newRevision(regimen, [], now);
  if (revision.everyHours)
    revision.firstDose = { at: toIso(intervalStart(revision, zone)), number: 0 };
  return timingFields([], revision);
}

function lastDueAt(schedule: Schedule, now: Instant, zone: Zone): Instant {
  const recent = plannedDoses(
    schedule,
    { from: now - MAX_INTERVAL_HOURS * HOUR, to: now + 1 },
    zone,
  );
  return Math.max(...recent.map(({ dueAt }) => dueAt));
}

/** The number of the interval dose that one at `at` replaces, or else a number never used. */
function continuedNumber(schedule: Schedule, at: Instant, now: Instant, zone: Zone): number {
  const old = revisionsOf(schedule)
    .filter(revision => revision.everyHours)
    .at(-1);
  if (!old?.everyHours) return 0;
  const [first, gap] = [firstIntervalDose(old, zone), old.everyHours * HOUR];
  const passed = Math.max(0, Math.floor((now - first.at) / gap) + 1);
  const replacesNext = Math.abs(first.at + passed * gap - at) <= DAY;
  return first.number + passed + (replacesNext ? 0 : 1);
}

/** A changed interval starts at least half a gap after the last dose, and goes on counting. */
function restartedInterval(
  schedule: Schedule,
  next: Timing,
  gap: number,
  now: Instant,
  zone: Zone,
) {
  const start = intervalStart(next, zone);
  const earliest = Math.max(start, lastDueAt(schedule, now, zone) + gap / 2, now - gap / 2);
  const at = start + Math.ceil((earliest - start) / gap) * gap;
  return { at: toIso(at), number: continuedNumber(schedule, at, now, zone) };
}

const sameInterval = (a: Timing, b: Timing) =>
  a.everyHours === b.everyHours &&
  a.startDate === b.startDate &&
  a.times[0]?.time === b.times[0]?.time;

/** Slots keep edits between clock times from doubling a dose. Intervals have none, and need this. */
function handover(schedule: Schedule, next: Timing, now: Instant, zone: Zone): Partial<Revision> {
  const previous = latestRevision(schedule);
  if (next.everyHours) {
    return {
      firstDose: sameInterval(previous, next)
        ? previous.firstDose
        : restartedInterval(schedule, next, next.everyHours * HOUR, now, zone),
    };
  }
  if (!previous.everyHours) return previous.notBefore ? { notBefore: previous.notBefore } : {};
  const gap = Math.min(previous.everyHours * HOUR, DAY / next.times.length);
  const clearAt = lastDueAt(schedule, now, zone) + gap / 2;
  return Number.isFinite(clearAt) ? { notBefore: toIso(clearAt) } : {};
}

/** The schedule with a change in force from `now`. A change that changes nothing adds no revision. */
export function revised(schedule: Schedule, regimen: Regimen, now: Instant, zone: Zone): Schedule {
  const [earlier, previous] = [revisionsOf(schedule), latestRevision(schedule)];
  if (JSON.stringify(tidyRegimen(regimen)) === JSON.stringify(tidyRegimen(previous))) {
    return { ...schedule, revisions: earlier };
  }
  const from = Math.max(now, Date.parse(previous.from));
  const revision = {
    ...newRevision(regimen, earlier, from),
    ...handover(schedule, regimen, from, zone),
  };
  return { ...schedule, ...timingFields(earlier, revision) };
}

/** The same, for a change to some parts only. */
export const amended = (
  schedule: Schedule,
  change: Partial<Regimen>,
  now: Instant,
  zone: Zone,
): Schedule => revised(schedule, { ...latestRevision(schedule), ...change }, now, zone);
