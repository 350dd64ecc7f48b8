import { recordKey, type Entity, type Records, type Tombstone } from '@daykeel/domain';

export const isTombstone = (record: Records[Entity] | Tombstone): record is Tombstone =>
  'deleted' in record && record.deleted === true;

/** Names the record that a change is about. */
export const subjectOf = (change: { entity: Entity; record: { id: string } }): string =>
  recordKey(change.entity, change.record.id);

/** The last change to each record. */
export const lastOfEach = <T extends Parameters<typeof subjectOf>[0]>(
  changes: readonly T[],
): T[] => [...new Map(changes.map(change => [subjectOf(change), change])).values()];
