import assert from 'node:assert/strict';
import { test } from 'node:test';
import { LANGUAGES } from '@daykeel/domain';

const formsOf = language =>
  [0, 0.5, 1, 1.5, 2, 3, 11, 100].map(count => new Intl.PluralRules(language).select(count));

test('every language has its plural forms with only the Intl that Hermes has', async () => {
  const expected = LANGUAGES.map(formsOf);
  for (const missing of ['PluralRules', 'Locale', 'ListFormat', 'RelativeTimeFormat'])
    delete Intl[missing];
  await import('intl-pluralrules');
  assert.deepEqual(LANGUAGES.map(formsOf), expected);
});
