import type { Instant } from '@daykeel/domain';

/** A clock that keeps running from wherever it is put. */
export function createMovableClock() {
  let offset = 0;
  return {
    now: (): Instant => Date.now() + offset,
    /** How far it is ahead of the real time. */
    offset: () => offset,
    set: (instant: Instant) => void (offset = instant - Date.now()),
    advance: (duration: number) => void (offset += duration),
    reset: () => void (offset = 0),
  };
}
export type MovableClock = ReturnType<typeof createMovableClock>;
