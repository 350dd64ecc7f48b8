import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { test } from 'node:test';
import { DAY, toIso } from '@daykeel/domain';
import { globSync } from 'tinyglobby';
import { createDatabase } from '../../dev/server/database';
import { loadSql } from '../../dev/server/dump';
import { version } from '../../package.json';
import { apiClient } from '../support/api';
import { aReading } from '../support/changes';
import { startTestServer } from '../support/server';
import { syncDevice } from '../support/sync-device';

const dumps = globSync('*/database.sql', { cwd: __dirname });

test('this release has a database dump', () => {
  assert.ok(
    dumps.includes(`${version}/database.sql`),
    'Run test/releases/make-database-fixture.ts',
  );
});

for (const dump of dumps) {
  test(`the database of release ${dirname(dump)} opens with everything in it`, async t => {
    const database = await createDatabase();
    const starting = loadSql(database.url, readFileSync(join(__dirname, dump), 'utf8')).then(() =>
      startTestServer({ databaseName: database.name }),
    );
    t.after(() => starting.then(({ stop }) => stop()).finally(database.drop));
    const server = await starting;

    async function signIn(role) {
      const [{ email }] = await server.sql('SELECT email FROM users WHERE role = $1', [role]);
      const { body } = await server.nobody.post('/auth/login', {
        email,
        password: 'release fixture',
      });
      return { ...apiClient(server.url, body.token), ...body.user };
    }
    const [{ first }] = await server.sql('SELECT min(created_at) AS first FROM users');
    const then = first.getTime();
    server.clock.set(then + DAY);
    const [patient, doctor] = [await signIn('patient'), await signIn('doctor')];
    const seen = async path => (await doctor.get(`/patients/${patient.id}/${path}`)).body;

    const phone = syncDevice(patient);
    const held = Object.fromEntries(
      (await phone.pull()).map(({ entity, record }) => [entity, record]),
    );
    assert.equal(
      Object.keys(held).sort().join(),
      'medicine,occurrence,reading,safe_range,schedule',
    );
    assert.ok(Buffer.isBuffer(await seen(held.medicine.photoUri.replace('photo:', 'photos/'))));
    assert.equal((await seen('readings?type=glucose')).items[0].flag, 'high');
    assert.equal((await seen('readings?type=pulse')).items[0].source, 'file');
    const doses = await seen(`occurrences?from=${toIso(then)}&to=${toIso(then + DAY)}`);
    assert.ok(doses.items.some(({ status }) => status === 'taken'));
    assert.equal((await doctor.get('/roster')).body.items[0].findings[0].value1, 150);
    assert.equal((await patient.get('/notes')).body.items.length, 1);
    await phone.store([aReading(server.clock.now())]);
  });
}
