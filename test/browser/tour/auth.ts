import { press } from '../support/press';
import type { Stop } from '../support/stop';

export const stops: Stop[] = [
  { name: 'welcome', as: 'visitor', go: phone => phone.button('Create account').waitFor() },
  { name: 'role', as: 'visitor', go: press('Create account') },
  {
    name: 'create-with-errors',
    as: 'visitor',
    go: press('Create account', /^Patient/, 'Continue'),
  },
  { name: 'sign-in', as: 'visitor', go: press('Sign in') },
  { name: 'new-password', as: 'visitor', go: press('Sign in', 'Forgot password?') },
  {
    name: 'code',
    as: 'visitor',
    async go(phone) {
      await phone.button('Sign in').click();
      await phone.field('Email').fill('maria.keller@example.com');
      await phone.button('Email me a code').click();
      await phone.field('Code').fill('4821');
    },
  },
  {
    name: 'existing-account',
    as: 'visitor',
    async go(phone, { server }) {
      const { email } = await server.signUp({ email: 'maria.lopez@example.com' });
      await press('Create account', /^Patient/)(phone);
      await phone.field('Your name').fill('Maria');
      await phone.field('Email').fill(email);
      await phone.button('Continue').click();
      await phone.field('Code').waitFor();
      await phone.field('Code').fill(server.mailbox.codeFor(email));
      await phone.button('Use another address').waitFor();
    },
  },
];
