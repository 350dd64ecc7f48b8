import { after, before } from 'node:test';
import { DataSource } from 'typeorm';
import { startLocalServer, type LocalServerOptions } from '../../dev/server/start-server';
import { apiClient, signUp, type PersonOptions } from './api';

/** The real server on a database of its own. */
export async function startTestServer(options?: LocalServerOptions) {
  const server = await startLocalServer(options);
  return {
    ...server,
    nobody: apiClient(server.url),
    signUp: (person?: PersonOptions) => signUp(server, person),
    sql: (query: string, values?: unknown[]) => server.app.get(DataSource).query(query, values),
  };
}
export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/** One server for the tests of a file or suite. The object is filled before the first of them. */
export function useTestServer(options?: LocalServerOptions): TestServer {
  const server = {} as TestServer;
  before(async () => void Object.assign(server, await startTestServer(options)));
  after(() => server.stop?.());
  return server;
}
