import { SECOND, type Instant, type SentChange } from '@daykeel/domain';
import type { Ledger } from '../records/ledger';
import { isUnsent, type Sample } from '../records/sample';

/** Less than the lead at which the server clamps a stamp. */
const TOLERATED_LEAD = 3 * SECOND;

/**
 * Gives new stamps to unsent changes that a fast clock put in the future. The server would clamp
 * them, but afresh after a restore, and an old change could then beat a newer one.
 */
export function restampFuture(ledger: Ledger, serverTime: Instant): void {
  const { queue, stamps, shelves } = ledger;
  const limit = serverTime + TOLERATED_LEAD;

  stamps.rewind(limit, () => {
    let restamped = false;
    queue.revise(item => {
      if (Date.parse(item.change.record.updatedAt) <= limit) return item;
      restamped = true;
      const record = { ...item.change.record, updatedAt: stamps.next() };
      return { ...item, change: { ...item.change, record } as SentChange };
    });
    if (restamped) ledger.replay();

    const isFuture = (sample: Sample) => isUnsent(sample) && sample.stamp > limit;
    for (const [bucket, { newest }] of [...shelves.samples.unsent]) {
      if (newest <= limit) continue;
      const stamp = Date.parse(stamps.next());
      const stored = shelves.samples.read(bucket);
      shelves.samples.write(
        bucket,
        stored.map(sample => (isFuture(sample) ? { ...sample, stamp } : sample)),
      );
    }
    shelves.flush();
  });
}
