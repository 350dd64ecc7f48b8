import { minuteOfDay } from '../time';
import type { Revision, Timing } from './schedule';

/**
 * Gives each time the slot of the nearest time that it replaces, looking through the latest
 * revision first. A slot is new only when every earlier one is in use, so no run of edits can give
 * a day more doses than its fullest revision has.
 */
export function assignSlots(
  times: Timing['times'],
  earlier: readonly Revision[],
): Revision['times'] {
  const slots = new Map<string, number>();
  const used = new Set<number>();
  const claim = (time: string, slot: number) => {
    slots.set(time, slot);
    used.add(slot);
    return slot;
  };

  for (const revision of [...earlier].reverse()) {
    const pairs = times.flatMap(({ time }) =>
      revision.times.map(old => ({
        time,
        slot: old.slot,
        distance: Math.abs(minuteOfDay(time) - minuteOfDay(old.time)),
      })),
    );
    for (const { time, slot } of pairs.sort((a, b) => a.distance - b.distance)) {
      if (!slots.has(time) && !used.has(slot)) claim(time, slot);
    }
  }

  const freeSlot = (slot = 0): number => (used.has(slot) ? freeSlot(slot + 1) : slot);
  return times.map(entry => ({
    ...entry,
    slot: slots.get(entry.time) ?? claim(entry.time, freeSlot()),
  }));
}
