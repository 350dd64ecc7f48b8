import { PHONE_ZONE } from '../../dev/driver/phone';
import { startGateway, type Gateway } from '../../dev/gateway/start-gateway';
import { keepOnlySteps, openConnections, setHealthConnect, switchOf } from './support/connections';
import { at, test as base, expect } from './support/fixtures';

const test = base.extend<object, { gateway: Gateway }>({
  gateway: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
    async ({}, use) => {
      const gateway = await startGateway(PHONE_ZONE);
      const { devices } = gateway;
      gateway.devices = (type, { from, to }) =>
        devices(type, { from: Math.max(from, at('00:00')), to });
      await use(gateway);
      gateway.stop();
    },
    { scope: 'worker' },
  ],
  serverOptions: [({ gateway }, use) => use({ settings: gateway.settings }), { scope: 'worker' }],
});

const countOf = ({ page }, type: string) =>
  page.evaluate(wanted => {
    const { records } = daykeel.services.session.state.getState().account;
    return records.readings(wanted, { from: 0, to: Infinity }).length;
  }, type);

async function connectSteps(world) {
  const phone = await world.phone(await world.server.signUp());
  await openConnections(phone);
  await keepOnlySteps(phone);
  await switchOf(phone, 'Health Connect').click();
  await expect(phone.page.getByRole('checkbox', { name: 'Steps' })).toBeVisible();
  await expect(phone.page.getByRole('checkbox', { name: 'Heart rate' })).toHaveCount(0);
  await phone.button('Allow').click();
  await phone.text('Last synced just now').waitFor();
  return phone;
}

test('acceptance 7: with steps alone on, steps arrive, heart rate does not, and a second sync adds nothing', async ({
  world,
}) => {
  const phone = await connectSteps(world);
  const steps = await countOf(phone, 'steps');
  await expect(phone.text(`${steps.toLocaleString('en-GB')} new readings`)).toBeVisible();

  await phone.button('Sync now').click();
  await expect(phone.text('No new readings')).toBeVisible();
  expect([await countOf(phone, 'steps'), await countOf(phone, 'heart_rate')]).toEqual([steps, 0]);

  await phone.restart();
  await expect(phone.button(/Steps/)).toBeVisible();
  await phone.flip({ foreground: false });
  await world.setTime('09:05');
  await phone.flip({ foreground: true });
  await expect.poll(() => countOf(phone, 'steps')).toBe(steps + 2);
});

test('a removed permission can be fixed, and Disconnect can remove what was imported', async ({
  world,
}) => {
  const phone = await connectSteps(world);
  await setHealthConnect(phone, { granted: [] });
  await phone.restart();
  await phone.button('Health Connect Permission removed Fix').click();
  await phone.button(/^Permission removed.*Fix$/).click();
  await phone.button('Allow').click();
  await expect(phone.text('Permission removed')).toHaveCount(0);

  await switchOf(phone, 'Health Connect').click();
  await phone.page.getByRole('radio', { name: 'Remove imported readings' }).click();
  await phone.page.getByRole('dialog').getByRole('button', { name: 'Disconnect' }).click();
  await expect(switchOf(phone, 'Health Connect')).not.toBeChecked();
  await expect.poll(() => countOf(phone, 'steps')).toBe(0);
});

test('on an iPhone, a wearable account is linked in the browser, relinked and unlinked', async ({
  world,
  gateway,
}) => {
  gateway.serve(world.server);
  const phone = await world.phone(await world.server.signUp(), { switches: { os: 'ios' } });
  async function link(button: string, answer: string) {
    await phone.button(button).click();
    const [consent] = await Promise.all([
      phone.page.waitForEvent('popup'),
      phone.button('Continue to Garmin').click(),
    ]);
    await consent.getByRole('button', { name: answer }).click({ noWaitAfter: true });
  }
  await openConnections(phone);
  await expect(phone.text(/only on Android phones/)).toBeVisible();

  await link('Link Garmin', 'Deny');
  await expect(phone.text(/Garmin was not linked/)).toBeVisible();
  await link('Link Garmin', 'Allow');
  await expect(phone.text('Last synced just now')).toBeVisible();
  await expect.poll(() => countOf(phone, 'heart_rate')).toBe(85);

  const [userId] = gateway.users.keys();
  await fetch(`${gateway.url}/revoke/${userId}/garmin`, { method: 'POST' });
  await expect(phone.text('Access ended')).toBeVisible();
  await phone.restart();
  await phone.button('Wearable accounts Access ended Fix').click();
  await link('Relink Garmin', 'Allow');
  await expect(phone.text('Linked')).toBeVisible();

  await phone.button('Unlink Garmin').click();
  await phone.page.getByRole('radio', { name: 'Remove imported readings' }).click();
  await phone.button('Unlink').click();
  await expect(phone.button('Link Garmin')).toBeVisible();
  await expect.poll(() => countOf(phone, 'heart_rate')).toBe(0);
});
