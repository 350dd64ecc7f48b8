import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { setTimeout as pause } from 'node:timers/promises';
import { Client } from 'pg';
import { createDatabase } from '../../dev/server/database';
import { localEnvironment } from '../../dev/server/environment';
import { startMailbox } from '../../dev/server/mailbox';
import { startServerProcess } from '../../dev/server/server-process';
import { apiClient, signUp } from '../support/api';
import { aReading } from '../support/changes';
import { syncDevice } from '../support/sync-device';

let database, mailbox, sql;

before(async () => {
  [database, mailbox] = await Promise.all([createDatabase(), startMailbox()]);
  sql = new Client(database.url);
  await sql.connect();
});
after(async () => {
  await Promise.all([sql.end(), mailbox.close()]);
  await database.drop();
});

async function start(t, settings = {}, onLog?) {
  const environment = { ...localEnvironment(database.url, mailbox.url), ...settings };
  const server = await startServerProcess(environment, { onLog });
  t.after(() => server.stop('SIGKILL'));
  return { ...server, mailbox };
}

async function until(isMet) {
  while (!(await isMet())) await pause(20);
}

test('the server refuses to start, naming each missing or wrong setting but no secret', async t => {
  const wrong = { SMTP_URL: '', APP_SECRET: 'too short', DATABASE_URL: 'mysql://me:hunter2@db' };
  await assert.rejects(
    start(t, wrong, () => {}),
    ({ message }) => {
      assert.match(
        message,
        /code 1\b[^]*DATABASE_URL[^]*SMTP_URL[^]*APP_SECRET: must have at least 32/,
      );
      return !message.includes('hunter2');
    },
  );
});

test('two copies that start together on an empty database both run, and share sessions', async t => {
  const [first, second] = await Promise.all([start(t), start(t)]);
  const { token, id } = await signUp(first);
  assert.equal((await apiClient(second.url, token).get('/account')).body.id, id);
  const twice = await sql.query('SELECT name FROM migrations GROUP BY name HAVING count(*) > 1');
  assert.deepEqual(twice.rows, []);
});

test('on SIGTERM it takes no new request, finishes the running one and exits cleanly', async t => {
  const server = await start(t);
  const phone = syncDevice(await signUp(server));
  await sql.query('BEGIN; LOCK TABLE change_counters');
  const running = phone.send(aReading(Date.now()));
  const waiting = `SELECT FROM pg_locks WHERE pg_backend_pid() = ANY (pg_blocking_pids(pid))`;
  await until(async () => (await sql.query(waiting)).rowCount > 0);

  const exitCode = server.stop();
  await until(() =>
    fetch(`${server.url}/health`).then(
      () => false,
      () => true,
    ),
  );
  await sql.query('COMMIT');
  assert.equal((await running).results[0].status, 'applied');
  assert.equal(await exitCode, 0);
});

test('the log has no health data, address or secret, even when a query fails', async t => {
  let log = '';
  const server = await start(t, { LOG_LEVEL: 'debug' }, text => (log += text));
  const patient = await signUp(server, { password: 'correct horse' });
  const reading = () => aReading(Date.now(), { note: 'felt dizzy' });
  await syncDevice(patient).send(reading());
  await patient.get('/drugs?q=metformin');
  await patient.post('/sync', '{"note": felt dizzy');

  await sql.query('ALTER TABLE records ADD CONSTRAINT broken CHECK (false) NOT VALID');
  await assert.rejects(syncDevice(patient).send(reading()));
  await sql.query('ALTER TABLE records DROP CONSTRAINT broken');
  await server.stop();

  assert.match(log, /"path":"\/drugs"[^]*violates check constraint/);
  for (const secret of ['dizzy', 'metformin', 'correct horse', patient.email, patient.token]) {
    assert.ok(!log.includes(secret), secret);
  }
});

test('health fails while the database is away, and the server outlives it', async t => {
  const own = await createDatabase();
  t.after(own.drop);
  const server = await start(t, { DATABASE_URL: own.url, LOG_LEVEL: 'silent' });

  await sql.query(`ALTER DATABASE ${own.name} ALLOW_CONNECTIONS false`);
  await sql.query(
    'SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity WHERE datname = $1',
    [own.name],
  );
  assert.equal((await fetch(`${server.url}/health`)).status, 503);
  await sql.query(`ALTER DATABASE ${own.name} ALLOW_CONNECTIONS true`);
  await server.untilHealthy();
});
