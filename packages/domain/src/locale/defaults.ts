import { LANGUAGES, type Language, type UnitChoices } from '../account';

const countries = (codes: string) => new Set(codes.split(' '));

const MMOL = countries(
  'AU CA CH CN CZ DK EE FI GB HK HR HU IE IS KZ LT LV MT MY NL NO NZ RU SE SG SI SK UA VN ZA',
);
const POUNDS = countries('LR MM US');
const FAHRENHEIT = countries('BS BZ KY PR PW US');
const SUNDAY_FIRST = countries(
  'BR CA CO DO GT HK HN IL IN JP KR MX NI PA PE PH PR PY SA SV TW US VE YE ZA',
);
const SATURDAY_FIRST = countries('AF BH DJ DZ EG IQ IR JO KW LY OM QA SD SY');

/** The first of the phone's languages that Daykeel speaks, or English. */
export function languageFor(tags: readonly string[]): Language {
  const spoken = tags.flatMap(tag => LANGUAGES.filter(language => tag.split('-')[0] === language));
  return spoken[0] ?? 'en';
}

export const unitsFor = (country: string): UnitChoices => ({
  glucoseUnit: MMOL.has(country) ? 'mmol/L' : 'mg/dL',
  weightUnit: POUNDS.has(country) ? 'lb' : 'kg',
  temperatureUnit: FAHRENHEIT.has(country) ? '°F' : '°C',
});

/** 1 is Monday, 7 is Sunday. */
export function firstWeekdayFor(country: string): number {
  if (SUNDAY_FIRST.has(country)) return 7;
  return SATURDAY_FIRST.has(country) ? 6 : 1;
}

export const directionOf = (language: Language) => (language === 'ar' ? 'rtl' : 'ltr');

/** Each language as its own speakers write it. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  es: 'Español',
  fr: 'Français',
  de: 'Deutsch',
  hi: 'हिन्दी',
  ar: 'العربية',
};
