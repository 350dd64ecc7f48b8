import type { WearableAccounts, WearableType } from '@daykeel/domain';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { notFromServer } from '../../../services/http/api-error';
import { useServices } from '../../../services/services-context';
import { useAccount } from '../../../services/session/use-session';

const PATH = '/connections/wearable';
const queryKey = ['wearables'];

/** The server's makers and the patient's links to them, fetched again when a link changes. */
export function useWearables() {
  const { api, queries } = useServices();
  const { records } = useAccount();
  useEffect(
    () =>
      records.subscribe(changed => {
        if (changed.has('connection')) void queries.invalidateQueries({ queryKey });
      }),
    [records, queries],
  );
  return useQuery({
    queryKey,
    async queryFn() {
      const { data } = await api.get<WearableAccounts>(PATH);
      if (!Array.isArray(data.items)) throw notFromServer();
      return data;
    },
  });
}

/** Opens the maker's sign-in in the browser. */
export function useLinkWearable(provider: string, onOpened: () => void) {
  const { api, ports } = useServices();
  return useMutation({
    async mutationFn(types: WearableType[]) {
      const { data } = await api.post<{ authorizationUrl: string }>(PATH, { provider, types });
      await ports.device.openUrl(data.authorizationUrl);
    },
    onSuccess: onOpened,
  });
}

export function useWearableTypes(provider: string) {
  const { api, queries } = useServices();
  return useMutation({
    // Quick taps reach the server in their order.
    scope: { id: `${PATH}/${provider}` },
    mutationFn: (types: WearableType[]) => api.put(`${PATH}/${provider}`, { types }),
    onSuccess: (_reply, types) =>
      queries.setQueryData<WearableAccounts>(
        queryKey,
        known =>
          known && {
            ...known,
            items: known.items.map(item =>
              item.provider === provider ? { ...item, types } : item,
            ),
          },
      ),
  });
}

export function useUnlinkWearable(provider: string, onUnlinked: () => void) {
  const { api, queries } = useServices();
  const { sync } = useAccount();
  return useMutation({
    mutationFn: (readings: 'keep' | 'remove') =>
      api.delete(`${PATH}/${provider}`, { params: { readings } }),
    onSuccess() {
      onUnlinked();
      void sync.run();
      void queries.invalidateQueries({ queryKey });
    },
  });
}
