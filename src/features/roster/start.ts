import type { Roster } from '@daykeel/domain';
import type { QueryCacheNotifyEvent } from '@tanstack/react-query';
import { openCareCache, type CareCache } from '../../services/care/care-cache';
import { careKeys } from '../../services/care/care-keys';
import { fetchAnew } from '../../services/care/fetch-anew';
import { isGone } from '../../services/care/is-gone';
import type { Services } from '../../services/services';
import type { Account } from '../../services/session/session';
import { storedValue } from '../../services/stored-value';
import { createLiveRefresh } from './live-refresh';
import { replaceRows, rosterQuery } from './queries/roster';

const lastLinked = storedValue<string[]>('care.linked', []);

const NAMING_EVERYONE: unknown[] = [...careKeys.sentNotes(), ...careKeys.links];

/** Drops all that is held about patients who are no longer on the roster. */
function purgeUnlinked(cache: CareCache, { store }: Account, roster: Roster) {
  const linked = new Set<unknown>(roster.items.map(item => item.patientId));
  const before = lastLinked(store).getState();
  const someoneLeft = before.some(id => !linked.has(id));
  cache.drop(
    ([root, patientId]) =>
      (root === careKeys.everyPatient[0] && !linked.has(patientId)) ||
      (NAMING_EVERYONE.includes(root) && someoneLeft),
  );
  if (someoneLeft || before.length !== linked.size) {
    lastLinked(store).set(roster.items.map(item => item.patientId));
  }
}

export function startCareCache(services: Services): void {
  const { ports, api, queries, session } = services;
  const refresh = createLiveRefresh(services);
  let cache: CareCache | undefined;

  const isMember = () => {
    const state = session.state.getState();
    return state.status === 'signedIn' && state.user.role !== 'patient';
  };

  function followLinks(event: QueryCacheNotifyEvent, account: Account) {
    if (event.type !== 'updated' || !cache) return;
    const { action, query } = event;
    const [root, patientId, part] = query.queryKey as string[];
    if (action.type === 'success' && root === careKeys.roster[0]) {
      purgeUnlinked(cache, account, query.state.data as Roster);
    } else if (action.type === 'error' && patientId && part === 'overview') {
      if (isGone(action.error)) replaceRows(queries, [patientId], []);
    }
  }

  session.whileOpen(account => {
    const opened = openCareCache(queries, account.store, ports.clock.now);
    const stops = [
      opened.close,
      queries.getQueryCache().subscribe(event => followLinks(event, account)),
      ports.device.onForeground(opened.expire),
      ports.clock.onJump(opened.expire),
    ];
    cache = opened;
    opened.expire();
    return () => {
      stops.forEach(stop => stop());
      cache = undefined;
    };
  });

  ports.push.onMessage(message => {
    if (isMember() && !('id' in message)) refresh(message);
  });
  ports.background.onWake(async () => {
    await session.ready();
    cache?.expire();
    // Offline, the copy stays until it expires.
    if (isMember()) await fetchAnew(queries, rosterQuery(api)).catch(() => undefined);
  });
}
