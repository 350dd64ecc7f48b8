import { createStore } from 'zustand';
import type { HealthAvailability } from '../../../platform/health-sync';
import type { Ports } from '../../../platform/ports';
import type { Account } from '../../../services/session/session';
import { nextTurn } from '../../../services/slices';
import type { SyncStatus } from '../../../services/sync/sync';
import {
  barredTypes,
  changeSettings,
  healthSettings,
  noteGrants,
  readableTypes,
  recordConnection,
} from './health-state';
import { importPages, type Counts } from './import-pages';

export type HealthPorts = Pick<Ports, 'clock' | 'device' | 'health'>;

export interface HealthActivity {
  /** Null until the phone has been asked. */
  availability: HealthAvailability | null;
  syncing: boolean;
  /** Of the running sync, or else of the last one. */
  tally: (Counts & { progress: number }) | null;
  trouble: 'busy' | 'failed' | 'storage' | null;
}

/** Until a new device has all its records, it cannot tell which readings the patient deleted. */
export const hasWholeHistory = ({ hasRecent, download }: SyncStatus): boolean =>
  hasRecent && download === null;

/** Runs one sync at a time, and says how it is going. */
export function createHealthSyncer({ clock, device, health }: HealthPorts, account: Account) {
  const settings = healthSettings(account.store).getState;
  const activity = createStore<HealthActivity>(() => ({
    availability: null,
    syncing: false,
    tally: null,
    trouble: null,
  }));
  let running: Promise<void> | undefined;
  let askedAgain = false;
  // Syncs that follow each other directly are one to the patient, and share their counts.
  let counts = { added: 0, invalid: 0 };
  let current = new AbortController();

  async function isAvailable() {
    const availability = await health.availability().catch(() => 'unsupported' as const);
    activity.setState({ availability });
    return availability === 'available';
  }

  /** False if Health Connect did not answer. */
  async function refreshGrants() {
    const grants = await health.grants().catch(() => null);
    if (grants) noteGrants(account, grants);
    return grants !== null;
  }

  async function importAll(signal: AbortSignal): Promise<HealthActivity['trouble']> {
    if (!(await refreshGrants())) return 'failed';
    const mayRead = device.isForeground() || settings().background;
    if (signal.aborted || !mayRead || readableTypes(settings()).length === 0) return null;

    activity.setState({ syncing: true, tally: { ...counts, progress: 0 }, trouble: null });
    const failures = await importPages(health, account, {
      signal,
      counts,
      onProgress: progress => activity.setState({ tally: { ...counts, progress } }),
    });
    if (signal.aborted) return null;
    // A read is also refused when the app has just left the screen; only the grants tell which.
    if (failures.some(({ failure }) => failure === 'permission')) await refreshGrants();
    const [unexplained] = failures.filter(({ type }) => !barredTypes(settings()).includes(type));
    if (unexplained) return unexplained.failure === 'busy' ? 'busy' : 'failed';
    changeSettings(account, { lastSyncAt: clock.now() });
    return null;
  }

  async function attempt(signal: AbortSignal): Promise<HealthActivity['trouble']> {
    const available = await isAvailable();
    if (!hasWholeHistory(account.sync.status.getState())) return null;
    if (settings().removing) {
      await account.imports.withdraw({ source: 'health_connect' });
      changeSettings(account, { removing: false });
    }
    if (!available || !settings().on) return null;
    await nextTurn();
    const trouble = await importAll(signal);
    await nextTurn();
    recordConnection(account);
    return trouble;
  }

  async function attemptUntilCaughtUp() {
    counts = { added: 0, invalid: 0 };
    do {
      askedAgain = false;
      current = new AbortController();
      const trouble = await attempt(current.signal).catch(() => 'storage' as const);
      activity.setState({ syncing: false, trouble });
    } while (askedAgain);
    running = undefined;
  }

  return {
    activity,
    /** Never rejects. */
    sync(): Promise<void> {
      askedAgain = true;
      return (running ??= attemptUntilCaughtUp());
    },
    /** Ends the running sync: it reads nothing more, and drops what it has not begun to store. */
    interrupt(): void {
      askedAgain = false;
      current.abort();
    },
  };
}
