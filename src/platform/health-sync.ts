import type { DeliveredReading, HealthType, Span } from '@daykeel/domain';

/** `needsInstall`: Health Connect is missing or outdated; Android does not say which. */
export type HealthAvailability = 'available' | 'needsInstall' | 'unsupported';

export interface HealthGrants {
  types: HealthType[];
  background: boolean;
}

/** Where reading each type left off. A type without one starts with its history. */
export type Bookmarks = Partial<Record<HealthType, string>>;

/** Readings within the span that came from one of these records, or whose ids start so. */
export interface ReadingScope {
  span: Span;
  recordIds?: ReadonlySet<string>;
  idPrefix?: string;
}

export interface HealthPage {
  type: HealthType;
  /** Made one by one as they are taken, since a page can hold a week of heartbeats. */
  readings: Iterable<DeliveredReading>;
  /** Whatever lies in these scopes and is not among `readings` has been deleted. */
  replaces: ReadingScope[];
  /** To be kept once the page is stored. */
  bookmark: string;
  /** From 0 to 1, which means that nothing is left to read. */
  progress: number;
}

export interface HealthFailure {
  type: HealthType;
  /** `busy`: Android's quota of reads is used up for now. */
  failure: 'permission' | 'busy' | 'failed';
}

export interface HealthSync {
  availability(): Promise<HealthAvailability>;
  /** Resolves to everything that is granted afterwards. */
  requestPermissions(types: readonly HealthType[]): Promise<HealthGrants>;
  grants(): Promise<HealthGrants>;
  /** The next page of each type. One type's failure does not hold up the others. */
  read(types: readonly HealthType[], since: Bookmarks): Promise<(HealthPage | HealthFailure)[]>;
  /** Android lets reads succeed until the app's process ends, so the caller has to stop them. */
  revoke(): Promise<void>;
  openSettings(): void;
}
