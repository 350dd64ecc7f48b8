import { SECOND, type LiveSignal, type PushMessage, type StreamEvent } from '@daykeel/domain';
import axios from 'axios';
import type { PushGateway, PushHandler } from '../push-gateway';
import type { Unsubscribe } from '../subscription';

export type OpenStream = (
  request: { url: string; headers: Record<string, string> },
  onEvent: (event: StreamEvent) => void,
) => Unsubscribe;

const bearing = (token: string | null) => ({ headers: { Authorization: `Bearer ${token}` } });

/** Push with no vendor: drains the server's outbox when its live stream, or the caller, says to. */
export function createOutboxGateway(serverUrl: string, openStream: OpenStream): PushGateway {
  const http = axios.create({ baseURL: serverUrl, timeout: 15 * SECOND });
  const handlers = new Set<PushHandler>();
  let registered: string | null = null;
  let draining = Promise.resolve();

  /** True if every handler took it. */
  async function deliver(message: PushMessage | LiveSignal): Promise<boolean> {
    const results = await Promise.allSettled([...handlers].map(async handle => handle(message)));
    return results.every(result => result.status === 'fulfilled');
  }

  async function drain() {
    const token = registered;
    if (!token) return;
    const { data } = await http.get<{ items: PushMessage[] }>('/push/messages', bearing(token));
    const ids: string[] = [];
    for (const message of data.items) {
      if (token === registered && (await deliver(message))) ids.push(message.id);
    }
    if (ids.length > 0) await http.post('/push/receipts', { ids }, bearing(token));
  }

  // One drain at a time. What a failed one leaves stays in the outbox for the next.
  const collect = () => (draining = draining.then(drain).catch(() => undefined));

  return {
    register(token) {
      registered = token;
    },
    onMessage(handler) {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },
    async send(userId, payload) {
      await http.post('/push/messages', { userId, payload }, bearing(registered));
    },
    listen: () =>
      openStream({ url: `${serverUrl}/push/stream`, ...bearing(registered) }, event => {
        if (event.kind === 'connected' || event.kind === 'waiting') void collect();
        if (event.kind === 'connected' || event.kind === 'changed') void deliver(event);
      }),
    collect,
  };
}
