import type { ApiErrorBody } from '../common';
import type { RecordChange, WritableEntity } from './entities';

export const MAX_SYNC_CHANGES = 500;

export type SentChange = RecordChange<WritableEntity> & {
  changeId: string;
  /** An Undo or a resend: unlike an import, it may bring back a deleted reading. */
  restore?: boolean;
};

export interface SyncRequest {
  deviceId: string;
  timeZone: string;
  /** Opaque to the device; null at first. */
  cursor: string | null;
  changes: SentChange[];
}

export interface ChangeResult {
  changeId: string;
  status: 'applied' | 'superseded' | 'rejected';
  error?: ApiErrorBody;
}

export interface SyncResponse {
  results: ChangeResult[];
  changes: RecordChange[];
  cursor: string;
  hasMore: boolean;
  serverTime: string;
  /** The server was restored from a backup: the device should send all that it holds again. */
  resend?: boolean;
  /** About how many records are still to come, while `hasMore`. */
  remaining?: number;
}
