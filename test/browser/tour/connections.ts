import { toIso, WEARABLE_TYPES } from '@daykeel/domain';
import { keepOnlySteps, openConnections, setHealthConnect, switchOf } from '../support/connections';
import { at } from '../support/fixtures';
import type { Stop } from '../support/stop';

async function connect(phone) {
  await setHealthConnect(phone, {
    granted: ['Steps', 'SleepSession', 'BackgroundAccessPermission'],
  });
  await openConnections(phone);
  await keepOnlySteps(phone);
  await switchOf(phone, 'Sleep').click();
  await phone.page.addStyleTag({ content: '.screen .system-overlays { display: block }' });
  await switchOf(phone, 'Health Connect').click();
  await phone.button('Allow').click();
  await phone.text('Last synced just now').waitFor();
}

const account = (name: string, status: string) => ({
  provider: name.toLowerCase(),
  name,
  status,
  types: WEARABLE_TYPES,
  lastSyncAt: toIso(at('19:52')),
  invalid: 0,
});

/** The tour's server has no gateway, so its answer is given here. */
async function showAccounts(phone) {
  const items = [
    account('Garmin', 'connected'),
    account('Withings', 'error'),
    account('Oura', 'disconnected'),
  ];
  await phone.page.route('**/connections/wearable', route =>
    route.fulfill({ json: { gateway: 'ready', items } }),
  );
  await phone.flip({ os: 'ios' });
  await phone.restart();
  await phone.page.addStyleTag({ content: '.panel-toggle { display: none }' });
  await openConnections(phone);
  await phone.button('Link Oura').waitFor();
}

const sheet = (name: string, reach: Stop['go'], button: string): Stop => ({
  name,
  as: 'freshPatient',
  async go(phone, world) {
    await reach(phone, world);
    await phone.button(button).click();
  },
});

export const stops: Stop[] = [
  { name: 'off', as: 'freshPatient', go: openConnections },
  { name: 'on', as: 'freshPatient', go: connect },
  {
    name: 'permission-removed',
    as: 'freshPatient',
    async go(phone) {
      await connect(phone);
      await setHealthConnect(phone, { granted: ['Steps'] });
      await phone.text('Permission removed').waitFor();
    },
  },
  {
    name: 'missing',
    as: 'freshPatient',
    async go(phone) {
      await setHealthConnect(phone, { availability: 'needsInstall' });
      await openConnections(phone);
      await phone.text('This server offers no wearable accounts').waitFor();
    },
  },
  { name: 'accounts', as: 'freshPatient', go: showAccounts },
  sheet('disconnect', connect, 'Disconnect'),
  sheet('link', showAccounts, 'Link Oura'),
  sheet('choose-data', showAccounts, 'Choose data from Garmin'),
  sheet('unlink', showAccounts, 'Unlink Garmin'),
];
