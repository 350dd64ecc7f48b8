import { latinDigits } from '../common';
import { DAY, MINUTE, minuteOfDay, type LocalDate, type LocalTime } from '../time';

const DATE_STYLES = {
  /** 7 */
  day: { day: 'numeric' },
  /** 7 Jan */
  short: { day: 'numeric', month: 'short' },
  /** Thu 7 Jan */
  medium: { weekday: 'short', day: 'numeric', month: 'short' },
  /** Thursday 7 January */
  long: { weekday: 'long', day: 'numeric', month: 'long' },
  /** 7 Jan 2027 */
  withYear: { day: 'numeric', month: 'short', year: 'numeric' },
  /** January 2027 */
  month: { month: 'long', year: 'numeric' },
  monthShort: { month: 'short' },
  monthNarrow: { month: 'narrow' },
  year: { year: 'numeric' },
  weekday: { weekday: 'long' },
  weekdayShort: { weekday: 'short' },
  weekdayNarrow: { weekday: 'narrow' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;
export type DateStyle = keyof typeof DATE_STYLES;

/** 4 January 1970 was a Sunday. */
const FIRST_SUNDAY = 3 * DAY;

/**
 * Meters, medicine boxes and typed strengths use Latin digits, so Arabic does too, in every
 * country. The output is rewritten because Hermes on iOS cannot be asked for a numbering system.
 */
const latin = (text: string) => text.replace(/[\u0660-\u0669\u066b\u066c]+/g, latinDigits);

/** Intl formatters are costly to make and, on a phone, to use. */
function remembered<K, V>(make: (key: K) => V): (key: K) => V {
  const made = new Map<K, V>();
  return key => {
    const value = made.get(key) ?? make(key);
    made.set(key, value);
    return value;
  };
}

/** Writes wall-clock dates, times and numbers for a BCP 47 locale, on screens and on paper. */
export function createFormats(locale: string, hour12: boolean) {
  const dates = remembered((style: DateStyle) => {
    const options = { ...DATE_STYLES[style], timeZone: 'UTC' };
    const calendar = new Intl.DateTimeFormat(`${locale}-u-ca-gregory`, options);
    return remembered((midnight: number) => latin(calendar.format(midnight)));
  });
  const clock = new Intl.DateTimeFormat(locale, {
    hour: hour12 ? 'numeric' : '2-digit',
    minute: '2-digit',
    hourCycle: hour12 ? 'h12' : 'h23',
    timeZone: 'UTC',
  });
  const hours = hour12
    ? new Intl.DateTimeFormat(locale, { hour: 'numeric', hourCycle: 'h12', timeZone: 'UTC' })
    : clock;
  const numbers = remembered(
    (decimals: number | undefined) =>
      new Intl.NumberFormat(locale, {
        minimumFractionDigits: decimals ?? 0,
        maximumFractionDigits: decimals ?? 3,
      }),
  );
  const percents = new Intl.NumberFormat(locale, { style: 'percent' });

  return {
    date: (date: LocalDate, style: DateStyle = 'short') => dates(style)(Date.parse(date)),
    /** 1 is Monday. */
    weekday: (weekday: number, style: DateStyle & `weekday${string}` = 'weekday') =>
      dates(style)(FIRST_SUNDAY + weekday * DAY),
    time: remembered((time: LocalTime) =>
      latin(clock.format(minuteOfDay(time) * MINUTE)).replace(/\s/g, '\u00a0'),
    ),
    /** A whole hour for an axis: "6 AM" or "06:00". */
    hour: (time: LocalTime) => latin(hours.format(minuteOfDay(time) * MINUTE)),
    /** With exactly `decimals` places, or else with as many as it needs, up to three. */
    number: (value: number, decimals?: number) => latin(numbers(decimals).format(value)),
    /** Takes a whole percentage, 0 to 100. */
    percent: (value: number) => latin(percents.format(value / 100)),
  };
}
export type Formats = ReturnType<typeof createFormats>;
