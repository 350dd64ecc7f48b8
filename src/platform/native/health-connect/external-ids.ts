import { derivedId, idSchema, type Instant } from '@daykeel/domain';

/** Android promises only a unique string, though it gives UUIDs. */
export const recordUuid = (recordId = ''): string =>
  idSchema.safeParse(recordId).data ?? derivedId('health_connect', recordId);

export const recordExternalId = (uuid: string): string => `hc:${uuid}`;

export const sampleExternalId = (uuid: string, time: Instant): string => `hc:${uuid}:${time}`;

/**
 * An hour's total has no record behind it. Naming the phone's model keeps a tablet's few steps from
 * replacing the phone's, and gives the same ids after the app is installed again.
 */
export const stepsIdPrefix = (phoneModel: string): string =>
  `hc:steps:${derivedId(phoneModel).slice(0, 8)}:`;
