import type { Pose } from './geometry';
import { sumOf } from './maths';

export const CHARACTERS = ['0', '1', '2', '3', '4', '5', '6', '7', '8', '9', '?'] as const;
/** Stands for any letter. */
export const LETTER = '?';

/** Captions and icons. `foreign` is a unit that no reading has, such as kPa or stone. */
export const MARKS = [
  'pulse',
  'mg/dL',
  'mmol/L',
  'kg',
  'lb',
  'degrees',
  'oxygen',
  'foreign',
  'point',
] as const;
export type Mark = (typeof MARKS)[number];

/** In the order of tools/display-reader/synth/labels.py. */
export const SYMBOLS = [...CHARACTERS, ...MARKS];

/** A character or mark that the detector found. All but its pose are beliefs from 0 to 1. */
export interface Glyph extends Pose {
  presence: number;
  /** One for each of `SYMBOLS`. */
  symbols: number[];
  /** That it reads towards `angle`, and not the opposite way, as log-odds. */
  upright: number;
  pointAfter: number;
  hasPrevious: number;
  hasNext: number;
  /** That it belongs to a clock, a date, a memory number or print on the case. */
  aside: number;
}

export const beliefIn = (glyph: Glyph, symbol: (typeof SYMBOLS)[number]): number =>
  glyph.symbols[SYMBOLS.indexOf(symbol)] ?? 0;

export const isCharacter = (glyph: Glyph): boolean =>
  sumOf(MARKS, mark => beliefIn(glyph, mark)) < 0.5;

export const characterOf = (glyph: Glyph) =>
  CHARACTERS.reduce((best, next) => (beliefIn(glyph, next) > beliefIn(glyph, best) ? next : best));
