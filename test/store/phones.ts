import type { SyncRequest } from '@daykeel/domain';
import { AxiosError, getAdapter } from 'axios';
import type { Person } from '../support/api';
import { createPhone } from '../support/phone';
import type { TestServer } from '../support/server';

const overHttp = getAdapter('http');

export const noAnswer = () => new AxiosError('No answer', AxiosError.ERR_NETWORK);

/** A phone whose sync requests are recorded, and pass through `line.carry`. */
export function phoneOn(server: TestServer) {
  const line = { requests: [] as SyncRequest[], carry: (_body, send, _request) => send() };
  const phone = createPhone({
    serverUrl: server.url,
    now: server.clock.now,
    wire(api) {
      api.defaults.adapter = async request => {
        if (request.url !== '/sync') return overHttp(request);
        const body = JSON.parse(request.data);
        line.requests.push(body);
        return line.carry(body, () => overHttp(request), request);
      };
    },
  });
  return Object.assign(phone, { line });
}

/** Signs the person in on one more phone, with a session of its own. */
export async function signedInPhone(server: TestServer, person?: Pick<Person, 'email'>) {
  const phone = phoneOn(server);
  const me = await server.signUp(person && { email: person.email });
  await phone.signIn(me);
  return Object.assign(phone, { me });
}

export async function twoPhones(server: TestServer) {
  const phone = await signedInPhone(server);
  return [phone, await signedInPhone(server, phone.me)];
}

export async function syncInTurn(...phones: { sync(): Promise<void> }[]) {
  for (const phone of phones) await phone.sync();
}

/** Resolves once the store's state passes the check. */
export const until = (store, check) =>
  new Promise<void>(resolve => {
    const look = () => check(store.getState()) && resolve();
    store.subscribe(look);
    look();
  });
