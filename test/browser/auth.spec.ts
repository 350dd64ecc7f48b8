import { expect, test } from './support/fixtures';
import { press } from './support/press';

const PASSWORD = 'a long enough password';

async function enterMailedCode(phone, { server }, email) {
  await phone.field('Code').waitFor();
  await phone.field('Code').fill(server.mailbox.codeFor(email));
}

test('a doctor signs up in German with a mailed code, and gets the units of their country', async ({
  world,
}) => {
  const phone = await world.phone();
  await press('Create account', /^Doctor/)(phone);
  await expect(phone.text('Not medical advice')).toBeVisible();
  await phone.field('Your name').fill('Dr. Ada Weber');
  await phone.field('Email').fill('  Ada.Weber@Example.com ');
  await phone.page.evaluate(() => daykeel.showLanguage('de'));
  await phone.page.locator('input[type=password]').press('Enter');
  await enterMailedCode(phone, world, 'ada.weber@example.com');

  await expect(phone.page.getByRole('tab')).toHaveCount(3);
  const { user } = await world.server.signUp({ email: 'ada.weber@example.com' });
  expect(user).toMatchObject({
    role: 'doctor',
    displayName: 'Dr. Ada Weber',
    language: 'de',
    glucoseUnit: 'mmol/L',
  });
});

test('a wrong password is named beside its field, and the right one lasts through a restart', async ({
  world,
}) => {
  const { email } = await world.server.signUp({ password: PASSWORD });
  const phone = await world.phone();
  await phone.button('Sign in').click();
  await phone.field('Email').fill(email.toUpperCase());
  await phone.field('Password').fill('not the password');
  await phone.button('Sign in').click();
  await expect(phone.text('The email address or password is wrong')).toBeVisible();

  await phone.field('Password').fill(PASSWORD);
  await phone.button('Sign in').click();
  await expect(phone.page.getByRole('tab', { name: 'Today' })).toBeVisible();
  await phone.restart();
  await expect(phone.page.getByRole('tab', { name: 'Today' })).toBeVisible();
});

test('a wrong code is refused, and a new address goes on to sign up with the same code', async ({
  world,
}) => {
  const email = 'newcomer@example.com';
  const phone = await world.phone();
  await phone.button('Sign in').click();
  await phone.field('Email').fill(email);
  await phone.button('Email me a code').click();
  await phone.field('Code').waitFor();
  await phone
    .field('Code')
    .fill(world.server.mailbox.codeFor(email) === '111111' ? '222222' : '111 111');
  await expect(phone.text('This code is wrong or has expired')).toBeVisible();

  await enterMailedCode(phone, world, email);
  await phone.button(/^Caregiver/).click();
  await phone.field('Your name').fill('Kim');
  await phone.button('Continue').click();
  await expect(phone.text('No linked patients.')).toBeVisible();
  expect(world.server.mailbox.messages().filter(mail => mail.to === email)).toHaveLength(1);
});

test('a forgotten password is replaced by way of a mailed code', async ({ world }) => {
  const { email } = await world.server.signUp({ password: 'the forgotten one' });
  const phone = await world.phone();
  await press('Sign in', 'Forgot password?')(phone);
  await phone.field('Email').fill(email);
  await phone.field('New password').fill(PASSWORD);
  await phone.button('Send code').click();
  await enterMailedCode(phone, world, email);

  await expect(phone.page.getByRole('tab', { name: 'Today' })).toBeVisible();
  const login = async password =>
    (await world.server.nobody.post('/auth/login', { email, password })).status;
  expect([await login('the forgotten one'), await login(PASSWORD)]).toEqual([401, 200]);
});

test('signing up offline says so and keeps what was typed', async ({ world }) => {
  const phone = await world.phone(undefined, { switches: { offline: true } });
  await press('Create account', /^Patient/)(phone);
  await phone.field('Your name').fill('Maria');
  await phone.field('Email').fill('maria@example.com');
  await phone.button('Continue').click();
  await expect(phone.text(/^No connection to the server/)).toBeVisible();
  await expect(phone.field('Email')).toHaveValue('maria@example.com');
});

test('signing up with an address that has an account says so before signing in to it', async ({
  world,
}) => {
  const { email, get } = await world.server.signUp();
  const phone = await world.phone();
  await press('Create account', /^Doctor/)(phone);
  await phone.field('Your name').fill('Dr. Lopez');
  await phone.field('Email').fill(email);
  await phone.button('Continue').click();
  await enterMailedCode(phone, world, email);
  await expect(phone.text(/^This address belongs to Maria Lopez \(Patient\)/)).toBeVisible();

  await phone.button('Use another address').click();
  await expect(phone.field('Your name')).toHaveValue('Dr. Lopez');
  await expect.poll(async () => (await get('/account/sessions')).body.items).toHaveLength(1);
  await phone.button('Continue').click();
  await enterMailedCode(phone, world, email);
  await phone.button('Sign in').click();
  await expect(phone.page.getByRole('tab', { name: 'Today' })).toBeVisible();
});

test('a new password whose reply was lost is saved by trying again with the same code', async ({
  world,
}) => {
  const { email } = await world.server.signUp({ password: 'the forgotten one' });
  const phone = await world.phone();
  await phone.page.route('**/account/password', route => route.fetch().then(() => route.abort()), {
    times: 1,
  });
  await press('Sign in', 'Forgot password?')(phone);
  await phone.field('Email').fill(email);
  await phone.field('New password').fill(PASSWORD);
  await phone.button('Send code').click();
  await enterMailedCode(phone, world, email);
  await expect(phone.text(/^No connection to the server/)).toBeVisible();

  await phone.button('Continue').click();
  await expect(phone.page.getByRole('tab', { name: 'Today' })).toBeVisible();
});
