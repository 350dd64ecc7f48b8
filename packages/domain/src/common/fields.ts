import { z } from 'zod';
import { commonProblems } from './problems';

const withinCalendar = (text: string) => text >= '1900' && text < '2101';

/** NUL and halves of surrogate pairs, which PostgreSQL cannot hold. */
const UNSTORABLE = /[\0\uD800-\uDFFF]/u;

export const idSchema = z.guid().toLowerCase();

/** Any ISO 8601 instant, rewritten in UTC with milliseconds so that instants compare as text. */
export const instantSchema = z.iso
  .datetime({ offset: true, abort: true })
  .refine(withinCalendar, commonProblems.dateOutOfRange)
  .overwrite(text =>
    text.length === 24 && text[23] === 'Z' ? text : new Date(text).toISOString(),
  );

export const dateSchema = z.iso.date().refine(withinCalendar, commonProblems.dateOutOfRange);

export const timeSchema = z.iso.time({ precision: -1 });

/** Text that a person typed: trimmed, bounded, and possibly empty. */
export const textSchema = (maxLength: number) =>
  z
    .string()
    .trim()
    .max(maxLength, commonProblems.tooLong)
    .refine(text => !UNSTORABLE.test(text), commonProblems.badCharacters);

export const requiredTextSchema = (maxLength: number) =>
  textSchema(maxLength).min(1, commonProblems.required);

/** What every synced record has. The server knows the patient from the session. */
export const recordFields = {
  id: idSchema,
  patientId: idSchema.optional(),
  updatedAt: instantSchema,
};
