import { MINUTE, newId } from '@daykeel/domain';
import type { AxiosInstance } from 'axios';
import { fromByteArray, toByteArray } from 'base64-js';
import type { Photo } from '../../platform/photo-picker';
import type { KeyValueStore } from '../../platform/storage';
import { isRefusedContent } from '../http/api-error';
import { storedValue } from '../stored-value';
import { fetchPhoto, photoPath, photoUriOf, toDataUri } from './fetch-photo';

const PREFIX = 'photos/held/';
const UPLOAD_TIMEOUT = MINUTE;

const unsentPhotos = storedValue<string[]>('photos/unsent', []);

/** The patient's own photos: kept in the encrypted store, and uploaded from their own queue. */
export function createPhotos(
  api: AxiosInstance,
  store: KeyValueStore,
  patientId: string,
  signal: AbortSignal,
) {
  const unsent = unsentPhotos(store);

  async function send(photoUri: string) {
    const bytes = store.getBytes(PREFIX + photoUri);
    if (!bytes) return;
    try {
      await api.put(photoPath(patientId, photoUri), new Uint8Array(bytes).buffer, {
        headers: { 'Content-Type': 'image/jpeg' },
        timeout: UPLOAD_TIMEOUT,
        signal,
      });
    } catch (error) {
      // A photo that the server cannot read stays on this phone, and must not hold up the rest.
      if (!isRefusedContent(error)) throw error;
    }
  }

  return {
    add(photo: Photo): string {
      const photoUri = photoUriOf(newId());
      store.set(PREFIX + photoUri, toByteArray(photo.base64));
      unsent.set([...unsent.getState(), photoUri]);
      return photoUri;
    },

    async load(photoUri: string): Promise<string | null> {
      const held = store.getBytes(PREFIX + photoUri);
      if (held) return toDataUri(fromByteArray(held));
      try {
        const base64 = await fetchPhoto(api, patientId, photoUri);
        if (base64) store.set(PREFIX + photoUri, toByteArray(base64));
        return base64 && toDataUri(base64);
      } catch {
        return null;
      }
    },

    async upload(): Promise<void> {
      for (const photoUri of unsent.getState()) {
        await send(photoUri);
        unsent.set(unsent.getState().filter(other => other !== photoUri));
      }
    },

    queueAll(): void {
      const held = store.keys().filter(key => key.startsWith(PREFIX));
      unsent.set(held.map(key => key.slice(PREFIX.length)));
    },
    unsent: () => unsent.getState().length,
    subscribe: unsent.subscribe,
  };
}
export type PhotoQueue = ReturnType<typeof createPhotos>;
