import { z } from 'zod';
import { instantSchema, recordFields } from '../common';
import { isZoneName, namedZone, type Zone } from './zone';

export const zoneNameSchema = z.string().max(64).refine(isZoneName, 'Not a known time zone');

/** From `since` on, the patient lives in `timeZone`. */
export const zoneChangeSchema = z.object({
  ...recordFields,
  timeZone: zoneNameSchema,
  since: instantSchema,
});
export type ZoneChange = z.infer<typeof zoneChangeSchema>;

export type ZoneStay = Pick<ZoneChange, 'timeZone' | 'since'>;

/** The patient's own zone through their travels. The first stay also covers all time before it. */
export function timelineZone(stays: readonly ZoneStay[], fallbackName: string): Zone {
  const latestFirst = stays
    .map(stay => ({ since: Date.parse(stay.since), zone: namedZone(stay.timeZone) }))
    .sort((a, b) => b.since - a.since);
  const earliest = latestFirst.pop()?.zone ?? namedZone(fallbackName);
  if (latestFirst.length === 0) return earliest;
  return instant => (latestFirst.find(stay => stay.since <= instant)?.zone ?? earliest)(instant);
}
