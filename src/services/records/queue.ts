import type { ApiErrorBody, RecordChange, SentChange } from '@daykeel/domain';
import type { KeyValueStore } from '../../platform/storage';
import { readJson } from './bucket-store';
import { subjectOf } from './changes';

const SLOTS_KEY = 'queue/slots';

export interface Refusal {
  error?: ApiErrorBody;
  /** What the server has in its place, to go back to if the change is discarded. */
  serverCopy?: RecordChange;
}

export interface Queued {
  change: SentChange;
  refusal?: Refusal;
}

/**
 * The changes that the server has not taken yet, in the order they were made. One action is one
 * stored value, so it is queued whole or not at all.
 */
export function openQueue(store: KeyValueStore) {
  const keyOf = (slot: number) => `queue/${slot}`;
  const slots = new Map<number, Queued[]>();
  const latest = new Map<string, Queued>();
  let nextSlot = 0;

  const all = () => [...slots.values()].flat();
  const index = (items: Queued[]) =>
    items.forEach(item => latest.set(subjectOf(item.change), item));

  for (const slot of readJson<number[]>(store, SLOTS_KEY, [])) {
    const items = readJson<Queued[]>(store, keyOf(slot), []);
    if (items.length > 0) slots.set(slot, items);
    nextSlot = slot + 1;
  }
  index(all());

  return {
    all,
    /** The newest queued change to each record. */
    latest: latest as ReadonlyMap<string, Queued>,

    add(items: Queued[]): void {
      if (items.length === 0) return;
      const slot = nextSlot++;
      store.set(SLOTS_KEY, JSON.stringify([...slots.keys(), slot]));
      store.set(keyOf(slot), JSON.stringify(items));
      slots.set(slot, items);
      index(items);
    },

    /**
     * Replaces each item with what `revise` returns, or drops it on null. It goes oldest first,
     * so that dying half-way never leaves an old change without the newer one that followed it.
     */
    revise(revise: (item: Queued) => Queued | null): void {
      try {
        for (const [slot, items] of slots) {
          const revised = items.flatMap(item => revise(item) ?? []);
          if (revised.length === 0) {
            store.remove(keyOf(slot));
            slots.delete(slot);
          } else if (items.some((item, at) => item !== revised[at])) {
            store.set(keyOf(slot), JSON.stringify(revised));
            slots.set(slot, revised);
          }
        }
      } finally {
        latest.clear();
        index(all());
      }
    },
  };
}
export type Queue = ReturnType<typeof openQueue>;
