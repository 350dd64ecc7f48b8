import { storedValue } from '../../../services/stored-value';

export interface ReminderSettings {
  /** Off suits a second device, which would otherwise ring too. */
  enabled: boolean;
  showNames: boolean;
  followUpMinutes: number | null;
  snoozeMinutes: number;
}

export const FOLLOW_UP_CHOICES = [null, 15, 30, 60];
export const SNOOZE_CHOICES = [5, 10, 15, 30, 60];

/** Kept in the account's store on this device, and never synced. */
export const reminderSettings = storedValue<ReminderSettings>('reminders/settings', {
  enabled: true,
  showNames: false,
  followUpMinutes: null,
  snoozeMinutes: 10,
});
