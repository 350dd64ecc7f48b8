import type { CareLink } from '@daykeel/domain';
import { queryOptions } from '@tanstack/react-query';
import type { AxiosInstance } from 'axios';
import { careKeys } from './care-keys';

export const linksQuery = (api: AxiosInstance) =>
  queryOptions({
    queryKey: careKeys.links,
    staleTime: 0,
    queryFn: async ({ signal }) =>
      (await api.get<{ items: CareLink[] }>('/links', { signal })).data.items,
  });
