import type { SyncResponse } from '@daykeel/domain';
import type { TestServer } from '../support/server';
import { syncDevice, type TestChange } from '../support/sync-device';

/** What the real server and the in-memory one both offer to tests. */
export type ContractServer = Pick<TestServer, 'url' | 'clock' | 'nobody' | 'signUp'> & {
  mailbox: Pick<TestServer['mailbox'], 'codeFor'>;
};

/** A new patient whose two devices have each synced once. */
export async function twoDevices(server: ContractServer, timeZone?: string) {
  const patient = await server.signUp();
  const [phone, tablet] = [syncDevice(patient, timeZone), syncDevice(patient, timeZone)];
  await phone.send();
  await tablet.send();
  return { patient, phone, tablet, now: server.clock.now() };
}

export const statusesOf = (reply: SyncResponse) => reply.results.map(({ status }) => status);

export const asPulled = ({ entity, record }: TestChange) => ({ entity, record });
