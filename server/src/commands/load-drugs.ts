import { open } from 'node:fs/promises';
import { resolve } from 'node:path';
import { openDatabase } from '../database/database';
import { storeRelease } from '../drugs/drug-releases';
import { readRxNormRelease } from '../drugs/rxnorm-release';

async function loadDrugs(
  path: string | undefined,
  { DATABASE_URL, INIT_CWD = '' }: NodeJS.ProcessEnv,
) {
  if (!path) throw new Error('Name the file: npm run load-drugs -w server -- rrf/RXNCONSO.RRF');
  if (!DATABASE_URL) throw new Error('Set DATABASE_URL to the address that the server uses.');

  // npm runs this in the workspace; INIT_CWD is where the operator typed the path.
  const file = await open(resolve(INIT_CWD, path));
  const products = await readRxNormRelease(file.readLines());
  const database = await openDatabase(DATABASE_URL);
  try {
    await storeRelease(database, products);
  } finally {
    await database.destroy();
  }
  console.log(`Loaded ${products.length} products.`);
}

loadDrugs(process.argv[2], process.env).catch((error: NodeJS.ErrnoException) => {
  console.error(`The drug list was not changed. ${error.message || error.code}`);
  process.exitCode = 1;
});
