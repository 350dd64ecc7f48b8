import {
  MAX_SYNC_CHANGES,
  newId,
  type SignInGrant,
  type SignUpProfile,
  type SyncResponse,
} from '@daykeel/domain';
import axios from 'axios';
import type { Mailbox } from '../server/mailbox';
import type { Change } from './history';

/** As much of a running server as seeding needs. */
export interface SeedTarget {
  url: string;
  mailbox: Pick<Mailbox, 'codeFor'>;
}

export const clientFor = (url: string, { token, user }: SignInGrant) => ({
  token,
  user,
  api: axios.create({ baseURL: url, proxy: false, headers: { Authorization: `Bearer ${token}` } }),
});
export type Client = ReturnType<typeof clientFor>;

/** Signs up with a mailed code, as the app does. With a known address, it signs in again. */
export async function enrol(
  server: SeedTarget,
  email: string,
  profile: SignUpProfile,
): Promise<Client> {
  const nobody = axios.create({ baseURL: server.url, proxy: false });
  await nobody.post('/auth/code', { email });
  const code = server.mailbox.codeFor(email);
  return clientFor(
    server.url,
    (await nobody.post<SignInGrant>('/auth/verify', { email, code, profile })).data,
  );
}

/** One batch is made while the server checks another and PostgreSQL stores a third. */
const BATCHES_AT_ONCE = 3;

function* batchesOf(groups: Iterable<Change[]>): Generator<Change[], undefined> {
  const waiting: Change[] = [];
  for (const group of groups) {
    waiting.push(...group);
    while (waiting.length >= MAX_SYNC_CHANGES) yield waiting.splice(0, MAX_SYNC_CHANGES);
  }
  if (waiting.length > 0) yield waiting;
}

/** Sends records through POST /sync. Only the first batch is sure to arrive before the others. */
export async function upload(
  { api }: Client,
  timeZone: string,
  groups: Iterable<Change[]>,
): Promise<void> {
  const deviceId = newId();
  let cursor: string | null = null;

  async function send(batch: Change[] = []) {
    const changes = batch.map(change => ({ changeId: newId(), ...change }));
    const { data } = await api.post<SyncResponse>('/sync', { deviceId, timeZone, cursor, changes });
    const refused = data.results.find(({ status }) => status === 'rejected');
    if (refused)
      throw new Error(`The server refused a seeded record: ${JSON.stringify(refused.error)}`);
    cursor = data.cursor;
  }

  const batches = batchesOf(groups);
  await send(batches.next().value);
  await Promise.all(
    Array.from({ length: BATCHES_AT_ONCE }, async () => {
      for (const batch of batches) await send(batch);
    }),
  );
}
