import { forEveryone, type AccessTable } from '../table';

export const rows: AccessTable = {
  'GET /health': { answers: forEveryone(200) },
  'GET /openapi.json': { answers: forEveryone(200) },
};
