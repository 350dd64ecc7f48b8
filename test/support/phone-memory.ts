import type { KeyValueStorage, SecureStorage } from '../../src/platform/storage';

export interface PhoneMemory {
  stores: Map<string, { key?: string; values: Map<string, string | Uint8Array> }>;
  secrets: Map<string, string>;
}

export const emptyMemory = (): PhoneMemory => ({ stores: new Map(), secrets: new Map() });

/** The key-value store on `memory`. `mayWrite` sees each write first, and may throw or drop it. */
export function storageOn(
  { stores }: PhoneMemory,
  mayWrite: (key: string, isRemoval: boolean) => boolean,
): KeyValueStorage {
  return {
    open(name, encryptionKey) {
      const store = stores.get(name) ?? { key: encryptionKey, values: new Map() };
      stores.set(name, store);
      if (store.key !== encryptionKey) throw new Error(`Wrong key for ${name}`);
      const { values } = store;
      return {
        getString: key => values.get(key) as string | undefined,
        getBytes: key => values.get(key)?.slice() as Uint8Array | undefined,
        set: (key, value) => void (mayWrite(key, false) && values.set(key, value.slice())),
        remove: key => void (mayWrite(key, true) && values.delete(key)),
        keys: () => [...values.keys()],
      };
    },
    exists: name => stores.has(name),
    destroy: name => void (mayWrite(name, true) && stores.delete(name)),
  };
}

export function keychainOn(memory: PhoneMemory, isLocked: () => boolean): SecureStorage {
  function secrets() {
    if (isLocked()) throw new Error('The keychain is locked');
    return memory.secrets;
  }
  return {
    get: async name => secrets().get(name) ?? null,
    set: async (name, secret) => void secrets().set(name, secret),
    remove: async name => void secrets().delete(name),
  };
}

/** The bytes of every key and value. */
export function sizeOf({ stores }: PhoneMemory): number {
  const entries = [...stores.values()].flatMap(store => [...store.values]);
  return entries.reduce((sum, [key, value]) => sum + key.length + Buffer.byteLength(value), 0);
}

/** The memory as JSON. */
export const toSnapshot = ({ stores, secrets }: PhoneMemory) => ({
  secrets: Object.fromEntries(secrets),
  stores: [...stores].map(([name, { key, values }]) => ({
    name,
    key,
    values: Object.fromEntries(
      [...values].map(([at, value]) => [
        at,
        typeof value === 'string' ? value : { base64: Buffer.from(value).toString('base64') },
      ]),
    ),
  })),
});

export function fromSnapshot({ stores, secrets }: ReturnType<typeof toSnapshot>): PhoneMemory {
  const memory = { ...emptyMemory(), secrets: new Map(Object.entries(secrets)) };
  for (const { name, key, values } of stores) {
    const entries = Object.entries(values).map(
      ([at, value]) =>
        [
          at,
          typeof value === 'string' ? value : new Uint8Array(Buffer.from(value.base64, 'base64')),
        ] as const,
    );
    memory.stores.set(name, { key, values: new Map(entries) });
  }
  return memory;
}
