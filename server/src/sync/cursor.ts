import { idSchema } from '@daykeel/domain';
import { z } from 'zod';
import { invalidField } from '../common/refusal';

const count = z.int().min(0);

const downloadSchema = z.object({
  /** It covers the changes up to this number; later ones arrive as they do for any device. */
  upTo: count,
  /** Where the recent days begin. */
  recentFrom: z.int(),
  stage: count,
  /** The last record sent of that stage, which runs from newest to oldest. */
  before: z.tuple([z.int(), idSchema]).optional(),
  left: count,
});
export type Download = z.infer<typeof downloadSchema>;

const cursorSchema = z.object({
  /** The latest moment that the device knows of, by its own writes too. */
  head: z.object({ seq: count, mark: z.int32() }),
  /** The number of the last change that it has been sent. */
  seen: count,
  download: downloadSchema.optional(),
});
export type Cursor = z.infer<typeof cursorSchema>;

export const writeCursor = (cursor: Cursor): string =>
  Buffer.from(JSON.stringify(cursor)).toString('base64url');

export function readCursor(text: string): Cursor {
  try {
    return cursorSchema.parse(JSON.parse(Buffer.from(text, 'base64url').toString()));
  } catch {
    throw invalidField('cursor', 'Send null, or the cursor of the last reply');
  }
}
