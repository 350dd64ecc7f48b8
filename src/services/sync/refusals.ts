import type { RecordChange } from '@daykeel/domain';
import { fileChanges } from '../records/file-changes';
import type { Ledger } from '../records/ledger';
import type { Queued } from '../records/queue';
import { atOnce } from '../slices';

function serverVersionOf({ change, refusal }: Queued): RecordChange {
  const { id, updatedAt } = change.record;
  const neverStored = { id, updatedAt, deleted: true, withdrawn: true } as const;
  return refusal?.serverCopy ?? { entity: change.entity, record: neverStored };
}

function refusedAmong({ queue }: Ledger, changeIds: readonly string[]): Set<Queued> {
  const chosen = new Set(changeIds);
  return new Set(
    [...queue.latest.values()].filter(item => item.refusal && chosen.has(item.change.changeId)),
  );
}

export function retryRefused(ledger: Ledger, changeIds: readonly string[]): void {
  const items = refusedAmong(ledger, changeIds);
  ledger.queue.revise(item => (items.has(item) ? { change: item.change } : item));
}

export function discardRefused(ledger: Ledger, changeIds: readonly string[]): void {
  const items = refusedAmong(ledger, changeIds);
  const versions = [...items].map(serverVersionOf);
  try {
    atOnce(fileChanges(ledger.shelves, versions));
    ledger.shelves.flush();
    ledger.queue.revise(item => (items.has(item) ? null : item));
  } finally {
    ledger.announce(versions.map(version => version.entity));
  }
}
