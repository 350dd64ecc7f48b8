import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { LANGUAGES, urgencyOf } from '@daykeel/domain';
import { locales } from '../../server/src/i18n/locales';
import { textsIn } from '../../src/i18n/locales';

const SIDES = {
  app: language => textsIn[language](),
  server: language => locales[language],
};
const PLURAL_FORM = /_(zero|one|two|few|many|other)$/;

const flatten = (tree, prefix = '') =>
  Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flatten(value, `${prefix}${key}.`),
  );
const lacking = (wanted, present) => [...wanted].filter(item => !present.has(item));
const placeholdersOf = text => new Set(text.match(/(?<={{)\w+(?=(, \w+)?}})/g));

function keysNeeded(english, language) {
  const forms = new Intl.PluralRules(language).resolvedOptions().pluralCategories;
  return new Set(
    [...english.keys()].flatMap(key => forms.map(form => key.replace(PLURAL_FORM, `_${form}`))),
  );
}

function placeholderFaults(english, language, key, text) {
  const offered = placeholdersOf(english.get(key.replace(PLURAL_FORM, '_other')) ?? '');
  const needed = english.has(key) ? placeholdersOf(english.get(key)) : new Set(offered);
  // Arabic says "one" and "two" with the form of the noun.
  if (language === 'ar' && /_(one|two)$/.test(key)) {
    needed.delete('count');
    needed.delete('number');
  }
  const used = placeholdersOf(text);
  return [
    ...lacking(needed, used).map(name => `${key} lacks {{${name}}}`),
    ...lacking(used, offered).map(name => `${key} has an unknown {{${name}}}`),
  ];
}

for (const [side, treeOf] of Object.entries(SIDES)) {
  const english = new Map(flatten(treeOf('en')));

  for (const language of LANGUAGES) {
    describe(`the ${side}'s texts in ${language}`, () => {
      const texts = new Map(flatten(treeOf(language)));
      const keysWhere = wrong => [...texts].filter(([, text]) => wrong(text)).map(([key]) => key);

      test('every English key is there in each plural form, and no other key', () => {
        const needed = keysNeeded(english, language);
        assert.deepEqual(
          { missing: lacking(needed, texts), extra: lacking(texts.keys(), needed) },
          { missing: [], extra: [] },
        );
      });

      test('every text has the placeholders of the English one', () => {
        const faults = [...texts].flatMap(([key, text]) =>
          placeholderFaults(english, language, key, text),
        );
        assert.deepEqual(faults, []);
      });

      test('no text is blank, strays into another script or has non-Latin digits', () => {
        const scripts = `\\p{scx=Latin}\\p{scx=${new Intl.Locale(language).maximize().script}}`;
        const stray = new RegExp(`(?![${scripts}µ])[\\p{L}\\p{M}]|(?![0-9])\\p{Nd}`, 'u');
        const faults = keysWhere(text => text.trim() === '' || stray.test(text));
        assert.deepEqual(faults, []);
      });
    });
  }
}

test('no suggested question is taken for an emergency in any language', () => {
  const questions = LANGUAGES.flatMap(language =>
    Object.values(textsIn[language]().assistant.starters),
  );
  assert.deepEqual(
    questions.filter(question => urgencyOf(question, 'mg/dL')),
    [],
  );
});
