import type { Language } from '@daykeel/domain';
import { createInstance, type i18n as I18n } from 'i18next';
import { createAppFormats, type AppFormats } from './app-formats';
import { textsIn } from './locales';
import { placeholderFormatter } from './placeholders';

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
  const { language, country, hour12 } = choices;
  const i18n = createInstance();
  const locale = [language, country].filter(Boolean).join('-');
  const format = createAppFormats(locale, hour12, i18n.getFixedT(null, 'common'));
  void i18n.use(placeholderFormatter(language, format.number)).init({
    resources: { [language]: textsIn[language]() },
    lng: language,
    fallbackLng: false,
    defaultNS: 'common',
    initAsync: false,
    // Text is only ever rendered as text, never as markup.
    interpolation: { escapeValue: false, alwaysFormat: true },
  });
  return { choices, i18n, format };
}
