import type { Phone } from '../../../dev/driver/phone';

export const switchOf = ({ page }: Phone, name: string) =>
  page.getByRole('switch', { name: new RegExp(`^${name}`) });

export async function openConnections(phone: Phone) {
  await phone.button('Settings').click();
  await phone.button(/^Connections/).click();
  await phone.text('Wearable accounts').waitFor();
}

/** Changes Health Connect from outside the app. */
export const setHealthConnect = ({ page }: Phone, state: object) =>
  page.evaluate(next => daykeel.phone.standIns.health.system.state.setState(next), state);

export async function keepOnlySteps(phone: Phone) {
  for (const name of ['Sleep', 'Heart rate', 'Weight', 'Blood pressure', 'Glucose'])
    await switchOf(phone, name).click();
}
