import type { PatientOverview, RangeLimits, ReadingType, RosterItem } from '@daykeel/domain';
import { useMutation, useQuery } from '@tanstack/react-query';
import { careKeys } from '../../../services/care/care-keys';
import { useServices } from '../../../services/services-context';
import { replaceRows } from './roster';

export function useOverview(patientId: string) {
  const { api } = useServices();
  return useQuery({
    queryKey: careKeys.overview(patientId),
    queryFn: async ({ signal }) =>
      (await api.get<PatientOverview>(`/patients/${patientId}/overview`, { signal })).data,
  });
}

/** Marks these concerns as reviewed; null removes the mark. */
export function useReview(patientId: string, onError: (error: Error) => void) {
  const { api, queries } = useServices();
  const path = `/patients/${patientId}/review`;
  return useMutation({
    mutationFn: (concerns: string[] | null) =>
      concerns ? api.put<RosterItem>(path, { concerns }) : api.delete<RosterItem>(path),
    onError,
    onSuccess({ data: summary }) {
      replaceRows(queries, [patientId], [summary]);
      queries.setQueryData<PatientOverview>(
        careKeys.overview(patientId),
        overview => overview && { ...overview, summary },
      );
    },
  });
}

/** Sets a safe range; null goes back to the standard one. */
export function useSetRange(patientId: string, type: ReadingType) {
  const { api, queries } = useServices();
  const path = `/patients/${patientId}/ranges/${type}`;
  return useMutation({
    mutationFn: (limits: RangeLimits | null) => (limits ? api.put(path, limits) : api.delete(path)),
    onSuccess: () => queries.invalidateQueries({ queryKey: careKeys.patient(patientId) }),
  });
}
