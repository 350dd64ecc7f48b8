import type { z } from 'zod';
import { connectionSchema } from '../connections';
import { medicineSchema, occurrenceSchema, scheduleSchema, stockChangeSchema } from '../doses';
import { readingSchema, type SafeRange } from '../readings';
import { goalSchema } from '../statistics';
import { zoneChangeSchema } from '../time';

/** The records that a patient's device may write. */
export const recordSchemas = {
  medicine: medicineSchema,
  schedule: scheduleSchema,
  occurrence: occurrenceSchema,
  stock_change: stockChangeSchema,
  reading: readingSchema,
  goal: goalSchema,
  connection: connectionSchema,
  zone_change: zoneChangeSchema,
};
export type WritableEntity = keyof typeof recordSchemas;

export type Records = { [E in WritableEntity]: z.infer<(typeof recordSchemas)[E]> } & {
  safe_range: SafeRange;
};
export type Entity = keyof Records;

export interface Tombstone {
  id: string;
  updatedAt: string;
  deleted: true;
  /** It went with a whole import or connection, so importing again may bring it back. */
  withdrawn?: boolean;
}

export type RecordChange<E extends Entity = Entity> = {
  [K in E]: { entity: K; record: Records[K] | Tombstone };
}[E];

/** A record before the store stamps it. */
export type Draft<E extends WritableEntity> = Omit<Records[E], 'updatedAt'>;

/** One thing that a person's action does: saves the record or, with `remove`, deletes it. */
export type Edit<E extends WritableEntity = WritableEntity> = {
  [K in E]: { entity: K; record: Draft<K>; remove?: boolean };
}[E];
