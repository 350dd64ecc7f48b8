import { newId, type PushPayload } from '@daykeel/domain';
import type { PushGateway, PushHandler } from '../src/platform/push-gateway';

/** Push without a network: it records each send and fires the handlers. Server and app both take it. */
export function createFakePushGateway() {
  const handlers = new Set<PushHandler>();
  const sends: { userId: string; payload: PushPayload }[] = [];
  const state = { token: null as string | null, listening: false };

  const fire: PushHandler = async message => {
    await Promise.all([...handlers].map(async handle => handle(message)));
  };

  const gateway: PushGateway = {
    register(token) {
      state.token = token;
    },
    onMessage(handler) {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },
    async send(userId, payload) {
      sends.push({ userId, payload });
      await fire({ ...payload, id: newId() });
    },
    listen() {
      state.listening = true;
      return () => (state.listening = false);
    },
    collect: () => Promise.resolve(),
  };
  return { ...gateway, sends, state, fire };
}
