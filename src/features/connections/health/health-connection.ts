import { HEALTH_TYPES, type HealthType } from '@daykeel/domain';
import type { Account } from '../../../services/session/session';
import { nextTurn } from '../../../services/slices';
import {
  barredTypes,
  changeSettings,
  healthSettings,
  noteGrants,
  recordConnection,
  type HealthSettings,
} from './health-state';
import { createHealthSyncer, type HealthPorts } from './health-syncer';

function createHealthConnection(ports: HealthPorts, account: Account) {
  const { health } = ports;
  const settings = healthSettings(account.store);
  const syncer = createHealthSyncer(ports, account);

  function change(next: Partial<HealthSettings>) {
    changeSettings(account, next);
    recordConnection(account);
    void syncer.sync();
  }

  /** Resolves to the types that were refused, or could not be asked for. */
  async function ask(types: readonly HealthType[]) {
    const grants = await health.requestPermissions(types).catch(() => null);
    // Coming back from the question, noting the answer and acting on it each redraw the screen.
    await nextTurn();
    if (grants) noteGrants(account, grants);
    await nextTurn();
    return types.filter(type => !grants?.types.includes(type));
  }

  return {
    ...syncer,
    settings,

    /** Connects the chosen types that the patient allows, and resolves to the others. */
    async connect(): Promise<HealthType[]> {
      const chosen = settings.getState().types;
      const refused = await ask(chosen);
      const types = chosen.filter(type => !refused.includes(type));
      if (types.length > 0) change({ on: true, types });
      return refused;
    },

    /** Resolves to the type if it was refused, and so stays off. */
    async switchType(type: HealthType, wanted: boolean): Promise<HealthType[]> {
      const { on, granted } = settings.getState();
      const refused = on && wanted && !granted.includes(type) ? await ask([type]) : [];
      if (refused.length > 0) return refused;
      const before = settings.getState().types;
      const types = HEALTH_TYPES.filter(each => (each === type ? wanted : before.includes(each)));
      if (on) change({ types });
      else changeSettings(account, { types });
      return [];
    },

    /** Asks again. Android stops showing the question after two refusals; its settings remain. */
    async fixPermissions(): Promise<void> {
      const refused = await ask(barredTypes(settings.getState()));
      if (refused.length > 0) health.openSettings();
      void syncer.sync();
    },

    disconnect(readings: 'keep' | 'remove'): void {
      syncer.interrupt();
      const removing = readings === 'remove' || settings.getState().removing;
      change({ on: false, granted: [], bookmarks: {}, lastSyncAt: null, removing });
      // Reads have stopped whether or not Health Connect hears of it.
      health.revoke().catch(() => undefined);
    },
  };
}
export type HealthConnection = ReturnType<typeof createHealthConnection>;

const connections = new WeakMap<Account, HealthConnection>();

/** The account's one connection to this phone's Health Connect. */
export function healthConnectionOf(ports: HealthPorts, account: Account): HealthConnection {
  const connection = connections.get(account) ?? createHealthConnection(ports, account);
  connections.set(account, connection);
  return connection;
}
