import { distance } from './geometry';
import { beliefIn, isCharacter, type Glyph, type Mark } from './glyph';
import { greatestFirst, ramp } from './maths';
import { wordsOf, type Word } from './word';

export interface Display {
  words: Word[];
  marks: Glyph[];
}

export const displayOf = (glyphs: Glyph[]): Display => ({
  words: wordsOf(glyphs.filter(glyph => isCharacter(glyph) && Math.abs(glyph.angle) < 0.6)),
  marks: glyphs.filter(glyph => !isCharacter(glyph)),
});

/** The words in the display's largest type, from the top. A lone stroke is no word. */
export function headlinesOf({ words }: Display): Word[] {
  const candidates = words.filter(word => word.text.length > 1 && word.aside < 0.8);
  const tallest = Math.max(0.9, ...candidates.map(({ height }) => height));
  return greatestFirst(
    candidates.filter(({ height }) => height > 0.66 * tallest),
    ({ y }) => -y,
  );
}

/** How clearly the display shows a mark: anywhere, or else close to one word. */
export function strengthOf({ marks }: Display, mark: Mark, beside?: Word): number {
  const strengths = marks.map(glyph => {
    const strength = ramp(glyph.presence, 0.1, 0.55) * beliefIn(glyph, mark);
    if (!beside) return strength;
    const nearest = { x: Math.min(Math.max(glyph.x, beside.left), beside.right), y: beside.y };
    return strength * ramp(distance(glyph, nearest), 1.6, 0.2);
  });
  return Math.max(0, ...strengths);
}
