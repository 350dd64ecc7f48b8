import { createStore, type StoreApi } from 'zustand';
import type { ReminderReadiness, Reminders } from '../../../platform/reminders';

export interface ReminderHealth {
  /** Null until the system has been asked. */
  readiness: ReminderReadiness | null;
  /** The latest try at setting reminders failed. */
  failed: boolean;
}

export type ReminderProblem = 'notifications' | 'failed' | 'zone' | 'exactAlarms' | 'battery';

const stores = new WeakMap<Reminders, StoreApi<ReminderHealth>>();

/** What the latest run of the reconciler found on this phone. */
export function reminderHealth(reminders: Reminders): StoreApi<ReminderHealth> {
  const store =
    stores.get(reminders) ??
    createStore<ReminderHealth>(() => ({ readiness: null, failed: false }));
  stores.set(reminders, store);
  return store;
}

export async function refreshReadiness(reminders: Reminders): Promise<ReminderReadiness> {
  const readiness = await reminders.readiness();
  reminderHealth(reminders).setState({ readiness });
  return readiness;
}

/** What most stands in the way. Until something is scheduled, only a refusal is worth a mention. */
export function worstProblem(
  { readiness, failed }: ReminderHealth,
  hasReminders: boolean,
  inOwnZone = true,
): ReminderProblem | undefined {
  if (readiness?.notifications === 'denied') return 'notifications';
  if (!hasReminders) return undefined;
  if (readiness?.notifications === 'unasked') return 'notifications';
  if (failed) return 'failed';
  if (!inOwnZone) return 'zone';
  if (readiness?.exactAlarms === false) return 'exactAlarms';
  return readiness?.batteryUnrestricted === false ? 'battery' : undefined;
}
