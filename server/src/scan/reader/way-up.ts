import { senseOf, type Candidate } from './candidate';
import { headlinesOf, strengthOf, type Display } from './display';
import { isCharacter, MARKS, type Glyph } from './glyph';
import { ramp, sumOf } from './maths';

const ERROR_CODE = /^\?\d$/;

/** From -1 to 1: whether the characters' shapes and spacing look upright. */
function stance(glyphs: Glyph[]): number {
  const large = glyphs.filter(glyph => isCharacter(glyph) && glyph.height > 0.3);
  const weight = ({ presence }: Glyph) => presence ** 2;
  const logOdds =
    sumOf(large, glyph => glyph.upright * weight(glyph)) / (sumOf(large, weight) + 0.2);
  return Math.tanh(logOdds / 3);
}

/**
 * How much speaks for a display being upright. Turned over, 66 is 99 and E5 is 53, so the digits
 * count for less than a caption or a decimal point, which the detector finds only when upright.
 */
export function supportForWayUp(glyphs: Glyph[], display: Display, candidate?: Candidate): number {
  const clearestMark = Math.max(...MARKS.map(mark => strengthOf(display, mark)));
  const showsError = headlinesOf(display).some(({ text }) => ERROR_CODE.test(text));
  const sense = Math.max(showsError ? 1 : 0, candidate ? senseOf(candidate) : 0);
  return 4 * clearestMark ** 2 + 2 * sense + 1.5 * stance(glyphs);
}

export const certaintyOfWayUp = (support: number, supportIfTurned: number): number =>
  ramp(support - supportIfTurned, 0.3, 3);
