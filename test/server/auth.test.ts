import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, MINUTE } from '@daykeel/domain';
import { startTestServer, useTestServer } from '../support/server';

const server = useTestServer();
const password = 'correct horse';

test('codes, passwords and tokens are stored only as hashes', async () => {
  const maria = await server.signUp({ password });
  await server.nobody.post('/auth/code', { email: maria.email });

  const [user] = await server.sql('SELECT password_hash FROM users WHERE id = $1', [maria.id]);
  const [session] = await server.sql('SELECT * FROM sessions WHERE user_id = $1', [maria.id]);
  const [code] = await server.sql('SELECT * FROM sign_in_codes');
  assert.match(user.password_hash, /^\$argon2id\$/);
  assert.notEqual(session.token_hash.toString('base64url'), maria.token);
  assert.ok(!session.token_hash.includes(maria.token));
  assert.ok(!code.code_hash.includes(server.mailbox.codeFor(maria.email)));
});

test('ten simultaneous uses of one code make one session', async () => {
  const { email } = await server.signUp();
  await server.nobody.post('/auth/code', { email });
  const code = server.mailbox.codeFor(email);
  const answers = await Promise.all(
    Array.from({ length: 10 }, () => server.nobody.post('/auth/verify', { email, code })),
  );
  assert.deepEqual(answers.map(({ status }) => status).sort(), [200, ...Array(9).fill(410)]);
});

test('an address gets five codes in ten minutes, counted across servers', async t => {
  const second = await startTestServer({ databaseName: server.database.name });
  t.after(second.stop);
  second.clock.set(server.clock.now());
  const ask = via => via.nobody.post('/auth/code', { email: 'eager@example.com' });

  for (const via of [server, second, server, second, server]) {
    assert.equal((await ask(via)).status, 204);
  }
  const refused = await ask(second);
  assert.equal(refused.status, 429);
  assert.ok(Number(refused.headers.get('retry-after')) > 0);

  server.clock.advance(10 * MINUTE);
  assert.equal((await ask(server)).status, 204);
});

test('ten wrong passwords pause sign-in by password, and right ones are not counted', async () => {
  const { email } = await server.signUp({ password });
  const attempt = async typed =>
    (await server.nobody.post('/auth/login', { email, password: typed })).status;

  for (let i = 0; i < 9; i++) assert.equal(await attempt('wrong'), 401);
  assert.equal(await attempt(password), 200);
  assert.equal(await attempt('wrong'), 401);
  assert.equal(await attempt(password), 429);
  server.clock.advance(15 * MINUTE);
  assert.equal(await attempt(password), 200);
});

test('a session lasts while it is used, and ends after 90 idle days', async () => {
  const maria = await server.signUp();
  for (const [days, status] of [
    [89, 200],
    [89, 200],
    [91, 401],
  ]) {
    server.clock.advance(days * DAY);
    assert.equal((await maria.get('/account')).status, status);
  }
});

test('a mail server that fails is reported, not passed over', async t => {
  const mail = { send: () => Promise.reject(new Error('refused')) };
  const broken = await startTestServer({ databaseName: server.database.name, ports: { mail } });
  t.after(broken.stop);
  const { status, body } = await broken.nobody.post('/auth/code', { email: 'a@example.com' });
  assert.deepEqual([status, body.code], [503, 'mail_unavailable']);
});
