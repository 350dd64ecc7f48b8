import type { User } from '@daykeel/domain';
import { createContext, useContext } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../services-context';
import type { Account, SessionState } from './session';

type SignedIn = Extract<SessionState, { status: 'signedIn' }>;

/** Set around the signed-in screens, so that they never see the session end beneath them. */
export const SignedInContext = createContext<SignedIn | null>(null);

export const useSessionState = (): SessionState => useStore(useServices().session.state);

export function useSignedIn(): SignedIn {
  const signedIn = useContext(SignedInContext);
  if (!signedIn) throw new Error('This screen needs a signed-in person');
  return signedIn;
}

export const useUser = (): User => useSignedIn().user;
export const useAccount = (): Account => useSignedIn().account;
