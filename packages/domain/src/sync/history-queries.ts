import { z } from 'zod';
import { dateSchema, idSchema, instantSchema } from '../common';
import { READING_TYPES, type Reading } from '../readings';
import { DAY, spanOfDates, type Instant, type Zone } from '../time';

const boundSchema = z.union([instantSchema, dateSchema], 'Use an ISO 8601 time or date');

export const isDateBound = (bound?: string) => bound !== undefined && !bound.includes('T');

/** A time means itself, and `to` excludes it. A date means that whole day of the patient's. */
export const instantOfBound = (bound: string, end: 'from' | 'to', zone: Zone): Instant =>
  isDateBound(bound) ? spanOfDates(bound, bound, zone)[end] : Date.parse(bound);

export const readingsCursorAfter = ({ takenAt, id }: Reading) => `${takenAt}_${id}`;

export const readingsQuerySchema = z.object({
  type: z.enum(READING_TYPES).optional(),
  from: boundSchema.optional(),
  to: boundSchema.optional(),
  limit: z.coerce.number().int().min(1).max(10_000).default(1000),
  cursor: z
    .string()
    .transform(cursor => cursor.split('_'))
    .pipe(z.tuple([instantSchema, idSchema]))
    .transform(([takenAt, id]) => ({ takenAt, id }))
    .optional(),
});
export type ReadingsQuery = z.infer<typeof readingsQuerySchema>;

/** Doses are listed no further ahead than this. */
export const plannedUntil = (now: Instant): Instant => now + 14 * DAY;

export const occurrencesQuerySchema = z.object({ from: boundSchema, to: boundSchema });
export type OccurrencesQuery = z.infer<typeof occurrencesQuerySchema>;
