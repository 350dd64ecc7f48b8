import { randomInt } from 'node:crypto';
import {
  codeRequestSchema,
  codeSignInSchema,
  DEFAULT_UNITS,
  MINUTE,
  newId,
  passwordSignInSchema,
  profileChangeSchema,
  SIGN_IN_CODE_MINUTES,
  SIGN_IN_CODE_TRIES,
  toIso,
  type User,
} from '@daykeel/domain';
import { profileRequired, wrongCode, wrongLogin } from '../../server/src/auth/refusals';
import type { Routes, State } from './state';

export function signInRoutes({ clock, accounts, signInCodes, tokens }: State): Routes {
  function grant(user: User) {
    const token = newId();
    tokens.set(token, user);
    return { token, user };
  }

  function checkCode(email: string, code: string) {
    const sent = signInCodes.get(email);
    const isLive = sent && sent.expiresAt > clock.now() && sent.wrongTries < SIGN_IN_CODE_TRIES;
    if (isLive && sent.code === code) return;
    if (sent) sent.wrongTries += 1;
    throw wrongCode();
  }

  return {
    'POST /auth/code'({ body }) {
      signInCodes.set(codeRequestSchema.parse(body).email, {
        code: String(randomInt(100_000, 1_000_000)),
        expiresAt: clock.now() + SIGN_IN_CODE_MINUTES * MINUTE,
        wrongTries: 0,
      });
    },

    'POST /auth/verify'({ body }) {
      const { email, code, profile } = codeSignInSchema.parse(body);
      checkCode(email, code);
      if (!accounts.has(email)) {
        if (!profile) throw profileRequired();
        const { password, ...choices } = profile;
        const facts = {
          id: newId(),
          email,
          hasPassword: !!password,
          createdAt: toIso(clock.now()),
        };
        accounts.set(email, { user: { ...facts, ...DEFAULT_UNITS, ...choices }, password });
      }
      signInCodes.delete(email);
      return grant(accounts.get(email)!.user);
    },

    'POST /auth/login'({ body }) {
      const { email, password } = passwordSignInSchema.parse(body);
      const account = accounts.get(email);
      if (account?.password !== password) throw wrongLogin();
      return grant(account.user);
    },
  };
}

export const accountRoutes = (state: State): Routes => ({
  'POST /auth/logout': ({ token }) => void state.tokens.delete(token),
  'GET /account': ({ user }) => user,
  'PATCH /account': ({ user, body }) => Object.assign(user, profileChangeSchema.parse(body)),

  'DELETE /account'({ user }) {
    const { id } = user;
    state.accounts.delete(user.email);
    state.logs.delete(id);
    state.linkCodes.delete(user);
    state.links = state.links.filter(link => link.patientId !== id && link.memberId !== id);
    state.notes = state.notes.filter(note => note.patientId !== id && note.authorId !== id);
    for (const [token, holder] of state.tokens) {
      if (holder === user) state.tokens.set(token, 'deleted');
    }
  },
});
