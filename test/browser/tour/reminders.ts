import { phoneWithMedicines } from '../support/notifications';
import { press } from '../support/press';
import type { Stop } from '../support/stop';

export const stops: Stop[] = [
  { name: 'settings', as: 'patient', go: press('Settings', 'Reminders') },
  {
    name: 'names',
    as: 'patient',
    async go(phone) {
      await press('Settings', 'Reminders')(phone);
      await phone.page.getByRole('switch', { name: /^Show medicine names/ }).click();
    },
  },
  {
    name: 'follow-ups',
    as: 'freshPatient',
    go: press('Settings', 'Reminders', /^Remind me again/),
  },
  { name: 'check', as: 'patient', go: press('Settings', 'Reminders', /^Reminder check/) },
  {
    name: 'check-zone',
    as: 'visitor',
    async go(phone, world) {
      const { patient } = await phoneWithMedicines(world, ['Metformin']);
      await phone.flip({ timeZone: 'America/New_York' });
      await phone.signIn(patient);
      await phone.button(/^Your reminders follow another time zone/).click();
    },
  },
  {
    name: 'check-problems',
    as: 'freshPatient',
    async go(phone) {
      await phone.page.evaluate(
        () =>
          void daykeel.phone.standIns.reminders.system.state.setState({
            exactAlarms: false,
            batteryOptimized: true,
          }),
      );
      await phone.flip({ notificationsAllowed: false });
      await phone.button(/^Notifications are off/).click();
    },
  },
];
