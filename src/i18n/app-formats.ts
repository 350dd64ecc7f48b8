import {
  createFormats,
  DAY,
  daysBetween,
  HOUR,
  localDateOf,
  localTimeOf,
  MINUTE,
  type Instant,
  type LocalDate,
  type Zone,
} from '@daykeel/domain';
import type { TFunction } from 'i18next';

/** The domain's formats, and those that need the app's own words. */
export function createAppFormats(locale: string, hour12: boolean, t: TFunction<'common'>) {
  const formats = createFormats(locale, hour12);

  const timeAt = (instant: Instant, zone: Zone) => formats.time(localTimeOf(instant, zone));
  const together = (phrases: readonly string[]): string => phrases.join(t('list.separator'));

  function day(date: LocalDate, today: LocalDate): string {
    const offset = daysBetween(today, date);
    if (offset === 0) return t('today');
    if (offset === -1) return t('yesterday');
    if (offset === 1) return t('tomorrow');
    return formats.date(date, Math.abs(offset) < 180 ? 'medium' : 'withYear');
  }

  return {
    ...formats,
    timeAt,
    /** "Yesterday", or "Mon 4 Jan". */
    day,
    /** "Yesterday 19:40". */
    moment: (instant: Instant, zone: Zone, now: Instant): string =>
      t('dayAndTime', {
        day: day(localDateOf(instant, zone), localDateOf(now, zone)),
        time: timeAt(instant, zone),
      }),
    /** "7 h 05 min". */
    duration(totalMinutes: number): string {
      const rounded = Math.round(totalMinutes);
      const [hours, minutes] = [
        formats.number(Math.floor(rounded / 60)),
        formats.number(rounded % 60),
      ];
      if (rounded < 60) return t('duration.minutes', { minutes });
      if (rounded % 60 === 0) return t('duration.hours', { hours });
      return t('duration.both', { hours, minutes: minutes.padStart(2, '0') });
    },
    /** "6 h ago". */
    ago(instant: Instant, now: Instant): string {
      const elapsed = now - instant;
      if (elapsed < MINUTE) return t('ago.now');
      if (elapsed < HOUR) return t('ago.minutes', { count: Math.floor(elapsed / MINUTE) });
      if (elapsed < 2 * DAY) return t('ago.hours', { count: Math.floor(elapsed / HOUR) });
      return t('ago.days', { count: Math.floor(elapsed / DAY) });
    },
    /** "a, b, c", with the language's own comma. */
    together,

    /** "a, b and c". Hermes has no Intl.ListFormat. */
    list: (items: readonly string[]): string =>
      items.length < 2
        ? items.join('')
        : t('list.last', {
            items: together(items.slice(0, -1)),
            last: items.at(-1),
          }),
  };
}
export type AppFormats = ReturnType<typeof createAppFormats>;
