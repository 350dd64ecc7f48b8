import assert from 'node:assert/strict';
import { MAX_SYNC_CHANGES, newId, type SyncResponse } from '@daykeel/domain';
import type { ApiClient } from './api';

export interface TestChange {
  entity: string;
  record: object;
  changeId?: string;
  restore?: boolean;
}

/** A bare client of POST /sync, which remembers its cursor and nothing else. */
export function syncDevice(person: ApiClient, timeZone = 'UTC') {
  const device = {
    deviceId: newId(),
    timeZone,
    cursor: null as string | null,

    /** One request. */
    async send(...changes: TestChange[]): Promise<SyncResponse> {
      const { status, body } = await person.post('/sync', {
        deviceId: device.deviceId,
        timeZone: device.timeZone,
        cursor: device.cursor,
        changes: changes.map(change => ({ changeId: newId(), ...change })),
      });
      assert.equal(status, 200, body.message);
      device.cursor = body.cursor;
      return body;
    },

    /** Any number of changes, all of which must be applied. */
    async store(changes: readonly TestChange[]) {
      for (let start = 0; start < changes.length; start += MAX_SYNC_CHANGES) {
        const { results } = await device.send(...changes.slice(start, start + MAX_SYNC_CHANGES));
        assert.deepEqual(results.filter(({ status }) => status !== 'applied').slice(0, 3), []);
      }
    },

    /** All that it has not been sent yet. */
    async pull() {
      const pages = [await device.send()];
      while (pages.at(-1)?.hasMore) pages.push(await device.send());
      return pages.flatMap(({ changes }) => changes);
    },
  };
  return device;
}
