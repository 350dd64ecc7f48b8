import type { PasswordSignIn, SignInGrant, SignUpProfile } from '@daykeel/domain';
import { useMutation } from '@tanstack/react-query';
import { useWording } from '../../../i18n/WordingProvider';
import { useStack } from '../../../navigation/screen-types';
import { hasCode } from '../../../services/http/has-code';
import { useServices } from '../../../services/services-context';

/** What a mailed code is for: signing in, signing up with `profile`, or setting `newPassword`. */
export interface CodeErrand {
  email: string;
  profile?: SignUpProfile;
  newPassword?: string;
}

/** Mails a code, then opens the screen that takes it. */
export function useSendCode() {
  const { api } = useServices();
  const { language } = useWording().choices;
  const stack = useStack();
  return useMutation({
    mutationFn: ({ email }: CodeErrand) => api.post('/auth/code', { email, language }),
    onSuccess: (_, errand) => stack.navigate('EnterCode', errand),
  });
}

/** A right code for an address that has no account leads on to signing up. */
export function useCodeSignIn() {
  const stack = useStack();
  const { api, session, ports } = useServices();
  return useMutation({
    async mutationFn({ newPassword, ...proof }: CodeErrand & { code: string }) {
      const { data: grant } = await api.post<SignInGrant>('/auth/verify', {
        ...proof,
        deviceName: ports.device.name,
      });
      if (newPassword) {
        const headers = { Authorization: `Bearer ${grant.token}` };
        await api.put('/account/password', { password: newPassword }, { headers });
        grant.user.hasPassword = true;
      }
      await session.signIn(grant);
    },
    onError(error, { email, code }) {
      if (hasCode(error, 'profile_required'))
        stack.navigate('ChooseRole', { proven: { email, code } });
    },
  });
}

export function usePasswordSignIn() {
  const { api, session, ports } = useServices();
  return useMutation({
    async mutationFn(login: PasswordSignIn) {
      const { data } = await api.post<SignInGrant>('/auth/login', {
        ...login,
        deviceName: ports.device.name,
      });
      await session.signIn(data);
    },
  });
}
