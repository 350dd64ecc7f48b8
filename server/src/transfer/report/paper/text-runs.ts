import bidiFactory from 'bidi-js';
import type { Script } from './fonts';

export type Direction = 'ltr' | 'rtl';

/** A stretch of one script and one direction, as the font engine must be given it. */
export interface TextRun {
  script: Script;
  text: string;
}

const bidi = bidiFactory();

const ARABIC = /[\u0600-\u06ff\u0750-\u077f\u08a0-\u08ff\ufb50-\ufdff\ufe70-\ufefc]/;
const DEVANAGARI = /[\u0900-\u097f]/;
const JOINER = /\p{Join_Control}/u;
/** The fonts have no emoji, and marks of direction have done their work once the order is known. */
const UNDRAWN = /\p{Bidi_Control}|\p{Emoji_Presentation}|\p{Variation_Selector}/gu;
/** The font engine reverses whatever has such a character, even digits, and nothing else. */
const REVERSED_BY_ENGINE = /\p{Script=Arabic}/u;

function scriptOf(character: string, before: Script = 'latin'): Script {
  if (ARABIC.test(character)) return 'arabic';
  if (DEVANAGARI.test(character)) return 'devanagari';
  return JOINER.test(character) ? before : 'latin';
}

/** One line of text as runs, from left to right on the page. */
export function runsOf(line: string, direction: Direction | 'auto'): TextRun[] {
  const embedding = bidi.getEmbeddingLevels(line, direction);
  const mirrored = bidi.getMirroredCharactersMap(line, embedding.levels);

  const runOfIndex: (TextRun & { level: number })[] = [];
  embedding.levels.forEach((level, index) => {
    const before = runOfIndex[index - 1];
    const script = scriptOf(line[index]!, before?.script);
    const run =
      before?.level === level && before.script === script ? before : { script, level, text: '' };
    run.text += mirrored.get(index) ?? line[index];
    runOfIndex.push(run);
  });

  const inVisualOrder = new Set(
    bidi.getReorderedIndices(line, embedding).map(index => runOfIndex[index]!),
  );
  return [...inVisualOrder].map(({ script, level, text: all }) => {
    const text = all.replace(UNDRAWN, '');
    const isRightToLeft = level % 2 === 1;
    return {
      script,
      text: isRightToLeft === REVERSED_BY_ENGINE.test(text) ? text : [...text].reverse().join(''),
    };
  });
}
