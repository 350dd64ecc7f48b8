import MiniSearch from 'minisearch';

export interface Drug {
  name: string;
  rxcui: string;
}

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
const simplestFirst = (drugs: readonly Drug[]) =>
  drugs
    .map(drug => ({ drug, words: wordsOf(drug.name) }))
    .sort((a, b) => a.words.length - b.words.length || naturally.compare(a.drug.name, b.drug.name));

/** A product may have an `alias`, such as a brand's ingredients, that finds it but is not shown. */
export async function indexDrugs(
  drugs: readonly (Drug & { alias?: string })[],
): Promise<DrugSearch> {
  const ranked = simplestFirst(drugs);
  const index = new MiniSearch({ fields: ['name', 'alias'], tokenize: wordsOf });
  await index.addAllAsync(
    ranked.map(({ drug }, id) => ({ ...drug, id })),
    { chunkSize: 500 },
  );

  const matches = (words: string[], slips: number) =>
    index.search(words.join(' '), {
      combineWith: 'AND',
      prefix: true,
      // A strength is never corrected: 50 mg is not a misspelling of 500 mg.
      fuzzy: word => !isNumber(word) && Math.min(slips, Math.floor(word.length / LETTERS_PER_SLIP)),
    });

  return query => {
    const words = wordsOf(query).slice(0, MOST_QUERY_WORDS);
    // Many names look alike, so near misses are offered only when nothing closer matches.
    for (const slips of SLIPS_TRIED) {
      const found = matches(words, slips).map(({ id, terms }) => ({
        rank: id as number,
        leads: terms.includes(ranked[id]?.words[0] ?? ''),
        exact: words.filter(isNumber).every(number => terms.includes(number)),
      }));
      if (found.length === 0) continue;
      return found
        .sort((a, b) => +b.exact - +a.exact || +b.leads - +a.leads || a.rank - b.rank)
        .slice(0, MOST_SUGGESTIONS)
        .flatMap(({ rank }) => ranked[rank]?.drug ?? [])
        .map(({ name, rxcui }) => ({ name, rxcui }));
    }
    return [];
  };
}
