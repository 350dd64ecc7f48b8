import { expect, test } from './support/fixtures';
import { press } from './support/press';

const choose = async (phone, row, option) => {
  await phone.button(row).click();
  await phone.page.getByRole('radio', { name: option }).click();
};

/** The names of the stores and secrets that this phone holds. */
const holdings = phone =>
  phone.page.evaluate(async () => {
    await daykeel.phone.storage.flushed();
    const result = request =>
      new Promise(resolve => (request.onsuccess = () => resolve(request.result)));
    const database = await result(indexedDB.open(daykeel.phone.name));
    const keys = await result(database.transaction('rows').objectStore('rows').getAllKeys());
    return [
      ...new Set(keys.map(([store]) => store)),
      ...Object.keys(localStorage).filter(key => key.includes('keychain')),
    ];
  });

test('a name and units changed offline reach the account once online', async ({ world }) => {
  const patient = await world.server.signUp();
  const phone = await world.phone(patient);
  await phone.flip({ offline: true });
  await press('Settings', 'Change name')(phone);
  await phone.field('Your name').fill('Maria Keller');
  await phone.button('Save').click();
  await choose(phone, /^Glucose/, 'mmol/L');
  await choose(phone, /^Weight/, 'lb');

  await phone.flip({ offline: false });
  await expect
    .poll(async () => (await patient.get('/account')).body)
    .toMatchObject({ displayName: 'Maria Keller', glucoseUnit: 'mmol/L', weightUnit: 'lb' });
});

test('choosing Arabic mirrors the layout at once', async ({ world }) => {
  const phone = await world.phone(await world.server.signUp({ role: 'doctor' }));
  await phone.openTab('Settings');
  const firstTab = phone.page.getByRole('tab').first();
  expect((await firstTab.boundingBox()).x).toBeLessThan(100);
  await choose(phone, /^Language/, 'العربية');
  await expect.poll(async () => (await firstTab.boundingBox()).x).toBeGreaterThan(200);
});

test('changing the password needs the current one, and signs out the other device', async ({
  world,
}) => {
  const patient = await world.server.signUp({ password: 'the first password' });
  const phone = await world.phone(patient);
  const tablet = await world.phone(await world.server.signUp({ email: patient.email }));
  await press('Settings', 'Change password')(phone);
  await phone.field('Current password').fill('a guess');
  await phone.field('New password').fill('the second password');
  await phone.button('Save password').click();
  await expect(phone.text('This is not your current password')).toBeVisible();

  await phone.field('Current password').fill('the first password');
  await phone.button('Save password').click();
  await expect(phone.text('Password saved')).toBeVisible();
  await tablet.sync();
  await expect(tablet.text('You were signed out')).toBeVisible();
});

test('a forgotten password is replaced with a mailed code, without signing out', async ({
  world: { server, phone: open },
}) => {
  const patient = await server.signUp({ password: 'the forgotten one' });
  const { email } = patient;
  const phone = await open(patient);
  await press('Settings', 'Change password', 'Forgot password?')(phone);
  await phone.field('Code').waitFor();
  const code = server.mailbox.codeFor(email);
  await phone.field('Code').fill(code === '111111' ? '222222' : '111111');
  await phone.field('New password').fill('the new password');
  await phone.button('Save password').click();
  await expect(phone.text('This code is wrong or has expired')).toBeVisible();

  await phone.field('Code').fill(code);
  await phone.button('Save password').click();
  await expect(phone.text('Password saved')).toBeVisible();
  const login = await server.nobody.post('/auth/login', { email, password: 'the new password' });
  const again = await patient.put('/account/password', { code, password: 'yet another one' });
  expect([login.status, again.status]).toEqual([200, 410]);
});

test('another device can be signed out from the list', async ({ world }) => {
  const patient = await world.server.signUp();
  const phone = await world.phone(await world.server.signUp({ email: patient.email }));
  await press('Settings', 'Signed-in devices', 'Sign out Unnamed device')(phone);
  await expect(phone.button(/^Sign out/)).toHaveCount(0);
  expect((await patient.get('/account')).status).toBe(401);
});

test('a device that signed itself out meanwhile leaves the list without an error', async ({
  world,
}) => {
  const patient = await world.server.signUp();
  const phone = await world.phone(await world.server.signUp({ email: patient.email }));
  await press('Settings', 'Signed-in devices')(phone);
  await phone.button('Sign out Unnamed device').waitFor();
  await patient.post('/auth/logout');
  await phone.button('Sign out Unnamed device').click();
  await expect(phone.button(/^Sign out/)).toHaveCount(0);
});

test('signing out warns of unsent changes, then erases the phone', async ({ world }) => {
  const phone = await world.phone(await world.server.signUp());
  await phone.flip({ offline: true });
  await phone.button(/^Log/).first().click();
  await phone.page.keyboard.type('12882', { delay: 50 });
  await press('Save reading', 'Settings', 'Sign out')(phone);
  await expect(phone.text(/^1 change has not reached the server/)).toBeVisible();

  await phone.button('Sign out anyway').click();
  await expect(phone.button('Create account')).toBeVisible();
  await expect.poll(() => holdings(phone)).toEqual(['device']);
});

test('deleting the account needs the word and a connection, then erases every device', async ({
  world,
}) => {
  const patient = await world.server.signUp();
  await world.seed(patient, 2);
  const phone = await world.phone(patient);
  const tablet = await world.phone(await world.server.signUp({ email: patient.email }));
  await press('Settings', 'Delete account')(phone);
  await expect(phone.button('Delete my account')).toBeDisabled();

  await phone.flip({ offline: true });
  await phone.field('Type DELETE to confirm').fill('DELETE');
  await expect(phone.text(/needs a connection/)).toBeVisible();
  await expect(phone.button('Delete my account')).toBeDisabled();

  await phone.flip({ offline: false });
  await phone.button('Delete my account').click();
  await expect(phone.text('Account deleted')).toBeVisible();
  await tablet.sync();
  await expect(tablet.text('Account deleted')).toBeVisible();
  for (const device of [phone, tablet])
    await expect.poll(() => holdings(device)).toEqual(['device']);
  expect(await world.server.sql('SELECT FROM users WHERE id = $1', [patient.id])).toEqual([]);
});
