import { nextDose } from '@daykeel/domain';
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
  const health = useStore(reminderHealth(usePorts().reminders));
  const { enabled } = useStore(reminderSettings(useAccount().store));
  const source = useDoseSource();
  const now = useNow();
  const next = useMemo(() => nextDose(source, now), [source, now]);
  return {
    ...health,
    enabled,
    next,
    problem: enabled ? worstProblem(health, next !== undefined) : undefined,
  };
}
