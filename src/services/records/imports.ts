import type { Draft, ReadingSource, ReadingType, Span } from '@daykeel/domain';

/**
 * A reading from outside. It is stored most compactly when its `externalId` holds its own time
 * (`toIso(time)`, or milliseconds) or ends in a lower-case UUID.
 */
export type ImportedDraft = Omit<Draft<'reading'>, 'id'> & { externalId: string };

export interface ImportCounts {
  added: number;
  updated: number;
  /** Already stored as they are, or deleted by the patient. */
  skipped: number;
  invalid: number;
}

/** Picks the imported readings that match every field given. */
export interface ImportFilter {
  source: ReadingSource;
  types?: readonly ReadingType[];
  span?: Span;
  /** Lower-case UUIDs of the source's own records, as they stand in external ids. */
  recordIds?: ReadonlySet<string>;
  externalId?(externalId: string): boolean;
}

/** Bulk work on imported readings. It runs in slices, and rejects if the phone cannot store it. */
export interface Imports {
  /** Adds or updates by `externalId`. */
  upsert(readings: readonly ImportedDraft[]): Promise<ImportCounts>;
  /** Removes readings everywhere, such that importing them again restores them. Counts them. */
  withdraw(filter: ImportFilter): Promise<number>;
}
