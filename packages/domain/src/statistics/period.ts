import {
  monthStartOf,
  shiftDays,
  shiftMonths,
  spanOfDates,
  weekStartOf,
  type LocalDate,
  type Span,
  type Zone,
} from '../time';

export const PERIOD_LENGTHS = ['day', 'week', 'month', 'year'] as const;
export type PeriodLength = (typeof PERIOD_LENGTHS)[number];

/** A calendar day, week, month or year. Both dates belong to it. */
export interface Period {
  length: PeriodLength;
  first: LocalDate;
  last: LocalDate;
}

function startAfter(length: PeriodLength, first: LocalDate, periods: number): LocalDate {
  if (length === 'day') return shiftDays(first, periods);
  if (length === 'week') return shiftDays(first, 7 * periods);
  return shiftMonths(first, length === 'month' ? periods : 12 * periods);
}

const periodFrom = (length: PeriodLength, first: LocalDate): Period => ({
  length,
  first,
  last: shiftDays(startAfter(length, first, 1), -1),
});

export function periodAround(date: LocalDate, length: PeriodLength, firstWeekday = 1): Period {
  const starts = {
    day: date,
    week: weekStartOf(date, firstWeekday),
    month: monthStartOf(date),
    year: `${date.slice(0, 4)}-01-01`,
  };
  return periodFrom(length, starts[length]);
}

export const shiftPeriod = ({ length, first }: Period, periods: number): Period =>
  periodFrom(length, startAfter(length, first, periods));

export const periodHolds = ({ first, last }: Period, date: LocalDate): boolean =>
  first <= date && date <= last;

export const spanOfPeriod = ({ first, last }: Period, zone: Zone): Span =>
  spanOfDates(first, last, zone);
