import { DAY, type Instant } from '@daykeel/domain';
import type { QueryCacheNotifyEvent, QueryClient, QueryKey } from '@tanstack/react-query';
import type { KeyValueStore } from '../../platform/storage';
import { readJson } from '../records/bucket-store';
import { careKeys } from './care-keys';

export const CARE_CACHE_LIFE = 7 * DAY;

const KEPT = new Set<unknown>(
  [careKeys.links, careKeys.roster, careKeys.everyPatient, careKeys.sentNotes()].flat(),
);

const COPY = 'care.copy.';
/** Every copy's time, so that expiry reads neither the copies nor the keys of years of records. */
const SAVED_AT = 'care.savedAt';

export type CareCache = ReturnType<typeof openCareCache>;

function ifThereIsRoom(write: () => void) {
  try {
    write();
  } catch {
    // On a full disk the app goes on without the offline copy.
  }
}

/** Keeps the care team's queries in the account's encrypted store, for reading offline. */
export function openCareCache(queries: QueryClient, store: KeyValueStore, now: () => Instant) {
  const savedAt = new Map(readJson<[string, Instant][]>(store, SAVED_AT, []));
  const saveTimes = () => store.set(SAVED_AT, JSON.stringify([...savedAt]));
  const isExpired = (hash: string) => now() - (savedAt.get(hash) ?? now()) >= CARE_CACHE_LIFE;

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
    if (fetched) savedAt.set(hash, now());
    if (!savedAt.has(hash)) return;
    ifThereIsRoom(() => {
      saveTimes();
      store.set(COPY + hash, JSON.stringify(data));
    });
  }

  /** Removes the matching queries from the store, from memory and from any open screen. */
  function drop(matches: (key: QueryKey, hash: string) => boolean) {
    const held = queries
      .getQueryCache()
      .findAll({ predicate: query => matches(query.queryKey, query.queryHash) })
      .filter(query => query.state.data !== undefined);
    const saved = [...savedAt.keys()].filter(hash => matches(JSON.parse(hash) as QueryKey, hash));
    for (const hash of saved) {
      store.remove(COPY + hash);
      savedAt.delete(hash);
    }
    if (saved.length > 0) ifThereIsRoom(saveTimes);
    void queries.resetQueries({ predicate: query => held.includes(query) });
  }

  return {
    close: queries.getQueryCache().subscribe(follow),
    expire: () => drop((_key, hash) => isExpired(hash)),
    drop,
  };
}
