import { likeness, type Point } from './geometry';
import { beliefIn, characterOf, CHARACTERS, type Glyph } from './glyph';
import { greatestFirst, meanOf, ramp } from './maths';

/** One thing that a word may say, such as "128", or "??" for "Lo". */
export interface Spelling {
  text: string;
  /** For each character, the belief that a decimal point follows it. */
  points: number[];
  chance: number;
}

/** A run of characters. `text` is its likeliest spelling. */
export interface Word extends Point {
  text: string;
  spellings: Spelling[];
  left: number;
  right: number;
  height: number;
  presence: number;
  aside: number;
}

const PRESENT = 0.4;
const MOST_SPELLINGS = 40;
const NOTHING: Spelling = { text: '', points: [], chance: 1 };

function follows(before: Glyph, after: Glyph): boolean {
  const height = Math.max(before.height, after.height);
  const step = (after.x - before.x) / height;
  const isInLine = Math.abs(after.y - before.y) < 0.3 * height && likeness(before, after) > 0.5;
  return isInLine && step > 0.15 && step < 1.35;
}

const linkBetween = (before: Glyph, after: Glyph) =>
  follows(before, after) ? (before.hasNext + after.hasPrevious) / 2 : 0;

/** The chance that a glyph at the end of a word is real, and belongs to it. */
const belonging = (glyph: Glyph, link: number) =>
  ramp(glyph.presence, 0.1, 0.62) * ramp(link, 0.1, 0.85);

function runsOf(characters: Glyph[]): Glyph[][] {
  const runs: Glyph[][] = [];
  for (const glyph of greatestFirst(characters, ({ x }) => -x)) {
    const run = runs.find(others => others.slice(-1).some(last => linkBetween(last, glyph) > 0.5));
    if (run) run.push(glyph);
    else runs.push([glyph]);
  }
  return runs;
}

const optionsOf = (glyph: Glyph, there: number): Spelling[] => [
  ...CHARACTERS.map(text => ({
    text,
    points: [glyph.pointAfter],
    chance: there * beliefIn(glyph, text),
  })),
  { ...NOTHING, chance: 1 - there },
];

/** What may lie past a word's end: a faint glyph, or an `unseen` digit that the end glyph expects. */
function optionsBeyond(others: Glyph[], link: (other: Glyph) => number, unseen: Spelling) {
  const chanceOf = (other: Glyph) => belonging(other, link(other));
  const [likeliest] = greatestFirst(others, chanceOf);
  if (likeliest && chanceOf(likeliest) > 0.02) {
    return optionsOf(likeliest, Math.max(chanceOf(likeliest), unseen.chance));
  }
  return [unseen, { ...NOTHING, chance: 1 - unseen.chance }];
}

function extended(starts: Spelling[], endings: Spelling[]): Spelling[] {
  const spellings = starts.flatMap(start =>
    endings.map(ending => ({
      text: start.text + ending.text,
      points: [...start.points, ...ending.points],
      chance: start.chance * ending.chance,
    })),
  );
  return greatestFirst(spellings, ({ chance }) => chance).slice(0, MOST_SPELLINGS);
}

function spellingsOf(run: Glyph[], others: Glyph[]): Spelling[] {
  const unseen = (belief: number) => ({ text: '1', points: [0], chance: 0.8 * belief ** 2 });
  const places = run.flatMap((glyph, index) => {
    const [before, after] = [run[index - 1], run[index + 1]];
    const link = after ? linkBetween(glyph, after) : before ? linkBetween(before, glyph) : 1;
    return [
      before
        ? [NOTHING]
        : optionsBeyond(others, other => linkBetween(other, glyph), unseen(glyph.hasPrevious)),
      optionsOf(glyph, belonging(glyph, before && after ? 1 : link)),
      after
        ? [NOTHING]
        : optionsBeyond(others, other => linkBetween(glyph, other), unseen(glyph.hasNext)),
    ];
  });
  return places.reduce(extended, [NOTHING]);
}

const halfWidthOf = (glyph: Glyph) => glyph.height * (characterOf(glyph) === '1' ? 0.1 : 0.28);

function wordOf(run: Glyph[], characters: Glyph[]): Word[] {
  const [first, last] = [run[0], run.at(-1)];
  if (!first || !last) return [];
  const others = characters.filter(glyph => !run.includes(glyph));
  const spellings = spellingsOf(run, others);
  const word: Word = {
    text: spellings[0]?.text ?? '',
    spellings,
    x: (first.x + last.x) / 2,
    y: meanOf(run, ({ y }) => y),
    left: first.x - halfWidthOf(first),
    right: last.x + halfWidthOf(last),
    height: meanOf(run.slice(0, 2), ({ height }) => height),
    presence: meanOf(run, ({ presence }) => presence),
    aside: meanOf(run, ({ aside }) => aside),
  };
  return [word];
}

export const wordsOf = (characters: Glyph[]): Word[] =>
  runsOf(characters.filter(({ presence }) => presence > PRESENT)).flatMap(run =>
    wordOf(run, characters),
  );
