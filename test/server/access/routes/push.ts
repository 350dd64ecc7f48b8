import { forAnyAccount, HIDDEN, type AccessTable } from '../table';

export const rows: AccessTable = {
  'GET /push/stream': { answers: forAnyAccount(200) },
  'GET /push/messages': { answers: forAnyAccount(200) },
  'POST /push/messages': {
    answers: HIDDEN,
    allowed: 'patient',
    request: ({ patient }) => ({ body: { userId: patient.id, payload: { kind: 'test' } } }),
  },
  'POST /push/receipts': {
    answers: forAnyAccount(204),
    request: ({ messageId }) => ({ body: { ids: [messageId] } }),
  },
};
