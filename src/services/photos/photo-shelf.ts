import type { KeyValueStore } from '../../platform/storage';
import { storedValue } from '../stored-value';

/** Beyond this many bytes, the oldest photos that the server has are fetched when needed. */
const BUDGET = 4_000_000;

interface HeldPhoto {
  uri: string;
  size: number;
  unsent: boolean;
}

/** Oldest first. */
const heldPhotos = storedValue<HeldPhoto[]>('photos/held', []);

export function openPhotoShelf(store: KeyValueStore, isAlwaysKept: (uri: string) => boolean) {
  const held = heldPhotos(store);
  const keyOf = (uri: string) => `photos/bytes/${uri}`;

  function trim() {
    let excess = held.getState().reduce((sum, photo) => sum + photo.size, -BUDGET);
    if (excess <= 0) return;
    const kept = held.getState().filter(({ uri, size, unsent }) => {
      if (excess <= 0 || unsent || isAlwaysKept(uri)) return true;
      store.remove(keyOf(uri));
      excess -= size;
      return false;
    });
    held.set(kept);
  }

  return {
    bytesOf: (uri: string) => store.getBytes(keyOf(uri)),
    keep(uri: string, bytes: Uint8Array, unsent: boolean): void {
      store.set(keyOf(uri), bytes);
      const others = held.getState().filter(photo => photo.uri !== uri);
      held.set([...others, { uri, size: bytes.length, unsent }]);
      trim();
    },
    unsent: () => held.getState().flatMap(photo => (photo.unsent ? photo.uri : [])),
    markSent(uri: string): void {
      held.set(
        held.getState().map(photo => (photo.uri === uri ? { ...photo, unsent: false } : photo)),
      );
      trim();
    },
    markAllUnsent: () => held.set(held.getState().map(photo => ({ ...photo, unsent: true }))),
    subscribe: held.subscribe,
  };
}
