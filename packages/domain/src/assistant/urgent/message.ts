import { ar } from './languages/ar';
import { arLatin } from './languages/ar-latin';
import { clinical } from './languages/clinical';
import { de } from './languages/de';
import { en } from './languages/en';
import { es } from './languages/es';
import { fr } from './languages/fr';
import { hi } from './languages/hi';
import { hiLatin } from './languages/hi-latin';
import { phraseFinder, type Stretch } from './phrases';
import type { Meaning } from './vocabulary';
import { wordsOf } from './words';

const VOCABULARIES = [en, es, fr, de, hi, hiLatin, ar, arLatin, clinical];

/** The words inside these lose their own meaning: "blood pressure" is no blood and no pressure. */
const COMPOUNDS: Meaning[] = ['harmless', 'glucose', 'pressure', 'oxygen', 'pulse', 'otherMeasure'];

let findPhrases: ReturnType<typeof phraseFinder<Meaning>> | undefined;

/** All languages are read at once, since people mix them within a sentence. */
function meaningsIn(words: string[]): Map<Meaning, Stretch[]> {
  findPhrases ??= phraseFinder<Meaning>([
    ['number', '#'],
    ...(VOCABULARIES.flatMap(Object.entries) as [Meaning, string][]),
  ]);
  const found = findPhrases(words);

  const compoundsAt = words.map((): Stretch[] => []);
  for (const compound of COMPOUNDS.flatMap(meaning => found.get(meaning) ?? [])) {
    for (let at = compound.start; at < compound.end; at++) compoundsAt[at]?.push(compound);
  }
  const standsAlone = ({ start, end }: Stretch) =>
    !compoundsAt[start]?.some(whole => whole.end >= end && whole.end - whole.start > end - start);
  return new Map([...found].map(([meaning, all]) => [meaning, all.filter(standsAlone)]));
}

/** A message as words, with the meanings that were found among them. */
export function readMessage(text: string) {
  const words = wordsOf(text);
  const found = meaningsIn(words);
  const byStart = new Map<Meaning, Map<number, Stretch>>();
  function add(meaning: Meaning, stretch: Stretch): void {
    const starts = byStart.get(meaning) ?? new Map<number, Stretch>();
    byStart.set(meaning, starts.set(stretch.start, stretch));
  }
  found.forEach((stretches, meaning) => stretches.forEach(stretch => add(meaning, stretch)));

  const at = (position: number, meaning: Meaning) => byStart.get(meaning)?.get(position);

  /** The nearest such meaning within `reach` words, going one way and staying in the sentence. */
  function seek(meaning: Meaning, from: number, step: 1 | -1, reach: number) {
    for (let position = from; Math.abs(position - from) < reach; position += step) {
      if ((words[position] ?? '.') === '.') break;
      if (at(position, meaning)) return at(position, meaning);
    }
    return undefined;
  }

  return {
    words,
    at,
    add,
    seek,
    forget: (meaning: Meaning, { start }: Stretch) => void byStart.get(meaning)?.delete(start),
    all: (meaning: Meaning): Stretch[] => [...(byStart.get(meaning)?.values() ?? [])],
    near: (meaning: Meaning, { start, end }: Stretch, reach: number) =>
      seek(meaning, start, 1, end - start + reach) ?? seek(meaning, start - 1, -1, reach),
  };
}
export type Message = ReturnType<typeof readMessage>;
