import { forMembers, HIDDEN, type AccessTable } from '../table';

export const rows: AccessTable = {
  'GET /roster': {
    answers: forMembers(200),
    request: ({ patient }) => ({ query: { patientIds: patient.id } }),
  },
  'GET /patients/:id/overview': { answers: HIDDEN, allowed: 'member' },
  'PUT /patients/:id/review': {
    answers: HIDDEN,
    allowed: 'member',
    request: () => ({ body: { concerns: [] } }),
  },
  'DELETE /patients/:id/review': { answers: HIDDEN, allowed: 'member' },
};
