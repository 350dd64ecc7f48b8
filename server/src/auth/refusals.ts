import { accountProblems } from '@daykeel/domain';
import { Refusal } from '../common/refusal';

export const signedOut = () => new Refusal(401, 'unauthorized', 'Sign in to continue');

export const accountDeleted = () => new Refusal(401, 'account_deleted', 'This account was deleted');

export const wrongLogin = () => new Refusal(401, 'invalid_credentials', accountProblems.wrongLogin);

export const wrongCode = () =>
  new Refusal(410, 'code_invalid', accountProblems.wrongCode, { code: accountProblems.wrongCode });

export const profileRequired = () =>
  new Refusal(422, 'profile_required', 'A new account needs a role, name and language');
