import type { Ports } from '../platform/ports';
import { createQueries } from './http/create-queries';
import type { Services } from './services';
import { createSession } from './session/create-session';
import { createWordingStore } from './wording-store';

export function createServices(ports: Ports): Services {
  const deviceStore = ports.storage.open('device');
  const { session, api } = createSession(ports, deviceStore);
  const queries = createQueries(ports);
  const wording = createWordingStore(ports.device, deviceStore, session);

  session.state.subscribe((state, before) => {
    if (before.status === 'signedIn' && state.status !== 'signedIn') queries.clear();
  });
  void session.ready();
  return { ports, api, queries, session, wording, deviceStore };
}
