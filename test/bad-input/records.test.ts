import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, newId, recordSchemas, toIso } from '@daykeel/domain';
import fc from 'fast-check';
import { linkedPair } from '../support/care-team';
import { aMedicine, aReading, aSchedule, aTakenDose, deleted } from '../support/changes';
import { useTestServer } from '../support/server';
import { syncDevice } from '../support/sync-device';
import { seed, spoiled } from './arbitraries';

const server = useTestServer();

const revisionFrom = (at, fields = {}) => ({
  from: toIso(at),
  times: [{ time: '08:00', slot: 0, amount: 2 }],
  weekdays: [1, 2, 3, 4, 5, 6, 7],
  startDate: toIso(at).slice(0, 10),
  ...fields,
});

function oneOfEach(at) {
  const other = (entity, fields) => ({
    entity,
    record: { id: newId(), updatedAt: toIso(at), ...fields },
  });
  const medicine = aMedicine(at, { photoUri: 'photo:none' });
  const medicineId = medicine.record.id;
  const revised = fields => aSchedule(at, { medicineId, revisions: [revisionFrom(at, fields)] });
  const plain = aSchedule(at, { medicineId, endDate: '2100-01-01' });
  return [
    medicine,
    plain,
    revised({ everyHours: 8, firstDose: { at: toIso(at), number: 0 } }),
    revised({ cycle: { on: 2, off: 1 }, steps: [{ days: 9, amount: 1 }], homeZone: 'UTC' }),
    aTakenDose(at, { scheduleId: plain.record.id, position: null, amount: 1 }),
    aReading(at, { externalId: 'sample', note: 'after lunch', value2: null }),
    aReading(at, { type: 'bp', unit: 'mmHg', value1: 128, value2: 82 }),
    aReading(at, { type: 'sleep', unit: 'min', value1: 400, spanMinutes: 450 }),
    deleted(plain, at, { withdrawn: false }),
    other('stock_change', { medicineId, kind: 'count', amount: 30, at: toIso(at) }),
    other('goal', { type: 'steps', target: 6000 }),
    other('connection', { provider: 'health_connect', types: ['steps'], status: 'connected' }),
    other('zone_change', { timeZone: 'Europe/Berlin', since: toIso(at) }),
  ];
}

test('a spoiled record is rejected or stored, never fails its batch, and breaks no later read', async () => {
  const { patient, member } = await linkedPair(server);
  const phone = syncDevice(patient);
  let at = server.clock.now() - 2 * DAY;
  const examples = oneOfEach(at);
  await phone.store(examples.filter(({ record }) => !record.deleted));
  assert.deepEqual(
    new Set(examples.map(({ entity }) => entity)),
    new Set(Object.keys(recordSchemas)),
  );

  const changes = fc
    .constantFrom(...examples)
    .chain(({ entity, record }) =>
      spoiled({ entity, record: { ...record, updatedAt: toIso(++at) } }),
    )
    .map(change => ({ entity: change?.entity, record: change?.record }));
  const days = `from=${toIso(at - 5 * DAY)}&to=${toIso(at + 5 * DAY)}`;
  const reads = ['readings', `occurrences?${days}`, 'overview'];

  const property = fc.asyncProperty(fc.array(changes, { minLength: 50 }), async batch => {
    const { results } = await phone.send(...batch, aReading(at));
    assert.equal(results.at(-1).status, 'applied');
    assert.ok(results.every(({ status, error }) => status !== 'rejected' || error.message));
    for (const read of reads) {
      assert.equal((await member.get(`/patients/${patient.id}/${read}`)).status, 200);
    }
  });
  await fc.assert(property, { seed, numRuns: 25, endOnFailure: true });
});

test('a cursor that was tampered with never makes a sync fail', async () => {
  const patient = await server.signUp();
  const now = server.clock.now();
  await syncDevice(patient).store(Array.from({ length: 2001 }, (_, i) => aReading(now - i)));
  const { cursor } = await syncDevice(patient).send();
  const parts = JSON.parse(Buffer.from(cursor, 'base64url').toString());

  const property = fc.asyncProperty(spoiled(parts), async odd => {
    const cursor = Buffer.from(JSON.stringify(odd) ?? '?').toString('base64url');
    const request = { deviceId: 'phone', timeZone: 'UTC', cursor, changes: [] };
    assert.ok([200, 422].includes((await patient.post('/sync', request)).status));
  });
  await fc.assert(property, { seed, numRuns: 80 });
});

test('a date range with too many days or doses is refused', async () => {
  const patient = await server.signUp();
  const now = server.clock.now();
  const start = now - 390 * DAY;
  const hourly = () => aSchedule(start, { revisions: [revisionFrom(start, { everyHours: 1 })] });
  await syncDevice(patient).store([hourly(), hourly(), hourly()]);

  for (const [days, status] of [
    [7, 200],
    [390, 422],
    [40_000, 422],
    [-1, 422],
  ]) {
    const query = `from=${toIso(now - days * DAY)}&to=${toIso(now)}`;
    assert.equal(
      (await patient.get(`/patients/${patient.id}/occurrences?${query}`)).status,
      status,
    );
  }
});

test('a patient can have only so many schedules and revisions', async () => {
  const now = server.clock.now();
  const revisions = Array.from({ length: 2000 }, (_, i) => revisionFrom(now - 2000 + i));
  const batches = [
    [Array.from({ length: 1000 }, () => aSchedule(now))],
    Array.from({ length: 5 }, () => [aSchedule(now, { revisions })]),
  ];
  for (const allowed of batches) {
    const phone = syncDevice(await server.signUp());
    for (const batch of allowed) await phone.store(batch);
    const { results } = await phone.send(aSchedule(now), aReading(now));
    assert.deepEqual([results[0].error.code, results[1].status], ['limit_reached', 'applied']);
  }
});
