import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';
import { createDatabase } from '../../dev/server/database';
import { runPostgresTool } from '../../dev/server/dump';
import { apiClient } from '../support/api';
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
