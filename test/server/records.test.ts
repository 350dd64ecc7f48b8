import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, HOUR, importedReadingId } from '@daykeel/domain';
import { DataSource } from 'typeorm';
import { ALL_TIME, ReadingQueries } from '../../server/src/records/reading-queries';
import { RecordEvents } from '../../server/src/records/record-events';
import { RecordWriter } from '../../server/src/records/record-writer';
import { twoDevices } from '../contract/contract-server';
import { aMedicine, aReading, deleted, edited } from '../support/changes';
import { useTestServer } from '../support/server';
import { syncDevice } from '../support/sync-device';

const server = useTestServer();
const idsOf = changes => changes.map(({ record }) => record.id).sort();
const hourly = (count, until) =>
  Array.from({ length: count }, (_, i) => aReading(until - i * HOUR));

test('a new device gets medicines and recent days first, and edits made while it downloads', async () => {
  const { patient, phone, now } = await twoDevices(server);
  const [readings, medicine] = [hourly(4500, now - HOUR), aMedicine(now)];
  await phone.store([...readings.toReversed(), medicine]);

  const fresh = syncDevice(patient);
  const first = await fresh.send();
  assert.deepEqual(idsOf(first.changes), idsOf([medicine, ...readings.slice(0, 1999)]));
  assert.deepEqual([first.hasMore, first.backfilling, first.remaining], [true, true, 2501]);

  await phone.store([edited(readings[0], now, { value1: 99 }), deleted(readings[4000], now)]);
  const rest = await fresh.pull();
  assert.deepEqual(idsOf(rest), idsOf([readings[0], ...readings.slice(1999)]));
  assert.deepEqual([rest[0].record.value1, rest[1].record.deleted], [99, true]);
});

test('a device that pulls while eight others write misses nothing and gets nothing twice', async () => {
  const { patient, tablet, now } = await twoDevices(server);
  const batches = Array.from({ length: 8 }, () => hourly(20, now));
  let writing = true;
  const writers = Promise.all(
    batches.map(async batch => {
      const device = syncDevice(patient);
      for (const change of batch) await device.store([change]);
    }),
  ).finally(() => (writing = false));

  const pulled = [];
  while (writing) pulled.push(...(await tablet.pull()));
  await writers;
  assert.deepEqual(idsOf([...pulled, ...(await tablet.pull())]), idsOf(batches.flat()));
});

test('a series follows edits, moves between days and deletions', async () => {
  const { patient, phone, now } = await twoDevices(server);
  const readings = hourly(60, now - HOUR);
  const lonely = aReading(now - 9 * DAY);
  await phone.store([...readings, lonely]);
  await phone.store([
    edited(readings[0], now, { value1: 250, note: 'line one\nline two' }),
    edited(readings[1], now, { takenAt: new Date(now - 5 * DAY).toISOString() }),
    edited(readings[30], now, { type: 'pulse', unit: 'bpm' }),
    deleted(lonely, now),
  ]);

  const { items } = (await patient.get(`/patients/${patient.id}/readings?type=glucose`)).body;
  const series = await server.app.get(ReadingQueries).seriesOf(patient.id, 'glucose', ALL_TIME);
  assert.equal(items.length, 59);
  assert.deepEqual(
    series.times.map((time, i) => [time, series.values[i], series.details[i].note]),
    items.map(({ takenAt, value1, note }) => [Date.parse(takenAt), value1, note]),
  );
});

test("the server's own writes add a sample once, and respect what the patient deleted", async () => {
  const { patient, phone, now } = await twoDevices(server);
  const { manager } = server.app.get(DataSource);
  const write = (edits, options?) =>
    server.app.get(RecordWriter).write(manager, patient.id, edits, options);
  const samples = ['a', 'b'].map(externalId => {
    const id = importedReadingId(patient.id, externalId);
    return aReading(now, { id, externalId, source: 'file' });
  });

  assert.deepEqual(await write(samples, { dryRun: true }), ['added', 'added']);
  assert.deepEqual(await write(samples), ['added', 'added']);
  assert.deepEqual(await write(samples), ['kept', 'kept']);
  const corrected = [edited(samples[0], now, { value1: 120 })];
  assert.deepEqual(await write(corrected, { onlyNew: true }), ['kept']);
  assert.deepEqual(await write(corrected), ['changed']);

  await phone.store([deleted(samples[0], now)]);
  const left = await server.app
    .get(ReadingQueries)
    .importedIds(manager, patient.id, { source: 'file' });
  await write(
    left.map(id => ({ entity: 'reading', record: { id, deleted: true, withdrawn: true } })),
  );
  assert.deepEqual(await write(samples), ['kept', 'added']);
});

test('listeners hear of a write once it is committed, and never of one that is rolled back', async () => {
  const { patient, phone, now } = await twoDevices(server);
  const heard = [];
  server.app.get(RecordEvents).onCommitted(({ entities }) => heard.push([...entities]));
  const inTransaction = end =>
    server.app.get(DataSource).transaction(async manager => {
      for (const change of [aReading(now), aMedicine(now)]) {
        await server.app.get(RecordWriter).write(manager, patient.id, [change]);
      }
      end();
    });

  await assert.rejects(inTransaction(() => assert.fail('rolled back')));
  assert.deepEqual([heard, await phone.pull()], [[], []]);
  await inTransaction(() => assert.deepEqual(heard, []));
  assert.deepEqual(heard, [['reading', 'medicine']]);
});
