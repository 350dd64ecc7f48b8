import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { SecureStorage } from '../storage';

const entry = (name: string) => ({ service: `app.daykeel.${name}` });

/** Readable on a locked phone, so that Take works from the lock screen, and never backed up. */
const PROTECTION = {
  accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
};

export const keychain: SecureStorage = {
  async get(name) {
    const found = await getGenericPassword(entry(name));
    return found ? found.password : null;
  },
  async set(name, secret) {
    const saved = await setGenericPassword(name, secret, { ...entry(name), ...PROTECTION });
    if (!saved) throw new Error('The keychain refused the secret');
  },
  async remove(name) {
    await resetGenericPassword(entry(name));
  },
};
