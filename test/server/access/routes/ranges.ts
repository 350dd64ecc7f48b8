import { HIDDEN, type AccessRow, type AccessTable } from '../table';

const ofGlucose: AccessRow = {
  answers: HIDDEN,
  allowed: 'member',
  request: () => ({ params: { type: 'glucose' }, body: { low: 20, high: 600 } }),
};

export const rows: AccessTable = {
  'PUT /patients/:id/ranges/:type': ofGlucose,
  'DELETE /patients/:id/ranges/:type': ofGlucose,
};
