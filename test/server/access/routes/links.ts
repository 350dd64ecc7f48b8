import { forAnyAccount, forMembers, forPatients, HIDDEN, type AccessTable } from '../table';

export const rows: AccessTable = {
  'GET /links': { answers: forAnyAccount(200) },
  'GET /links/code': { answers: forPatients(200) },
  'POST /links/code': { answers: forPatients(201) },
  'POST /links/redeem': { answers: forMembers(404), request: () => ({ body: { code: '%' } }) },
  'GET /links/:id': {
    answers: forPatients(404),
    allowed: 'patient',
    request: ({ linkId }) => ({ params: { id: linkId } }),
  },
  'PUT /links/:id/dose-alerts': {
    answers: { ...HIDDEN, unlinkedMember: 403 },
    allowed: 'member',
    request: ({ linkId }) => ({ params: { id: linkId }, body: { on: true } }),
  },
  'DELETE /links/:id': {
    answers: HIDDEN,
    allowed: 'member',
    request: ({ linkId }) => ({ params: { id: linkId } }),
  },
};
