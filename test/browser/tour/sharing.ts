import { link } from '../../support/care-team';
import type { Stop } from '../support/stop';

async function openShare(phone) {
  await phone.openTab('Care team');
  await phone.button('Share').click();
  await phone.button('Copy').waitFor();
}

export const stops: Stop[] = [
  {
    name: 'nobody',
    as: 'freshPatient',
    async go(phone) {
      await phone.openTab('Care team');
      await phone.button('Share with care team').waitFor();
    },
  },
  { name: 'team', as: 'patient', go: phone => phone.openTab('Care team') },
  { name: 'code', as: 'freshPatient', go: openShare },
  {
    name: 'code-used',
    as: 'visitor',
    async go(phone, { server }) {
      const patient = await server.signUp();
      const caregiver = await server.signUp({ role: 'caregiver', displayName: 'Sam Lopez' });
      await phone.signIn(patient);
      await openShare(phone);
      const { id } = await link(patient, caregiver);
      await caregiver.put(`/links/${id}/dose-alerts`, { on: true });
      await phone.page.getByRole('switch').waitFor();
    },
  },
  {
    name: 'unlink',
    as: 'patient',
    async go(phone) {
      await phone.openTab('Care team');
      await phone.button('Unlink Jonas Keller').click();
    },
  },
];
