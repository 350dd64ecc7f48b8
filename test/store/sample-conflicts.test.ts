import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, MINUTE, newId, toIso } from '@daykeel/domain';
import { useTestServer } from '../support/server';
import { EVER, heartRate, NOON } from './drafts';
import { noAnswer, signedInPhone, syncInTurn, twoPhones } from './phones';

const server = useTestServer();

const readingsOn = ({ account }) => account.records.readings('heart_rate', EVER);
const timesOn = phone => readingsOn(phone).map(({ takenAt }) => Date.parse(takenAt));

function edit(phone, change) {
  server.clock.advance(MINUTE);
  const [record] = readingsOn(phone);
  phone.account.records.apply([
    { entity: 'reading', record: { ...record, ...change }, remove: !change },
  ]);
}

const EARLIER_CHANGES = {
  'holds it unchanged': () => undefined,
  'has imported another value': (phone, sample) =>
    phone.account.imports.upsert([{ ...sample, value1: 99 }]),
  'has deleted it': phone => edit(phone),
};

for (const [name, change] of Object.entries(EARLIER_CHANGES)) {
  test(`a sample moved to another day ends up right on a phone that ${name}, wherever the app dies`, async () => {
    const isDeletedLater = name === 'has deleted it';
    for (let writes = 0, survived = false; !survived; writes++) {
      const [phone, tablet] = await twoPhones(server);
      const sample = heartRate(NOON - DAY, { externalId: `hc:${newId()}` });
      await phone.account.imports.upsert([sample, heartRate(NOON - MINUTE)]);
      await syncInTurn(phone, tablet);
      phone.state.online = false;
      await change(phone, sample);
      await phone.restart();
      // The other sample is deleted, so that one reply changes both days.
      edit(tablet, { takenAt: toIso(NOON) });
      edit(tablet);
      await tablet.sync();

      Object.assign(phone.state, { online: true, writesLeft: writes });
      await phone.sync();
      survived = phone.app.alive;
      phone.state.online = false;
      await phone.restart();
      if (isDeletedLater) edit(tablet);
      phone.state.online = true;
      await syncInTurn(tablet, phone);
      assert.deepEqual(timesOn(phone), isDeletedLater ? [] : [NOON], `after ${writes} writes`);
    }
  });
}

test('an import that lost to a deletion, and wins when a copy arrives late, reaches its sender', async () => {
  const [phone, tablet] = await twoPhones(server);
  await tablet.account.imports.upsert([heartRate(NOON, { value1: 60 })]);
  const [record] = readingsOn(tablet);
  edit(tablet);
  await tablet.sync();
  tablet.state.online = false;
  tablet.account.records.apply([{ entity: 'reading', record }]);

  server.clock.advance(MINUTE);
  await phone.account.imports.upsert([heartRate(NOON, { value1: 70 })]);
  await phone.sync();
  const late = phone.line.requests.findLast(({ changes }) => changes.length > 0);
  tablet.state.online = true;
  await syncInTurn(tablet, phone);

  await phone.me.post('/sync', late);
  await syncInTurn(tablet, phone);
  assert.deepEqual(
    [phone, tablet].map(one => readingsOn(one)[0].value1),
    [70, 70],
  );
});

test('a new value beats the unanswered import that it replaces, after a restart with the clock set back', async () => {
  const [phone] = await twoPhones(server);
  phone.line.carry = (_, send) => send().then(() => Promise.reject(noAnswer()));
  await phone.account.imports.upsert([heartRate(NOON, { value1: 60 })]);
  await phone.sync();
  Object.assign(phone.state, { online: false, clockError: -DAY });
  await phone.restart();
  await phone.account.imports.upsert([heartRate(NOON, { value1: 70 })]);

  phone.line.carry = (_, send) => send();
  phone.state.online = true;
  await phone.sync();
  assert.equal(readingsOn(phone)[0].value1, 70);
});

test('an import made with a fast clock is never sent with that stamp, wherever the app dies', async () => {
  for (let writes = 0, survived = false; !survived; writes++) {
    const [phone] = await twoPhones(server);
    Object.assign(phone.state, { online: false, clockError: DAY });
    await phone.account.imports.upsert([heartRate(NOON)]);
    Object.assign(phone.state, { online: true, writesLeft: writes });
    await phone.sync();
    survived = phone.app.alive;
    await phone.restart();
    await phone.sync();

    const { record } = phone.line.requests.flatMap(({ changes }) => changes).at(-1);
    assert.equal(record.type, 'heart_rate');
    assert.ok(Date.parse(record.updatedAt) < server.clock.now() + MINUTE, `after ${writes} writes`);
  }
});

test('an edit older than a withdrawal does not bring back a reading that was also deleted', async () => {
  const [phone, tablet] = await twoPhones(server);
  await phone.account.imports.upsert([heartRate(NOON)]);
  await syncInTurn(phone, tablet);
  const spare = await signedInPhone(server, phone.me);
  for (const { state } of [tablet, spare]) state.online = false;
  edit(phone);
  edit(spare, { note: 'Stairs' });
  server.clock.advance(MINUTE);
  await tablet.account.imports.withdraw({ source: readingsOn(tablet)[0].source });

  for (const device of [phone, tablet, spare]) {
    device.state.online = true;
    await device.sync();
  }
  assert.deepEqual(timesOn(spare), []);
});
