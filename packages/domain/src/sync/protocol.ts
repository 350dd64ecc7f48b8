import { z } from 'zod';
import { requiredTextSchema, type ApiErrorBody } from '../common';
import { zoneNameSchema } from '../time';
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

/** Its content is checked apart, so that one bad change does not refuse the whole batch. */
const uncheckedChangeSchema = z.object({
  changeId: z.string().min(1).max(200),
  entity: z.unknown().optional(),
  record: z.unknown().optional(),
  restore: z.boolean().optional(),
});
export type UncheckedChange = z.infer<typeof uncheckedChangeSchema>;

export const syncEnvelopeSchema = z.object({
  deviceId: requiredTextSchema(200),
  timeZone: zoneNameSchema,
  cursor: z.string().max(400).nullish(),
  changes: z.array(uncheckedChangeSchema).max(MAX_SYNC_CHANGES),
});
export type SyncEnvelope = z.infer<typeof syncEnvelopeSchema>;

export interface ChangeResult {
  changeId: string;
  status: 'applied' | 'superseded' | 'rejected';
  error?: ApiErrorBody;
}

export interface SyncResponse {
  results: ChangeResult[];
  /** Also holds the server's copy of each record that was not stored as it was sent. */
  changes: RecordChange[];
  cursor: string;
  hasMore: boolean;
  serverTime: string;
  /** The server was restored from a backup: the device should send all that it holds again. */
  resend?: boolean;
  /** A first download has delivered the medicines and recent doses; samples and history follow. */
  backfilling?: boolean;
  /** About how many records are still to come, while `hasMore`. */
  remaining?: number;
}
