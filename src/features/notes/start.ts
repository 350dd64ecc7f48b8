import type { LiveSignal, LiveTopic } from '@daykeel/domain';
import { careKeys } from '../../services/care/care-keys';
import { fetchAnew } from '../../services/care/fetch-anew';
import type { Services } from '../../services/services';
import type { Account } from '../../services/session/session';
import { endedLinks, refreshLinks } from '../sharing/ended-links';
import { inboxQuery } from './inbox';
import { announce } from './notices';

/** Registers the signed-in session, and listens for as long as the app is open and online. */
function followSession({ ports: { push, device, connectivity }, session }: Services) {
  let live: { token: string; stop(): void } | undefined;

  function reconcile() {
    const state = session.state.getState();
    const token = state.status === 'signedIn' ? state.token : null;
    const wanted = token && device.isForeground() && connectivity.isOnline() ? token : undefined;
    push.register(token);
    if (wanted === live?.token) return;
    live?.stop();
    live = wanted ? { token: wanted, stop: push.listen() } : undefined;
    // Messages arrive on resume even where a proxy holds the stream back.
    if (wanted) void push.collect();
  }

  session.state.subscribe(reconcile);
  device.onForeground(reconcile);
  connectivity.onChange(reconcile);
  reconcile();
}

async function refreshPatient(services: Services, account: Account, signal: LiveSignal) {
  const { api, queries } = services;
  const refreshers: Record<LiveTopic, () => Promise<unknown>> = {
    records: account.sync.run,
    notes: () => fetchAnew(queries, inboxQuery(api, account.store)),
    links: () =>
      Promise.all([
        refreshLinks(services, account.store),
        queries.invalidateQueries({ queryKey: careKeys.linkCode }),
      ]),
  };
  const due = signal.kind === 'changed' ? [refreshers[signal.topic]] : Object.values(refreshers);
  await Promise.all(due.map(refresh => refresh()));
}

export function startPush(services: Services): void {
  const { ports, session } = services;

  ports.push.onMessage(async message => {
    const state = session.state.getState();
    if (state.status !== 'signedIn') return;
    if ('id' in message) await announce(services, state.account, message);
    else if (state.user.role === 'patient') await refreshPatient(services, state.account, message);
  });
  ports.background.onWake(async () => {
    const state = await session.ready();
    await ports.push.collect();
    if (
      state.status === 'signedIn' &&
      state.user.role === 'patient' &&
      endedLinks(state.account.store).getState().length > 0
    ) {
      // Offline, the next wake-up tries again.
      await refreshLinks(services, state.account.store).catch(() => undefined);
    }
  });
  followSession(services);
}
