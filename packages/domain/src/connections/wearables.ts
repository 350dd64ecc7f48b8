import { z } from 'zod';
import { HEALTH_TYPES, type DataConnection } from './connection';

export const WEARABLE_TYPES = [...HEALTH_TYPES, 'spo2', 'temperature'] as const;
export type WearableType = (typeof WEARABLE_TYPES)[number];

export const wearableProviderSchema = z.string().regex(/^[a-z0-9_-]{1,40}$/);

const typesSchema = z
  .array(z.enum(WEARABLE_TYPES))
  .max(WEARABLE_TYPES.length)
  .overwrite(types => [...new Set(types)]);

export const wearableTypesSchema = z.object({ types: typesSchema });

export const wearableLinkSchema = z.object({
  provider: wearableProviderSchema,
  /** Without them, a new link imports every type and a renewed one keeps its own. */
  types: typesSchema.optional(),
});

export const wearableUnlinkSchema = z.object({
  readings: z.enum(['keep', 'remove']).default('keep'),
});

const CONNECTION_PREFIX = 'wearable_';

/** What a maker's `connection` record has as its provider. */
export const wearableConnectionName = (provider: string): string => CONNECTION_PREFIX + provider;

export const isEndedWearable = ({ provider, status }: DataConnection): boolean =>
  provider.startsWith(CONNECTION_PREFIX) && status === 'error';

export interface WearableAccount {
  provider: string;
  name: string;
  /** `error`: the maker has ended the access, and the patient has to link again. */
  status: DataConnection['status'];
  types: WearableType[];
  lastSyncAt: string | null;
  /** How many values the last sync left out as impossible. */
  invalid: number;
}

export interface WearableAccounts {
  /** While it is `unreachable`, only linked accounts are listed. */
  gateway: 'ready' | 'unreachable' | 'none';
  items: WearableAccount[];
}
