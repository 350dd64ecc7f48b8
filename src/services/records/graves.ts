import type { Entity, Tombstone, WritableEntity } from '@daykeel/domain';
import type { BucketStore } from './bucket-store';

const PREFIX = 'deleted/';

/**
 * When each deleted record was deleted. It keeps an import from bringing a reading back, and
 * lets the phone repeat the deletion to a server that was restored from a backup.
 */
export function openGraves(store: BucketStore, keys: () => string[]) {
  const keyOf = (entity: Entity, id: string) => `${PREFIX}${entity}/${id}`;
  const has = (entity: Entity, id: string) => store.getString(keyOf(entity, id)) !== undefined;
  return {
    has,
    add: (entity: Entity, { id, updatedAt }: Tombstone) => store.set(keyOf(entity, id), updatedAt),
    remove(entity: Entity, id: string): void {
      if (has(entity, id)) store.remove(keyOf(entity, id));
    },
    all: () =>
      keys()
        .filter(key => key.startsWith(PREFIX))
        .map(key => {
          const [, entity, id = ''] = key.split('/');
          const record: Tombstone = { id, updatedAt: store.getString(key) ?? '', deleted: true };
          return { entity: entity as WritableEntity, record };
        }),
  };
}
