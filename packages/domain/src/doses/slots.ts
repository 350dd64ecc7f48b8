import { minuteOfDay, type LocalTime } from '../time';
import type { Revision, Timing } from './schedule';

type SlottedTime = Revision['times'][number];
type Place = Pick<SlottedTime, 'slot' | 'dayShift'>;

const MINUTES_A_DAY = 24 * 60;
const LONGEST_NIGHT_MOVE = 6 * 60;

interface Move {
  old: SlottedTime;
  time: LocalTime;
  /** 1 from 23:00 to 00:30, -1 the other way, and otherwise 0. */
  midnights: number;
}

const minuteBefore = ({ old }: Move) => minuteOfDay(old.time);
const minuteAfter = ({ time, midnights }: Move) => minuteOfDay(time) + midnights * MINUTES_A_DAY;
const lengthOf = (move: Move) => Math.abs(minuteAfter(move) - minuteBefore(move));
const sortedBy = (moves: Move[], measure: (move: Move) => number) =>
  [...moves].sort((a, b) => measure(a) - measure(b));

function moveOf(old: SlottedTime, time: LocalTime, nightly: boolean): Move {
  const byTheClock = minuteOfDay(time) - minuteOfDay(old.time);
  const crosses = nightly && MINUTES_A_DAY - Math.abs(byTheClock) <= LONGEST_NIGHT_MOVE;
  return { old, time, midnights: crosses ? -Math.sign(byTheClock) : 0 };
}

/** Pairs the nearest times first. Those that moved keep their order, so morning stays morning. */
function likeliestMoves(possible: Move[]): Move[] {
  const chosen: Move[] = [];
  for (const move of sortedBy(possible, lengthOf)) {
    if (!chosen.some(({ old, time }) => old === move.old || time === move.time)) chosen.push(move);
  }
  const moved = chosen.filter(move => lengthOf(move) > 0);
  const origins = sortedBy(moved, minuteBefore);
  return [
    ...chosen.filter(move => lengthOf(move) === 0),
    ...sortedBy(moved, minuteAfter).map((move, i) => ({ ...move, old: (origins[i] ?? move).old })),
  ];
}

/**
 * Gives each time the slot of the time that it replaces, looking through the latest revision first.
 * A slot is new only when every earlier one is in use, so no run of edits adds a dose to a day.
 * Where `isNightly`, a short move across midnight is the same night's dose, not the same date's.
 */
export function assignSlots(
  times: Timing['times'],
  earlier: readonly Revision[],
  isNightly: (slot: number) => boolean = () => false,
): SlottedTime[] {
  const places = new Map<LocalTime, Place>();
  const isFree = (slot: number) => [...places.values()].every(place => place.slot !== slot);

  for (const revision of [...earlier].reverse()) {
    const unplaced = times.filter(({ time }) => !places.has(time));
    const possible = revision.times
      .filter(({ slot }) => isFree(slot))
      .flatMap(old => unplaced.map(({ time }) => moveOf(old, time, isNightly(old.slot))));
    for (const { old, time, midnights } of likeliestMoves(possible)) {
      const dayShift = (old.dayShift ?? 0) + midnights;
      places.set(time, { slot: old.slot, ...(dayShift !== 0 && { dayShift }) });
    }
  }

  const freeSlot = (slot = 0): number => (isFree(slot) ? slot : freeSlot(slot + 1));
  return times.map(entry => {
    const place = places.get(entry.time) ?? { slot: freeSlot() };
    places.set(entry.time, place);
    return { ...entry, ...place };
  });
}

const countsDays = ({ cycle, steps }: Timing) => Boolean(cycle ?? steps);

/** Dates that a person picks anew mean the calendar's days. */
const continuesCourse = (previous: Timing, next: Timing) =>
  !previous.everyHours &&
  previous.startDate === next.startDate &&
  (countsDays(next) ? countsDays(previous) : next.endDate && next.endDate === previous.endDate);

/** Lets a course follow each time across midnight, so that the move neither adds nor drops a dose. */
export function withCourseShifts(times: SlottedTime[], previous: Revision, next: Timing) {
  if (!continuesCourse(previous, next)) return times;
  return times.map((time): SlottedTime => {
    const old = previous.times.find(({ slot }) => slot === time.slot) ?? time;
    const courseShift = (old.courseShift ?? 0) + (time.dayShift ?? 0) - (old.dayShift ?? 0);
    return courseShift === 0 ? time : { ...time, courseShift };
  });
}
