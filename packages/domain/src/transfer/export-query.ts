import { z } from 'zod';
import { LANGUAGES, unitChoicesSchema } from '../account';
import { dateSchema } from '../common';
import { periodQuerySchema, REPORT_LENGTHS } from '../statistics';

/** How the reader wants a file written. What is left out follows their account. */
const readerChoicesSchema = unitChoicesSchema
  .extend({
    language: z.enum(LANGUAGES),
    country: z.string().regex(/^([A-Z]{2}|\d{3})?$/, 'Not a country code'),
    hour12: z.stringbool(),
  })
  .partial();
export type ReaderChoices = z.infer<typeof readerChoicesSchema>;

export const exportQuerySchema = readerChoicesSchema.extend({
  from: dateSchema.optional(),
  to: dateSchema.optional(),
});
export type ExportQuery = z.infer<typeof exportQuerySchema>;

export const printedReportQuerySchema = readerChoicesSchema.extend(
  periodQuerySchema(REPORT_LENGTHS).shape,
);
