import assert from 'node:assert/strict';
import { test } from 'node:test';
import { link, linkedPair } from '../support/care-team';
import { aReading } from '../support/changes';
import { useTestServer } from '../support/server';
import { syncDevice } from '../support/sync-device';

const server = useTestServer();

async function withGlucose(value1: number) {
  const pair = await linkedPair(server);
  const phone = syncDevice(pair.patient);
  await phone.store([aReading(server.clock.now(), { value1 })]);
  await phone.pull();
  const base = `/patients/${pair.patient.id}`;
  const flag = async () => (await pair.patient.get(`${base}/readings`)).body.items[0].flag;
  return { ...pair, phone, flag, path: `${base}/ranges/glucose` };
}

test('a new range changes flags and the roster without resending readings, and a reset undoes it', async () => {
  const { member, phone, flag, path } = await withGlucose(150);
  const seen = async () => [await flag(), (await member.get('/roster')).body.items[0].status];
  for (let round = 0; round < 2; round++) {
    assert.deepEqual(await seen(), ['normal', 'stable']);
    await member.put(path, { low: 80, high: 140 });
    assert.deepEqual(await seen(), ['high', 'needs_attention']);
    assert.deepEqual(
      (await phone.pull()).map(change => change.entity),
      ['safe_range'],
    );
    assert.equal((await member.delete(path)).status, 204);
  }
});

test('of two members’ ranges the latest wins, names who set it and outlives unlinking', async () => {
  const { patient, member, phone, flag, path } = await withGlucose(150);
  const caregiver = await server.signUp({ role: 'caregiver', displayName: 'Sam Lopez' });
  const { id: linkId } = await link(patient, caregiver);
  await member.put(path, { low: 80, high: 140 });
  const { patientId, ...latest } = (await caregiver.put(path, { low: 160, high: 220 })).body;
  await patient.delete(`/links/${linkId}`);
  assert.deepEqual(
    [patientId, latest.setBy, latest.setByName],
    [patient.id, caregiver.id, 'Sam Lopez'],
  );
  assert.deepEqual(
    (await phone.pull()).map(({ record }) => record.updatedAt),
    [latest.updatedAt],
  );
  assert.equal(await flag(), 'low');
});

test('a range outlives its setter’s account, without their name', async () => {
  const { member, phone, flag, path } = await withGlucose(150);
  await member.put(path, { low: 80, high: 140 });
  await member.delete('/account');
  const [{ record }] = await phone.pull();
  assert.deepEqual([record.high, record.setBy, record.setByName], [140, null, null]);
  assert.equal(await flag(), 'high');
});

test('an inverted or impossible range, an unknown type and a patient’s own attempt are refused', async () => {
  const { patient, member, flag, path } = await withGlucose(150);
  const wrongField = async (...request) => Object.keys((await member.put(...request)).body.fields);
  assert.deepEqual(await wrongField(path, { low: 140, high: 80 }), ['high']);
  assert.deepEqual(await wrongField(path, { low: 4, high: 140 }), ['low']);
  assert.deepEqual(await wrongField(path.replace('glucose', 'mood'), { low: 1, high: 2 }), [
    'type',
  ]);
  assert.equal((await patient.put(path, { low: 80, high: 140 })).status, 403);
  assert.equal(await flag(), 'normal');
});
