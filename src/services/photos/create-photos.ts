import { MINUTE, newId } from '@daykeel/domain';
import type { AxiosInstance } from 'axios';
import { toByteArray } from 'base64-js';
import type { Photo } from '../../platform/photo-picker';
import type { KeyValueStore } from '../../platform/storage';
import { isRefusedContent } from '../http/api-error';
import type { PatientRecords } from '../records/patient-records';
import { fetchPhoto, photoPath, photoUriOf, toDataUri } from './fetch-photo';
import { openPhotoShelf } from './photo-shelf';

const UPLOAD_TIMEOUT = MINUTE;

interface PhotoParts {
  api: AxiosInstance;
  store: KeyValueStore;
  records: PatientRecords;
  patientId: string;
  signal: AbortSignal;
}

/** The patient's own photos: kept in the encrypted store, and uploaded from their own queue. */
export function createPhotos({ api, store, records, patientId, signal }: PhotoParts) {
  const shelf = openPhotoShelf(store, uri =>
    records.list('medicine').some(medicine => medicine.active && medicine.photoUri === uri),
  );

  async function send(photoUri: string) {
    const bytes = shelf.bytesOf(photoUri);
    if (!bytes) return;
    try {
      await api.put(photoPath(patientId, photoUri), new Uint8Array(bytes).buffer, {
        headers: { 'Content-Type': 'image/jpeg' },
        timeout: UPLOAD_TIMEOUT,
        signal,
      });
    } catch (error) {
      // A photo that the server cannot read must not hold up the rest.
      if (!isRefusedContent(error)) throw error;
    }
  }

  async function download(photoUri: string) {
    const bytes = await fetchPhoto(api, patientId, photoUri);
    if (bytes) shelf.keep(photoUri, bytes, false);
    return bytes;
  }

  return {
    add(photo: Photo): string {
      const photoUri = photoUriOf(newId());
      shelf.keep(photoUri, toByteArray(photo.base64), true);
      return photoUri;
    },
    async load(photoUri: string): Promise<string | null> {
      const bytes = shelf.bytesOf(photoUri) ?? (await download(photoUri).catch(() => null));
      return bytes && toDataUri(bytes);
    },
    async upload(): Promise<void> {
      for (const photoUri of shelf.unsent()) {
        await send(photoUri);
        shelf.markSent(photoUri);
      }
    },
    queueAll: shelf.markAllUnsent,
    unsent: () => shelf.unsent().length,
    subscribe: (listener: () => void) => shelf.subscribe(listener),
  };
}
export type PhotoQueue = ReturnType<typeof createPhotos>;
