import assert from 'node:assert/strict';
import { test } from 'node:test';
import { reminderHealth, worstProblem } from '../../src/features/reminders/store/reminder-health';
import { at } from '../doses/patient';
import { newPhone } from './phone';

const SIX_TIMES = at('07:30', '10:00', '12:00', '15:00', '18:00', '22:00');
const problemOf = phone => worstProblem(reminderHealth(phone.app().reminders).getState(), true);

async function phoneWith(os, timing) {
  const phone = newPhone(os);
  await phone.use(() => phone.patient.add(timing));
  return phone;
}

test('permission is asked once, when there is first something to be reminded of', async () => {
  const phone = newPhone('android');
  const requests = () => phone.system.state.getState().permissionRequests;
  await phone.setForeground(true);
  assert.equal(requests(), 0);
  for (const time of ['08:00', '09:00']) {
    phone.patient.add(at(time));
    await phone.setForeground(true);
  }
  assert.equal(requests(), 1);
});

test('Android withdraws a reminder once its dose is missed', async () => {
  const phone = await phoneWith('android', at('08:00'));
  await phone.waitUntil('09:59');
  assert.equal(phone.shown().length, 1);
  await phone.waitUntil('10:00');
  assert.equal(phone.shown().length, 0);
});

test('without exact alarms Android still rings, and opening the app never cancels a late one', async () => {
  const phone = await phoneWith('android', at('08:00', '20:00'));
  phone.system.setExactAlarms(false);
  await phone.app().wake();
  assert.equal(problemOf(phone), 'exactAlarms');
  assert.equal((await phone.waitUntil('20:10')).length, 1);
  await phone.use();
  assert.deepEqual(
    phone.shown().map(({ body }) => body),
    ['Due at 20:00'],
  );
  assert.deepEqual(await phone.waitUntil('23:00'), []);
});

test('a background fetch never cancels a refill reminder that Android is late with', async () => {
  const phone = newPhone('android');
  phone.system.setExactAlarms(false);
  const low = { supply: { refillAmount: 30, remindDays: 7 }, supplyCount: 2 };
  await phone.use(() => phone.patient.add(at('20:00'), low));
  await phone.waitUntil('10:45');
  await phone.app().wake();
  await phone.waitUntil('12:00');
  assert.deepEqual(
    phone.shown().map(({ title }) => title),
    ['Time to get a refill'],
  );
});

test('one reminder that the system refuses does not cost the later ones', async () => {
  const phone = newPhone('android');
  const { createTriggerNotification } = phone.system.library;
  const refused = phone.patient.instant('08:00');
  phone.system.library.createTriggerNotification = (notification, trigger) =>
    trigger.timestamp === refused
      ? Promise.reject(new Error('Refused'))
      : createTriggerNotification(notification, trigger);
  await phone.use(() => phone.patient.add(at('08:00', '20:00')));
  assert.equal(problemOf(phone), 'failed');
  assert.equal((await phone.waitUntil('20:05')).length, 1);
});

test('the launch after a force-stop arms the alarms again', async () => {
  const phone = await phoneWith('android', at('08:00'));
  phone.system.forceStop();
  await phone.restart();
  assert.equal((await phone.waitUntil('08:05')).length, 1);
});

test('a refusal by the system is reported until a later run works', async () => {
  const phone = newPhone('android');
  const { createTriggerNotification } = phone.system.library;
  phone.system.library.createTriggerNotification = () => Promise.reject(new Error('Refused'));
  await phone.use(() => phone.patient.add(at('08:00')));
  assert.equal(problemOf(phone), 'failed');
  phone.system.library.createTriggerNotification = createTriggerNotification;
  await phone.use();
  assert.equal(problemOf(phone), undefined);
});

test('on iOS six daily times take six repeats, and ring for a year with the app closed', async () => {
  const phone = await phoneWith('ios', SIX_TIMES);
  assert.equal(phone.pending().length, 6);
  assert.equal((await phone.waitUntil('2028-01-04 07:00')).length, 6 * 365);
});

test('on iOS a course too long to hold ends by asking to open the app', async () => {
  const phone = await phoneWith('ios', { ...SIX_TIMES, endDate: '2027-03-01' });
  const appeared = await phone.waitUntil('2027-02-01 07:00');
  assert.equal(appeared.length, 63);
  assert.equal(appeared.at(-1).title, 'Open Daykeel to keep your reminders coming');
  await phone.use();
  assert.equal((await phone.waitUntil('23:00')).length, 6);
});

test('on iOS Take on a weekly repeat days later marks the dose that it came for', async () => {
  const phone = await phoneWith('ios', { ...at('08:00'), weekdays: [1] });
  await phone.waitUntil('2027-01-11 07:55');
  await phone.press('Take');
  assert.deepEqual(
    [phone.patient.day('2027-01-04'), phone.patient.day()],
    [['08:00 taken'], ['08:00 pending']],
  );
});
