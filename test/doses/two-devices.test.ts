import assert from 'node:assert/strict';
import { test } from 'node:test';
import { EVERY_WEEKDAY, isPaused, MINUTE, nextDose, timingOf } from '@daykeel/domain';
import { createDoseActions } from '../../src/services/doses/dose-actions';
import { doseSourceOf } from '../../src/services/doses/dose-source';
import { createPhone } from '../support/phone';
import { useTestServer } from '../support/server';
import { at } from './patient';

const server = useTestServer();

async function deviceOf(person) {
  const phone = createPhone({ serverUrl: server.url, now: () => server.clock.now() });
  await phone.signIn(person);
  phone.state.online = false;
  const { records } = phone.account;
  const actions = createDoseActions(records, phone.app.ports.clock);
  const [medicine, schedule] = ['medicine', 'schedule'].map(kind => () => records.list(kind)[0]);
  return {
    ...actions,
    schedule,
    edit: details =>
      actions.saveMedicine({ ...medicine(), timing: timingOf(schedule()), ...details }),
    amounts: () => [
      medicine().doseAmount,
      nextDose(doseSourceOf(records), server.clock.now()).amount,
    ],
    async sync() {
      phone.state.online = true;
      await phone.sync();
      phone.state.online = false;
    },
  };
}

async function syncInTurn(...devices) {
  for (const device of [...devices, devices[0]]) await device.sync();
}

async function offlinePair() {
  const person = await server.signUp();
  const [phone, tablet] = [await deviceOf(person), await deviceOf(person)];
  const timing = { ...at('08:00'), weekdays: EVERY_WEEKDAY, startDate: '2020-01-01' };
  phone.saveMedicine({ name: 'Insulin', strength: '', doseAmount: 20, doseUnit: 'unit', timing });
  await syncInTurn(phone, tablet);
  server.clock.advance(MINUTE);
  return { phone, tablet };
}

for (const order of [
  ['phone', 'tablet'],
  ['tablet', 'phone'],
]) {
  test(`a new amount outlives a pause made elsewhere, when the ${order[0]} syncs first`, async () => {
    const pair = await offlinePair();
    pair.phone.edit({ doseAmount: 12 });
    server.clock.advance(MINUTE);
    for (const paused of [true, false]) pair.tablet.setPaused(pair.tablet.schedule(), paused);
    await syncInTurn(...order.map(name => pair[name]));
    for (const name of order) assert.deepEqual(pair[name].amounts(), [12, 12]);
  });
}

test('an instruction added on another device does not restart a paused medicine', async () => {
  const { phone, tablet } = await offlinePair();
  phone.setPaused(phone.schedule(), true);
  server.clock.advance(MINUTE);
  tablet.edit({ instruction: 'With food' });
  await syncInTurn(phone, tablet);
  assert.deepEqual([phone.schedule(), tablet.schedule()].map(isPaused), [true, true]);
});
