import type { KeyValueStorage, SecureStorage } from '../../../src/platform/storage';
import type { Switches } from '../switches';

type Value = string | Uint8Array;
interface Row {
  store: string;
  key: string;
  value: Value;
}

/** Where a store remembers the key that it was made with. The app never uses an empty name. */
const LOCK = '';

const finished = <T>(request: IDBRequest<T>) =>
  new Promise<T>((resolve, reject) => {
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });

/** Like MMKV, it answers at once from memory; IndexedDB keeps the values across reloads. */
export async function openStorage(
  phone: string,
  switches: Switches,
): Promise<KeyValueStorage & { flushed(): Promise<void> }> {
  const opening = indexedDB.open(phone);
  opening.onupgradeneeded = () =>
    opening.result.createObjectStore('rows', { keyPath: ['store', 'key'] });
  const database = await finished(opening);
  const rows = (mode: IDBTransactionMode) => database.transaction('rows', mode).objectStore('rows');

  const stores = new Map<string, Map<string, Value>>();
  const valuesOf = (name: string) => {
    const values = stores.get(name) ?? new Map<string, Value>();
    stores.set(name, values);
    return values;
  };
  for (const row of await finished<Row[]>(rows('readonly').getAll()))
    valuesOf(row.store).set(row.key, row.value);

  let batch: IDBObjectStore | null = null;
  function disk(): IDBObjectStore {
    if (batch) return batch;
    queueMicrotask(() => {
      batch?.transaction.commit();
      batch = null;
    });
    return (batch = rows('readwrite'));
  }

  return {
    open(store, encryptionKey = '') {
      const values = valuesOf(store);
      function set(key: string, given: Value) {
        if (switches.getState().diskFull) throw new Error('No space left on device');
        const value = given.slice();
        values.set(key, value);
        if (stores.get(store) === values) disk().put({ store, key, value } satisfies Row);
      }
      if (!values.has(LOCK)) set(LOCK, encryptionKey);
      if (values.get(LOCK) !== encryptionKey) throw new Error(`Wrong key for the store ${store}`);
      return {
        getString: key => values.get(key) as string | undefined,
        getBytes: key => values.get(key)?.slice() as Uint8Array | undefined,
        set,
        remove(key) {
          if (values.delete(key)) disk().delete([store, key]);
        },
        keys: () => [...values.keys()].filter(key => key !== LOCK),
      };
    },
    exists: store => stores.has(store),
    destroy(store) {
      stores.delete(store);
      disk().delete(IDBKeyRange.bound([store], [store, []]));
    },
    async flushed() {
      await finished(rows('readonly').count());
    },
  };
}

export function createSecrets(phone: string, switches: Switches): SecureStorage {
  function slot(name: string) {
    if (switches.getState().keychainLocked) throw new Error('The keychain is locked');
    return `${phone}/keychain/${name}`;
  }
  return {
    get: async name => localStorage.getItem(slot(name)),
    set: async (name, secret) => localStorage.setItem(slot(name), secret),
    remove: async name => localStorage.removeItem(slot(name)),
  };
}
