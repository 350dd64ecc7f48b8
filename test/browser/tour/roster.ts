import type { Stop } from '../support/stop';

const openPatient = (part?: string) => async phone => {
  await phone.button(/Maria Keller/).click();
  await phone.text('Recent readings').waitFor();
  if (part) await phone.page.getByRole('radio', { name: part }).click();
  await phone.page.getByRole('progressbar', { name: 'Loading' }).waitFor({ state: 'detached' });
};

const after = (first, next) => async phone => {
  await first(phone);
  await next(phone);
};

const scrollTo = text => phone => phone.text(text).evaluate(node => node.scrollIntoView());

export const stops: Stop[] = [
  { name: 'empty', as: 'freshDoctor', go: phone => phone.text('No linked patients.').waitFor() },
  { name: 'groups', as: 'doctor', go: phone => phone.button('Next unreviewed').waitFor() },
  {
    name: 'filtered-offline',
    as: 'doctor',
    async go(phone) {
      await phone.page.getByRole('checkbox', { name: /Stable/ }).click();
      await phone.flip({ offline: true });
    },
  },
  { name: 'no-match', as: 'doctor', go: phone => phone.field('Search patients').fill('Zed') },
  {
    name: 'wrong-code',
    as: 'freshDoctor',
    async go(phone) {
      await phone.button('Enter code').click();
      await phone.field("Patient's code").fill('WM4K 7HQ2');
      await phone.button('Link patient').click();
      await phone.text('Code invalid or expired').waitFor();
    },
  },
  { name: 'scan', as: 'freshDoctor', go: phone => phone.button('Scan QR').click() },
  { name: 'patient', as: 'doctor', go: openPatient() },
  { name: 'patient-doses', as: 'doctor', go: after(openPatient(), scrollTo("Today's doses")) },
  { name: 'patient-medicines', as: 'doctor', go: after(openPatient(), scrollTo('Medicines')) },
  { name: 'patient-charts', as: 'doctor', go: openPatient('Charts') },
  { name: 'patient-reports', as: 'doctor', go: openPatient('Reports') },
  { name: 'patient-care', as: 'caregiver', go: openPatient('Care') },
  {
    name: 'range-editor',
    as: 'doctor',
    go: after(openPatient('Care'), async phone => {
      await phone.button(/^Blood pressure/).click();
      await phone.field('Diastolic up to').fill('50');
      await phone.button('Save range').click();
    }),
  },
  {
    name: 'leave',
    as: 'doctor',
    go: after(openPatient('Care'), phone => phone.button(/^Leave care team/).click()),
  },
];
