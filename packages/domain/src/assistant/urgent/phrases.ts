import { addTo, spellingReader } from './spellings';
import { fold, isPunctuation } from './words';

/** A run of words; `end` is the position after its last. */
export interface Stretch {
  start: number;
  end: number;
}

interface Slot {
  /** Absent where any word will do. */
  patterns?: string[];
  optional: boolean;
}

const GAP: Slot[] = [{ optional: true }, { optional: true }, { optional: true }];

/** Small words that may slip in anywhere without changing a phrase: "kaum noch Luft". */
const PARTICLES = new Set(
  fold(`really just even still quite actually literally honestly simply completely totally
    ya casi todavia aun muy vraiment presque juste toujours trop
    noch gar einfach ganz fast überhaupt wirklich nur leider schon
    bhi bilkul ab भी ही बिल्कुल अब عم عاد خلاص أبدا`).split(/\s+/),
);
const MOST_PARTICLES = 3;

const slotsOf = (phrase: string): Slot[] =>
  phrase
    .trim()
    .split(/\s+/)
    .flatMap(slot =>
      slot === '..'
        ? GAP
        : { patterns: slot.replace('?', '').split('|'), optional: slot.endsWith('?') },
    );

/**
 * Compiles lists of comma-separated phrases, and returns a function that finds them among words.
 *
 * In a phrase, `a|b` is either word, `a?` may be left out, `a*` and `*a` are a word's start and
 * end, `..` is up to three other words, `#` is a number and `.` is the end of the sentence.
 * Phrases are short and are looked up by their first word, so the work is linear in the text.
 */
export function phraseFinder<Meaning>(lists: readonly (readonly [Meaning, string])[]) {
  const byFirstWord = new Map<string, { meaning: Meaning; slots: Slot[] }[]>();
  const patterns = new Set<string>();
  for (const [meaning, list] of lists) {
    for (const slots of fold(list).split(',').map(slotsOf)) {
      for (const slot of slots) slot.patterns?.forEach(pattern => patterns.add(pattern));
      for (const first of slots[0]?.patterns ?? []) addTo(byFirstWord, first, { meaning, slots });
    }
  }
  const spellingsOf = spellingReader(patterns);

  return (words: readonly string[]): Map<Meaning, Stretch[]> => {
    const known = new Map([...new Set(words)].map(word => [word, spellingsOf(word)]));
    const spellings = words.map(word => known.get(word));

    function endOf(slots: Slot[], index: number, at: number, particles = 0): number | undefined {
      const slot = slots[index];
      if (!slot) return at;
      const skipped = slot.optional ? endOf(slots, index + 1, at, particles) : undefined;
      const fits =
        slot.patterns?.some(pattern => spellings[at]?.has(pattern)) ?? !isPunctuation(words[at]);
      const end = skipped ?? (fits ? endOf(slots, index + 1, at + 1, particles) : undefined);
      const slipsIn =
        !slot.optional && particles < MOST_PARTICLES && PARTICLES.has(words[at] ?? '');
      return end ?? (slipsIn ? endOf(slots, index, at + 1, particles + 1) : undefined);
    }

    const found = new Map<Meaning, Stretch[]>();
    spellings.forEach((first = new Set(), start) => {
      for (const { meaning, slots } of new Set([...first].flatMap(p => byFirstWord.get(p) ?? []))) {
        const end = endOf(slots, 1, start + 1);
        if (end !== undefined) addTo(found, meaning, { start, end });
      }
    });
    return found;
  };
}
