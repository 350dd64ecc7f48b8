import { UTCDateMini } from '@date-fns/utc/date/mini';
import { addMonths } from 'date-fns/addMonths';
import { DAY, MINUTE } from './durations';

/** A calendar day, YYYY-MM-DD, in no zone. Such strings sort and compare in date order. */
export type LocalDate = string;
/** A time on the wall clock, HH:mm. */
export type LocalTime = string;

/** Days since 1970-01-01. */
export const dayNumber = (date: LocalDate): number => Date.parse(date) / DAY;

export const dateOfDayNumber = (day: number): LocalDate =>
  new Date(day * DAY).toISOString().slice(0, 10);

export const shiftDays = (date: LocalDate, days: number): LocalDate =>
  dateOfDayNumber(dayNumber(date) + days);

export const shiftMonths = (date: LocalDate, months: number): LocalDate =>
  dateOfDayNumber(addMonths(new UTCDateMini(date), months).getTime() / DAY);

export const daysBetween = (first: LocalDate, last: LocalDate): number =>
  dayNumber(last) - dayNumber(first);

/** Every date from `first` to `last`, both included. */
export function datesBetween(first: LocalDate, last: LocalDate): LocalDate[] {
  const start = dayNumber(first);
  return Array.from({ length: dayNumber(last) - start + 1 }, (_, i) => dateOfDayNumber(start + i));
}

/** 1 is Monday, 7 is Sunday. */
export const weekdayOf = (date: LocalDate): number => new Date(date).getUTCDay() || 7;

export const weekStartOf = (date: LocalDate, firstWeekday = 1): LocalDate =>
  shiftDays(date, -((weekdayOf(date) - firstWeekday + 7) % 7));

export const monthStartOf = (date: LocalDate): LocalDate => `${date.slice(0, 7)}-01`;

export const minuteOfDay = (time: LocalTime): number =>
  Number(time.slice(0, 2)) * 60 + Number(time.slice(3, 5));

const DAY_MINUTES = DAY / MINUTE;
const twoDigits = (value: number) => String(Math.floor(value)).padStart(2, '0');

/** Minutes before or beyond the day wrap around. */
export function timeOfMinute(minute: number): LocalTime {
  const inDay = ((minute % DAY_MINUTES) + DAY_MINUTES) % DAY_MINUTES;
  return `${twoDigits(inDay / 60)}:${twoDigits(inDay % 60)}`;
}
