import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { after, before } from 'node:test';
import { assistantRequestSchema } from '@daykeel/domain';
import express from 'express';
import { AssistantService } from '../../server/src/assistant/assistant.service';
import { accountDeleted, signedOut } from '../../server/src/auth/refusals';
import { refusalFor } from '../../server/src/common/error.filter';
import { MAX_JSON_BYTES } from '../../server/src/common/json-bounds';
import { notFound } from '../../server/src/common/refusal';
import { fakeAssistantModel } from '../fakes/assistant-model';
import { FAKE_SCAN } from '../fakes/photo-reader';
import { apiClient, signUp, type PersonOptions } from '../support/api';
import { accountRoutes, signInRoutes } from './account-routes';
import { careRoutes } from './care-routes';
import { recordRoutes } from './record-routes';
import { createState, type Routes } from './state';

const CREATING = ['POST /links/code', 'POST /links/redeem', 'POST /notes'];

const unlimited = { spend() {} };
const assistant = new AssistantService(
  { assistantModel: fakeAssistantModel() } as never,
  unlimited as never,
);

/** What needs a model, a list or another system has one fixed answer. */
const fixedRoutes: Routes = {
  'GET /drugs': () => [{ name: 'Metformin 500 mg', rxcui: '861007' }],
  'POST /readings/scan': () => FAKE_SCAN,
  'POST /assistant': ({ user, body }) =>
    assistant.answer(user as never, assistantRequestSchema.parse(body)),
  'POST /connections/wearable': () => ({ authorizationUrl: 'https://wearables.example/authorize' }),
};

/** The API's main routes on the domain's rules, with no database and no mail. */
export async function startMemoryServer() {
  const state = createState();
  const app = express().use(express.json({ limit: MAX_JSON_BYTES }));

  function mount(routes: Routes, { open = false } = {}) {
    for (const [route, handle] of Object.entries(routes)) {
      const [method, path] = route.split(' ');
      app[method.toLowerCase()](path, async ({ headers, body, query, params }, response) => {
        const token = headers.authorization?.replace('Bearer ', '');
        const user = state.tokens.get(token);
        if (!open && typeof user !== 'object') throw user ? accountDeleted() : signedOut();
        const answer = await handle({ user, token, body, query, params });
        if (answer === undefined) response.sendStatus(204);
        else response.status(CREATING.includes(route) ? 201 : 200).json(answer);
      });
    }
  }
  mount({ 'GET /health': () => ({ status: 'ok' }), ...signInRoutes(state) }, { open: true });
  mount({ ...accountRoutes(state), ...recordRoutes(state), ...careRoutes(state), ...fixedRoutes });
  app.use((_request, _response, next) => next(notFound()));
  app.use((error, _request, response, next) => {
    const refusal = refusalFor(error);
    if (!refusal) return next(error);
    const { status, code, message, fields } = refusal;
    response.status(status).json({ code, message, fields });
  });

  const http = app.listen(0, '127.0.0.1');
  await once(http, 'listening');
  const url = `http://127.0.0.1:${(http.address() as AddressInfo).port}`;
  const mailbox = {
    codeFor: (email: string) => state.signInCodes.get(email.trim().toLowerCase())!.code,
  };
  return {
    url,
    mailbox,
    clock: state.clock,
    nobody: apiClient(url),
    signUp: (person?: PersonOptions) => signUp({ url, mailbox }, person),
    stop: () => http.close().closeAllConnections(),
  };
}

/** As `useTestServer`, for the in-memory server. */
export function useMemoryServer() {
  const server = {} as Awaited<ReturnType<typeof startMemoryServer>>;
  before(async () => void Object.assign(server, await startMemoryServer()));
  after(() => server.stop());
  return server;
}
