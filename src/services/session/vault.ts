import { newId } from '@daykeel/domain';
import type { Ports } from '../../platform/ports';
import type { KeyValueStore } from '../../platform/storage';

/** Raise it when the layout changes, and convert older stores where it is checked. */
const FORMAT = '1';

const namesFor = (userId: string) => ({
  store: `account.${userId}`,
  key: `store-key.${userId}`,
  token: `token.${userId}`,
});

/** Each person's encrypted store, with its key and their token in the keychain. */
export function createVault({ secrets, storage }: Pick<Ports, 'secrets' | 'storage'>) {
  function unlock(userId: string, key: string): KeyValueStore {
    const store = storage.open(namesFor(userId).store, key);
    const format = store.getString('format');
    if (format === undefined) store.set('format', FORMAT);
    else if (format !== FORMAT) throw new Error(`This version cannot read store format ${format}`);
    return store;
  }

  return {
    /** Rejects if the key cannot be read. It never makes a new one. */
    async open(userId: string): Promise<KeyValueStore> {
      const key = await secrets.get(namesFor(userId).key);
      if (!key) throw new Error('The keychain has no key for the store');
      return unlock(userId, key);
    },

    /** For signing in: the store that was left on this phone, or else a new one. */
    async openOrCreate(userId: string): Promise<KeyValueStore> {
      const names = namesFor(userId);
      let key = await secrets.get(names.key);
      if (!key) {
        // The keychain answered that the key is gone, so nothing can ever read what is left.
        if (storage.exists(names.store)) storage.destroy(names.store);
        key = newId().replaceAll('-', '');
        await secrets.set(names.key, key);
      }
      return unlock(userId, key);
    },

    token: (userId: string) => secrets.get(namesFor(userId).token),
    keepToken: (userId: string, token: string) => secrets.set(namesFor(userId).token, token),
    dropToken: (userId: string) => secrets.remove(namesFor(userId).token),

    async destroy(userId: string): Promise<void> {
      const names = namesFor(userId);
      storage.destroy(names.store);
      await Promise.all([secrets.remove(names.key), secrets.remove(names.token)]);
    },
  };
}
