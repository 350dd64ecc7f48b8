import type { Stop } from '../support/stop';

const choose = (phone, name: string) =>
  phone.page.getByRole('radio', { name, exact: true }).click();

async function type(phone, measure: string, digits = '') {
  await phone.button('Log a reading').click();
  if (measure !== 'Blood pressure') await choose(phone, measure);
  await phone.button('Save reading').waitFor();
  await phone.page.keyboard.type(digits);
}

async function save(phone, measure: string, digits: string) {
  await type(phone, measure, digits);
  await phone.button('Save reading').click();
}

async function openLatestPressure(phone) {
  await phone.button('All readings').click();
  await choose(phone, 'Blood pressure');
  await phone
    .button(/mmHg.*Typed/)
    .first()
    .click();
}

export const stops: Stop[] = [
  { name: 'latest', as: 'patient', go: phone => phone.button('All readings').hover() },
  { name: 'log-pressure', as: 'patient', go: phone => type(phone, 'Blood pressure', '1288270') },
  { name: 'log-glucose', as: 'patient', go: phone => type(phone, 'Glucose', '250') },
  { name: 'log-sleep', as: 'patient', go: phone => type(phone, 'Sleep') },
  { name: 'refused', as: 'freshPatient', go: phone => save(phone, 'Blood pressure', '270') },
  { name: 'urgent', as: 'freshPatient', go: phone => save(phone, 'Blood pressure', '192121') },
  {
    name: 'note',
    as: 'freshPatient',
    async go(phone) {
      await type(phone, 'Steps', '8500');
      await phone.button(/^Note/).click();
    },
  },
  { name: 'history', as: 'patient', go: phone => phone.button('All readings').click() },
  {
    name: 'history-of-a-sensor',
    as: 'freshPatient',
    async go(phone, world) {
      await world.seed(await phone.page.evaluate(signedInGrant), 5);
      await phone.sync();
      await phone.button('All readings').click();
      await choose(phone, 'Glucose');
      await phone
        .button(/\d+ readings/)
        .nth(1)
        .click();
    },
  },
  { name: 'detail', as: 'patient', go: openLatestPressure },
  {
    name: 'edit',
    as: 'patient',
    async go(phone) {
      await openLatestPressure(phone);
      await phone.button('Edit').click();
    },
  },
];

function signedInGrant() {
  const { token, user } = daykeel.services.session.state.getState();
  return { token, user };
}
