import type {
  Edit,
  Entity,
  Instant,
  Occurrence,
  Reading,
  ReadingSeries,
  ReadingType,
  Records,
  Span,
  Zone,
} from '@daykeel/domain';
import type { Unsubscribe } from '../../platform/subscription';

/** Entities with so few records that all of them stay in memory. */
export type ListedEntity = Exclude<Entity, 'occurrence' | 'reading'>;

/** The patient's records on this device. Reads and writes are immediate and need no network. */
export interface PatientRecords {
  /** The same array until one of its records changes. */
  list<E extends ListedEntity>(entity: E): readonly Records[E][];
  /** The stored answers whose `scheduledAt` lies in the span. */
  occurrences(span: Span): Occurrence[];
  /** Oldest first. For many samples, `series` is far cheaper. */
  readings(type: ReadingType, span: Span): Reading[];
  series(type: ReadingType, span: Span): ReadingSeries;
  /** Newest first: up to `limit` readings taken before `before`. */
  latestReadings(type: ReadingType, limit: number, before?: Instant): Reading[];
  /** The patient's zone through their travels; the same function until that changes. */
  zone(): Zone;
  /**
   * Validates, stamps, queues and stores the edits: all of them or, if it throws, none.
   * Saving a removed record again brings it back.
   */
  apply(edits: readonly Edit[]): void;
  /** A number that rises whenever a record of one of these entities changes. */
  version(entities: readonly Entity[]): number;
  subscribe(listener: (changed: ReadonlySet<Entity>) => void): Unsubscribe;
}
