import {
  newId,
  type Entity,
  type RecordChange,
  type SentChange,
  type WritableEntity,
} from '@daykeel/domain';
import type { Clock } from '../../platform/clock';
import type { KeyValueStore } from '../../platform/storage';
import { atOnce } from '../slices';
import { fileChanges } from './file-changes';
import { openQueue } from './queue';
import { openShelves } from './shelves';
import { openStamps } from './stamps';

export type OwnChange = RecordChange<WritableEntity> & Pick<SentChange, 'restore'>;
type Listener = (changed: ReadonlySet<Entity>) => void;

export const toQueued = (change: OwnChange) => ({ change: { ...change, changeId: newId() } });

/** The shelves and the queue together: what reading, importing and syncing all work on. */
export function openLedger(store: KeyValueStore, patientId: string, clock: Clock) {
  const shelves = openShelves(store, patientId);
  const queue = openQueue(store);
  const stamps = openStamps(store, clock, () => [
    ...queue.all().map(({ change }) => Date.parse(change.record.updatedAt)),
    ...[...shelves.samples.unsent.values()].map(({ newest }) => newest),
  ]);
  const versions = new Map<Entity, number>();
  const listeners = new Set<Listener>();

  const file = (changes: readonly OwnChange[]) =>
    atOnce(fileChanges(shelves, changes, { madeHere: true }));
  const replay = () => file([...queue.latest.values()].map(item => item.change));
  // The app may have died between queueing a change and filing it.
  replay();

  function announce(entities: Iterable<Entity>) {
    const changed = new Set(entities);
    if (changed.size === 0) return;
    for (const entity of changed) versions.set(entity, (versions.get(entity) ?? 0) + 1);
    // A listener's failure surfaces as a rejection of its own: the save itself has succeeded.
    const notify = async (listener: Listener) => listener(changed);
    for (const listener of [...listeners]) void notify(listener);
  }

  return {
    shelves,
    queue,
    stamps,
    announce,
    replay,
    /** The queue is written first. Once that write is made, the changes cannot be lost. */
    commit(changes: readonly OwnChange[]): void {
      queue.add(changes.map(toQueued));
      file(changes);
    },
    /** Queues changes that are being filed, so that the next start finishes them if need be. */
    safeguard: (changes: readonly RecordChange[]) =>
      queue.add((changes as OwnChange[]).map(toQueued)),
    version: (entities: readonly Entity[]) =>
      entities.reduce((sum, entity) => sum + (versions.get(entity) ?? 0), 0),
    subscribe(listener: Listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
export type Ledger = ReturnType<typeof openLedger>;
