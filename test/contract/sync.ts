import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, HOUR, MINUTE, newId } from '@daykeel/domain';
import { aMedicine, aReading, deleted, edited } from '../support/changes';
import { syncDevice } from '../support/sync-device';
import { asPulled, statusesOf, twoDevices, type ContractServer } from './contract-server';

export function syncContract(server: ContractServer) {
  test('a record reaches the other device once, and is not echoed to its sender', async () => {
    const { phone, tablet, now } = await twoDevices(server);
    const medicine = aMedicine(now);
    const reply = await phone.send(medicine);

    assert.deepEqual(reply.results, [{ changeId: medicine.changeId, status: 'applied' }]);
    assert.deepEqual([reply.changes, reply.hasMore, await phone.pull()], [[], false, []]);
    assert.deepEqual(await tablet.pull(), [asPulled(medicine)]);
    assert.deepEqual(await tablet.pull(), []);
  });

  test('the later edit wins whichever arrives first, and the loser is sent the winner', async () => {
    const { phone, tablet, now } = await twoDevices(server);
    const later = aMedicine(now - MINUTE, { name: 'Later' });
    await phone.send(later);
    await tablet.pull();

    for (const stamp of [now - HOUR, now - MINUTE]) {
      const reply = await tablet.send(edited(later, stamp, { name: 'Loser' }));
      assert.deepEqual([statusesOf(reply), reply.changes], [['superseded'], [asPulled(later)]]);
    }
  });

  test('sending a batch again after a lost reply changes nothing', async () => {
    const { phone, tablet, now } = await twoDevices(server);
    const batch = [aMedicine(now), aReading(now)];
    const { cursor } = phone;
    await phone.send(...batch);
    await tablet.pull();

    phone.cursor = cursor;
    const reply = await phone.send(...batch);
    assert.deepEqual([statusesOf(reply), reply.changes], [['applied', 'applied'], []]);
    assert.deepEqual(await tablet.pull(), []);
  });

  test('one bad change is rejected by field, with the stored copy, and the rest apply', async () => {
    const { phone, now } = await twoDevices(server);
    const pressure = aReading(now - HOUR, { type: 'bp', unit: 'mmHg', value1: 120, value2: 80 });
    await phone.send(pressure);
    const reply = await phone.send(edited(pressure, now, { value2: 130 }), aReading(now));

    assert.deepEqual(statusesOf(reply), ['rejected', 'applied']);
    assert.deepEqual(Object.values(reply.results[0].error.fields), [
      'Systolic must exceed diastolic',
    ]);
    assert.deepEqual(reply.changes, [asPulled(pressure)]);
  });

  test('a reading may be taken four minutes ahead, but not six', async () => {
    const { phone, now } = await twoDevices(server);
    const reply = await phone.send(aReading(now + 4 * MINUTE), aReading(now + 6 * MINUTE));
    assert.deepEqual(statusesOf(reply), ['applied', 'rejected']);
  });

  test('a stamp from tomorrow is clamped, and its retry never beats a later edit', async () => {
    const { phone, tablet, now } = await twoDevices(server);
    const ahead = aMedicine(now + DAY);
    const first = await phone.send(ahead);
    assert.equal(first.changes[0].record.updatedAt, first.serverTime);

    server.clock.advance(MINUTE);
    await tablet.store([edited(ahead, server.clock.now(), { name: 'Corrected' })]);
    for (const wait of [MINUTE, 2 * DAY]) {
      server.clock.advance(wait);
      assert.deepEqual(statusesOf(await phone.send(ahead)), ['superseded']);
    }
  });

  test('two clamped edits of one record keep their order', async () => {
    const { phone, tablet, now } = await twoDevices(server);
    const first = aMedicine(now + DAY);
    await phone.store([first, edited(first, now + DAY + 1, { name: 'Second' })]);
    assert.equal((await tablet.pull())[0].record.name, 'Second');
  });

  test('a deletion travels as a tombstone without content', async () => {
    const { patient, phone, now } = await twoDevices(server);
    const reading = aReading(now - HOUR, { note: 'private' });
    await phone.store([reading]);
    await phone.store([edited(reading, now, { deleted: true })]);
    assert.deepEqual(await syncDevice(patient).pull(), [asPulled(deleted(reading, now))]);
  });

  test("a device cannot write a range, an account or another patient's record", async () => {
    const [mine, theirs] = [await twoDevices(server), await twoDevices(server)];
    const medicine = aMedicine(mine.now - HOUR);
    await theirs.phone.send(medicine);

    const reply = await mine.phone.send(
      { entity: 'safe_range', record: { ...medicine.record, type: 'bp', low: 1, high: 2 } },
      { entity: 'user', record: { id: mine.patient.id, role: 'doctor' } },
      { entity: 'constructor', record: { id: newId() } },
      aReading(mine.now, { patientId: theirs.patient.id }),
      deleted(medicine, mine.now),
    );
    assert.deepEqual(statusesOf(reply).slice(0, 4), Array(4).fill('rejected'));
    assert.deepEqual(await theirs.tablet.pull(), [asPulled(medicine)]);
  });

  test('a batch of 501, an unknown zone and a care team member are refused', async () => {
    const { patient, now } = await twoDevices(server);
    const doctor = await server.signUp({ role: 'doctor' });
    const request = { deviceId: 'phone', timeZone: 'UTC', cursor: null, changes: [] };
    const changes = Array.from({ length: 501 }, () => aReading(now));

    assert.equal((await patient.post('/sync', { ...request, changes })).status, 422);
    assert.equal((await patient.post('/sync', { ...request, timeZone: 'Mars' })).status, 422);
    assert.equal((await doctor.post('/sync', request)).status, 403);
  });
}
