import type { Dose, Instant } from '@daykeel/domain';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { usePorts } from '../../../services/services-context';
import { useAccount } from '../../../services/session/use-session';
import { useNow } from '../../../services/use-now';
import { reminderSettings } from '../store/reminder-settings';
import { snoozeDoses, snoozes } from '../store/snoozes';

export function useSnooze() {
  const { store } = useAccount();
  const { clock } = usePorts();
  const times = useStore(snoozes(store));
  const { enabled, snoozeMinutes } = useStore(reminderSettings(store));
  const now = useNow();
  return useMemo(
    () => ({
      /** False while reminders are off on this device, when a snooze would never ring. */
      canSnooze: enabled,
      minutes: snoozeMinutes,
      /** Returns when the reminder will come again. */
      snooze: (doses: readonly Dose[]): Instant => snoozeDoses(store, doses, clock.now()),
      snoozedUntil(dose: Dose): Instant | null {
        const until = times[dose.key];
        return dose.status === 'pending' && until && until > now ? until : null;
      },
    }),
    [store, clock, times, enabled, snoozeMinutes, now],
  );
}
