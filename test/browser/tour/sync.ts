import { HOUR } from '@daykeel/domain';
import { medicine, weight } from '../../store/drafts';
import { logRefusedWeight, saveOn } from '../support/refused-changes';
import type { Stop } from '../support/stop';

async function openWithTrouble(phone, world) {
  await logRefusedWeight(phone, world);
  await phone.flip({ offline: true });
  const pressure = { type: 'bp', value1: 128, value2: 82, unit: 'mmHg' };
  await saveOn(phone, [medicine(), weight(world.server.clock.now() - HOUR, pressure)]);
  await phone.button('1 change needs fixing').click();
}

export const stops: Stop[] = [
  {
    name: 'all-sent',
    as: 'freshPatient',
    go: phone => phone.button(/^Everything is saved/).click(),
  },
  { name: 'needs-fixing', as: 'freshPatient', go: openWithTrouble },
  {
    name: 'discard',
    as: 'freshPatient',
    async go(phone, world) {
      await openWithTrouble(phone, world);
      await phone.button('Discard Weight').click();
    },
  },
  {
    name: 'offline-notice',
    as: 'freshPatient',
    async go(phone, world) {
      await phone.flip({ offline: true });
      await saveOn(phone, [weight(world.server.clock.now())]);
      await phone.button(/^You are offline/).scrollIntoViewIfNeeded();
    },
  },
];
