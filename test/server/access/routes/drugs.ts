import { forAnyAccount, type AccessTable } from '../table';

export const rows: AccessTable = {
  'GET /drugs': { answers: forAnyAccount(200), request: () => ({ query: { q: 'quill' } }) },
};
