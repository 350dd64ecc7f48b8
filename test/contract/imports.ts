import assert from 'node:assert/strict';
import { test } from 'node:test';
import { derivedId, HOUR, importedReadingId, MINUTE, newId } from '@daykeel/domain';
import { aReading, deleted, edited } from '../support/changes';
import { statusesOf, twoDevices, type ContractServer } from './contract-server';

export function importsContract(server: ContractServer) {
  async function withSample() {
    const { patient, phone, tablet, now } = await twoDevices(server);
    const id = importedReadingId(patient.id, 'watch-1');
    const sample = aReading(now - HOUR, { id, source: 'health_connect', externalId: 'watch-1' });
    const values = async () =>
      (await patient.get(`/patients/${patient.id}/readings`)).body.items.map(item => item.value1);
    return { phone, tablet, sample, values, minute: n => now - HOUR + n * MINUTE };
  }

  test('a known external id updates the one row, whatever id the client gave it', async () => {
    const { phone, sample, values, minute } = await withSample();
    for (const [n, id] of [newId(), sample.record.id, newId(), derivedId('other')].entries()) {
      await phone.store([edited(sample, minute(n), { id, value1: 120 + n })]);
      assert.deepEqual(await values(), [120 + n]);
    }
  });

  test('a client can delete an import by the id that it chose', async () => {
    for (const id of [newId(), derivedId('other')]) {
      const { phone, sample, values, minute } = await withSample();
      const own = edited(sample, minute(0), { id });
      await phone.store([own]);
      await phone.store([deleted(own, minute(1))]);
      await phone.send(edited(sample, minute(2)));
      assert.deepEqual(await values(), []);
    }
  });

  test('a singly deleted import stays deleted, until Undo brings it back', async () => {
    const { phone, tablet, sample, values, minute } = await withSample();
    const deletion = deleted(sample, minute(1));
    await phone.store([sample, deletion]);
    assert.deepEqual(statusesOf(await tablet.send(edited(sample, minute(2)))), ['superseded']);
    assert.deepEqual(await values(), []);

    await phone.store([{ ...edited(sample, minute(3)), restore: true }]);
    await tablet.store([edited(sample, minute(4), { value1: 115 })]);
    await phone.send(deletion);
    assert.deepEqual(await values(), [115]);
  });

  test('a deletion made offline beats a later import of the same sample', async () => {
    const { phone, tablet, sample, values, minute } = await withSample();
    await tablet.store([edited(sample, minute(5))]);
    await phone.store([deleted(sample, minute(1))]);
    assert.deepEqual(await values(), []);
  });

  test('an import that was undone as a whole can be imported again', async () => {
    const { phone, sample, values, minute } = await withSample();
    await phone.store([sample, deleted(sample, minute(1), { withdrawn: true })]);
    assert.deepEqual(await values(), []);
    await phone.store([edited(sample, minute(2))]);
    assert.deepEqual(await values(), [110]);
  });
}
