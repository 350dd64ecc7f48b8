import type { CareLink } from '@daykeel/domain';
import { useFocusEffect } from '@react-navigation/native';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useAttempt } from '../../../components/Snackbar';
import { careKeys } from '../../../services/care/care-keys';
import { linksQuery } from '../../../services/care/links-query';
import { useServices } from '../../../services/services-context';
import { useAccount } from '../../../services/session/use-session';
import { endedLinks, endLink } from '../ended-links';

/** The patient's care team, fetched again whenever the screen comes into view. */
export function useLinks() {
  const query = useQuery(linksQuery(useServices().api));
  const { refetch } = query;
  useFocusEffect(useCallback(() => void refetch({ cancelRefetch: false }), [refetch]));
  return query;
}

/** Ends a link from either side. */
export function useUnlink(onUnlinked: () => void) {
  const { api, queries } = useServices();
  const ended = endedLinks(useAccount().store);
  const attempt = useAttempt();
  return useMutation({
    mutationFn: (link: CareLink) => endLink(api, link),
    onSuccess(_reply, { id }) {
      attempt(() => ended.set([...ended.getState(), id]));
      onUnlinked();
      queries.setQueryData<CareLink[]>(careKeys.links, links =>
        links?.filter(link => link.id !== id),
      );
    },
  });
}

/** Turns this person's own side of a link's dose alerts on or off. */
export function useDoseAlerts(link: CareLink) {
  const { api, queries } = useServices();
  return useMutation({
    mutationFn: (on: boolean) => api.put<CareLink>(`/links/${link.id}/dose-alerts`, { on }),
    onSuccess: () =>
      Promise.all(
        [careKeys.links, careKeys.overview(link.patientId)].map(queryKey =>
          queries.invalidateQueries({ queryKey }),
        ),
      ),
  });
}
