import type { AxiosInstance } from 'axios';
import type { KeyValueStore } from '../../platform/storage';
import { createPhotos } from '../photos/create-photos';
import { createImports } from '../records/create-imports';
import { createRecords } from '../records/create-records';
import { openLedger } from '../records/ledger';
import { createSync } from '../sync/create-sync';
import type { SchedulerPorts } from '../sync/scheduler';
import { openProfile } from './profile';
import type { Account } from './session';

/** Work that is still under way when an account closes must not write into a wiped store. */
function untilClosed(store: KeyValueStore, signal: AbortSignal): KeyValueStore {
  const writable = () => {
    if (signal.aborted) throw new Error('The account is closed');
    return store;
  };
  return {
    getString: key => (signal.aborted ? undefined : store.getString(key)),
    getBytes: key => (signal.aborted ? undefined : store.getBytes(key)),
    keys: () => (signal.aborted ? [] : store.keys()),
    set: (key, value) => writable().set(key, value),
    remove: key => writable().remove(key),
  };
}

export function openAccount(
  ports: SchedulerPorts,
  api: AxiosInstance,
  unlocked: KeyValueStore,
  isSignedIn: () => boolean,
) {
  const closing = new AbortController();
  const { signal } = closing;
  const { clock } = ports;
  const store = untilClosed(unlocked, signal);
  const profile = openProfile(api, store, clock, signal);
  const { id: userId, role } = profile.user();
  const ledger = openLedger(store, userId, clock);
  const records = createRecords(ledger, clock);
  const photos = createPhotos({ api, store, records, patientId: userId, signal });
  signal.addEventListener(
    'abort',
    ports.device.onForeground(front => front && profile.expire()),
  );

  const account: Account = {
    userId,
    store,
    records,
    imports: createImports(ledger, clock),
    photos: { add: photos.add, load: photos.load },
    sync: createSync({
      ports,
      api,
      store,
      ledger,
      records,
      photos,
      signal,
      isSignedIn,
      isPatient: role === 'patient',
      syncProfile: profile.sync,
    }),
  };
  return { account, profile, close: () => closing.abort() };
}
export type OpenAccount = ReturnType<typeof openAccount>;
