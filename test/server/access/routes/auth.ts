import { forAnyAccount, forEveryone, type AccessTable } from '../table';

export const rows: AccessTable = {
  'POST /auth/code': {
    answers: forEveryone(204),
    request: ({ patient: { email } }) => ({ body: { email } }),
  },
  'POST /auth/verify': {
    answers: forEveryone(410),
    request: ({ patient: { email } }) => ({ body: { email, code: '000000' } }),
  },
  'POST /auth/login': {
    answers: forEveryone(401),
    request: ({ patient: { email } }) => ({ body: { email, password: 'not their password' } }),
  },
  'POST /auth/logout': { answers: forAnyAccount(204) },
};
