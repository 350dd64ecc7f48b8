import type { LinkCode } from '@daykeel/domain';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useRef } from 'react';
import { careKeys } from '../../../services/care/care-keys';
import { useServices } from '../../../services/services-context';

/**
 * The code to show. Opening the screen keeps a code that is still live, since someone may already
 * hold it, and otherwise makes one. Once that code is used or expires, the data is null.
 */
export function useLinkCode() {
  const { api, queries } = useServices();
  const hadCode = useRef(false);
  const make = async () => (await api.post<LinkCode>('/links/code')).data;

  const query = useQuery({
    queryKey: careKeys.linkCode,
    gcTime: 0,
    staleTime: 0,
    async queryFn() {
      const { live } = (await api.get<{ live: LinkCode | null }>('/links/code')).data;
      const code = live ?? (hadCode.current ? null : await make());
      hadCode.current = true;
      return code;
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
