import {
  bandsOf,
  createFormats,
  createScheduleText,
  formatMeasurement,
  formatStored,
  unitOf,
  type RangeLimits,
  type ReaderChoices,
  type ReadingType,
  type UnitChoices,
} from '@daykeel/domain';
import type { Caller } from '../auth/caller';
import { translator } from '../i18n/translator';

type Shown = Parameters<typeof formatMeasurement>[0];

/** Keeps a figure or a person's own words in one piece amid text of the other direction. */
export const isolated = (text: string) => `\u2068${text}\u2069`;

const usesHour12 = (locale: string) =>
  Boolean(new Intl.DateTimeFormat(locale, { hour: 'numeric' }).resolvedOptions().hour12);

/** The words, formats and units of whoever asks for a file. */
export function readerFor(caller: Caller, choices: ReaderChoices) {
  const {
    language,
    country = '',
    hour12,
    glucoseUnit,
    weightUnit,
    temperatureUnit,
  } = { ...caller, ...choices };
  const units: UnitChoices = { glucoseUnit, weightUnit, temperatureUnit };
  const locale = country ? `${language}-${country}` : language;
  const t = translator(language, 'report');
  const words = new Map<string, string>();
  const lists = new Intl.ListFormat(locale);
  const format = {
    ...createFormats(locale, hour12 ?? usesHour12(locale)),
    list: (items: readonly string[]) => lists.format(items),
  };
  const unitName = (type: ReadingType) => t(`units.${unitOf(type, units)}`);

  const unit = (type: ReadingType) => (type === 'sleep' ? '' : unitName(type));

  function value(measurement: Shown): string {
    const figure = formatMeasurement(measurement, units, format);
    const [hours = '', minutes] = figure.split(':');
    return minutes ? t('duration', { hours, minutes }) : isolated(figure);
  }

  return {
    ...createScheduleText({ t, format, together: phrases => phrases.join(t('separator')) }),
    language,
    country,
    locale,
    units,
    t,
    format,
    /** `t` for a text that every row of an export repeats: translating costs more than the row. */
    word(key: Parameters<typeof t>[0]): string {
      if (!words.has(key)) words.set(key, t(key));
      return words.get(key)!;
    },
    /** "128/82", "5.6" or "7 h 05 min". */
    value,
    /** What follows `value`. */
    unit,
    /** "128/82 mmHg". */
    full: (measurement: Shown) =>
      isolated(`${value(measurement)} ${unit(measurement.type)}`.trim()),
    /** "90–139 / 60–89 mmHg". */
    range(type: ReadingType, limits: RangeLimits): string {
      const shown = (stored: number) => formatStored(stored, unitOf(type, units), format);
      const spans = bandsOf(limits).map(({ low, high }) => `${shown(low)}–${shown(high)}`);
      return isolated(`${isolated(spans.join(' / '))} ${unitName(type)}`);
    },
  };
}
export type Reader = ReturnType<typeof readerFor>;
