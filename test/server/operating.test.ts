import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, newId } from '@daykeel/domain';
import { CleanUp } from '../../server/src/jobs/clean-up';
import { fullAccount, plainImage } from '../support/full-account';
import { startTestServer, useTestServer } from '../support/server';

const server = useTestServer();

test('answers carry security headers and may not be cached', async () => {
  const { headers } = await server.nobody.get('/account');
  assert.equal(headers.get('cache-control'), 'no-store');
  assert.equal(headers.get('x-content-type-options'), 'nosniff');
  assert.match(headers.get('strict-transport-security'), /max-age/);
  assert.equal(headers.get('x-powered-by'), null);
});

test('X-Forwarded-For counts only behind a declared proxy, and only the part that it wrote', async t => {
  const databaseName = server.database.name;
  const proxied = await startTestServer({ databaseName, settings: { TRUST_PROXY: 1 } });
  t.after(proxied.stop);
  const attempt = async ({ url }, address) => {
    const headers = { 'x-forwarded-for': address };
    return (await fetch(`${url}/auth/login`, { method: 'POST', headers })).status;
  };

  await attempt(server, '192.0.2.1');
  await attempt(proxied, '192.0.2.1');
  await server.sql('UPDATE rate_limits SET hits = 600');
  assert.equal(await attempt(server, '192.0.2.2'), 429);
  assert.equal(await attempt(proxied, '192.0.2.2, 192.0.2.1'), 429);
  assert.equal(await attempt(proxied, '192.0.2.2'), 422);
});

test('the clean-up removes what has expired, and keeps records and the photos that they show', async () => {
  const { patient, photoPath } = await fullAccount(server);
  const unusedPath = `/patients/${patient.id}/photos/${newId()}`;
  await patient.put(unusedPath, await plainImage(4, 4).jpeg().toBuffer(), 'image/jpeg');
  await server.nobody.post('/auth/code', { email: patient.email });
  const expiring = ['sessions', 'sign_in_codes', 'rate_limits', 'past_marks', 'clamped_changes'];
  async function tablesLeftAfterCleanUp() {
    await server.app.get(CleanUp).run();
    const rows = await Promise.all(expiring.map(table => server.sql(`SELECT 1 FROM ${table}`)));
    return expiring.filter((_, i) => rows[i].length > 0);
  }

  assert.deepEqual(await tablesLeftAfterCleanUp(), expiring);
  assert.equal((await patient.get(unusedPath)).status, 200);

  server.clock.advance(91 * DAY);
  assert.deepEqual(await tablesLeftAfterCleanUp(), []);
  const returned = await server.signUp({ email: patient.email });
  assert.equal((await returned.get(unusedPath)).status, 404);
  assert.equal((await returned.get(photoPath)).status, 200);
});
