import type { SignedInDevice } from '@daykeel/domain';
import { useMutation, useQuery } from '@tanstack/react-query';
import { unlessGone } from '../../../services/care/is-gone';
import { useServices } from '../../../services/services-context';

const queryKey = ['devices'];

export function useDevices() {
  const { api } = useServices();
  return useQuery({
    queryKey,
    queryFn: async () =>
      (await api.get<{ items: SignedInDevice[] }>('/account/sessions')).data.items.sort(
        (a, b) => Number(b.current) - Number(a.current),
      ),
  });
}

export function useSignOutDevice() {
  const { api, queries } = useServices();
  return useMutation({
    mutationFn: (id: string) => unlessGone(api.delete(`/account/sessions/${id}`)),
    onSuccess: () => queries.invalidateQueries({ queryKey }),
  });
}
