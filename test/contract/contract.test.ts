import { describe } from 'node:test';
import { useTestServer } from '../support/server';
import { historyContract } from './history';
import { importsContract } from './imports';
import { syncContract } from './sync';

const contracts = [syncContract, importsContract, historyContract];

describe('the real server', () => {
  const server = useTestServer();
  for (const contract of contracts) contract(server);
});
