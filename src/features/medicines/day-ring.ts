import type { Adherence } from '@daykeel/domain';
import type { DayMark } from '../../components/MonthGrid';

export type Ring = Omit<DayMark, 'label'>;

export const RINGS = {
  all: { share: 1, color: 'good' },
  some: { share: 0.5, color: 'weight' },
  none: { share: 0, color: 'danger', tint: 'dangerTint', broken: true },
} satisfies Record<string, Ring>;

/** How a day's doses are drawn as a ring. A day that is still going on is not judged. */
export function ringOf(day: Adherence | undefined): Ring {
  if (!day) return { share: 0, color: 'action' };
  const share = day.taken / (day.due + day.pending);
  if (day.pending > 0) return { share, color: 'action' };
  if (share === 0) return RINGS.none;
  return share === 1 ? RINGS.all : { ...RINGS.some, share };
}
