import { open } from 'node:fs/promises';
import { z } from 'zod';
import { revocationSchema, type Revocation } from './revocation-log';

const entrySchema = z.object({
  level: z.number(),
  time: z.number(),
  revoked: revocationSchema.optional(),
});

/** Only a whole entry counts, since a request's path can spell out anything inside one. */
function entryIn(line: string) {
  try {
    return entrySchema.parse(JSON.parse(line.slice(line.indexOf('{'))));
  } catch {
    return undefined;
  }
}

/** The revocations in a file of the server's log, and the times of its first and last entries. */
export async function readRevocations(path: string) {
  const revocations: Revocation[] = [];
  let [from, to] = [Infinity, -Infinity];
  for await (const line of (await open(path)).readLines()) {
    const entry = entryIn(line);
    if (!entry) continue;
    [from, to] = [Math.min(from, entry.time), Math.max(to, entry.time)];
    if (entry.revoked) revocations.push(entry.revoked);
  }
  if (from > to) throw new Error(`${path} holds no line of the server's log.`);
  return { revocations, from, to };
}
