import { DAY, HOUR, localDayOf, MINUTE, type Instant, type Span, type Zone } from '../time';
import { isMissedAt, MISSED_AFTER } from './dose';
import { patternDoses, type PlannedDose } from './pattern';
import { revisionsOf } from './revisions';
import { MAX_INTERVAL_HOURS, type Revision, type Schedule } from './schedule';

/** How far from an edit a dose that it moves can lie. */
const EDIT_REACH = MAX_INTERVAL_HOURS * HOUR + DAY;

/** How far a flight can carry a dose from its own date. */
const ZONE_REACH = 26 * HOUR;

export const widen = ({ from, to }: Span, margin: number): Span => ({
  from: from - margin,
  to: to + margin,
});

const startOf = (revision: Revision): Instant =>
  Math.floor(Date.parse(revision.from) / MINUTE) * MINUTE;

/** Removes the doses that a revision replaces, and returns those that were still owed. */
function withdraw(
  doses: Map<string, PlannedDose>,
  revision: Revision,
  next?: Revision,
): Set<string> {
  const start = startOf(revision);
  const resumedAt = next && !next.paused ? startOf(next) : Infinity;
  const owed = new Set<string>();
  for (const { position, dueAt, optional } of doses.values()) {
    const wouldBeMissed =
      revision.paused && !isMissedAt(dueAt, start) && isMissedAt(dueAt, resumedAt);
    if (optional || dueAt > start || wouldBeMissed) doses.delete(position);
    if (!optional && dueAt > start) owed.add(position);
  }
  return owed;
}

function applyRevision(
  doses: Map<string, PlannedDose>,
  revision: Revision,
  next: Revision | undefined,
  span: Span,
  zone: Zone,
) {
  const start = startOf(revision);
  const owed = withdraw(doses, revision, next);
  // Latest first: of several doses moved into the past, only one may fall due at once.
  for (const dose of patternDoses(revision, span, zone).reverse()) {
    const kept = doses.get(dose.position);
    if (kept) {
      // A dose that is due keeps its time, but is about to be taken in the new amount.
      if (!isMissedAt(kept.dueAt, start)) Object.assign(kept, { amount: dose.amount, revision });
    } else if (dose.dueAt >= start) {
      doses.set(dose.position, dose);
    } else if (owed.has(dose.position)) {
      doses.set(dose.position, { ...dose, dueAt: start });
      owed.clear();
    } else if (localDayOf(dose.dueAt, zone) === localDayOf(start, zone)) {
      doses.set(dose.position, { ...dose, optional: true });
    }
  }
}

/** A schedule's doses in the span, through all its edits and before any answer, in no order. */
export function plannedDoses(schedule: Schedule, span: Span, zone: Zone): PlannedDose[] {
  const revisions = revisionsOf(schedule);
  const window = widen(span, revisions.length > 1 ? EDIT_REACH : ZONE_REACH);
  const doses = new Map<string, PlannedDose>();
  revisions.forEach((revision, index) => {
    const next = revisions[index + 1];
    const inForce = { from: startOf(revision), to: next ? startOf(next) : Infinity };
    const reach = widen(inForce, EDIT_REACH);
    const [from, to] = [Math.max(window.from, reach.from), Math.min(window.to, reach.to)];
    if (from < to) applyRevision(doses, revision, next, { from, to }, zone);
  });
  return [...doses.values()].filter(({ dueAt }) => dueAt >= span.from && dueAt < span.to);
}

export const nearestTo = <T extends { dueAt: Instant }>(
  at: Instant,
  doses: readonly T[],
): T | undefined => [...doses].sort((a, b) => Math.abs(a.dueAt - at) - Math.abs(b.dueAt - at))[0];

/** The position of the dose that a client means when it names only an instant. */
export function positionAt(schedule: Schedule, at: Instant, zone: Zone): string | null {
  const near = plannedDoses(schedule, widen({ from: at, to: at + 1 }, MISSED_AFTER), zone);
  return nearestTo(at, near)?.position ?? null;
}
