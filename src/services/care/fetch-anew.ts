import type { FetchQueryOptions, QueryClient, QueryKey } from '@tanstack/react-query';

/**
 * Fetches after news of a change, so a request that is already under way does not count. It fails
 * at once when offline, as a background wake-up cannot wait for the network.
 */
export async function fetchAnew<T, Key extends QueryKey>(
  queries: QueryClient,
  options: FetchQueryOptions<T, Error, T, Key>,
): Promise<T> {
  const { queryKey } = options;
  const fetch = () =>
    queries.fetchQuery({ ...options, staleTime: 0, networkMode: 'always', retry: false });
  await queries.cancelQueries({ queryKey, fetchStatus: 'paused' });
  if (queries.isFetching({ queryKey }) > 0) await Promise.allSettled([fetch()]);
  return fetch();
}
