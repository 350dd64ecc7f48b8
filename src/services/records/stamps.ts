import { SECOND, toIso, type Instant } from '@daykeel/domain';
import type { Clock } from '../../platform/clock';
import type { KeyValueStore } from '../../platform/storage';
import { uptime } from '../slices';
import { storedValue } from '../stored-value';

const TOLERATED_DRIFT = 2 * SECOND;

const serverClock = storedValue('sync/clock', {
  /** How far the server's clock is ahead of the phone's. */
  offset: 0,
  /** The newest stamp that the server is known to hold. */
  newest: 0,
});

/**
 * Stamps follow the server's clock, and rise above everything this phone has seen or made, so
 * an edit always beats the record that it was made on, whatever the phone's clock does.
 */
export function openStamps(store: KeyValueStore, clock: Clock, unsentStamps: () => Instant[]) {
  const known = serverClock(store);
  const newestUpTo = (limit: Instant) =>
    unsentStamps().reduce((a, b) => (b > limit ? a : Math.max(a, b)), known.getState().newest);
  /** Constant for as long as nobody sets the clock. */
  const setting = () => clock.now() - uptime();

  let last = newestUpTo(Infinity);
  let checkedSetting = Infinity;
  let inDoubt = true;

  return {
    next(): string {
      inDoubt ||= Math.abs(setting() - checkedSetting) > TOLERATED_DRIFT;
      last = Math.max(clock.now() + known.getState().offset, last + 1);
      return toIso(last);
    },
    learn(serverTime: Instant, newestHeld: Instant): void {
      const newest = Math.max(known.getState().newest, newestHeld);
      known.set({ offset: serverTime - clock.now(), newest });
      checkedSetting = setting();
      last = Math.max(last, newest);
    },
    /** Some stamps came from a clock that has not been compared with the server's since. */
    inDoubt: () => inDoubt,
    /** Forgets stamps beyond `limit`. The doubt ends once `replace` has given those new ones. */
    rewind(limit: Instant, replace: () => void): void {
      const before = last;
      last = newestUpTo(limit);
      try {
        replace();
        inDoubt = false;
      } catch (error) {
        last = Math.max(last, before);
        throw error;
      }
    },
  };
}
