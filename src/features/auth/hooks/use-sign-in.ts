import type { PasswordSignIn, SignInGrant, SignUpProfile } from '@daykeel/domain';
import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';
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

export function useMailCode(onSent: (errand: CodeErrand) => void) {
  const { api } = useServices();
  const { language } = useWording().choices;
  return useMutation({
    mutationFn: ({ email }: CodeErrand) => api.post('/auth/code', { email, language }),
    onSuccess: (_, errand) => onSent(errand),
  });
}

/** Mails a code, then opens the screen that takes it. */
export function useSendCode() {
  const stack = useStack();
  return useMailCode(errand => stack.navigate('EnterCode', errand));
}

/**
 * A right code for an address that has no account leads on to signing up. Signing up with one that
 * has an account stops short of the session, so that the person can be told.
 */
export function useCodeSignIn() {
  const stack = useStack();
  const { api, session, ports } = useServices();
  // A code works once, so trying again after a later step has failed must not send it again.
  const granted = useRef(new Map<string, SignInGrant>());

  async function grantFor(proof: CodeErrand & { code: string }) {
    const request = { ...proof, deviceName: ports.device.name };
    const grant =
      granted.current.get(proof.code) ??
      (await api.post<SignInGrant>('/auth/verify', request)).data;
    granted.current.set(proof.code, grant);
    return grant;
  }

  return useMutation({
    async mutationFn({ newPassword, ...proof }: CodeErrand & { code: string }) {
      const grant = await grantFor(proof);
      const headers = { Authorization: `Bearer ${grant.token}` };
      if (proof.profile && grant.profileIgnored) {
        const decline = () =>
          void api.post('/auth/logout', undefined, { headers }).catch(() => undefined);
        return { existing: { ...grant.user, decline } };
      }
      if (newPassword) {
        // It is the current one too, if only the reply to an earlier try was lost.
        const change = { password: newPassword, currentPassword: newPassword };
        await api.put('/account/password', change, { headers });
        grant.user.hasPassword = true;
      }
      await session.signIn(grant);
      return {};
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
