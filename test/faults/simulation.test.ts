import assert from 'node:assert/strict';
import { before, test } from 'node:test';
import { startCluster } from './cluster';
import { GUARDS, type Guard } from './guards';
import { simulate } from './simulation';

const SEEDS = [1, 2, 3, 4, 5, 6, 7, 8];
const guards = Object.keys(GUARDS) as Guard[];
let outcomes: Awaited<ReturnType<typeof simulate>>;

const failuresWithout = (guard?: Guard) =>
  outcomes.filter(({ without, problems }) => without === guard && problems.length > 0);

before(async () => {
  const trials = [undefined, ...guards].flatMap(without => SEEDS.map(seed => ({ seed, without })));
  const cluster = await startCluster();
  outcomes = await simulate(cluster, trials).finally(cluster.stop);
});

test('after every kind of fault all devices agree, and no confirmed action is lost or doubled', () => {
  assert.deepEqual(failuresWithout(undefined), []);
});

for (const guard of guards) {
  test(`the simulation fails without the guard "${guard}"`, () => {
    assert.notDeepEqual(failuresWithout(guard), []);
  });
}
