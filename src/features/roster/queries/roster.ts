import { byTriage, type Roster, type RosterItem } from '@daykeel/domain';
import { queryOptions, useQuery, type QueryClient } from '@tanstack/react-query';
import type { AxiosInstance } from 'axios';
import { careKeys } from '../../../services/care/care-keys';
import { useServices } from '../../../services/services-context';

export const rosterQuery = (api: AxiosInstance) =>
  queryOptions({
    queryKey: careKeys.roster,
    queryFn: async ({ signal }) => (await api.get<Roster>('/roster', { signal })).data,
    // Rows change places, so comparing them by position would cost much and save nothing.
    structuralSharing: false,
  });

export const useRoster = () => useQuery(rosterQuery(useServices().api));

/** The roster that the Patients tab holds, without fetching it again. */
export const useHeldRoster = (): Roster | undefined =>
  useQuery({ ...rosterQuery(useServices().api), refetchOnMount: false }).data;

/** Replaces these patients' rows with `rows`; one who has no new row leaves the roster. */
export function replaceRows(queries: QueryClient, patientIds: string[], rows: RosterItem[]) {
  queries.setQueryData<Roster>(careKeys.roster, roster => {
    if (!roster) return undefined;
    const others = roster.items.filter(item => !patientIds.includes(item.patientId));
    return { ...roster, items: [...others, ...rows].sort(byTriage) };
  });
}
