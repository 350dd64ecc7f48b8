import { forAnyAccount, HIDDEN, type AccessTable } from '../table';

export const rows: AccessTable = {
  'GET /account': { answers: forAnyAccount(200) },
  'PATCH /account': {
    answers: forAnyAccount(200),
    request: ({ patient }) => ({ body: { id: patient.id, displayName: 'Changed' } }),
  },
  'DELETE /account': { answers: forAnyAccount(204), erasesCaller: true },
  'PUT /account/password': {
    answers: forAnyAccount(204),
    request: () => ({ body: { password: 'a new long password' } }),
  },
  'GET /account/sessions': { answers: forAnyAccount(200) },
  'DELETE /account/sessions/:id': {
    answers: HIDDEN,
    allowed: 'patient',
    request: ({ sessionId }) => ({ params: { id: sessionId } }),
  },
};
