import { unitOf, type ScanHints, type ScannedType, type ScanResult } from '@daykeel/domain';
import { useQuery } from '@tanstack/react-query';
import { toByteArray } from 'base64-js';
import { useId } from 'react';
import type { Photo } from '../../../platform/photo-picker';
import { useServices } from '../../../services/services-context';
import { useUser } from '../../../services/session/use-session';

/** Has the server read the photo, once: a second answer would replace what the person has typed. */
export function useScan(photo: Photo, type: ScannedType) {
  const { api } = useServices();
  const hints: ScanHints = { type, unit: unitOf(type, useUser()) };
  return useQuery({
    queryKey: ['scan', useId()],
    async queryFn({ signal }): Promise<{ result?: ScanResult; failure?: unknown }> {
      const request = { params: hints, headers: { 'Content-Type': 'image/jpeg' }, signal };
      return api.post<ScanResult>('/readings/scan', toByteArray(photo.base64).buffer, request).then(
        ({ data }) => ({ result: data }),
        (failure: unknown) => ({ failure }),
      );
    },
    networkMode: 'always',
    staleTime: 'static',
    gcTime: 0,
  }).data;
}
