import { toIso } from '@daykeel/domain';
import { forPatients, HIDDEN, type AccessRow, type AccessTable } from '../table';

const ofOwnImport: AccessRow = {
  answers: forPatients(404),
  allowed: 'patient',
  request: ({ importId }) => ({ params: { id: importId } }),
};

export const rows: AccessTable = {
  'POST /imports': {
    answers: forPatients(200),
    request: () => ({
      query: { timeZone: 'UTC' },
      body: 'Date,Pulse\n2020-01-01,64',
      type: 'text/csv',
    }),
  },
  'GET /imports': { answers: forPatients(200) },
  'GET /imports/:id': ofOwnImport,
  'DELETE /imports/:id': ofOwnImport,
  'GET /exports/readings.csv': { answers: forPatients(200) },
  'GET /exports/doses.csv': { answers: forPatients(200) },
  'GET /exports/record.json': { answers: forPatients(200) },
  'GET /patients/:id/report.pdf': {
    answers: HIDDEN,
    allowed: 'member',
    request: ({ now }) => ({ query: { length: 'week', first: toIso(now).slice(0, 10) } }),
  },
};
