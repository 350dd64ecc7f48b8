import { aSchedule } from '../support/changes';
import { syncDevice } from '../support/sync-device';
import { at, expect, test, TODAY } from './support/fixtures';
import {
  notifications,
  pendingReminders,
  phoneWithMedicines,
  remindersAreSet,
} from './support/notifications';
import { press } from './support/press';

const pressOnNotification = (phone, name) =>
  notifications(phone).getByRole('button', { name, exact: true }).click();

async function statusesOnServer(patient) {
  const { body } = await patient.get(
    `/patients/${patient.id}/occurrences?from=${TODAY}&to=${TODAY}`,
  );
  return body.items.map(({ status }) => status);
}

for (const os of ['android', 'ios'] as const) {
  test(`acceptance 2: 08:00 and 20:00 daily lists two pending doses and notifies at 08:00, on ${os}`, async ({
    world,
  }) => {
    const patient = await world.server.signUp();
    const phone = await world.phone(patient, { switches: { os } });
    await phone.button('Add medicine').click();
    await phone.field('Name').fill('Metformin');
    await phone.page.getByRole('radio', { name: 'Twice' }).click();
    await phone.button('Save medicine').click();
    await expect(phone.button(/^Take Metformin.*due (08|20):00$/)).toHaveCount(2);
    await remindersAreSet(phone);

    await world.setTime('07:58');
    await expect(notifications(phone)).toHaveCount(0);
    await world.setTime('08:00');
    await expect(notifications(phone)).toContainText('Time for your medicine Due at 08:00');
    await pressOnNotification(phone, 'Take');
    await expect(phone.text('1 of 2')).toBeVisible();
    await expect.poll(() => statusesOnServer(patient)).toEqual(['taken', 'pending']);
  });
}

test('Snooze and Take all work offline in the background, and last through a restart', async ({
  world,
}) => {
  const { patient, phone } = await phoneWithMedicines(world, ['Metformin', 'Ramipril']);
  await phone.flip({ offline: true, foreground: false });
  await world.setTime('08:00');
  await pressOnNotification(phone, 'Snooze');
  await expect(notifications(phone)).toHaveCount(0);
  await world.setTime('08:10');
  await pressOnNotification(phone, 'Take all');
  await expect(phone.text('2 of 2')).toBeVisible();

  await phone.restart();
  await phone.flip({ offline: false, foreground: true });
  await expect.poll(() => statusesOnServer(patient)).toEqual(['taken', 'taken']);
});

test('a dose taken on the phone withdraws the reminder from the tablet', async ({ world }) => {
  const { patient, phone } = await phoneWithMedicines(world, ['Metformin']);
  const tablet = await world.phone(patient);
  await remindersAreSet(tablet);
  await world.setTime('08:00');
  await expect(notifications(tablet)).toHaveCount(1);
  await pressOnNotification(phone, 'Take');
  await phone.sync();
  await tablet.sync();
  await expect(notifications(tablet)).toHaveCount(0);
});

test('a Take that cannot be stored says so', async ({ world }) => {
  const { phone } = await phoneWithMedicines(world, ['Metformin']);
  await world.setTime('08:00');
  await phone.flip({ diskFull: true });
  await pressOnNotification(phone, 'Take');
  await expect(notifications(phone)).toContainText('That was not saved');
  await expect(phone.text('0 of 1')).toBeVisible();
});

test("a reading's reminder opens Log on its type, and logging completes it", async ({ world }) => {
  const patient = await world.server.signUp();
  const task = aSchedule(at('06:00'), {
    subjectType: 'reading',
    readingType: 'weight',
    title: 'Weigh in',
  });
  await syncDevice(patient, 'Europe/Berlin').store([task]);
  const phone = await world.phone(patient);
  await remindersAreSet(phone);
  await world.setTime('08:00');
  await pressOnNotification(phone, /^Time for a reading/);
  await phone.field(/^Weight/).fill('81.5');
  await phone.button('Save reading').click();
  await expect.poll(() => statusesOnServer(patient)).toEqual(['taken']);
});

test('names show once asked for, and are hidden again when the session expires', async ({
  world,
}) => {
  const { patient, phone } = await phoneWithMedicines(world, ['Metformin']);
  await press('Settings', 'Reminders')(phone);
  await phone.page.getByRole('switch', { name: /^Show medicine names/ }).click();
  await world.setTime('08:00');
  await expect(notifications(phone)).toContainText('Metformin');

  await patient.post('/auth/logout');
  await phone.sync();
  await expect(phone.text('Show medicine names')).toHaveCount(0);
  await world.setTime('08:00', '2027-01-08');
  await expect(notifications(phone)).toContainText('Time for your medicine');
});

test('signing out removes every reminder', async ({ world }) => {
  const { phone } = await phoneWithMedicines(world, ['Metformin']);
  await phone.page.evaluate(() => daykeel.services.session.signOut());
  expect(await pendingReminders(phone)).toBe(0);
});

test('with notifications off the list works, and the banner leads to each fix and a test', async ({
  world,
}) => {
  const { phone } = await phoneWithMedicines(world, ['Metformin'], { notificationsAllowed: false });
  await phone.button(/^Take Metformin/).click();
  await expect(phone.text('1 of 1')).toBeVisible();
  await phone.button(/^Notifications are off/).click();
  await expect(phone.button('Allow notifications')).toBeVisible();

  const allowExactAlarms = allowed =>
    phone.page.evaluate(on => daykeel.phone.standIns.reminders.system.setExactAlarms(on), allowed);
  await allowExactAlarms(false);
  await phone.flip({ notificationsAllowed: true });
  await expect(phone.text('Reminders may arrive late')).toBeVisible();
  await allowExactAlarms(true);
  await expect(phone.text('Next reminder: Tomorrow 08:00')).toBeVisible();

  await phone.button('Send a test reminder').click();
  await world.setTime('07:05');
  await expect(notifications(phone)).toContainText('Test reminder');
});

test('a new phone in another zone says so, and can move the doses to its own clock', async ({
  world,
}) => {
  const { patient } = await phoneWithMedicines(world, ['Metformin']);
  const phone = await world.phone(patient, { timezoneId: 'America/New_York' });
  const firstReminder = () =>
    phone.page.evaluate(() => daykeel.phone.standIns.reminders.system.nextFiringTime());
  await expect.poll(firstReminder).toBe(at('08:00'));

  await phone.button(/^Your reminders follow another time zone/).click();
  await phone.button('Use this phone’s time zone').click();
  await expect(phone.text('Reminders are ready')).toBeVisible();
  await expect.poll(firstReminder).toBe(at('14:00'));
});
