import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { setTimeout as pause } from 'node:timers/promises';
import { Client } from 'pg';
import { createDatabase } from '../../dev/server/database';
import { localEnvironment } from '../../dev/server/environment';
import { freePort } from '../../dev/server/free-port';
import { startMailbox } from '../../dev/server/mailbox';
import { signUp } from '../support/api';

const SERVER_MAIN = join(__dirname, '../../server/src/main.ts');

async function runSql(url: string, statements: string[]) {
  const client = new Client(url);
  await client.connect();
  try {
    for (const statement of statements) await client.query(statement);
  } finally {
    await client.end();
  }
}

/** The production entry point in a process of its own. `url` is set only while it answers. */
function serverProcess(environment: Record<string, string>) {
  let child: ChildProcess | undefined;
  const isRunning = () => child?.exitCode === null && child.signalCode === null;
  const server = {
    url: undefined as string | undefined,
    async untilHealthy(url = server.url) {
      while (!(await fetch(`${url}/health`).catch(() => undefined))?.ok) {
        await pause(100);
        if (!isRunning()) throw new Error('A server process ended by itself');
      }
    },
    async start() {
      const port = await freePort();
      child = spawn(process.execPath, ['-r', '@swc-node/register', SERVER_MAIN], {
        env: { PATH: process.env.PATH, ...environment, PORT: String(port), LOG_LEVEL: 'silent' },
        stdio: ['ignore', 'ignore', 'inherit'],
      });
      await server.untilHealthy(`http://127.0.0.1:${port}`);
      server.url = `http://127.0.0.1:${port}`;
    },
    async kill() {
      server.url = undefined;
      if (!child || !isRunning()) return;
      child.kill('SIGKILL');
      await once(child, 'exit');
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
