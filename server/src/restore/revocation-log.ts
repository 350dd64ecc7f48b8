import { createHash } from 'node:crypto';
import { idSchema } from '@daykeel/domain';
import { Logger } from '@nestjs/common';
import { z } from 'zod';

export const revocationSchema = z.union([
  z.object({ kind: z.enum(['link', 'session', 'account']), id: idSchema }),
  z.object({ kind: z.literal('password'), id: idSchema, print: z.string() }),
]);

/** Access that somebody ended. Ids are never used again, so repeating one at any time is harmless. */
export type Revocation = z.infer<typeof revocationSchema>;

const logger = new Logger('Revocations');

/** The log outlives the database, so it can tell a restored one what has ended since the backup. */
export const logRevocation = (revoked: Revocation): void =>
  logger.log({ revoked, msg: 'Access was ended' });

/** Tells one stored password from another. Without the salt inside it, no guess can be checked. */
export const printOf = (passwordHash: string): string =>
  createHash('sha256').update(passwordHash).digest('base64url');
