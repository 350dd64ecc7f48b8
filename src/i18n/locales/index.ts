import type { Language } from '@daykeel/domain';
import type { ResourceLanguage } from 'i18next';
import { ar } from './ar';
import { de } from './de';
import { en } from './en';
import { es } from './es';
import { fr } from './fr';
import { hi } from './hi';

/** Metro runs a module when it is first used, so a language behind a function costs nothing. */
export const textsIn: Record<Language, () => ResourceLanguage> = {
  en: () => en,
  es: () => es,
  fr: () => fr,
  de: () => de,
  hi: () => hi,
  ar: () => ar,
};
