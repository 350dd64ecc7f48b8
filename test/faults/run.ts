import { parseArgs } from 'node:util';
import { chunksOf } from '../../src/services/collections';
import { startCluster } from './cluster';
import { GUARDS, type Guard } from './guards';
import { simulate } from './simulation';

const SEEDS_AT_ONCE = 100;

async function main() {
  const { values } = parseArgs({
    options: {
      seeds: { type: 'string', default: '1000' },
      from: { type: 'string', default: '1' },
      without: { type: 'string' },
    },
  });
  const without = values.without as Guard | undefined;
  const [seeds, from] = [Number(values.seeds), Number(values.from)];
  if (!(seeds >= 1 && from >= 0)) throw new Error('--seeds and --from take numbers');
  if (without && !(without in GUARDS))
    throw new Error(`--without takes ${Object.keys(GUARDS).join(', ')}`);
  const trials = Array.from({ length: seeds }, (_, index) => ({ seed: from + index, without }));

  const tally = {};
  let failed = 0;
  const cluster = await startCluster();
  process.once('SIGINT', () => void cluster.stop().finally(() => process.exit(1)));
  try {
    for (const group of chunksOf(trials, SEEDS_AT_ONCE)) {
      for (const { seed, problems } of await simulate(cluster, group, tally)) {
        if (problems.length > 0) failed++;
        for (const problem of problems) console.log(`Seed ${seed}: ${problem}`);
      }
      console.log(`Up to seed ${group.at(-1)!.seed}: ${failed} failed`);
    }
  } finally {
    await cluster.stop();
  }
  console.table(tally);
  process.exit(failed > 0 ? 1 : 0);
}

void main();
