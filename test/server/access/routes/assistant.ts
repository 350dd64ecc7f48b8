import { forPatients, type AccessTable } from '../table';

export const rows: AccessTable = {
  'POST /assistant': {
    answers: forPatients(200),
    request: () => ({
      body: { language: 'en', messages: [{ role: 'user', text: 'I have chest pain' }] },
    }),
  },
};
