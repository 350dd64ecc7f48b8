import { randomBytes } from 'node:crypto';
import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { parseEnv } from 'node:util';
import { Client, DatabaseError, escapeIdentifier } from 'pg';

const DEFAULT_URL = 'postgres://postgres:postgres@127.0.0.1:5432';
const ENV_FILE = join(__dirname, '../../.env');
const SET_URL = 'set DATABASE_URL (or put it in .env) as postgres://user:password@host:port';

const NO_PRIVILEGE = '42501';

/** Something that the developer has to put right. Its message says how, and needs no stack. */
export class SetupProblem extends Error {
  override stack = this.message;
}

export interface DevDatabase {
  name: string;
  url: string;
  drop(): Promise<void>;
}

/** Takes only the host and login from DATABASE_URL, so the database that it names is never used. */
function urlOf(database: string): URL {
  const file: NodeJS.Dict<string> = existsSync(ENV_FILE)
    ? { ...parseEnv(readFileSync(ENV_FILE, 'utf8')) }
    : {};
  const address = process.env.DATABASE_URL || file.DATABASE_URL || DEFAULT_URL;
  if (!URL.canParse(address)) throw new SetupProblem(`The address is unreadable: ${SET_URL}.`);
  return Object.assign(new URL(address), { pathname: `/${database}` });
}

async function asAdministrator(work: (client: Client) => Promise<unknown>) {
  const { href, host, username } = urlOf('postgres');
  const client = new Client({ connectionString: href, connectionTimeoutMillis: 10_000 });
  try {
    await client.connect().catch((error: Error) => {
      const answered = error instanceof DatabaseError || error.message.startsWith('SASL');
      throw new SetupProblem(
        answered
          ? `PostgreSQL at ${host} refused the login (${error.message}). To use another, ${SET_URL}.`
          : `No PostgreSQL server answers at ${host}. Start one, or ${SET_URL}.`,
      );
    });
    await work(client);
  } catch (error) {
    if (!(error instanceof DatabaseError && error.code === NO_PRIVILEGE)) throw error;
    throw new SetupProblem(
      `The PostgreSQL user "${username}" may not create databases. ` +
        `Have an administrator run: ALTER ROLE "${username}" CREATEDB;`,
    );
  } finally {
    await client.end();
  }
}

/** Creates the database unless it is there. Without a name, it is a new one each time. */
export async function createDatabase(
  name = `daykeel_test_${randomBytes(6).toString('hex')}`,
): Promise<DevDatabase> {
  const quoted = escapeIdentifier(name);
  await asAdministrator(async client => {
    const found = await client.query('SELECT FROM pg_database WHERE datname = $1', [name]);
    if (found.rowCount) return;
    await client.query(`CREATE DATABASE ${quoted} TEMPLATE template0 ENCODING 'UTF8'`);
  });
  return {
    name,
    url: urlOf(name).href,
    drop: () =>
      asAdministrator(client => client.query(`DROP DATABASE IF EXISTS ${quoted} WITH (FORCE)`)),
  };
}
