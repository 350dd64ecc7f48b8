import { createStore, type StoreApi } from 'zustand';
import type { KeyValueStore } from '../platform/storage';

export interface StoredValue<T> extends Omit<StoreApi<T>, 'setState'> {
  /** Writes first, so that a failed write throws and changes nothing. */
  set(value: T): void;
}

/**
 * Declares a small JSON value kept under `key`. The result gives the one live copy for a store,
 * which `useStore` from zustand can watch.
 */
export function storedValue<T>(key: string, initial: T): (store: KeyValueStore) => StoredValue<T> {
  const opened = new WeakMap<KeyValueStore, StoredValue<T>>();
  return store => {
    const known = opened.get(store);
    if (known) return known;
    const saved = store.getString(key);
    const { setState, ...readers } = createStore<T>(() =>
      saved === undefined ? initial : (JSON.parse(saved) as T),
    );
    const value: StoredValue<T> = {
      ...readers,
      set(next) {
        store.set(key, JSON.stringify(next));
        setState(next, true);
      },
    };
    opened.set(store, value);
    return value;
  };
}
