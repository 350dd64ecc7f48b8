import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, importedReadingId, MINUTE, newId, toIso } from '@daykeel/domain';
import fc from 'fast-check';
import { sizeOf } from '../support/phone-memory';
import { EVER, heartRate, heartRates, NOON, offlinePhone, weight } from './drafts';

test('a second import adds nothing, a new value updates the one row, and a bad one is counted', async () => {
  const { imports, records } = (await offlinePhone()).account;
  const samples = heartRates(1200);
  assert.deepEqual(await imports.upsert(samples), {
    added: 1200,
    updated: 0,
    skipped: 0,
    invalid: 0,
  });
  const bad = [heartRate(NOON + 1, { value1: 900 }), heartRate(Date.now() + DAY)];
  assert.deepEqual(
    await imports.upsert([heartRate(NOON, { value1: 190 }), ...samples.slice(1), ...bad]),
    { added: 0, updated: 1, skipped: 1199, invalid: 2 },
  );
  const { values } = records.series('heart_rate', EVER);
  assert.deepEqual([values.length, values.at(-1)], [1200, 190]);
});

test('a record whose time changed at its source moves, however far', async () => {
  const { imports, records } = (await offlinePhone()).account;
  const externalId = `hc:${newId()}`;
  await imports.upsert([heartRate(NOON, { externalId })]);
  await imports.upsert([heartRate(NOON - 700 * DAY, { externalId })]);
  assert.deepEqual(records.series('heart_rate', EVER).times, [NOON - 700 * DAY]);
});

test('a record moves among hundreds of new ones, whether it came before the first such import or in it', async () => {
  const { imports, records } = (await offlinePhone()).account;
  const dayOfRecords = start =>
    Array.from({ length: 200 }, (_, i) =>
      heartRate(start + i * MINUTE, { externalId: `hc:${newId()}` }),
    );
  const moved = draft => ({ ...draft, takenAt: toIso(Date.parse(draft.takenAt) - 700 * DAY) });
  const lone = heartRate(NOON, { externalId: `hc:${newId()}` });
  const [first, second] = [dayOfRecords(NOON - DAY), dayOfRecords(NOON - 2 * DAY)];
  await imports.upsert([lone]);
  await imports.upsert([moved(lone), ...first]);
  await imports.upsert([moved(first[0]), ...second]);
  const { times } = records.series('heart_rate', EVER);
  assert.deepEqual([times.length, times[0], times[1]], [401, NOON - 701 * DAY, NOON - 700 * DAY]);
});

test('wherever the app dies while an import moves a reading, it is there once afterwards', async () => {
  for (let writes = 0; writes < 8; writes++) {
    const phone = await offlinePhone();
    const externalId = `hc:${newId()}`;
    await phone.account.imports.upsert([heartRate(NOON, { externalId })]);
    phone.state.writesLeft = writes;
    await phone.account.imports.upsert([heartRate(NOON - DAY, { externalId })]).catch(() => {});
    await phone.restart();
    assert.equal(phone.account.records.readings('heart_rate', EVER).length, 1, `${writes} writes`);
  }
});

test('a reading deleted singly stays deleted, and importing again restores the withdrawn rest', async () => {
  const { imports, records } = (await offlinePhone()).account;
  const samples = heartRates(600);
  await imports.upsert(samples);
  records.apply([
    weight(NOON),
    { entity: 'reading', record: records.latestReadings('heart_rate', 1)[0], remove: true },
  ]);
  assert.equal(await imports.withdraw({ source: 'health_connect' }), 599);
  assert.deepEqual(records.latestReadings('heart_rate', 1), []);
  assert.equal(records.readings('weight', EVER).length, 1);
  await imports.upsert(samples);
  assert.equal(records.series('heart_rate', EVER).times.length, 599);
});

test('withdrawing a source record removes each of its samples and no other', async () => {
  const { imports, records } = (await offlinePhone()).account;
  const [gone, kept] = [newId(), newId()];
  const sample = (id, at) => heartRate(at, { externalId: `hc:${id}:${at}` });
  await imports.upsert([sample(gone, NOON - DAY), sample(gone, NOON), sample(kept, NOON + MINUTE)]);
  assert.equal(await imports.withdraw({ source: 'health_connect', recordIds: new Set([gone]) }), 2);
  assert.deepEqual(records.series('heart_rate', EVER).times, [NOON + MINUTE]);
});

test("an update from the source keeps the patient's note", async () => {
  const { imports, records } = (await offlinePhone()).account;
  await imports.upsert([heartRate(NOON)]);
  const [stored] = records.readings('heart_rate', EVER);
  records.apply([{ entity: 'reading', record: { ...stored, note: 'On the stairs' } }]);
  await imports.upsert([heartRate(NOON, { value1: 120 })]);
  assert.deepEqual(
    records.readings('heart_rate', EVER).map(({ value1, note }) => [value1, note]),
    [[120, 'On the stairs']],
  );
});

test('an unsent sample takes under 15 bytes', async () => {
  const phone = await offlinePhone();
  await phone.account.imports.upsert(heartRates(10_000));
  assert.equal(phone.status().unsent, 10_000);
  assert.ok(sizeOf(phone.memory) < 150_000, `${sizeOf(phone.memory)} bytes`);
});

test('any imported reading comes back exactly as it went in', async () => {
  const draft = fc
    .record({
      at: fc.integer({ min: NOON - 3 * DAY, max: NOON }),
      value1: fc.oneof(
        fc.integer({ min: 20, max: 300 }),
        fc.integer({ min: 2000, max: 30000 }).map(n => n / 100),
      ),
      text: fc.stringMatching(/^[a-z$&:é😀]{1,6}$/u),
      uuid: fc.uuid(),
      form: fc.nat(4),
    })
    .map(({ at, value1, text, uuid, form }) => {
      const ids = [
        text,
        `${text}:${uuid}`,
        `${uuid}:${at}`,
        `${toIso(at)}${text}`,
        `${uuid}${text}`,
      ];
      return heartRate(at, {
        type: 'weight',
        unit: 'kg',
        value1,
        externalId: ids[form],
        note: text,
      });
    });
  const drafts = fc.uniqueArray(draft, { selector: ({ externalId }) => externalId, maxLength: 30 });
  const byId = (a, b) => a.id.localeCompare(b.id);
  await fc.assert(
    fc.asyncProperty(drafts, async given => {
      const phone = await offlinePhone();
      await phone.account.imports.upsert(given);
      await phone.restart();
      const { records, userId } = phone.account;
      assert.deepEqual(
        records
          .readings('weight', EVER)
          .map(({ updatedAt, ...rest }) => rest)
          .sort(byId),
        given.map(sent => ({ ...sent, id: importedReadingId(userId, sent.externalId) })).sort(byId),
      );
    }),
    { seed: 1 },
  );
});
