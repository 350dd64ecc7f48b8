import type { KeyValueStore } from '../../platform/storage';

/**
 * Where the records' buckets are written. A change is safe once it is in the queue, so a bucket
 * write that then fails (a full disk) is held in memory, in order, and still shows.
 */
export interface BucketStore extends Omit<KeyValueStore, 'keys'> {
  /** Writes what is held, and throws if it still cannot. Call it before relying on a bucket alone. */
  flush(): void;
}

export function bucketStoreOn(store: KeyValueStore): BucketStore {
  const held: [key: string, value: string | Uint8Array | undefined][] = [];
  const latest = new Map<string, string | Uint8Array | undefined>();

  function flush() {
    while (held[0]) {
      const [key, value] = held[0];
      if (value === undefined) store.remove(key);
      else store.set(key, value);
      held.shift();
    }
    latest.clear();
  }

  function write(key: string, value?: string | Uint8Array) {
    held.push([key, value]);
    try {
      flush();
    } catch {
      latest.set(key, value);
    }
  }

  return {
    getString: key => (latest.has(key) ? (latest.get(key) as string) : store.getString(key)),
    getBytes: key => (latest.has(key) ? (latest.get(key) as Uint8Array) : store.getBytes(key)),
    set: write,
    remove: write,
    flush,
  };
}

export function readJson<T>(store: Pick<KeyValueStore, 'getString'>, key: string, absent: T): T {
  const text = store.getString(key);
  return text === undefined ? absent : (JSON.parse(text) as T);
}
