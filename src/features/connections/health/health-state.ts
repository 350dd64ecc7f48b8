import {
  connectionId,
  HEALTH_TYPES,
  HOUR,
  toIso,
  type DataConnection,
  type HealthType,
  type Instant,
} from '@daykeel/domain';
import type { Bookmarks, HealthGrants } from '../../../platform/health-sync';
import type { Account } from '../../../services/session/session';
import { storedValue } from '../../../services/stored-value';

/** Permissions belong to one phone, so this is never taken from another device. */
export interface HealthSettings {
  on: boolean;
  types: HealthType[];
  /** The types that Health Connect allowed when it was last asked. */
  granted: HealthType[];
  background: boolean;
  bookmarks: Bookmarks;
  lastSyncAt: Instant | null;
  /** The patient asked to remove what was imported, and that has not finished yet. */
  removing: boolean;
}

export const healthSettings = storedValue<HealthSettings>('health-connect', {
  on: false,
  types: [...HEALTH_TYPES],
  granted: [],
  background: false,
  bookmarks: {},
  lastSyncAt: null,
  removing: false,
});

export function changeSettings({ store }: Account, change: Partial<HealthSettings>): void {
  const settings = healthSettings(store);
  settings.set({ ...settings.getState(), ...change });
}

export function noteGrants(account: Account, { types, background }: HealthGrants): void {
  const known = healthSettings(account.store).getState();
  if (known.granted.join() === types.join() && known.background === background) return;
  changeSettings(account, { granted: types, background });
}

type Access = Pick<HealthSettings, 'on' | 'types' | 'granted'>;

export const readableTypes = ({ on, types, granted }: Access): HealthType[] =>
  on ? types.filter(type => granted.includes(type)) : [];

/** The types that are switched on, but whose permission has been removed. */
export const barredTypes = ({ on, types, granted }: Access): HealthType[] =>
  on ? types.filter(type => !granted.includes(type)) : [];

function statusOf(settings: HealthSettings): DataConnection['status'] {
  if (!settings.on) return 'disconnected';
  return barredTypes(settings).length > 0 ? 'error' : 'connected';
}

/** Brings the account's record of the connection up to date; its sync time, to within an hour. */
export function recordConnection({ records, store, userId }: Account): void {
  const settings = healthSettings(store).getState();
  const { types, lastSyncAt } = settings;
  const provider = 'health_connect';
  const [id, status] = [connectionId(userId, provider), statusOf(settings)];
  const known = records.list('connection').find(record => record.id === id);
  const behind = (lastSyncAt ?? 0) - (known?.lastSyncAt ? Date.parse(known.lastSyncAt) : 0);
  if (known?.status === status && known.types.join() === types.join() && behind < HOUR) return;
  const record = { id, provider, types, status, lastSyncAt: lastSyncAt ? toIso(lastSyncAt) : null };
  records.apply([{ entity: 'connection', record }]);
}
