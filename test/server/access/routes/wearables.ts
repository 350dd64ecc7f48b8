import { forEveryone, forPatients, type AccessTable } from '../table';

const params = { provider: 'garmin' };

export const rows: AccessTable = {
  'GET /connections/wearable': { answers: forPatients(200) },
  'POST /connections/wearable': { answers: forPatients(404), request: () => ({ body: params }) },
  'PUT /connections/wearable/:provider': {
    answers: forPatients(404),
    request: () => ({ params, body: { types: ['steps'] } }),
  },
  'DELETE /connections/wearable/:provider': {
    answers: forPatients(204),
    request: () => ({ params, query: { readings: 'remove' } }),
  },
  'POST /connections/wearable/webhook': {
    answers: forEveryone(404),
    request: ({ patient }) => ({ body: { data: { user_id: patient.id } } }),
  },
};
