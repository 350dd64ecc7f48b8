import { toIso, type Instant } from '@daykeel/domain';
import type { Clock } from '../../platform/clock';
import type { KeyValueStore } from '../../platform/storage';
import { storedValue } from '../stored-value';
import type { Queue } from './queue';

const serverClock = storedValue('sync/clock', {
  /** How far the server's clock is ahead of the phone's. */
  offset: 0,
  /** The newest stamp that the server is known to hold. */
  newest: 0,
});

/**
 * Stamps follow the server's clock, and rise above everything this phone has seen or queued, so
 * an edit always beats the record that it was made on, whatever the phone's clock does.
 */
export function openStamps(store: KeyValueStore, clock: Clock, queue: Queue) {
  const known = serverClock(store);
  const newestKnown = () =>
    queue
      .all()
      .filter(item => !item.refusal)
      .reduce(
        (newest, { change }) => Math.max(newest, Date.parse(change.record.updatedAt)),
        known.getState().newest,
      );
  let last = newestKnown();

  return {
    next(): string {
      last = Math.max(clock.now() + known.getState().offset, last + 1);
      return toIso(last);
    },
    learn(serverTime: Instant, receivedAt: Instant, newestHeld: Instant): void {
      const newest = Math.max(known.getState().newest, newestHeld);
      known.set({ offset: serverTime - receivedAt, newest });
      last = Math.max(last, newest);
    },
    /** Lets go of stamps from a clock that ran ahead, once the server has replaced them. */
    settle(): void {
      last = newestKnown();
    },
  };
}
