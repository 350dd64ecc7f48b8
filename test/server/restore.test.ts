import assert from 'node:assert/strict';
import { execFile, spawnSync } from 'node:child_process';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';
import { promisify } from 'node:util';
import { createDatabase } from '../../dev/server/database';
import { dumpAsSql, loadSql, runPostgresTool } from '../../dev/server/dump';
import { localEnvironment } from '../../dev/server/environment';
import { LOAD_TYPESCRIPT, startServerProcess } from '../../dev/server/server-process';
import { apiClient, signUp } from '../support/api';
import { link } from '../support/care-team';
import { aReading } from '../support/changes';
import { fullAccount } from '../support/full-account';
import { startTestServer, useTestServer } from '../support/server';
import { syncDevice } from '../support/sync-device';

const server = useTestServer();

async function canDump() {
  const tool = /\d+/.exec(spawnSync('pg_dump', ['--version'], { encoding: 'utf8' }).stdout ?? '');
  const [{ server_version: version }] = await server.sql('SHOW server_version');
  return Number(tool?.[0]) >= parseInt(version);
}

test('after pg_dump and pg_restore, a phone is told to send again what the backup lacks', async t => {
  if (!(await canDump())) return t.skip("pg_dump of the server's version is not on PATH");
  const folder = await mkdtemp(join(tmpdir(), 'daykeel-'));
  t.after(() => rm(folder, { recursive: true }));
  const backup = join(folder, 'daykeel.dump');

  const { patient, phone, photoPath } = await fullAccount(server);
  const cursorAtBackup = phone.cursor;
  await runPostgresTool('pg_dump', '--format=custom', `--file=${backup}`, server.database.url);
  const afterBackup = aReading(server.clock.now());
  await phone.store([afterBackup]);

  const { name, url, drop } = await createDatabase();
  await runPostgresTool(
    'pg_restore',
    '--no-owner',
    '--single-transaction',
    `--dbname=${url}`,
    backup,
  );
  const restored = await startTestServer({ databaseName: name });
  t.after(() => restored.stop().then(drop));
  const api = apiClient(restored.url, patient.token);
  const phoneAt = cursor => Object.assign(syncDevice(api), { deviceId: phone.deviceId, cursor });

  // Each of another device's writes moves the counter, up to and then past the phone's cursor.
  for (let writes = 0; writes < 3; writes++) {
    assert.equal((await phoneAt(phone.cursor).send()).resend, true);
    assert.equal((await phoneAt(cursorAtBackup).send()).resend, undefined);
    await syncDevice(api).store([aReading(server.clock.now())]);
  }

  const returned = phoneAt(phone.cursor);
  await returned.pull();
  assert.equal((await returned.send(afterBackup)).resend, undefined);
  assert.equal((await api.get(`/patients/${patient.id}/readings`)).body.items.length, 6);
  assert.equal((await api.get(photoPath)).status, 200);
});

test('after-restore ends again the links, sessions, passwords and accounts that the log names', async t => {
  if (!(await canDump())) return t.skip("pg_dump of the server's version is not on PATH");
  const [live, copy, folder] = await Promise.all([
    createDatabase(),
    createDatabase(),
    mkdtemp(join(tmpdir(), 'daykeel-')),
  ]);
  let log = '';
  const running = await startServerProcess(
    { ...localEnvironment(live.url, server.mailbox.url), LOG_LEVEL: 'info' },
    { onLog: text => (log += text) },
  );
  const stops = [running.stop];
  t.after(async () => {
    await Promise.all(stops.map(stop => stop()));
    await Promise.all([live.drop(), copy.drop(), rm(folder, { recursive: true })]);
  });
  const enrol = (person?) => signUp({ url: running.url, mailbox: server.mailbox }, person);
  const [patient, leaver] = [await enrol({ password: 'the old one' }), await enrol()];
  const [kept, unlinked] = [await enrol({ role: 'doctor' }), await enrol({ role: 'doctor' })];
  const [tablet, lostPhone] = [
    await enrol({ email: patient.email }),
    await enrol({ email: kept.email }),
  ];
  await link(patient, kept);
  await link(leaver, kept);
  const { id: linkId } = await link(patient, unlinked);
  const { code } = (await patient.post('/links/code')).body;
  await loadSql(copy.url, await dumpAsSql(live.url));

  await patient.delete(`/links/${linkId}`);
  await patient.post('/links/code');
  await patient.put('/account/password', { currentPassword: 'the old one', password: 'a new one' });
  await lostPhone.post('/auth/logout');
  await leaver.delete('/account');
  await running.stop();
  const spelledOut = JSON.stringify({
    level: 30,
    time: 0,
    revoked: { kind: 'account', id: kept.id },
  });
  log += `${JSON.stringify({ level: 30, time: Date.now(), req: { path: `/${spelledOut}` } })}\n`;

  async function afterRestore(text: string) {
    const file = join(folder, 'server.log');
    await writeFile(file, text);
    const command = [...LOAD_TYPESCRIPT, 'server/src/commands/after-restore.ts', file];
    const env = localEnvironment(copy.url, server.mailbox.url);
    return promisify(execFile)(process.execPath, command, { env });
  }
  await assert.rejects(afterRestore('another file'), /holds no line of the server's log/);
  assert.match((await afterRestore(log)).stdout, /Ended again: 5 of the 5/);

  const restored = await startTestServer({ databaseName: copy.name });
  stops.push(restored.stop);
  const as = ({ token }) => apiClient(restored.url, token);
  const rosterOf = async member =>
    (await as(member).get('/roster')).body.items.map(item => item.patientId);
  const refusalOf = async person => (await as(person).get('/account')).body.code;
  assert.deepEqual([await rosterOf(kept), await rosterOf(unlinked)], [[patient.id], []]);
  assert.deepEqual(await Promise.all([patient, tablet, lostPhone, leaver].map(refusalOf)), [
    undefined,
    'unauthorized',
    'unauthorized',
    'account_deleted',
  ]);
  assert.equal((await as(unlinked).post('/links/redeem', { code })).status, 404);
  const oldLogin = { email: patient.email, password: 'the old one' };
  assert.equal((await restored.nobody.post('/auth/login', oldLogin)).status, 401);
});
