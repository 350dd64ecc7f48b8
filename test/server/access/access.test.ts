import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { test } from 'node:test';
import { fakePhotoReader } from '../../fakes/photo-reader';
import { useTestServer } from '../../support/server';
import { rowsOf, SECRET, setScene, type Scene } from './scene';
import type { AccessRow, AccessTable } from './table';

const server = useTestServer({ ports: { photoReader: fakePhotoReader } });

const table: AccessTable = Object.assign(
  {},
  ...readdirSync(join(__dirname, 'routes')).map(
    file => createRequire(__filename)(`./routes/${file}`).rows,
  ),
);

/** Middleware is mounted as routes that take every method, and is left out. */
function routesOfRouter(): string[] {
  const { stack } = server.app.getHttpAdapter().getInstance().router;
  const routes = stack.flatMap(({ route }) => {
    const methods = Object.keys(route?.methods ?? {});
    return methods.length === 1 ? `${methods[0].toUpperCase()} ${route.path}` : [];
  });
  return [...new Set<string>(routes)];
}

async function attempt(route: string, row: AccessRow, scene: Scene, token?: string) {
  const [method, pattern] = route.split(' ');
  const { params, query, body, type } = row.request?.(scene) ?? {};
  const values = { id: scene.patient.id, ...params };
  const path = pattern.replace(/:(\w+)/g, (_, name) => values[name] ?? assert.fail(`No :${name}`));
  const response = await fetch(`${server.url}${path}?${new URLSearchParams(query)}`, {
    method,
    redirect: 'manual',
    headers: {
      'content-type': type ?? 'application/json',
      ...(token && { authorization: `Bearer ${token}` }),
    },
    body: type ? body : JSON.stringify(body),
  });
  const endless = response.headers.get('content-type')?.startsWith('text/event-stream');
  if (endless) await response.body?.cancel();
  return { status: response.status, text: endless ? '' : await response.text() };
}

test('the table has a row for every route of the router, and no others', () => {
  const routes = routesOfRouter();
  assert.deepEqual(
    routes.filter(route => !table[route]),
    [],
    'Add these to access/routes/',
  );
  assert.deepEqual(
    Object.keys(table).filter(route => !routes.includes(route)),
    [],
  );
});

for (const [route, row] of Object.entries(table)) {
  test(`${route} neither shows nor changes a patient’s data for an outsider`, async () => {
    const scene = await setScene(server);
    const before = await rowsOf(server, scene.patient.id);
    for (const [who, { token }] of Object.entries(scene.outsiders)) {
      const { status, text } = await attempt(route, row, scene, token);
      assert.equal(status, row.answers[who], `${who} got ${status} ${text.slice(0, 200)}`);
      assert.doesNotMatch(text, new RegExp(`${SECRET}|${scene.patient.id}`));
      if (status === 404 && row.allowed) {
        assert.deepEqual(JSON.parse(text), { code: 'not_found', message: 'Not found' });
      }
    }
    const mayGo = text => row.erasesCaller && text.includes(scene.outsiders.formerMember.id);
    assert.deepEqual(
      await rowsOf(server, scene.patient.id),
      before.filter(text => !mayGo(text)),
    );

    if (!row.allowed) return;
    const { status, text } = await attempt(route, row, scene, scene[row.allowed].token);
    assert.ok(status < 300, `the ${row.allowed} got ${status} ${text.slice(0, 200)}`);
  });
}
