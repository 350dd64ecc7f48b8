import {
  localDateOf,
  periodAround,
  periodHolds,
  shiftPeriod,
  type LocalDate,
  type PeriodLength,
  type Zone,
} from '@daykeel/domain';
import { useCallback, useState } from 'react';
import { useWording } from '../../../i18n/WordingProvider';
import { useNow } from '../../../services/use-now';

interface Wish {
  length: PeriodLength;
  /** Without one, the period moves on with today. */
  date?: LocalDate;
}

/** The period on show, and the ways to another. It never lies in the future. */
export function usePeriodChoice(lengths: readonly PeriodLength[], zone: Zone) {
  const { firstWeekday } = useWording().choices;
  const today = localDateOf(useNow(), zone);
  const [wish, setWish] = useState<Wish>({ length: 'week' });
  const length = lengths.includes(wish.length) ? wish.length : 'month';
  const date = wish.date && wish.date < today ? wish.date : today;
  const period = periodAround(date, length, firstWeekday);
  const show = useCallback(
    (next: Wish) => setWish(next.date && next.date < today ? next : { length: next.length }),
    [today],
  );
  return {
    lengths,
    period,
    date,
    today,
    isCurrent: periodHolds(period, today),
    show,
    turn: (periods: number) => show({ length, date: shiftPeriod(period, periods).last }),
  };
}
export type PeriodChoice = ReturnType<typeof usePeriodChoice>;
