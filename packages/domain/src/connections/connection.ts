import { z } from 'zod';
import { derivedId, instantSchema, recordFields, requiredTextSchema } from '../common';
import type { Reading } from '../readings';

export const HEALTH_TYPES = ['steps', 'sleep', 'heart_rate', 'weight', 'bp', 'glucose'] as const;
export type HealthType = (typeof HEALTH_TYPES)[number];

/** Describes a connection. Nothing is ever read on the strength of this record. */
export const connectionSchema = z.object({
  ...recordFields,
  /** `health_connect`, or `wearable_` and the gateway's name for the maker. */
  provider: requiredTextSchema(60),
  types: z.array(requiredTextSchema(30)).max(12),
  status: z.enum(['connected', 'disconnected', 'error']),
  lastSyncAt: instantSchema.nullish(),
});
export type DataConnection = z.infer<typeof connectionSchema>;

export const connectionId = (patientId: string, provider: string): string =>
  derivedId('connection', patientId, provider);

/** A reading as a connection delivers it, not yet checked. */
export type DeliveredReading = Omit<Reading, 'id' | 'updatedAt'> & { externalId: string };
