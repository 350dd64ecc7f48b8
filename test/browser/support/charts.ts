import { PHONE_ZONE, type Phone } from '../../../dev/driver/phone';
import { aReading } from '../../support/changes';
import { syncDevice } from '../../support/sync-device';
import { at, type World } from './fixtures';

export async function choose(phone: Phone, ...names: string[]) {
  for (const name of names) await phone.page.getByRole('radio', { name, exact: true }).click();
}

export const aPressure = (date: string, time: string, value1: number, value2: number, more = {}) =>
  aReading(at(time, date), { type: 'bp', unit: 'mmHg', value1, value2, ...more });

/** The Charts tab, at 21:00, of a new patient who has these records. */
export async function chartsWith(world: World, changes, options?) {
  await world.setTime('21:00');
  const patient = await world.server.signUp();
  await syncDevice(patient, PHONE_ZONE).store(changes);
  const phone = await world.phone(patient, options);
  await phone.openTab('Charts');
  return { ...phone, patient };
}

/** Each mark of a kind is one closed or open figure in that kind's path. */
export const countMarks = async ({ page }: Phone, kind: string) =>
  (await page.getByTestId(`plot-${kind}`).first().getAttribute('d')).split('M').length - 1;
