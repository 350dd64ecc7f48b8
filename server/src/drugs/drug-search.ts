import SearchableMap from 'minisearch/SearchableMap';

export interface Drug {
  name: string;
  rxcui: string;
}

/** An `alias`, such as a brand's ingredients, finds the product but is not shown. */
export type IndexedDrug = Drug & { alias?: string };

export type DrugSearch = (query: string) => Drug[];

const MOST_SUGGESTIONS = 12;
const MOST_QUERY_WORDS = 8;
/** A slip is forgiven for every three letters, so that a short word does not match everything. */
const LETTERS_PER_SLIP = 3;
/** Swapping two letters counts as two slips. */
const SLIPS_TRIED = [0, 1, 2];

const naturally = new Intl.Collator('en', { numeric: true });

/** Words and numbers apart, so that "500mg" and "2,5 mg" find "500 mg" and "2.5 mg". */
const wordsOf = (text: string): string[] =>
  text
    .toLowerCase()
    .replace(/(\d),(\d)/g, '$1.$2')
    .match(/\d+(?:\.\d+)?|\p{L}+/gu) ?? [];

const isNumber = (word: string) => /^\d/.test(word);

/** Plain products before combinations and special forms, and weaker before stronger. */
const simplestFirst = (drugs: readonly IndexedDrug[]) =>
  drugs
    .map(drug => ({ ...drug, words: wordsOf(drug.name) }))
    .sort((a, b) => a.words.length - b.words.length || naturally.compare(a.name, b.name));

export function indexDrugs(drugs: readonly IndexedDrug[]): DrugSearch {
  const ranked = simplestFirst(drugs);
  const ranksByWord = new SearchableMap<number[]>();
  ranked.forEach(({ words, alias = '' }, rank) => {
    for (const word of new Set([...words, ...wordsOf(alias)]))
      ranksByWord.fetch(word, () => []).push(rank);
  });

  /** The known words that a typed one may stand for. 50 mg is never a misspelling of 500 mg. */
  function meaningsOf(typed: string, mostSlips: number): string[] {
    const slips = isNumber(typed)
      ? 0
      : Math.min(mostSlips, Math.floor(typed.length / LETTERS_PER_SLIP));
    const nearMisses = slips > 0 ? ranksByWord.fuzzyGet(typed, slips).keys() : [];
    return [...ranksByWord.atPrefix(typed).keys(), ...nearMisses];
  }

  /** The products that have one meaning of each typed word. */
  function productsWith(meanings: string[][]) {
    const wordsMatched = new Uint8Array(ranked.length);
    meanings.forEach((words, position) => {
      for (const word of words) {
        for (const rank of ranksByWord.get(word) ?? []) {
          if (wordsMatched[rank] === position) wordsMatched[rank] = position + 1;
        }
      }
    });
    return ranked.filter((_, rank) => wordsMatched[rank] === meanings.length);
  }

  return query => {
    const typed = wordsOf(query).slice(0, MOST_QUERY_WORDS);
    if (typed.length === 0) return [];
    const numbers = typed.filter(isNumber);
    // Many names look alike, so near misses are offered only when nothing closer matches.
    for (const slips of SLIPS_TRIED) {
      const meanings = typed.map(word => meaningsOf(word, slips));
      const meant = new Set(meanings.flat());
      const found = productsWith(meanings).map(({ name, rxcui, words }) => ({
        drug: { name, rxcui },
        hasStrength: Number(numbers.every(number => words.includes(number))),
        startsRight: Number(meant.has(words[0] ?? '')),
      }));
      found.sort((a, b) => b.hasStrength - a.hasStrength || b.startsRight - a.startsRight);
      if (found.length > 0) return found.slice(0, MOST_SUGGESTIONS).map(({ drug }) => drug);
    }
    return [];
  };
}
