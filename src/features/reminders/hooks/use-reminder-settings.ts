import { useStore } from 'zustand';
import { useAttempt } from '../../../components/Snackbar';
import { useAccount } from '../../../services/session/use-session';
import { reminderSettings, type ReminderSettings } from '../store/reminder-settings';

export function useReminderSettings() {
  const stored = reminderSettings(useAccount().store);
  const attempt = useAttempt();
  const change = (changed: Partial<ReminderSettings>) =>
    attempt(() => stored.set({ ...stored.getState(), ...changed }));
  return [useStore(stored), change] as const;
}
