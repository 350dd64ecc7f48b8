import { toIso } from '@daykeel/domain';
import { HIDDEN, type AccessRow, type AccessTable } from '../table';

const ofToday: AccessRow = {
  answers: HIDDEN,
  allowed: 'member',
  request: ({ now }) => ({
    query: { type: 'glucose', length: 'day', first: toIso(now).slice(0, 10) },
  }),
};

export const rows: AccessTable = {
  'GET /patients/:id/chart': ofToday,
  'GET /patients/:id/report': ofToday,
  'GET /patients/:id/last-measured': { answers: HIDDEN, allowed: 'member' },
};
