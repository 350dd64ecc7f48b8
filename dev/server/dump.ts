import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { Client } from 'pg';

/** Runs one of PostgreSQL's own programs, and returns what it printed. */
export async function runPostgresTool(tool: 'pg_dump' | 'pg_restore', ...options: string[]) {
  return (await promisify(execFile)(tool, options, { maxBuffer: 2 ** 28 })).stdout;
}

/** The database as SQL that any client can run, without the commands that only psql knows. */
export async function dumpAsSql(url: string): Promise<string> {
  const dump = await runPostgresTool('pg_dump', '--inserts', '--no-owner', '--no-privileges', url);
  return dump.replace(/^(\\(un)?restrict .*|--.*)?\n/gm, '');
}

export async function loadSql(url: string, sql: string) {
  const client = new Client({ connectionString: url });
  await client.connect();
  await client.query(sql).finally(() => client.end());
}
