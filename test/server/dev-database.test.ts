import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createDatabase } from '../../dev/server/database';
import { freePort } from '../../dev/server/server-process';

test('the database that DATABASE_URL names is never the one that is used', async () => {
  const named = await createDatabase();
  process.env.DATABASE_URL = named.url;
  const own = await createDatabase();
  await Promise.all([named.drop(), own.drop()]);
  assert.equal(own.url, named.url.replace(named.name, own.name));
  assert.notEqual(own.name, named.name);
});

test('when the login is refused, one plain message says what to do', async () => {
  const { url, drop } = await createDatabase();
  await drop();
  process.env.DATABASE_URL = Object.assign(new URL(url), { username: 'no_such_user' }).href;
  await assert.rejects(createDatabase(), {
    stack: /^PostgreSQL at .* refused the login .*DATABASE_URL.*$/,
  });
});

test('when no PostgreSQL answers, one plain message says what to do', async () => {
  process.env.DATABASE_URL = `postgres://me:hunter2@127.0.0.1:${await freePort()}`;
  await assert.rejects(createDatabase(), {
    stack: /^No PostgreSQL server answers at 127\.0\.0\.1:\d+\. Start one, or set DATABASE_URL.*$/,
  });
});
