import type { Dose, Instant } from '@daykeel/domain';

/** A dose's status, with "pending" told apart: `unasked` had passed when it was set up. */
export type DosePhase = 'upcoming' | 'due' | 'unasked' | 'missed' | 'taken' | 'skipped';

export function phaseOf({ status, optional, dueAt }: Dose, now: Instant): DosePhase {
  if (status !== 'pending') return status;
  if (optional) return 'unasked';
  return dueAt <= now ? 'due' : 'upcoming';
}
