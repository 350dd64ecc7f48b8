import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, HOUR, MINUTE, toIso } from '@daykeel/domain';
import { changed, dose, EVER, heartRate, medicine, NOON, offlinePhone, weight } from './drafts';

test('records are there at once and after a restart', async () => {
  const phone = await offlinePhone();
  phone.account.records.apply([medicine(), dose(NOON), weight(NOON, { note: 'ü 😀 "x"' })]);
  const read = ({ records } = phone.account) => [
    records.list('medicine'),
    records.occurrences(EVER),
    records.readings('weight', EVER),
  ];
  const before = read();
  assert.deepEqual(
    before.map(list => list.length),
    [1, 1, 1],
  );
  await phone.restart();
  assert.deepEqual(read(), before);
  assert.equal(phone.status().unsent, 3);
});

test('a span includes its start and excludes its end', async () => {
  const { records } = (await offlinePhone()).account;
  records.apply([-DAY - 1, -DAY, 0, DAY - 1, DAY].map(offset => dose(NOON + offset)));
  assert.equal(records.occurrences({ from: NOON - DAY, to: NOON + DAY }).length, 3);
});

test('one invalid edit stops the whole action', async () => {
  const phone = await offlinePhone();
  assert.throws(() => phone.account.records.apply([medicine(), weight(NOON, { value1: 5 })]));
  assert.deepEqual(phone.account.records.list('medicine'), []);
  assert.equal(phone.status().unsent, 0);
});

test('a reading moved to another year is there once, and Undo brings back a deleted one', async () => {
  const { records } = (await offlinePhone()).account;
  const edit = weight(NOON);
  const moved = changed(edit, { takenAt: toIso(NOON - 400 * DAY) });
  const times = () => records.series('weight', EVER).times;
  records.apply([edit]);
  records.apply([moved]);
  assert.deepEqual(times(), [NOON - 400 * DAY]);
  records.apply([{ ...moved, remove: true }]);
  assert.deepEqual(times(), []);
  records.apply([edit]);
  assert.deepEqual(times(), [NOON]);
});

test('typed readings and samples read as one list, in time order', async () => {
  const { records, imports } = (await offlinePhone()).account;
  await imports.upsert([heartRate(NOON - DAY), heartRate(NOON), heartRate(NOON + HOUR)]);
  records.apply([weight(NOON + MINUTE, { type: 'heart_rate', unit: 'bpm', value1: 99 })]);
  assert.deepEqual(records.series('heart_rate', EVER).values, [70, 70, 99, 70]);
  assert.deepEqual(
    records.latestReadings('heart_rate', 2, NOON + HOUR).map(reading => reading.takenAt),
    [toIso(NOON + MINUTE), toIso(NOON)],
  );
});

test('a list keeps its identity until one of its own records changes', async () => {
  const { records } = (await offlinePhone()).account;
  const [list, version] = [records.list('medicine'), records.version(['medicine'])];
  records.apply([dose(NOON)]);
  assert.equal(records.list('medicine'), list);
  assert.equal(records.version(['medicine']), version);
  records.apply([medicine()]);
  assert.ok(records.version(['medicine']) > version);
});

test('wherever the app dies during an action, all of it or none of it is there afterwards', async () => {
  for (let writes = 0; writes < 15; writes++) {
    const phone = await offlinePhone();
    phone.state.writesLeft = writes;
    let confirmed = 1;
    try {
      phone.account.records.apply([medicine(), dose(NOON), weight(NOON)]);
    } catch {
      confirmed = 0;
    }
    await phone.restart();
    const { records } = phone.account;
    const held = [
      records.list('medicine'),
      records.occurrences(EVER),
      records.readings('weight', EVER),
    ];
    assert.deepEqual(
      held.map(list => list.length),
      [confirmed, confirmed, confirmed],
      `after ${writes} writes`,
    );
  }
});

test('on a full disk a save throws and changes nothing, and the app still starts', async () => {
  const phone = await offlinePhone();
  phone.account.records.apply([dose(NOON)]);
  phone.state.diskFull = true;
  assert.throws(() => phone.account.records.apply([dose(NOON + HOUR)]), /No space/);
  await phone.restart();
  assert.equal(phone.account.records.occurrences(EVER).length, 1);
  phone.state.diskFull = false;
  phone.account.records.apply([dose(NOON + HOUR)]);
  assert.equal(phone.account.records.occurrences(EVER).length, 2);
});

test('stamps keep rising when the clock is set back, across a restart too', async () => {
  const phone = await offlinePhone();
  const edit = medicine();
  const save = () => {
    phone.account.records.apply([edit]);
    return phone.account.records.list('medicine')[0].updatedAt;
  };
  const first = save();
  phone.state.clockError = -DAY;
  await phone.restart();
  assert.ok(save() > first);
});
