import type { Stop } from '../support/stop';

const open =
  (...buttons: string[]) =>
  async phone => {
    await phone.openTab('Assistant');
    for (const name of buttons) await phone.button(name).click();
  };

const write = (text: string, send: boolean) => async phone => {
  await phone.openTab('Assistant');
  await phone.field('Your question').fill(text);
  if (send) await phone.button('Send').click();
};

export const stops: Stop[] = [
  { name: 'start', as: 'freshPatient', go: open() },
  { name: 'figures', as: 'patient', go: open('How were my pressure and glucose this week?') },
  { name: 'visit', as: 'patient', go: open('What should I bring up at my next visit?') },
  { name: 'starters', as: 'patient', go: open('When is my next dose?', 'Suggested questions') },
  { name: 'sharing', as: 'patient', go: open('What the assistant sees') },
  {
    name: 'urgent-draft',
    as: 'freshPatient',
    go: write('My chest hurts and I am sweating', false),
  },
  { name: 'emergency', as: 'freshPatient', go: write('My chest hurts', true) },
  { name: 'crisis', as: 'freshPatient', go: write('I want to die', true) },
];
