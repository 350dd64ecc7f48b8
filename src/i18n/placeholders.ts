import { directionOf, type Language } from '@daykeel/domain';
import type { FormatterModule } from 'i18next';

const ARABIC_SCRIPT = /[\u0600-\u06ff]/;

/** Amid right-to-left text, "500 mg", "<40" or an address would come apart unless isolated. */
export const keptInOrder = (text: string, language: Language): string =>
  text && directionOf(language) === 'rtl' && !ARABIC_SCRIPT.test(text)
    ? `\u2068${text}\u2069`
    : text;

/**
 * Writes whatever fills a placeholder: a number as the locale does, and text in its own order.
 * `{{unit, bare}}` is not isolated, so that it can give its direction to the phrase round it.
 */
export const placeholderFormatter = (
  language: Language,
  number: (value: number) => string,
): FormatterModule => ({
  type: 'formatter',
  init() {},
  add() {},
  addCached() {},
  format(value: string | number, style) {
    if (typeof value === 'number') return number(value);
    return style === 'bare' ? value : keptInOrder(value, language);
  },
});
