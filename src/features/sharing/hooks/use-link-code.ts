import type { LinkCode } from '@daykeel/domain';
import { useMutation, useQuery } from '@tanstack/react-query';
import { careKeys } from '../../../services/care/care-keys';
import { useServices } from '../../../services/services-context';

/**
 * The code to show. Opening the screen keeps a code that is still live, since someone may already
 * hold it, and otherwise makes one. Once that code stops working, it is marked `ended`.
 */
export function useLinkCode() {
  const { api, queries } = useServices();
  const make = async () => (await api.post<LinkCode>('/links/code')).data;

  const query = useQuery({
    queryKey: careKeys.linkCode,
    gcTime: 0,
    staleTime: 0,
    async queryFn(): Promise<LinkCode & { ended?: true }> {
      const { live } = (await api.get<{ live: LinkCode | null }>('/links/code')).data;
      const shown = queries.getQueryData<LinkCode>(careKeys.linkCode);
      return live ?? (shown ? { ...shown, ended: true } : make());
    },
  });
  const regenerate = useMutation({
    mutationFn: make,
    async onSuccess(code) {
      await queries.cancelQueries({ queryKey: careKeys.linkCode });
      queries.setQueryData(careKeys.linkCode, code);
    },
  });
  return { query, regenerate };
}
