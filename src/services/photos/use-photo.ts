import { MINUTE } from '@daykeel/domain';
import { useQuery } from '@tanstack/react-query';
import { useServices } from '../services-context';
import { useAccount } from '../session/use-session';
import { fetchPhoto, toDataUri } from './fetch-photo';

/** The photo may still be on its way up from the phone that took it. */
const RETRIES = 4;

/**
 * A `data:` URI for a record's photo, once there is one. Another person's photo is never stored,
 * and is forgotten when the screen that shows it closes.
 */
export function usePhoto(photoUri: string | null | undefined, patientId?: string) {
  const { api } = useServices();
  const { userId, photos } = useAccount();
  const owner = patientId ?? userId;

  async function load(uri: string): Promise<string> {
    const dataUri = await (owner === userId
      ? photos.load(uri)
      : fetchPhoto(api, owner, uri).then(bytes => bytes && toDataUri(bytes)));
    if (!dataUri) throw new Error('The photo is not available');
    return dataUri;
  }

  return useQuery({
    queryKey: ['photo', owner, photoUri],
    queryFn: () => load(photoUri ?? ''),
    enabled: Boolean(photoUri),
    networkMode: 'offlineFirst',
    staleTime: Infinity,
    gcTime: owner === userId ? MINUTE : 0,
    retry: RETRIES,
  }).data;
}
