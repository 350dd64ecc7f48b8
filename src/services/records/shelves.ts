import type { Occurrence, Reading, Records } from '@daykeel/domain';
import type { KeyValueStore } from '../../platform/storage';
import { bucketStoreOn, readJson, type BucketStore } from './bucket-store';
import { openGraves } from './graves';
import type { ListedEntity } from './patient-records';
import { openRowShelves } from './row-shelves';
import { openSampleShelves } from './sample-shelves';

/** Occurrences have no kinds, so all share a shelf. */
export const DOSE_SHELF = 'all';

function openLists(store: BucketStore) {
  const loaded = new Map<ListedEntity, readonly { id: string }[]>();

  function of<E extends ListedEntity>(entity: E) {
    if (!loaded.has(entity)) loaded.set(entity, readJson(store, `list/${entity}`, []));
    return loaded.get(entity) as readonly Records[E][];
  }

  function replace(entity: ListedEntity, ids: ReadonlySet<string>, saved: { id: string }[]) {
    const records = [...of(entity).filter(record => !ids.has(record.id)), ...saved];
    // By id, so that every device lists them alike and an edit moves nothing.
    records.sort((a, b) => (a.id < b.id ? -1 : 1));
    store.set(`list/${entity}`, JSON.stringify(records));
    loaded.set(entity, records);
  }

  return { of, replace };
}

/** Every place where a patient's records lie on the phone. Opening reads next to nothing. */
export function openShelves(store: KeyValueStore, patientId: string) {
  const buckets = bucketStoreOn(store);
  return {
    patientId,
    flush: buckets.flush,
    lists: openLists(buckets),
    doses: openRowShelves<Occurrence>(buckets, {
      name: 'occurrence',
      shelfOf: () => DOSE_SHELF,
      timeOf: dose => dose.scheduledAt,
    }),
    readings: openRowShelves<Reading>(buckets, {
      name: 'reading',
      shelfOf: reading => reading.type,
      timeOf: reading => reading.takenAt,
    }),
    samples: openSampleShelves(buckets, patientId),
    graves: openGraves(buckets, store.keys),
  };
}
export type Shelves = ReturnType<typeof openShelves>;
