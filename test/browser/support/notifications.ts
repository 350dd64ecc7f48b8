import type { Phone } from '../../../dev/driver/phone';
import { aMedicine, aSchedule } from '../../support/changes';
import { syncDevice } from '../../support/sync-device';
import { at, expect, type World } from './fixtures';

export const notifications = ({ page }: Phone) =>
  page.getByRole('region', { name: 'Notifications' }).getByRole('article');

export const pendingReminders = ({ page }: Phone) =>
  page.evaluate(
    () => Object.keys(daykeel.phone.standIns.reminders.system.state.getState().pending).length,
  );

export const remindersAreSet = (phone: Phone) =>
  expect.poll(() => pendingReminders(phone)).toBeGreaterThan(0);

/** A new patient's phone, with reminders set for these medicines at 08:00. */
export async function phoneWithMedicines(world: World, names: string[], switches = {}) {
  const patient = await world.server.signUp();
  const changes = names.flatMap(name => {
    const medicine = aMedicine(at('06:00'), { name });
    return [medicine, aSchedule(at('06:00'), { medicineId: medicine.record.id })];
  });
  await syncDevice(patient, 'Europe/Berlin').store(changes);
  const phone = await world.phone(patient, { switches });
  await remindersAreSet(phone);
  return { patient, phone };
}
