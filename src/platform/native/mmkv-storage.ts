import { newId } from '@daykeel/domain';
import type { createMMKV, deleteMMKV, MMKV } from 'react-native-mmkv';
import type { KeyValueStorage } from '../storage';

interface MmkvLibrary {
  createMMKV: typeof createMMKV;
  deleteMMKV: typeof deleteMMKV;
}

/** By default MMKV answers a failed checksum by discarding the whole store. */
const RECOVER = { recoveryStrategy: 'recover-on-error' } as const;
const EMPTIED = 'emptied/';

/**
 * Deleting an open MMKV file frees memory that the library's own AppState listeners still use. So an
 * open store is emptied instead, its name moves to a new file, and the next start deletes the old one.
 */
export function createMmkvStorage(library: MmkvLibrary): KeyValueStorage {
  const fileIds = library.createMMKV({ id: 'files', ...RECOVER });
  const opened = new Map<string, MMKV>();

  for (const key of fileIds.getAllKeys().filter(name => name.startsWith(EMPTIED))) {
    library.deleteMMKV(key.slice(EMPTIED.length));
    fileIds.remove(key);
  }

  function openFile(name: string, encryptionKey?: string): MMKV {
    const id = fileIds.getString(name) ?? newId();
    if (!fileIds.contains(name)) fileIds.set(name, id);
    return library.createMMKV({
      id,
      ...RECOVER,
      ...(encryptionKey && { encryptionKey, encryptionType: 'AES-256' }),
    });
  }

  return {
    open(name, encryptionKey) {
      const own = opened.get(name) ?? openFile(name, encryptionKey);
      opened.set(name, own);
      return {
        getString: key => own.getString(key),
        getBytes(key) {
          const buffer = own.getBuffer(key);
          return buffer && new Uint8Array(buffer);
        },
        set(key, value) {
          if (opened.get(name) === own)
            own.set(key, typeof value === 'string' ? value : value.slice().buffer);
        },
        remove: key => void own.remove(key),
        keys: () => own.getAllKeys(),
      };
    },
    exists: name => fileIds.contains(name),
    destroy(name) {
      const [id, open] = [fileIds.getString(name), opened.get(name)];
      if (id === undefined) return;
      if (open) {
        open.clearAll();
        fileIds.set(EMPTIED + id, true);
      } else {
        library.deleteMMKV(id);
      }
      opened.delete(name);
      fileIds.remove(name);
    },
  };
}
