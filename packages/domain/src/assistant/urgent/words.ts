import { latinDigits } from '../../common';

/** Accents, Arabic vowel marks, Devanagari dots and invisible joiners: all often left out. */
const MARKS =
  /[\u0300-\u036f]|[\u064b-\u065f]|[\u0901-\u0902]|\u093c|\u0670|\u0640|[\u200b-\u200f]/g;

const SAME_LETTER: Record<string, string> = {
  ß: 's',
  œ: 'o',
  ae: 'a',
  oe: 'o',
  ue: 'u',
  ة: 'ه',
  ى: 'ي',
  '\u0940': '\u093f',
  '\u0942': '\u0941',
};
const VARIANT_LETTER = new RegExp(Object.keys(SAME_LETTER).join('|'), 'g');

/** One spelling for the many that people type: no case, no accents and no doubled letters. */
export const fold = (text: string): string =>
  latinDigits(text)
    .normalize('NFKD')
    .toLowerCase()
    .replace(MARKS, '')
    .replace(/([a-z])\1+/g, '$1')
    .replace(VARIANT_LETTER, letter => SAME_LETTER[letter] ?? letter);

const TOKEN = /\d+(?:[.,:]\d+)?|[\u0900-\u0963\u0621-\u064aa-z]+|[.!?;\n।؟؛,/%]/g;
const SENTENCE_END = /^[!?;\n।؟؛]$/;

/** From Egypt to Morocco, "not" is written round its verb: مبيردش is ما بيرد. */
const WRAPPED_NOT = /(^|\s)و?ما? ?([\u0621-\u064a]{3,12})ش(?![\u0621-\u064a])/g;

/** No vocabulary word is longer, and the work for one word grows with its length squared. */
const LONGEST_WORD = 32;

/** Folded words, numbers and the marks `, / %`. Every sentence ends in the word ".". */
export function wordsOf(text: string): string[] {
  const plain = fold(text.replace(/[’‘`´]/g, "'"))
    .replace(/\b([cdjlmnst]|qu)'/g, '$1 ')
    .replace(/'/g, '')
    .replace(WRAPPED_NOT, '$1ما $2')
    .replace(
      /\b(?:not|havent|hasnt|isnt|wasnt|longer) (?:ben )?able\b|\b(?:can|could) (?:not|no longer)\b/g,
      'cant',
    )
    .replace(/\b(?:sp|sa)?o2\b/g, 'oxygen')
    .replace(/\b(?:hb)?a1c\b/g, 'hba')
    .replace(/mg ?\/? ?dl\b/g, 'mgdl')
    .replace(/g ?\/ ?l\b/g, 'gl');
  return (`${plain}.`.match(TOKEN) ?? []).map(word =>
    SENTENCE_END.test(word) ? '.' : word.slice(0, LONGEST_WORD),
  );
}

/** The number that a word is; NaN for any other word, clock times included. */
export const numberIn = (word = ''): number =>
  /^\d/.test(word) ? Number(word.replace(/[.,](?=\d{3}$)/, '').replace(',', '.')) : NaN;

export const isPunctuation = (word: string | undefined): boolean =>
  word === undefined || word === '.' || word === ',';
