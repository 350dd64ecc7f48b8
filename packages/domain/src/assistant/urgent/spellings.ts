import { numberIn } from './words';

/** In shorter words, one wrong letter too often makes another word: fainted, painted. */
const SHORTEST_FORGIVEN = 8;

/** Arabic writes "and", "in", "to" and "the" as part of the next word. */
const ARABIC_PREFIXES = 'و ف ب ل ال وب وال فال بال وبال لل عال'.split(' ');

/** Dialects begin "I can" and its like with ب or كن, where the standard has ا. */
const DIALECT_FIRST_PERSON = /^و?(?:ب|كن)(?=.{3})/;

export function addTo<K, V>(groups: Map<K, V[]>, key: K, value: V): void {
  const group = groups.get(key);
  if (group) group.push(value);
  else groups.set(key, [value]);
}

/** The word, and the word without each letter but its first. Two words a slip apart share one. */
const slipsOf = (word: string) =>
  Array.from(word, (_, index) => (index ? word.slice(0, index) + word.slice(index + 1) : word));

const withoutPrefixes = (word: string) => [
  word,
  word.replace(DIALECT_FIRST_PERSON, 'ا'),
  ...ARABIC_PREFIXES.filter(
    prefix => word.length > prefix.length + 1 && word.startsWith(prefix),
  ).map(prefix => word.slice(prefix.length)),
];

/** Returns a function that says which of `patterns` a typed word may be a spelling of. */
export function spellingReader(patterns: ReadonlySet<string>): (word: string) => Set<string> {
  const bySlip = new Map<string, string[]>();
  for (const pattern of patterns) {
    if (pattern.length < SHORTEST_FORGIVEN || !/^[a-z]+$/.test(pattern)) continue;
    for (const slip of slipsOf(pattern)) addTo(bySlip, slip, pattern);
  }

  return word => {
    const candidates = Number.isNaN(numberIn(word)) ? [] : ['#'];
    for (const form of new Set(withoutPrefixes(word))) {
      candidates.push(form);
      for (let length = 1; length <= form.length; length++) {
        candidates.push(`${form.slice(0, length)}*`, `*${form.slice(-length)}`);
      }
    }
    if (!patterns.has(word) && word.length >= SHORTEST_FORGIVEN - 1) {
      candidates.push(...slipsOf(word).flatMap(slip => bySlip.get(slip) ?? []));
    }
    return new Set(candidates.filter(candidate => patterns.has(candidate)));
  };
}
