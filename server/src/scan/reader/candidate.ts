import { VALID_BOUNDS, type DeviceType, type Quantity, type ReadingUnit } from '@daykeel/domain';
import { LETTER } from './glyph';
import { sumOf } from './maths';
import type { Spelling, Word } from './word';

export interface Figure {
  value: number;
  certainty: number;
  word: Word;
}

/** One way to understand a display. */
export interface Candidate {
  type: DeviceType;
  value1: Figure;
  value2?: Figure;
  pulse?: Figure;
  unit: ReadingUnit;
  unitCertainty: number;
}

/** How much a spelling that no device would show still counts against those that one would. */
export const weightOfImpossible = ({ text, chance }: Spelling): number =>
  chance * (text.includes(LETTER) ? 0.5 : 0.12);

/** The likeliest whole number that the word could be and that `quantity` can have. */
export function wholeNumberOf(word: Word, quantity: Quantity): Figure | undefined {
  const { min, max } = VALID_BOUNDS[quantity];
  const isPossible = ({ text }: Spelling) =>
    /^\d{2,3}$/.test(text) && Number(text) >= min && Number(text) <= max;
  const best = word.spellings.find(isPossible);
  if (!best || best.chance < 0.01) return undefined;
  const total = sumOf(word.spellings, one =>
    isPossible(one) ? one.chance : weightOfImpossible(one),
  );
  const point = Math.max(...best.points.slice(0, -1));
  const certainty = (best.chance / total) * (1 - 0.7 * point ** 2);
  return { word, value: Number(best.text), certainty };
}

export const doubted = (figure: Figure, by: number): Figure => ({
  ...figure,
  certainty: figure.certainty * by,
});

export const figuresOf = ({ value1, value2, pulse }: Candidate): Figure[] =>
  [value1, value2, pulse].filter(figure => figure !== undefined);

/** How much of a display the candidate explains: up to 1 for each of its numbers. */
export const senseOf = (candidate: Candidate): number =>
  sumOf(figuresOf(candidate), ({ certainty }) => certainty);
