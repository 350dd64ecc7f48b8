import type { Entity, Tombstone, WritableEntity } from '@daykeel/domain';
import { readJson, type BucketStore } from './bucket-store';

const PREFIX = 'deleted/';

/**
 * The tombstones of deleted records. They keep an import from bringing a reading back, and let
 * the phone repeat a deletion to a server that was restored from a backup.
 */
export function openGraves(store: BucketStore, keys: () => string[]) {
  const keyOf = (entity: Entity, id: string) => `${PREFIX}${entity}/${id}`;
  const read = (key: string) => readJson<Tombstone | null>(store, key, null);
  return {
    has: (entity: Entity, id: string): boolean => read(keyOf(entity, id)) !== null,
    isFinal(entity: Entity, id: string): boolean {
      const tombstone = read(keyOf(entity, id));
      return tombstone !== null && !tombstone.withdrawn;
    },
    add(entity: Entity, tombstone: Tombstone): void {
      store.set(keyOf(entity, tombstone.id), JSON.stringify(tombstone));
    },
    remove(entity: Entity, id: string): void {
      if (read(keyOf(entity, id))) store.remove(keyOf(entity, id));
    },
    all: () =>
      keys().flatMap(key => {
        const record = key.startsWith(PREFIX) && read(key);
        return record ? { entity: key.split('/')[1] as WritableEntity, record } : [];
      }),
  };
}
