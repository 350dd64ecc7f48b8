import { DAY, toIso } from '@daykeel/domain';
import { HIDDEN, type AccessTable } from '../table';

export const rows: AccessTable = {
  'GET /patients/:id/readings': { answers: HIDDEN, allowed: 'member' },
  'GET /patients/:id/occurrences': {
    answers: HIDDEN,
    allowed: 'member',
    request: ({ now }) => ({ query: { from: toIso(now), to: toIso(now + DAY) } }),
  },
};
