import { expect, test, TODAY } from './support/fixtures';
import { logRefusedWeight } from './support/refused-changes';

const weightsOf = async me => (await me.get(`/patients/${me.id}/readings?type=weight`)).body.items;

test('a Take made offline is counted quietly, moves no row, and is sent on reconnecting', async ({
  world,
}) => {
  const me = await world.server.signUp();
  await world.seed(me, 2);
  const phone = await world.phone(me);
  await phone.flip({ offline: true });
  const takes = phone.button(/^Take (?!all)/);
  const lastRow = await takes.last().boundingBox();
  await takes.first().click();
  await expect(phone.text(/^1 change is kept on this phone/)).toBeVisible();
  expect(await takes.last().boundingBox()).toEqual(lastRow);

  await phone.restart();
  await phone.flip({ offline: false });
  await expect(phone.text('Everything is saved to your account')).toBeVisible();
});

test('a refused reading says why, and is sent once it is fixed', async ({ world }) => {
  const me = await world.server.signUp();
  const phone = await world.phone(me);
  await logRefusedWeight(phone, world);
  await phone.restart();
  await phone.button(/needs fixing Review/).click();
  await expect(phone.text('This time is in the future')).toBeVisible();

  await phone.button('Fix Weight').click();
  await phone.button(/Tomorrow/).click();
  await phone.pick(TODAY);
  await phone.pick('06:30');
  await phone.button(/^Save/).click();
  await expect(phone.text('Everything is saved to your account')).toBeVisible();
  expect(await weightsOf(me)).toHaveLength(1);
});

test('a discarded change leaves the phone and the list', async ({ world }) => {
  const phone = await world.phone(await world.server.signUp());
  await logRefusedWeight(phone, world);
  await phone.button('1 change needs fixing').click();
  await phone.button('Discard Weight').click();
  await phone.button('Discard').click();
  await expect(phone.text('Everything is saved to your account')).toBeVisible();
  await expect(phone.button('Fix Weight')).toBeHidden();
});

test('a new phone does not claim that there are no medicines before they arrive', async ({
  world,
}) => {
  const me = await world.server.signUp();
  await world.seed(me, 2);
  const phone = await world.phone(me, { switches: { offline: true } });
  await expect(phone.text(/will appear once there is a connection/)).toBeVisible();
  await expect(phone.text('No medicines yet')).toBeHidden();
  await phone.flip({ offline: false });
  await expect(phone.button(/^Take /).first()).toBeVisible();
});

test('a locked keychain and a full disk each get a clear message, and nothing is reset', async ({
  world,
}) => {
  const me = await world.server.signUp();
  await world.seed(me, 2);
  const phone = await world.phone(me);
  await phone.flip({ keychainLocked: true, offline: true });
  await phone.restart();
  await expect(phone.text('Your records are locked')).toBeVisible();

  await phone.flip({ keychainLocked: false, diskFull: true });
  await phone.button('Try again').click();
  await phone
    .button(/^Take /)
    .first()
    .click();
  await expect(phone.text(/Free some storage space/).first()).toBeVisible();
});

test('a first screen that fails to render shows the way on, and not the splash', async ({
  world,
}) => {
  const phone = await world.phone(await world.server.signUp());
  await phone.page.evaluate(() =>
    daykeel.services.session.state.getState().account.store.set('list/medicine', '{'),
  );
  await phone.restart();
  await expect(phone.text('Something went wrong')).toBeVisible();
  expect(phone.errors.splice(0).join()).toContain('JSON');
});
