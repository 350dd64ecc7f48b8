import { DAY, type Instant } from '@daykeel/domain';
import type { QueryCacheNotifyEvent, QueryClient, QueryKey } from '@tanstack/react-query';
import type { KeyValueStore } from '../../platform/storage';
import { careKeys } from './care-keys';

export const CARE_CACHE_LIFE = 7 * DAY;

const KEPT = new Set<unknown>(
  [careKeys.links, careKeys.roster, careKeys.everyPatient, careKeys.sentNotes()].flat(),
);

// A copy's time has a key of its own, so that expiry never reads the copies themselves.
const COPY = 'care.copy.';
const SAVED_AT = 'care.savedAt.';

export type CareCache = ReturnType<typeof openCareCache>;

/** Keeps the care team's queries in the account's encrypted store, for reading offline. */
export function openCareCache(queries: QueryClient, store: KeyValueStore, now: () => Instant) {
  const isExpired = (hash: string) =>
    now() - Number(store.getString(SAVED_AT + hash)) >= CARE_CACHE_LIFE;

  function follow(event: QueryCacheNotifyEvent) {
    const { queryKey, queryHash, state } = event.query;
    if (!KEPT.has(queryKey[0])) return;
    if (event.type === 'added') {
      const copy = store.getString(COPY + queryHash);
      // Its age stays at zero, so it counts as stale and is fetched again.
      if (copy && !isExpired(queryHash)) {
        event.query.setState({ status: 'success', data: JSON.parse(copy) });
      }
    } else if (event.type === 'updated' && event.action.type === 'success') {
      save(queryHash, state.data, !event.action.manual);
    }
  }

  function save(hash: string, data: unknown, fetched: boolean) {
    try {
      if (fetched) store.set(SAVED_AT + hash, String(now()));
      if (store.getString(SAVED_AT + hash)) store.set(COPY + hash, JSON.stringify(data));
    } catch {
      // On a full disk the app goes on without this offline copy.
    }
  }

  /** Removes the matching queries from the store, from memory and from any open screen. */
  function drop(matches: (key: QueryKey, hash: string) => boolean) {
    const held = queries
      .getQueryCache()
      .findAll({ predicate: query => matches(query.queryKey, query.queryHash) })
      .filter(query => query.state.data !== undefined);
    for (const key of store.keys().filter(name => name.startsWith(SAVED_AT))) {
      const hash = key.slice(SAVED_AT.length);
      if (!matches(JSON.parse(hash) as QueryKey, hash)) continue;
      store.remove(COPY + hash);
      store.remove(key);
    }
    void queries.resetQueries({ predicate: query => held.includes(query) });
  }

  return {
    close: queries.getQueryCache().subscribe(follow),
    expire: () => drop((_key, hash) => isExpired(hash)),
    drop,
  };
}
