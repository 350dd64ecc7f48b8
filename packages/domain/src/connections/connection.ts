import { z } from 'zod';
import { instantSchema, recordFields, requiredTextSchema } from '../common';

export const connectionSchema = z.object({
  ...recordFields,
  /** `health_connect`, or `wearable_` and the gateway's name for the maker. */
  provider: requiredTextSchema(60),
  types: z.array(requiredTextSchema(30)).max(12),
  status: z.enum(['connected', 'disconnected', 'error']),
  lastSyncAt: instantSchema.nullish(),
});
export type DataConnection = z.infer<typeof connectionSchema>;
