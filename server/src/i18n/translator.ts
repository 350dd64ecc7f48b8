import type { Language } from '@daykeel/domain';
import { createInstance } from 'i18next';
import { locales } from './locales';

type Texts = typeof locales.en;

type Singular<Key> = Key extends `${infer Stem}_${Intl.LDMLPluralRule}` ? Stem : Key;
type KeysOf<Tree> = {
  [K in keyof Tree & string]: Tree[K] extends string ? Singular<K> : `${K}.${KeysOf<Tree[K]>}`;
}[keyof Tree & string];

/** Typed here because i18next's own key types are global, and the app's texts have them. */
export type Translator<Namespace extends keyof Texts> = (
  key: KeysOf<Texts[Namespace]>,
  values?: Record<string, string | number>,
) => string;

const i18n = createInstance();
void i18n.init({
  resources: locales,
  fallbackLng: 'en',
  initAsync: false,
  // The server writes plain text and PDF, never HTML.
  interpolation: { escapeValue: false },
});

export const translator = <Namespace extends keyof Texts>(
  language: Language,
  namespace: Namespace,
) => i18n.getFixedT(language, namespace as never) as unknown as Translator<Namespace>;
