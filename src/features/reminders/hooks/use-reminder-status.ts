import { namedZone, nextDose } from '@daykeel/domain';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useDoseSource } from '../../../services/doses/use-doses';
import { usePorts } from '../../../services/services-context';
import { useAccount } from '../../../services/session/use-session';
import { useNow } from '../../../services/use-now';
import { reminderHealth, worstProblem } from '../store/reminder-health';
import { reminderSettings } from '../store/reminder-settings';

/** Whether reminders will ring on this phone, and the next dose that they would ring for. */
export function useReminderStatus() {
  const { reminders, clock } = usePorts();
  const health = useStore(reminderHealth(reminders));
  const { enabled } = useStore(reminderSettings(useAccount().store));
  const source = useDoseSource();
  const now = useNow();
  const next = useMemo(() => nextDose(source, now), [source, now]);
  const inOwnZone = source.zone(now) === namedZone(clock.timeZone())(now);
  return {
    ...health,
    enabled,
    next,
    /** False where the doses go by another clock than this phone's. */
    inOwnZone,
    problem: enabled ? worstProblem(health, next !== undefined, inOwnZone) : undefined,
  };
}
