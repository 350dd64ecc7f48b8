import { Client } from 'pg';
import { createDatabase } from '../../dev/server/database';
import { localEnvironment } from '../../dev/server/environment';
import { startMailbox } from '../../dev/server/mailbox';
import { startServerProcess, type ServerProcess } from '../../dev/server/server-process';
import { signUp } from '../support/api';

async function runSql(url: string, statements: string[]) {
  const client = new Client(url);
  await client.connect();
  try {
    for (const statement of statements) await client.query(statement);
  } finally {
    await client.end();
  }
}

/** A server that can be killed and started again. `url` is set only while it answers. */
function serverProcess(environment: Record<string, string>) {
  let running: ServerProcess | undefined;
  const server = {
    url: undefined as string | undefined,
    untilHealthy: () => running?.untilHealthy(),
    async start() {
      running = await startServerProcess({ ...environment, LOG_LEVEL: 'silent' });
      server.url = running.url;
    },
    async kill() {
      server.url = undefined;
      await running?.stop('SIGKILL');
    },
  };
  return server;
}

/** Two server processes on one new database, and the things that can go wrong with them. */
export async function startCluster() {
  const database = await createDatabase();
  const mailbox = await startMailbox();
  const servers = [0, 1].map(() => serverProcess(localEnvironment(database.url, mailbox.url)));
  const [live, backup] = [database.name, `${database.name}_backup`];
  const administer = (...statements: string[]) =>
    runSql(Object.assign(new URL(database.url), { pathname: '/postgres' }).href, statements);
  const cut = `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
    WHERE datname = '${live}' AND usename = current_user`;

  async function stop() {
    await Promise.all([...servers.map(server => server.kill()), mailbox.close()]);
    await administer(`DROP DATABASE IF EXISTS ${backup}`);
    await database.drop();
  }
  try {
    await Promise.all(servers.map(server => server.start()));
  } catch (error) {
    await stop();
    throw error;
  }

  return {
    servers,
    stop,
    signUp: () => signUp({ url: servers[0].url!, mailbox }),
    untilHealthy: () => Promise.all(servers.map(server => server.untilHealthy())),
    /** Thousands of patients come from one address here, which no rate limit allows for. */
    forgetRates: () => runSql(database.url, ['DELETE FROM rate_limits']),
    cutConnections: () => administer(cut),
    backUp: () =>
      administer(
        `ALTER DATABASE ${live} ALLOW_CONNECTIONS false`,
        cut,
        `CREATE DATABASE ${backup} TEMPLATE ${live}`,
        `ALTER DATABASE ${live} ALLOW_CONNECTIONS true`,
      ),
    restore: () =>
      administer(
        `DROP DATABASE ${live} WITH (FORCE)`,
        `ALTER DATABASE ${backup} RENAME TO ${live}`,
      ),
  };
}
export type Cluster = Awaited<ReturnType<typeof startCluster>>;
