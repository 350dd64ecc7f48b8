// Run at each release: node -r @swc-node/register test/releases/make-database-fixture.ts
import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { dumpAsSql } from '../../dev/server/dump';
import { version } from '../../package.json';
import { fullAccount } from '../support/full-account';
import { startTestServer } from '../support/server';

async function main() {
  const server = await startTestServer();
  try {
    await fullAccount(server, 'release fixture');
    await mkdir(join(__dirname, version), { recursive: true });
    await writeFile(join(__dirname, version, 'database.sql'), await dumpAsSql(server.database.url));
  } finally {
    await server.stop();
  }
}

void main();
