import { shiftDays, type LocalDate } from '../time';
import type { Revision, Timing } from './schedule';

/** The end date or the end of the taper, whichever comes first; null if it goes on. */
export function lastDateOf({ startDate, endDate, steps }: Timing): LocalDate | null {
  if (!steps) return endDate ?? null;
  const taperEnd = shiftDays(startDate, steps.reduce((days, step) => days + step.days, 0) - 1);
  return endDate && endDate < taperEnd ? endDate : taperEnd;
}

export function courseStateOn(revision: Revision, date: LocalDate) {
  if (date > (lastDateOf(revision) ?? date)) return 'ended';
  if (revision.paused) return 'paused';
  return date < revision.startDate ? 'upcoming' : 'running';
}
