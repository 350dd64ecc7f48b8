import type { AxiosInstance } from 'axios';
import { fromByteArray } from 'base64-js';

const SCHEME = 'photo:';

export const photoUriOf = (photoId: string): string => SCHEME + photoId;

export const photoPath = (patientId: string, photoUri: string): string =>
  `/patients/${patientId}/photos/${encodeURIComponent(photoUri.slice(SCHEME.length))}`;

export const toDataUri = (bytes: Uint8Array): string =>
  `data:image/jpeg;base64,${fromByteArray(bytes)}`;

/** The photo's bytes, or null if `photoUri` names nothing on our server. */
export async function fetchPhoto(api: AxiosInstance, patientId: string, photoUri: string) {
  if (!photoUri.startsWith(SCHEME)) return null;
  const { data } = await api.get<ArrayBuffer>(photoPath(patientId, photoUri), {
    responseType: 'arraybuffer',
  });
  return new Uint8Array(data);
}
