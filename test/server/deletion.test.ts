import assert from 'node:assert/strict';
import { test } from 'node:test';
import { AccountDeletion } from '../../server/src/account/account-deletion';
import { Refusal } from '../../server/src/common/refusal';
import { Jobs } from '../../server/src/jobs/jobs';
import { aReading } from '../support/changes';
import { fullAccount } from '../support/full-account';
import { useTestServer } from '../support/server';

const server = useTestServer();

/** The tables, of any schema, in which some row holds the person's id, address or name. */
async function tablesNaming({ id, email, user }) {
  const tables = await server.sql(
    `SELECT format('%I.%I', schemaname, tablename) AS name FROM pg_tables
     WHERE schemaname NOT IN ('pg_catalog', 'information_schema') ORDER BY 1`,
  );
  const patterns = [id, email, user.displayName]
    .flatMap(text => [text, Buffer.from(text).toString('hex')])
    .map(text => `%${text}%`);
  const found = [];
  for (const { name } of tables) {
    const rows = await server.sql(`SELECT 1 FROM ${name} t WHERE t::text ILIKE ANY ($1)`, [
      patterns,
    ]);
    if (rows.length > 0) found.push(name);
  }
  return found;
}

test('no table holds a trace of a deleted patient, and other patients keep everything', async () => {
  const [{ patient }, other] = [await fullAccount(server), await fullAccount(server)];
  await server.nobody.post('/auth/code', { email: patient.email });
  await server.app.get(Jobs).send('clean-up', { patientId: patient.id }, { startAfter: 3600 });
  const [before, othersBefore] = [await tablesNaming(patient), await tablesNaming(other.patient)];
  for (const table of ['records', 'reading_days', 'photos', 'notes', 'care_links', 'sessions']) {
    assert.ok(before.includes(`public.${table}`), table);
  }
  assert.ok(before.includes('pgboss.job'));

  assert.equal((await patient.delete('/account')).status, 204);
  assert.deepEqual(await tablesNaming(patient), []);
  assert.deepEqual(await server.sql('SELECT 1 FROM sign_in_codes'), []);
  assert.deepEqual(await tablesNaming(other.patient), othersBefore);
});

test('a deleted doctor leaves no trace and no notes, while the range that they set stays', async () => {
  const { patient, doctor, phone } = await fullAccount(server);
  assert.equal((await doctor.delete('/account')).status, 204);

  assert.deepEqual(await tablesNaming(doctor), []);
  assert.deepEqual((await patient.get('/notes')).body.items, []);
  const [{ record: range }] = await phone.pull();
  assert.deepEqual([range.high, range.setBy], [140, null]);
});

test('syncs that race with the deletion leave nothing behind and never fail', async () => {
  const patient = await server.signUp({ displayName: 'Racing Rosa' });
  const syncUntilRefused = async deviceId => {
    const changes = [aReading(server.clock.now())];
    const { status } = await patient.post('/sync', { deviceId, timeZone: 'UTC', changes });
    return status === 200 ? syncUntilRefused(deviceId) : status;
  };
  const refusals = Promise.all(['a', 'b', 'c', 'd'].map(syncUntilRefused));
  assert.equal((await patient.delete('/account')).status, 204);
  assert.deepEqual(await refusals, [401, 401, 401, 401]);
  assert.deepEqual(await tablesNaming(patient), []);
});

test('a deletion that fails half-way removes nothing', async () => {
  const { patient } = await fullAccount(server);
  const before = await tablesNaming(patient);
  server.app.get(AccountDeletion).onDelete(async (_manager, { id }) => {
    if (id === patient.id) throw new Refusal(503, 'unavailable', 'The last step failed');
  });
  assert.equal((await patient.delete('/account')).status, 503);
  assert.deepEqual(await tablesNaming(patient), before);
});
