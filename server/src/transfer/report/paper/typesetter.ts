import { fontFor, type Weight } from './fonts';
import { runsOf, type Direction, type TextRun } from './text-runs';

export interface TextStyle {
  size: number;
  weight: Weight;
  color: string;
  /** In place of the reader's. `auto` is for a person's own words, in whatever script. */
  direction?: Direction | 'auto';
}

const ELLIPSIS = '…';
const ISOLATE = { open: '\u2068', close: '\u2069' };
const BREAKING_SPACE = /[^\S\u00a0\u202f]+/;
const graphemes = new Intl.Segmenter();

/** Measures, breaks and draws text in any mix of the app's scripts. */
export function createTypesetter(doc: PDFKit.PDFDocument, direction: Direction) {
  const known = new Map<string, TextRun[]>();

  function runsIn(text: string, style: TextStyle): TextRun[] {
    const key = `${style.direction}:${text}`;
    if (!known.has(key)) known.set(key, runsOf(text, style.direction ?? direction));
    return known.get(key)!;
  }

  const select = ({ script }: TextRun, { size, weight }: TextStyle) =>
    doc.font(fontFor(script, weight), size);

  const widthOf = (text: string, style: TextStyle) =>
    runsIn(text, style).reduce(
      (width, run) => width + select(run, style).widthOfString(run.text),
      0,
    );

  /** The longest start of `text` that fits with `ending` after it; at least one letter. */
  function fittingStart(text: string, style: TextStyle, width: number, ending = '') {
    let start = '';
    for (const { segment } of graphemes.segment(text)) {
      if (start && widthOf(start + segment + ending, style) > width) break;
      start += segment;
    }
    return start;
  }

  return {
    widthOf,

    /** Breaks between words, and within one only if it is wider than a line. */
    linesOf(text: string, style: TextStyle, width: number, mostLines = Infinity): string[] {
      const words = text.split(BREAKING_SPACE).filter(Boolean);
      if (widthOf(words.join(' '), style) <= width) return [words.join(' ')];
      const lines: string[] = [];
      while (words.length > 0 && lines.length < mostLines) {
        const word = words.shift()!;
        let line = widthOf(word, style) > width ? fittingStart(word, style, width) : word;
        if (line !== word) words.unshift(word.slice(line.length));
        while (words[0] && widthOf(`${line} ${words[0]}`, style) <= width)
          line += ` ${words.shift()}`;
        lines.push(line);
        if (words[0] && line.lastIndexOf(ISOLATE.open) > line.lastIndexOf(ISOLATE.close)) {
          words[0] = ISOLATE.open + words[0];
        }
      }
      if (words.length > 0)
        lines.push(fittingStart(lines.pop()!, style, width, ELLIPSIS) + ELLIPSIS);
      return lines;
    },

    draw(line: string, style: TextStyle, left: number, baseline: number) {
      let x = left;
      for (const run of runsIn(line, style)) {
        select(run, style).fillColor(style.color);
        doc.text(run.text, x, baseline, { lineBreak: false, baseline: 'alphabetic' });
        x += doc.widthOfString(run.text);
      }
    },
  };
}
