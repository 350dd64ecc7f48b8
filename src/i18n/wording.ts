import type { Language } from '@daykeel/domain';
import { createInstance, type i18n as I18n } from 'i18next';
import { createAppFormats, type AppFormats } from './app-formats';
import { resources } from './locales';

export interface WordingChoices {
  language: Language;
  country: string;
  hour12: boolean;
  /** 1 is Monday. */
  firstWeekday: number;
}

/** Everything that turns data into words, for one language and region. */
export interface Wording {
  choices: WordingChoices;
  i18n: I18n;
  format: AppFormats;
}

export function createWording(choices: WordingChoices): Wording {
  const i18n = createInstance();
  void i18n.init({
    resources,
    lng: choices.language,
    fallbackLng: 'en',
    defaultNS: 'common',
    initAsync: false,
    // Text is only ever rendered as text, never as markup.
    interpolation: { escapeValue: false },
  });
  const locale = [choices.language, choices.country].filter(Boolean).join('-');
  return {
    choices,
    i18n,
    format: createAppFormats(locale, choices.hour12, i18n.getFixedT(null, 'common')),
  };
}
