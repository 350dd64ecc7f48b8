import { DAY, MINUTE, type Dose, type Instant, type Snoozes } from '@daykeel/domain';
import type { KeyValueStore } from '../../../platform/storage';
import { storedValue } from '../../../services/stored-value';
import { reminderSettings } from './reminder-settings';

export const snoozes = storedValue<Snoozes>('reminders/snoozes', {});

/** Returns when the reminder will come again. */
export function snoozeDoses(store: KeyValueStore, doses: readonly Dose[], now: Instant): Instant {
  const from = Math.max(now, ...doses.map(({ dueAt }) => dueAt));
  const until =
    (Math.floor(from / MINUTE) + reminderSettings(store).getState().snoozeMinutes) * MINUTE;
  const recent = Object.entries(snoozes(store).getState()).filter(([, at]) => at > now - DAY);
  snoozes(store).set(
    Object.fromEntries([...recent, ...doses.map(({ key }) => [key, until] as const)]),
  );
  return until;
}
