import { isDeepStrictEqual } from 'node:util';
import { DAY, HOUR, MINUTE } from '@daykeel/domain';
import type { Person } from '../support/api';
import { createPhone } from '../support/phone';
import { chooseAction, contentOf, marksOf } from './actions';
import type { Cluster } from './cluster';
import type { Sabotage } from './guards';
import { createHistory } from './history';
import { count, luck, type Tally } from './luck';
import { createNetwork } from './network';

const CLOCK_ERRORS = [0, 0, MINUTE, -MINUTE, HOUR, -HOUR, DAY, -DAY];

/** Stamps may differ where the server kept an equal record, and it may leave out what is null. */
const comparable = (content: object) =>
  JSON.parse(
    JSON.stringify(content, (key, value) =>
      key === 'updatedAt' ? undefined : (value ?? undefined),
    ),
  );

/** One seed: a patient with three devices. */
export async function createHousehold(
  cluster: Cluster,
  person: Person,
  seed: number,
  tally: Tally,
  sabotage: Sabotage,
) {
  const fate = luck(seed);
  const history = createHistory();

  async function addDevice(number: number) {
    const network = createNetwork(cluster, luck(seed, number), tally, sabotage);
    const phone = createPhone({
      serverUrl: cluster.servers[0].url,
      wire: api => void (api.defaults.adapter = network.adapter),
      losesWrite: sabotage.losesWrite,
    });
    await phone.signIn(person);
    // From here on the seed decides when it syncs, not the app's timers.
    phone.state.online = false;
    return { number, network, phone };
  }
  type Device = Awaited<ReturnType<typeof addDevice>>;
  const devices = [await addDevice(0), await addDevice(1), await addDevice(2)];

  async function reviveIfDead({ phone }: Device) {
    if (phone.app.alive) return;
    count(tally, 'apps dead between two writes');
    phone.state.online = false;
    await phone.restart();
  }

  async function sync({ phone }: Device) {
    phone.state.online = true;
    await phone.sync();
    phone.state.online = false;
  }

  async function act(device: Device) {
    const { phone, number } = device;
    const action = chooseAction(phone.account, fate, history.nextMark());
    const look = () => new Map(marksOf(phone.account)).get(action.id) ?? null;
    const seen = look();
    try {
      const written = await action.perform();
      if (written === undefined) return;
      history.confirm(action.id, number, seen, written);
      count(tally, 'actions confirmed');
    } catch (error) {
      if (phone.app.alive) throw error;
      // Never confirmed, so it may be there or not. Once it shows, it counts.
      await reviveIfDead(device);
      if (look() !== seen && look() === action.leaves)
        history.confirm(action.id, number, seen, look());
    }
  }

  async function step() {
    const device = fate.pick(devices);
    const { state } = device.phone;
    if (fate.chance(0.12)) state.writesLeft = fate.below(14);
    if (fate.chance(0.1)) {
      state.clockError = fate.pick(CLOCK_ERRORS);
      count(tally, 'clocks set');
    }
    if (fate.chance(0.2)) await device.network.deliverLate(1);
    await fate.pick<() => Promise<unknown>>([
      ...Array(6).fill(() => act(device)),
      ...Array(2).fill(() => sync(device)),
      () => Promise.all([sync(device), new Promise(setImmediate).then(() => act(device))]),
      () => Promise.all(devices.map(sync)),
    ])();
    for (const each of devices) await reviveIfDead(each);
  }

  return {
    async live(steps: number) {
      for (const { network } of devices) network.calm = false;
      for (let done = 0; done < steps; done++) await step();
    },

    /** Ends the faults, lets everyone sync, and says what is wrong. */
    async verdict(): Promise<string[]> {
      for (const { network, phone } of devices) {
        network.calm = true;
        phone.state.writesLeft = Infinity;
        await network.deliverLate(Infinity);
      }
      for (const device of [...devices, ...devices]) await sync(device);
      const witness = (await addDevice(devices.length)).phone.account;
      const onServer = comparable(contentOf(witness));

      const problems = history.problemsWith(marksOf(witness));
      for (const { phone, number } of devices) {
        await phone.restart();
        const { unsent, rejected } = phone.status();
        if (unsent + rejected > 0)
          problems.push(`device ${number} has ${unsent} unsent and ${rejected} rejected`);
        if (!isDeepStrictEqual(comparable(contentOf(phone.account)), onServer)) {
          problems.push(`device ${number} disagrees with the server`);
        }
      }
      return problems;
    },
  };
}
