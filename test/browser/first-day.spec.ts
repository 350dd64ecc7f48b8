import { expect, test } from './support/fixtures';
import { notifications, remindersAreSet } from './support/notifications';
import { press } from './support/press';

const EMAIL = 'first.day@example.com';
const PASSWORD = 'my first password';

test('a new patient is reminded, takes a dose, logs offline, and finds it all on a second device', async ({
  world,
}) => {
  const phone = await world.phone();
  await press('Create account', /^Patient/)(phone);
  await phone.field('Your name').fill('Maria');
  await phone.field('Email').fill(EMAIL);
  await phone.field('Password').fill(PASSWORD);
  await phone.button('Continue').click();
  await phone.field('Code').waitFor();
  await phone.field('Code').fill(world.server.mailbox.codeFor(EMAIL));

  await phone.button('Add medicine').click();
  await phone.field('Name').fill('Metformin');
  await phone.page.getByRole('radio', { name: 'Twice' }).click();
  await phone.button('Save medicine').click();
  await remindersAreSet(phone);

  await world.setTime('08:00');
  await phone.flip({ offline: true });
  await notifications(phone).getByRole('button', { name: 'Take', exact: true }).click();
  await phone.button(/^Log/).first().click();
  await phone.field(/^Systolic/).fill('128');
  await phone.field(/^Diastolic/).fill('82');
  await phone.button('Save reading').click();
  await expect(phone.text('1 of 2')).toBeVisible();

  await phone.restart();
  await expect(phone.text('1 of 2')).toBeVisible();
  await expect(phone.button(/128\/82/)).toBeVisible();

  const account = await world.server.signUp({ email: EMAIL });
  const onServer = async path => (await account.get(`/patients/${account.id}/${path}`)).body.items;
  expect(await onServer('readings')).toEqual([]);
  await phone.flip({ offline: false });
  await expect
    .poll(() => onServer('readings'))
    .toMatchObject([{ type: 'bp', value1: 128, value2: 82 }]);
  expect(await onServer('occurrences?from=2027-01-07&to=2027-01-07')).toMatchObject([
    { status: 'taken' },
    { status: 'pending' },
  ]);

  const tablet = await world.phone();
  await tablet.button('Sign in').click();
  await tablet.field('Email').fill(EMAIL);
  await tablet.field('Password').fill(PASSWORD);
  await tablet.button('Sign in').click();
  await expect(tablet.text('1 of 2')).toBeVisible();
  await tablet.openTab('Charts');
  await expect(tablet.page.getByRole('img', { name: /128\/82/ })).toBeVisible();
});

test('a link opens its screen: at once for anyone, or after signing in', async ({ world }) => {
  const phone = await world.phone();
  const follow = link =>
    phone.page.evaluate(url => daykeel.phone.standIns.device.openLink(url), link);
  await follow('daykeel://privacy');
  await expect(phone.text('Watch data')).toBeVisible();

  await follow('daykeel://log/glucose');
  await phone.signIn(await world.server.signUp());
  await expect(phone.page.getByRole('radio', { name: 'Glucose' })).toBeChecked();
  for (const link of ['log/nonsense', 'medicines/unknown', 'patients/1', '%E0', 'today'])
    await follow(`daykeel://${link}`);
  await expect(phone.text('No medicines yet')).toBeVisible();
  await expect(phone.page.getByRole('tablist', { includeHidden: true })).toHaveCount(1);
});
