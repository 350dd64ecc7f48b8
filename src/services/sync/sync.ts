import type { ApiErrorBody, Instant, SentChange } from '@daykeel/domain';
import type { StoreApi } from 'zustand';

export interface SyncStatus {
  /** Records, imported samples and photos that the server does not have yet. */
  unsent: number;
  /** Changes that the server refused. They wait to be fixed or discarded. */
  rejected: number;
  lastSyncAt: Instant | null;
  /**
   * False on a new device until the medicines and the last days have arrived. Until then an empty
   * list or an unanswered dose means "not known yet".
   */
  hasRecent: boolean;
  /** While a new device fetches older history: how far it is, from 0 to 1. */
  download: number | null;
  /** Why the last attempt failed, if it did. */
  trouble: 'network' | 'storage' | null;
}

export interface WaitingChange {
  change: SentChange;
  /** Present once the server has refused the change. */
  refusal?: { error?: ApiErrorBody };
}

export interface Sync {
  status: StoreApi<SyncStatus>;
  /** Sends and pulls until nothing is left or the network fails. Never rejects. */
  run(): Promise<void>;
  /** The newest unsent or refused change to each record, imported samples aside. */
  waiting(): WaitingChange[];
  /** Queues refused changes again as they are. Saving the record anew also clears its refusal. */
  retry(changeIds: readonly string[]): void;
  /** Drops refused changes, and goes back to what the server has. */
  discard(changeIds: readonly string[]): void;
}
