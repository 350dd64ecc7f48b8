import { DAY, dateOfDayNumber, type LocalDate } from '../time';
import { idleDateWords, monthNumbers } from './calendar-words';
import type { DateOrder } from './import-api';
import { plainWords } from './phrases';

/** The date that a text means in each order. Where it leaves no doubt, they are the same. */
export type WrittenDate = Partial<Record<DateOrder, LocalDate>>;

/** As spreadsheets and POSIX read two digits. */
const fullYear = (year: number) => (year > 99 ? year : year + (year < 69 ? 2000 : 1900));

function dateOf(year: number, month: number, day: number): LocalDate | undefined {
  const date = new Date(Date.UTC(fullYear(year), month - 1, day));
  const exists = date.getUTCMonth() === month - 1 && date.getUTCDate() === day;
  return exists && fullYear(year) >= 1900 && year <= 2100
    ? dateOfDayNumber(date.getTime() / DAY)
    : undefined;
}

export const inEitherOrder = (date: LocalDate | undefined): WrittenDate => ({
  dmy: date,
  mdy: date,
});

/** Reads "2024-11-21", "20241121", "21.11.24", "11/21/2024", "Nov 21, 2024" or "21 de nov. de 2024". */
export function readWrittenDate(text: string): WrittenDate {
  const spaced = text.replace(/^\s*(\d{4})(\d\d)(\d\d)(?!\d)/, '$1 $2 $3');
  const numbers = (spaced.match(/\d+/g) ?? []).map(Number);
  const words = plainWords(spaced.replace(/\d/g, ' '));
  if (words.some(word => !monthNumbers().has(word) && !idleDateWords().has(word))) return {};

  // "mar" is a month, and before another month's name it is Tuesday.
  const month = words.flatMap(word => monthNumbers().get(word) ?? []).at(-1);
  const [first = NaN, second = NaN, third = NaN] = numbers;
  const yearLeads = first > 31;
  if (numbers.length === 2 && month) {
    return inEitherOrder(yearLeads ? dateOf(first, month, second) : dateOf(second, month, first));
  }
  if (numbers.length !== 3 || month) return {};
  return yearLeads
    ? inEitherOrder(dateOf(first, second, third))
    : { dmy: dateOf(third, second, first), mdy: dateOf(third, first, second) };
}
