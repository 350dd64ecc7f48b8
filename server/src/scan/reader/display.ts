import { distance, likeness, type Point } from './geometry';
import { beliefIn, characterOf, isCharacter, type Glyph, type Mark } from './glyph';
import { greatestFirst, meanOf, ramp } from './maths';

/** A run of characters, such as "128", "365" with a point after the 6, or "??" for "Lo". */
export interface Word extends Point {
  text: string;
  /** For each character, the belief that a decimal point follows it. */
  points: number[];
  left: number;
  right: number;
  height: number;
  aside: number;
  /** That every character is right and none is missing. */
  certainty: number;
}

export interface Display {
  words: Word[];
  marks: Glyph[];
}

const PRESENT = 0.38;
const HALF_WIDTH = 0.28;

function follows(before: Glyph, after: Glyph): boolean {
  const height = Math.max(before.height, after.height);
  const step = (after.x - before.x) / height;
  const isInLine = Math.abs(after.y - before.y) < 0.3 * height && likeness(before, after) > 0.5;
  return isInLine && step > 0.15 && step < 1.35;
}

function runsOf(characters: Glyph[]): Glyph[][] {
  const runs: Glyph[][] = [];
  for (const glyph of greatestFirst(characters, ({ x }) => -x)) {
    const run = runs.find(others => {
      const last = others.at(-1);
      return last && follows(last, glyph) && last.hasNext + glyph.hasPrevious > 1;
    });
    if (run) run.push(glyph);
    else runs.push([glyph]);
  }
  return runs;
}

/** How likely it is that the run goes on past one of its ends, unread. */
function riskOfMore(first: Glyph, last: Glyph, others: Glyph[]): number {
  const risks = others.map(other => {
    const joins =
      (follows(other, first) && likeness(other, first) > 0.8 ? other.hasNext : 0) +
      (follows(last, other) && likeness(other, last) > 0.8 ? other.hasPrevious : 0);
    return joins * ramp(other.presence, 0.05, 0.55);
  });
  return Math.max(first.hasPrevious ** 2, last.hasNext ** 2, ...risks);
}

const certaintyOf = (glyph: Glyph) =>
  beliefIn(glyph, characterOf(glyph)) * ramp(glyph.presence, 0.15, 0.65);

const halfWidthOf = (glyph: Glyph) =>
  glyph.height * (characterOf(glyph) === '1' ? 0.1 : HALF_WIDTH);

function wordOf(run: Glyph[], characters: Glyph[]): Word[] {
  const [first, last] = [run[0], run.at(-1)];
  if (!first || !last) return [];
  const others = characters.filter(glyph => !run.includes(glyph));
  const word: Word = {
    text: run.map(characterOf).join(''),
    points: run.map(({ pointAfter }) => pointAfter),
    x: (first.x + last.x) / 2,
    y: meanOf(run, ({ y }) => y),
    left: first.x - halfWidthOf(first),
    right: last.x + halfWidthOf(last),
    height: meanOf(run.slice(0, 2), ({ height }) => height),
    aside: meanOf(run, ({ aside }) => aside),
    certainty: Math.min(...run.map(certaintyOf), 1 - riskOfMore(first, last, others)),
  };
  return [word];
}

export function displayOf(glyphs: Glyph[]): Display {
  const characters = glyphs.filter(glyph => isCharacter(glyph) && Math.abs(glyph.angle) < 0.6);
  const runs = runsOf(characters.filter(({ presence }) => presence > PRESENT));
  return {
    words: runs.flatMap(run => wordOf(run, characters)),
    marks: glyphs.filter(glyph => !isCharacter(glyph)),
  };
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
    const strength = ramp(glyph.presence, 0.1, 0.55) * beliefIn(glyph, mark);
    if (!beside) return strength;
    const nearest = { x: Math.min(Math.max(glyph.x, beside.left), beside.right), y: beside.y };
    return strength * ramp(distance(glyph, nearest), 1.6, 0.2);
  });
  return Math.max(0, ...strengths);
}
