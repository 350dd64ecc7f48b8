import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR } from '@daykeel/domain';
import { useTestServer } from '../support/server';
import { dose, EVER, NOON, offlinePhone } from './drafts';
import { phoneOn, signedInPhone, syncInTurn, twoPhones, until } from './phones';

const server = useTestServer();
const signedOut = phone => until(phone.app.session.state, ({ status }) => status === 'signedOut');
const leftOn = ({ memory }) => [...memory.stores.keys(), ...memory.secrets.keys()];

test('a 401 keeps 300 queued changes for the same person, and shows another person none', async () => {
  const [phone, tablet] = await twoPhones(server);
  const events: string[] = [];
  phone.app.session.whileOpen(() => () => void events.push('closed'));
  await phone.me.post('/auth/logout');
  for (let hours = 0; hours < 299; hours++)
    phone.account.records.apply([dose(NOON - hours * HOUR)]);
  await Promise.all([phone.sync(), signedOut(phone)]);
  assert.deepEqual(events, [], 'reminders go on');

  await phone.restart();
  assert.deepEqual(
    { ...phone.session, account: null },
    { status: 'signedOut', reason: 'expired', email: phone.me.email, account: null },
  );
  phone.account.records.apply([dose(NOON)]);

  await phone.signIn(await server.signUp());
  assert.deepEqual([phone.status().unsent, phone.account.records.occurrences(EVER)], [0, []]);
  await phone.app.session.signOut();

  await phone.signIn(await server.signUp({ email: phone.me.email }));
  await tablet.sync();
  assert.equal(tablet.account.records.occurrences(EVER).length, 300);
});

test("signing out stops the features' work, then wipes the store, the keychain and the files", async () => {
  const phone = await signedInPhone(server);
  const { records } = phone.account;
  records.apply([dose(NOON)]);
  let seenWhileStopping;
  phone.app.session.whileOpen(
    () => () => void (seenWhileStopping = records.occurrences(EVER).length),
  );
  await phone.app.session.signOut();
  assert.deepEqual(
    [seenWhileStopping, leftOn(phone), phone.state.filesCleared],
    [1, ['device'], 1],
  );
  assert.throws(() => records.apply([dose(NOON)]), /closed/);
});

test('a wipe that was cut short is finished at the next start', async () => {
  const phone = await offlinePhone();
  phone.state.writesLeft = 1;
  await phone.app.session.signOut();
  assert.notDeepEqual(leftOn(phone), ['device']);
  assert.equal((await phone.restart()).status, 'signedOut');
  assert.deepEqual(leftOn(phone), ['device']);
});

test('a device wipes itself when the account was deleted on another', async () => {
  const [phone, tablet] = await twoPhones(server);
  assert.equal((await tablet.me.delete('/account')).status, 204);
  await Promise.all([phone.sync(), signedOut(phone)]);
  await new Promise(setImmediate);
  assert.deepEqual(
    [phone.session, leftOn(phone)],
    [{ status: 'signedOut', reason: 'deleted' }, ['device']],
  );
});

test('a keychain that is locked or has lost the key resets nothing', async () => {
  const phone = await offlinePhone();
  phone.account.records.apply([dose(NOON)]);
  phone.state.keychainLocked = true;
  assert.equal((await phone.restart()).status, 'unreadable');

  const { secrets } = phone.memory;
  [phone.state.keychainLocked, phone.memory.secrets] = [false, new Map()];
  assert.equal((await phone.app.session.ready()).status, 'unreadable');

  phone.memory.secrets = secrets;
  assert.equal((await phone.app.session.ready()).status, 'signedIn');
  assert.equal(phone.account.records.occurrences(EVER).length, 1);
});

test('a profile change made offline shows at once, and reaches other devices later', async () => {
  const [phone, tablet] = await twoPhones(server);
  const unitOn = ({ session }) => session.user.glucoseUnit;
  phone.state.online = false;
  phone.app.session.changeProfile({ glucoseUnit: 'mmol/L' });
  assert.equal(unitOn(phone), 'mmol/L');
  phone.state.online = true;
  await phone.restart();
  server.clock.advance(HOUR);
  await syncInTurn(phone, tablet);
  assert.deepEqual([unitOn(phone), unitOn(tablet)], ['mmol/L', 'mmol/L']);
});

test("a doctor's phone syncs no records", async () => {
  const phone = phoneOn(server);
  await phone.signIn(await server.signUp({ role: 'doctor' }));
  assert.deepEqual(
    [phone.line.requests, phone.status().trouble, phone.status().download],
    [[], null, null],
  );
});
