import { resolve } from 'node:path';
import { toIso } from '@daykeel/domain';
import { createServer } from '../create-server';
import { productionPorts } from '../ports';
import { readRevocations } from '../restore/read-revocations';
import { repeatRevocations } from '../restore/repeat-revocations';
import { readSettings } from '../settings';

async function afterRestore(paths: string[], environment: NodeJS.ProcessEnv) {
  if (paths.length === 0) {
    throw new Error('Name the logs: npm run after-restore -w server -- server.log');
  }
  const settings = readSettings({ ...environment, LOG_LEVEL: 'warn' });
  // npm runs this in the workspace; INIT_CWD is where the operator typed the paths.
  const logs = await Promise.all(
    paths.map(path => readRevocations(resolve(environment.INIT_CWD ?? '', path))),
  );
  logs.forEach(({ from, to }, i) => console.log(`${paths[i]}: ${toIso(from)} to ${toIso(to)}`));

  const revocations = logs.flatMap(log => log.revocations);
  const app = await createServer({ settings, ports: productionPorts(settings) });
  try {
    const count = await repeatRevocations(await app.init(), revocations);
    console.log(`Ended again: ${count} of the ${revocations.length} in the logs.`);
  } finally {
    await app.close();
  }
}

afterRestore(process.argv.slice(2), process.env).then(
  () => process.exit(0),
  (error: NodeJS.ErrnoException) => {
    console.error(`The restore is not finished. ${error.message || error.code}`);
    process.exit(1);
  },
);
