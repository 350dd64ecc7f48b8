import { press } from '../support/press';
import type { Stop } from '../support/stop';

export const stops: Stop[] = [
  { name: 'patient', as: 'newPatient', go: press('Settings') },
  { name: 'member', as: 'doctor', go: phone => phone.openTab('Settings') },
  { name: 'name', as: 'freshPatient', go: press('Settings', 'Change name') },
  { name: 'language', as: 'freshPatient', go: press('Settings', /^Language/) },
  { name: 'password', as: 'newPatient', go: press('Settings', 'Change password') },
  {
    name: 'password-forgotten',
    as: 'newPatient',
    async go(phone) {
      await press('Settings', 'Change password', 'Forgot password?')(phone);
      await phone.field('Code').waitFor();
    },
  },
  {
    name: 'devices',
    as: 'freshPatient',
    async go(phone, { server }) {
      await server.signUp({
        email: await phone.page.evaluate(
          () => daykeel.services.session.state.getState().user.email,
        ),
      });
      await press('Settings', 'Signed-in devices')(phone);
      await phone.text('This device').waitFor();
    },
  },
  { name: 'your-data', as: 'freshPatient', go: press('Settings', 'Your data') },
  { name: 'about', as: 'freshPatient', go: press('Settings', 'About') },
  { name: 'sign-out', as: 'freshPatient', go: press('Settings', 'Sign out') },
  { name: 'delete', as: 'freshPatient', go: press('Settings', 'Delete account') },
  {
    name: 'locked',
    as: 'freshPatient',
    async go(phone) {
      await phone.flip({ keychainLocked: true });
      await phone.restart();
      await phone.text('Your records are locked').waitFor();
    },
  },
];
