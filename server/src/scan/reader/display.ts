import { distance } from './geometry';
import { beliefIn, isCharacter, type Glyph, type Mark } from './glyph';
import { greatestFirst, ramp, sigmoid } from './maths';
import { wordsOf, type Word } from './word';

export interface Display {
  words: Word[];
  marks: Glyph[];
}

const clarityOf = (glyph: Glyph, mark: Mark) =>
  ramp(glyph.presence, 0.1, 0.55) * beliefIn(glyph, mark);

/** A decimal point has two witnesses: the digit before it, and the dot itself. */
function withPoint(character: Glyph, marks: Glyph[]): Glyph {
  const { x, y, height, pointAfter } = character;
  const foot = { x: x + 0.3 * height, y: y + 0.45 * height };
  const dots = marks.filter(mark => distance(mark, foot) < 0.38 * height);
  const dot = Math.max(0, ...dots.map(mark => clarityOf(mark, 'point')));
  const logOdds = Math.log(pointAfter / (1 - pointAfter));
  return { ...character, pointAfter: sigmoid(logOdds + 5 * (dot - 0.35)) };
}

export function displayOf(glyphs: Glyph[]): Display {
  const marks = glyphs.filter(glyph => !isCharacter(glyph));
  const characters = glyphs.filter(glyph => isCharacter(glyph) && Math.abs(glyph.angle) < 0.6);
  return { words: wordsOf(characters.map(character => withPoint(character, marks))), marks };
}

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
    const strength = clarityOf(glyph, mark);
    if (!beside) return strength;
    const nearest = { x: Math.min(Math.max(glyph.x, beside.left), beside.right), y: beside.y };
    return strength * ramp(distance(glyph, nearest), 1.6, 0.2);
  });
  return Math.max(0, ...strengths);
}
