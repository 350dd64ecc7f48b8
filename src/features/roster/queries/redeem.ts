import type { CareLink } from '@daykeel/domain';
import { useMutation } from '@tanstack/react-query';
import { careKeys } from '../../../services/care/care-keys';
import { useServices } from '../../../services/services-context';

export function useRedeem() {
  const { api, queries } = useServices();
  return useMutation({
    mutationFn: async (code: string) => (await api.post<CareLink>('/links/redeem', { code })).data,
    onSuccess: () => void queries.invalidateQueries({ queryKey: careKeys.roster }),
  });
}
