import assert from 'node:assert/strict';
import { once } from 'node:events';
import { request } from 'node:http';
import { beforeEach, test } from 'node:test';
import { MAX_IMPORT_BYTES, MINUTE, newId, toIso } from '@daykeel/domain';
import { aReading, deleted } from '../support/changes';
import { useTestServer } from '../support/server';
import { syncDevice } from '../support/sync-device';
import { importFile, readingsOf } from '../transfer/requests';
import { lines, NOW } from '../transfer/sheets';

const server = useTestServer();
beforeEach(() => server.clock.set(NOW));

const DIARY = lines(
  'Date,Time,Glucose (mg/dL),Note',
  '2027-01-05,08:00,110,Toast',
  '2027-01-06,08:00,250,',
  '2027-01-06,09:00,900,',
);
const countsOf = ({ body }) => [body.added, body.duplicates, body.rejected.length];
const valuesOf = async patient => (await readingsOf(patient)).map(({ value1 }) => value1);

const sensorFile = (count: number) =>
  lines(
    'Timestamp,Sensor glucose (mg/dL)',
    ...Array.from(
      { length: count },
      (_, i) => `${toIso(NOW - (i + 1) * 5 * MINUTE)},${100 + (i % 90)}`,
    ),
  );

test('a preview tells what the import then does, and saves nothing', async () => {
  const patient = await server.signUp();
  const preview = await importFile(patient, DIARY, { preview: true });
  assert.deepEqual(preview.body, {
    id: null,
    added: 2,
    duplicates: 0,
    rejected: [{ line: 4, message: 'Glucose must be between 20 and 600 mg/dL', value: '900' }],
    rejectedCount: 1,
    found: [{ type: 'glucose', count: 2, units: ['mg/dL'] }],
    taken: { first: '2027-01-05T07:00:00.000Z', last: '2027-01-06T07:00:00.000Z' },
    unusedColumns: [],
  });
  assert.deepEqual(await readingsOf(patient), []);

  assert.deepEqual({ ...(await importFile(patient, DIARY)).body, id: null }, preview.body);
  assert.deepEqual(
    (await readingsOf(patient)).map(({ source, flag, note }) => [source, flag, note]),
    [
      ['file', 'normal', 'Toast'],
      ['file', 'high', undefined],
    ],
  );
});

test('importing twice, even at once, adds each reading once', async () => {
  const patient = await server.signUp();
  const both = await Promise.all([1, 2].map(() => importFile(patient, sensorFile(1200))));
  assert.deepEqual(both.map(({ body }) => body.added).sort(), [0, 1200]);
  assert.deepEqual(countsOf(await importFile(patient, sensorFile(1300))), [100, 1200, 0]);
  assert.equal((await readingsOf(patient)).length, 1300);
  assert.equal((await patient.get('/imports')).body.items.length, 2);
});

test('a repeated row and a reading typed in the same minute are duplicates', async () => {
  const patient = await server.signUp();
  await syncDevice(patient).store([aReading(Date.parse('2027-01-05T07:00:41.500Z'))]);
  assert.deepEqual(
    countsOf(await importFile(patient, `${DIARY}\n2027-01-06,08:00,250,`)),
    [1, 2, 1],
  );
});

test('different values at one time are all kept, from one file or from two', async () => {
  const patient = await server.signUp();
  const fileOf = (...values: number[]) =>
    lines('Date,Sensor glucose mg/dL', ...values.map(value => `2027-01-05 08:00,${value}`));
  for (const file of [fileOf(100), fileOf(101), fileOf(100, 102, 103)])
    await importFile(patient, file);
  assert.deepEqual((await valuesOf(patient)).sort(), [100, 101, 102, 103]);
});

test("today's row without a time is not put in the future, nor added again after noon", async () => {
  const patient = await server.signUp();
  const file = lines('Date,Weight (kg)', '2027-01-07,80');
  server.clock.set(Date.parse('2027-01-07T06:00:00Z'));
  await importFile(patient, file);
  assert.match((await readingsOf(patient))[0].takenAt, /^2027-01-07T06:0/);
  server.clock.set(NOW);
  assert.deepEqual(countsOf(await importFile(patient, file)), [0, 1, 0]);
});

