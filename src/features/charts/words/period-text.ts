import { daysBetween, type LocalDate, type Period } from '@daykeel/domain';
import type { ChartWords } from './use-chart-words';

const needsYear = (date: LocalDate, today: LocalDate) => daysBetween(date, today) > 180;

const unbroken = (text: string) => text.replace(/ /g, '\u00a0');

export const datesText = (
  { t, format, today }: ChartWords,
  { first, last }: Omit<Period, 'length'>,
) =>
  t('period.dates', {
    first: unbroken(format.date(first)),
    last: unbroken(format.date(last, needsYear(last, today) ? 'withYear' : 'short')),
  });

export function periodText(words: ChartWords, period: Period): string {
  const { format, today } = words;
  const { length, first } = period;
  if (length === 'week') return datesText(words, period);
  if (length !== 'day') return format.date(first, length);
  if (first === today) return format.date(first, 'long');
  return format.date(first, needsYear(first, today) ? 'withYear' : 'medium');
}
