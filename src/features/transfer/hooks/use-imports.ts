import { MINUTE, SECOND, type FileImport } from '@daykeel/domain';
import { skipToken, useMutation, useQuery } from '@tanstack/react-query';
import { useServices } from '../../../services/services-context';
import { useAccount } from '../../../services/session/use-session';

const queryKey = ['imports'];

/** Adding or removing years of sensor readings takes far longer than other calls. */
export const IMPORT_TIMEOUT = 20 * MINUTE;

export function useEarlierImports() {
  const { api } = useServices();
  return useQuery({
    queryKey,
    queryFn: async () => (await api.get<{ items: FileImport[] }>('/imports')).data.items,
  });
}

/** How far the server is with a running import, from 0 to 1. */
export function useImportProgress(id: string | undefined): number {
  const { api } = useServices();
  const { data } = useQuery({
    queryKey: ['import-progress', id],
    queryFn: id ? async () => (await api.get<FileImport>(`/imports/${id}`)).data : skipToken,
    refetchInterval: SECOND,
  });
  return data?.progress ?? 0;
}

/** Fetches what an import, or its undoing, changed on the server. */
export function useImportsRefresh() {
  const { queries } = useServices();
  const { sync } = useAccount();
  return () => {
    void sync.run();
    void queries.invalidateQueries({ queryKey });
  };
}

export function useUndoImport() {
  const { api } = useServices();
  return useMutation({
    mutationFn: (id: string) => api.delete(`/imports/${id}`, { timeout: IMPORT_TIMEOUT }),
    onSettled: useImportsRefresh(),
  });
}
