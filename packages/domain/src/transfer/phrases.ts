import { latinDigits } from '../common';

/** Accents, Arabic vowel signs, the Devanagari nukta, and marks of writing direction. */
const OPTIONAL_MARKS = /[\u0300-\u036f]|[\u064b-\u065f]|\u093c|[\u061c\u200e\u200f]/g;
const BETWEEN_WORDS = /[^\u0900-\u0963\u0621-\u064aa-z0-9ß]+/;
const ASCII = /^[ -~]*$/;
const ARABIC_ARTICLE = /^ال/;

/** Full-width signs, no-break spaces and the ordinal that Spanish keyboards have for a degree. */
export const standardSigns = (text: string): string => text.replace('º', '°').normalize('NFKC');

export const plainText = (text: string): string =>
  (ASCII.test(text)
    ? text
    : latinDigits(text).normalize('NFKD').replace(OPTIONAL_MARKS, '')
  ).toLowerCase();

export const plainWords = (text: string): string[] =>
  plainText(text)
    .split(BETWEEN_WORDS)
    .map(word => word.replace(ARABIC_ARTICLE, ''))
    .filter(Boolean);

const keyOf = (words: readonly string[]) => [...words].sort().join(' ');

/** Builds its value at first use, so that a phone, which reads no files, never pays for it. */
export function onFirstUse<T>(make: () => T): () => T {
  let made: T | undefined;
  return () => (made ??= make());
}

/** Looks words up in a table whose entries are phrases, separated by commas. */
export function phraseBook<Meaning extends string>(table: Record<Meaning, readonly string[]>) {
  const phrases = onFirstUse(() =>
    (Object.keys(table) as Meaning[]).flatMap(meaning =>
      table[meaning]
        .flatMap(entry => entry.split(','))
        .map(phrase => ({ meaning, words: plainWords(phrase) })),
    ),
  );
  const byKey = onFirstUse(
    () => new Map(phrases().map(({ words, meaning }) => [keyOf(words), meaning])),
  );
  return {
    /** The phrase that has exactly these words, in any order. */
    meaningOf: (words: readonly string[]) => byKey().get(keyOf(words)),
    /** The first phrase whose words are all among these, and the words that are left. */
    takeFrom(words: readonly string[]) {
      const found = phrases().find(phrase => phrase.words.every(word => words.includes(word)));
      return { meaning: found?.meaning, rest: words.filter(word => !found?.words.includes(word)) };
    },
  };
}
