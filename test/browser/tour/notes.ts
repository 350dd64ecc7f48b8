import type { Stop } from '../support/stop';

const openInbox = phone => phone.button(/^Notes/).click();

export const stops: Stop[] = [
  { name: 'inbox-empty', as: 'freshPatient', go: openInbox },
  { name: 'inbox', as: 'patient', go: openInbox },
  {
    name: 'detail',
    as: 'patient',
    async go(phone) {
      await openInbox(phone);
      await phone.button(/^A good month/).click();
    },
  },
  {
    name: 'sent-empty',
    as: 'freshDoctor',
    async go(phone) {
      await phone.openTab('Notes');
      await phone.text('No notes sent').waitFor();
    },
  },
  {
    name: 'sent',
    as: 'doctor',
    async go(phone) {
      await phone.openTab('Notes');
      await phone.text('A good month').waitFor();
    },
  },
  {
    name: 'sent-note',
    as: 'doctor',
    async go(phone) {
      await phone.openTab('Notes');
      await phone.button(/^Before your next visit/).click();
    },
  },
  {
    name: 'compose',
    as: 'doctor',
    async go(phone) {
      await phone.button(/Maria Keller/).click();
      await phone.button('Send note').click();
      await phone.field('Title').fill('Evening readings');
      await phone.button('Send note').click();
    },
  },
];
