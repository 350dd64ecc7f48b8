import { forPatients, type AccessTable } from '../table';

export const rows: AccessTable = {
  'POST /readings/scan': {
    answers: forPatients(200),
    request: ({ jpeg }) => ({ body: jpeg, type: 'image/jpeg' }),
  },
};
