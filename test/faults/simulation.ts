import { setTimeout as pause } from 'node:timers/promises';
import type { Cluster } from './cluster';
import { GUARDS, type Guard } from './guards';
import { createHousehold } from './household';
import { count, luck, type Tally } from './luck';

const STEPS_PER_ACT = 20;

export interface Trial {
  seed: number;
  without?: Guard;
}

/**
 * Runs the trials side by side, so that one backup, one killed server and one restore strike them
 * all. A seed fixes the actions and the phones' faults; where a kill lands is up to the machine.
 */
export async function simulate(cluster: Cluster, trials: Trial[], tally: Tally = {}) {
  const fate = luck('cluster', trials[0].seed);
  await cluster.forgetRates();
  const households = await Promise.all(
    trials.map(async ({ seed, without }) =>
      createHousehold(cluster, await cluster.signUp(), seed, tally, without ? GUARDS[without] : {}),
    ),
  );

  async function liveThrough(fault: string, strike: () => Promise<unknown>) {
    const struck = pause(20 + fate.below(10 * trials.length)).then(strike);
    await Promise.all([struck, ...households.map(household => household.live(STEPS_PER_ACT))]);
    count(tally, fault);
  }

  await liveThrough('database connections cut', cluster.cutConnections);
  await cluster.backUp();
  const victim = fate.pick(cluster.servers);
  await liveThrough('servers killed', () => victim.kill().then(victim.start));
  await cluster.restore();
  await cluster.forgetRates();
  count(tally, 'restores from backup');
  await liveThrough('database connections cut', cluster.cutConnections);

  await cluster.untilHealthy();
  await cluster.forgetRates();
  const verdicts = await Promise.all(households.map(household => household.verdict()));
  return trials.map((trial, index) => ({ ...trial, problems: verdicts[index] }));
}
