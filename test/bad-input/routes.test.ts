import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { fakePhotoReader } from '../fakes/photo-reader';
import { aNote, linkedPair } from '../support/care-team';
import { aMedicine, aReading, aSchedule } from '../support/changes';
import { useTestServer } from '../support/server';
import { syncDevice } from '../support/sync-device';
import { fitting, oddText, seed, spoiled } from './arbitraries';

const server = useTestServer({ ports: { photoReader: fakePhotoReader } });

/** Every operation of the OpenAPI document, which the server derives from its router. */
async function routes() {
  const { body: document } = await server.nobody.get('/openapi.json');
  return Object.entries(document.paths).flatMap(([path, operations]) =>
    Object.entries(operations).map(([method, operation]) => ({
      method: method.toUpperCase(),
      path,
      parameters: operation.parameters,
      bodySchema: operation.requestBody?.content['application/json']?.schema,
      document,
    })),
  );
}

async function newHousehold() {
  const { patient, member, linkId } = await linkedPair(server, 'caregiver');
  const [now, note] = [server.clock.now(), aNote(patient)];
  const medicine = aMedicine(now);
  const schedule = aSchedule(now, { medicineId: medicine.record.id });
  await syncDevice(patient).store([medicine, schedule, aReading(now)]);
  await member.post('/notes', note);
  const idOf = { patients: patient.id, links: linkId, notes: note.id };
  return { patient, member, idFor: path => idOf[path.split('/')[1]] ?? patient.id };
}

let shared;

/** A route that can end a session, a link or an account gets people of its own. */
const household = (method = '', path = '') =>
  method === 'DELETE' || path === '/auth/logout' ? newHousehold() : (shared ??= newHousehold());

async function send(method, path, { token }, body?, headers = {}) {
  const response = await fetch(server.url + path, {
    method,
    redirect: 'manual',
    headers: { authorization: `Bearer ${token}`, 'content-type': 'application/json', ...headers },
    body: method === 'GET' ? undefined : body,
  });
  const { status } = response;
  if (status < 400) return response.body?.cancel().then(() => status) ?? status;

  const { code, message } = await response.json();
  const what = `${method} ${path.slice(0, 200)} answered ${status} ${code}`;
  assert.ok(typeof code === 'string' && typeof message === 'string', what);
  // 503 is also how a server says that it has no assistant model or wearable gateway.
  assert.ok(status < 500 || (status === 503 && code !== 'unavailable'), what);
  return status;
}

const inUrl = value => encodeURIComponent(String(value).toWellFormed());

test('the OpenAPI document has every route of the router', async () => {
  const routed = server.app
    .getHttpAdapter()
    .getInstance()
    .router.stack.flatMap(({ route }) => route ?? [])
    .filter(({ path }) => !path.includes('*') && path !== '/openapi.json')
    .map(
      ({ path, stack }) => `${stack[0].method.toUpperCase()} ${path.replace(/:(\w+)/g, '{$1}')}`,
    );
  const documented = (await routes()).map(({ method, path }) => `${method} ${path}`);
  assert.deepEqual(documented.sort(), [...new Set(routed)].sort());
});

test('an odd value in any field, query or path never makes a route fail', async () => {
  for (const { method, path, parameters, bodySchema, document } of await routes()) {
    const { patient, member, idFor } = await household(method, path);
    const known = { patientId: [patient.id], email: [patient.email], timeZone: ['Asia/Kolkata'] };
    const parametersIn = (place, names = known) => {
      const found = parameters.filter(parameter => parameter.in === place);
      const properties = Object.fromEntries(found.map(({ name, schema }) => [name, schema]));
      const required = found.filter(parameter => parameter.required).map(({ name }) => name);
      return fitting({ type: 'object', properties, required }, { document, known: names });
    };
    const requests = fc
      .record({
        params: parametersIn('path', { ...known, id: [idFor(path)], photoId: [patient.id] }),
        query: parametersIn('query'),
        body: fitting(bodySchema ?? {}, { document, known }),
      })
      .chain(request =>
        fc.oneof(
          spoiled(request.body).map(body => ({ ...request, body })),
          spoiled(request.query, oddText).map(query => ({ ...request, query })),
          ...(path.includes('{')
            ? [spoiled(request.params, oddText).map(params => ({ ...request, params }))]
            : []),
        ),
      );

    const property = fc.asyncProperty(requests, async ({ params, query, body }) => {
      const filled = path.replace(/{(\w+)}/g, (_, name) => inUrl(params[name]));
      const target = `${filled}?${new URLSearchParams(query)}`;
      await Promise.all(
        [patient, member].map(who => send(method, target, who, JSON.stringify(body))),
      );
    });
    await fc.assert(property, { seed, numRuns: bodySchema || parameters.length > 0 ? 30 : 2 });
  }
});

const BROKEN_BODIES = {
  'cut short': ['{"email":'],
  'bytes that are no text': [Buffer.from([0xff, 0xfe, 0, 0x80])],
  'nested 100,000 deep': ['['.repeat(100_000) + ']'.repeat(100_000)],
  'of 200,000 values': [JSON.stringify({ changes: Array(200_000).fill(0) })],
  'of 5 MB': [JSON.stringify({ note: 'x'.repeat(5 * 2 ** 20) })],
  'falsely called gzip': ['{}', { 'content-encoding': 'gzip' }],
  'in an unknown charset': ['{}', { 'content-type': 'application/json; charset=klingon' }],
};

test('a malformed, huge or deeply nested body gets a 4xx from every route', async () => {
  const { patient, idFor } = await household();
  for (const { method, path } of await routes()) {
    if (method === 'GET') continue;
    for (const [kind, [body, headers]] of Object.entries(BROKEN_BODIES)) {
      const status = await send(
        method,
        path.replace(/{\w+}/g, idFor(path)),
        patient,
        body,
        headers,
      );
      assert.ok(status >= 400 && status < 500, `${method} ${path} took a body ${kind}`);
    }
  }
});

test('a body that is not JSON, a broken escape and a repeated parameter make no route fail', async () => {
  for (const { method, path, parameters, bodySchema } of await routes()) {
    if (!bodySchema && parameters.length === 0) continue;
    const { patient, member, idFor } = await household(method, path);
    const filled = path.replace(/{\w+}/g, idFor(path));
    const repeated = parameters.map(({ name }) => `${name}=1&${name}=2&${name}[a]=%`).join('&');
    for (const who of [patient, member]) {
      await send(method, filled, who, 'a=\0', { 'content-type': 'text/plain' });
      await send(method, `${filled}?${repeated}`, who);
      await send(method, path.replace(/{\w+}/g, '%E0%A4%A'), who);
    }
  }
});