test('undoing removes that import alone, and importing again restores all but what was deleted singly', async () => {
  const [patient, id] = [await server.signUp(), newId()];
  await importFile(patient, DIARY, { id });
  await importFile(patient, sensorFile(1));
  const { added, progress, types } = (await patient.get(`/imports/${id}`)).body;
  assert.deepEqual([added, progress, types], [2, 1, ['glucose']]);
  assert.equal((await importFile(patient, DIARY, { id })).status, 409);

  const [record] = await readingsOf(patient);
  await syncDevice(patient).store([deleted({ entity: 'reading', record }, server.clock.now())]);
  assert.equal((await patient.delete(`/imports/${id}`)).status, 204);
  assert.deepEqual(await valuesOf(patient), [100]);
  assert.equal((await patient.get(`/imports/${id}`)).status, 404);

  assert.deepEqual(countsOf(await importFile(patient, DIARY, { preview: true })), [1, 1, 1]);
  await importFile(patient, DIARY);
  assert.deepEqual(await valuesOf(patient), [250, 100]);
});

test('a failure half-way saves nothing', async () => {
  const patient = await server.signUp();
  await server.sql('ALTER TABLE records ADD CONSTRAINT breaks CHECK (value1 <> 599)');
  const { status } = await importFile(patient, `${sensorFile(1500)}\n${toIso(NOW)},599`);
  await server.sql('ALTER TABLE records DROP CONSTRAINT breaks');
  assert.equal(status, 500);
  assert.deepEqual(await readingsOf(patient), []);
  assert.deepEqual(
    await server.sql('SELECT id FROM imports WHERE patient_id = $1', [patient.id]),
    [],
  );
});

test('what the file does not tell gets a 422 that names the line and the parameter', async () => {
  const patient = await server.signUp();
  const file = lines('Date,Weight', '01/02/2026,150');
  const first = await importFile(patient, file);
  assert.equal(first.status, 422);
  assert.match(first.body.message, /day or the month.*line 2 has "01\/02\/2026".*dateOrder/);
  const second = await importFile(patient, file, { dateOrder: 'mdy' });
  assert.match(second.body.fields.weightUnit, /unit of weight.*kg or lb/);
  await importFile(patient, file, { dateOrder: 'mdy', weightUnit: 'lb' });
  assert.deepEqual(await valuesOf(patient), [68.04]);
});

test('dates far down a file are asked about, or read by what later rows prove', async () => {
  const patient = await server.signUp();
  const doubtful = lines(sensorFile(2500), '03/04/2026 08:00,55');
  assert.equal((await importFile(patient, doubtful)).body.code, 'date_order_unknown');
  assert.deepEqual(await readingsOf(patient), []);

  const proven = await importFile(patient, lines(doubtful, '04/25/2026 08:00,56'));
  assert.deepEqual(countsOf(proven), [2502, 0, 0]);
  assert.equal(proven.body.taken.first, '2026-03-04T07:00:00.000Z');
});

test('a file of unstated length is refused once it passes 50 MB', async () => {
  const { token } = await server.signUp();
  const sending = request(`${server.url}/imports?timeZone=UTC`, {
    method: 'POST',
    headers: { authorization: `Bearer ${token}` },
  });
  sending.write(Buffer.alloc(MAX_IMPORT_BYTES + 1));
  const [{ statusCode }] = await once(sending, 'response');
  sending.destroy();
  assert.equal(statusCode, 413);
});

test('a file over 50 MB is refused before any of it is sent', async () => {
  const { token } = await server.signUp();
  const headers = { authorization: `Bearer ${token}`, 'content-length': MAX_IMPORT_BYTES + 1 };
  const sending = request(`${server.url}/imports?timeZone=UTC`, { method: 'POST', headers });
  const status = await new Promise(resolve =>
    sending.on('response', ({ statusCode }) => resolve(statusCode)).flushHeaders(),
  );
  sending.destroy();
  assert.equal(status, 413);
});
