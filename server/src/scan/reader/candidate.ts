import type { DeviceType, ReadingUnit } from '@daykeel/domain';
import type { Word } from './display';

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

/** The word as a whole number of two or three digits, if it is one. */
export function wholeNumberOf(word: Word): Figure | undefined {
  const { text, points, certainty } = word;
  if (!/^0?[1-9]\d{1,2}$/.test(text) || text.length > 3) return undefined;
  const point = Math.max(...points.slice(0, -1));
  return { word, value: Number(text), certainty: certainty * (1 - 0.7 * point ** 2) };
}

export const doubted = (figure: Figure, by: number): Figure => ({
  ...figure,
  certainty: figure.certainty * by,
});
