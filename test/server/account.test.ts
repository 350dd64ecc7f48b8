import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTE } from '@daykeel/domain';
import { apiClient } from '../support/api';
import { useTestServer } from '../support/server';

const server = useTestServer();
const [old, password] = ['old password', 'new password'];

const logIn = (email, typed, deviceName?) =>
  server.nobody.post('/auth/login', { email, password: typed, deviceName });

test('changing the password needs the current one, and signs out the other devices', async () => {
  const phone = await server.signUp({ password: old });
  const tablet = apiClient(server.url, (await logIn(phone.email, old)).body.token);

  for (const currentPassword of [undefined, 'a guess']) {
    const { status, body } = await phone.put('/account/password', { currentPassword, password });
    assert.deepEqual([status, Object.keys(body.fields)], [422, ['currentPassword']]);
  }
  await phone.put('/account/password', { currentPassword: old, password });
  assert.equal((await logIn(phone.email, old)).status, 401);
  assert.equal((await logIn(phone.email, password)).status, 200);
  assert.equal((await phone.get('/account')).status, 200);
  assert.equal((await tablet.get('/account')).status, 401);
});

test('a forgotten password can be replaced once, just after signing in by code', async () => {
  const { email } = await server.signUp({ password: old });
  const reset = async person => (await person.put('/account/password', { password })).status;

  const slow = await server.signUp({ email });
  server.clock.advance(15 * MINUTE);
  assert.equal(await reset(slow), 422);

  const prompt = await server.signUp({ email });
  assert.deepEqual([await reset(prompt), await reset(prompt)], [204, 422]);
  assert.equal((await logIn(email, password)).status, 200);
});

test('an account without a password can set one, which matches however é is composed', async () => {
  const maria = await server.signUp();
  await maria.put('/account/password', { password: 'caf\u00e9 au lait' });
  assert.equal((await logIn(maria.email, 'cafe\u0301 au lait')).body.user.hasPassword, true);
});

test("a person sees and can sign out their own devices, and nobody else's", async () => {
  const [phone, stranger] = [await server.signUp({ password }), await server.signUp()];
  const tablet = apiClient(server.url, (await logIn(phone.email, password, 'iPad')).body.token);

  const { items } = (await phone.get('/account/sessions')).body;
  assert.deepEqual(
    items.map(({ deviceName, current }) => [deviceName, current]),
    [
      ['iPad', false],
      [null, true],
    ],
  );
  const path = `/account/sessions/${items[0].id}`;
  assert.equal((await stranger.delete(path)).status, 404);
  assert.equal((await phone.delete(path)).status, 204);
  assert.equal((await tablet.get('/account')).status, 401);
});
