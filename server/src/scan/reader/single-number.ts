import { boundsProblem, readUnit, type ScanHints } from '@daykeel/domain';
import { weightOfImpossible, type Candidate } from './candidate';
import { headlinesOf, strengthOf, type Display } from './display';
import type { Mark } from './glyph';
import { greatestFirst, ramp, sumOf } from './maths';
import { NUMBER_STYLES, type NumberStyle } from './number-styles';
import type { Spelling, Word } from './word';

const UNIT_MARKS: Mark[] = ['mg/dL', 'mmol/L', 'kg', 'lb', 'degrees', 'oxygen', 'foreign'];
/** The weight of the chance that the display shows something else altogether. */
const SOMETHING_ELSE = 0.02;
const UNUSUAL = 0.12;
const HINTED = 4;

function chanceOfDecimals({ points }: Spelling, decimals: number, style: NumberStyle): number {
  const gaps = points.slice(0, -1);
  if (decimals > gaps.length) return 0;
  return gaps
    .map((point, gap) =>
      gap === gaps.length - decimals ? Math.max(point, style.unseenPoint) : 1 - 0.98 * point,
    )
    .reduce((all, chance) => all * chance, 1);
}

/** Above 1 where the display names the style's unit, and towards 0 where it names another device's. */
function captionWeight(display: Display, { type, mark }: NumberStyle): number {
  const ownMarks = NUMBER_STYLES.filter(style => style.type === type).map(style => style.mark);
  const strongest = (marks: Mark[]) => Math.max(...marks.map(one => strengthOf(display, one)));
  const against =
    strongest(UNIT_MARKS.filter(one => !ownMarks.includes(one))) - strongest(ownMarks);
  return Math.exp(3 * strengthOf(display, mark) - 6 * Math.max(0, against) ** 2);
}

function optionsFor(spelling: Spelling, style: NumberStyle, display: Display, hints: ScanHints) {
  const { type, unit, usual } = style;
  if (!/^[1-9]\d+$/.test(spelling.text)) return [];
  return style.decimals.flatMap((commonness, decimals) => {
    const value = Number(spelling.text) / 10 ** decimals;
    if (!commonness || boundsProblem(type, value, unit)) return [];
    const pointFits = chanceOfDecimals(spelling, decimals, style);
    const fit = commonness * pointFits * (value >= usual[0] && value <= usual[1] ? 1 : UNUSUAL);
    const caption = captionWeight(display, style);
    const hinted = readUnit(type, hints.unit ?? '') === unit ? HINTED : 1;
    // Captions and hints choose between readings, but cannot make poorly seen digits certain.
    const seen = spelling.chance * fit * Math.min(1, caption);
    const favour = spelling.chance * fit * caption * hinted;
    return [{ type, unit, value, spelling, pointFits, seen, favour }];
  });
}

/** A second row of large characters belongs to a monitor, an oximeter or an error screen. */
const hasRival = ({ words }: Display, word: Word) =>
  words.some(
    other =>
      other !== word &&
      other.height > 0.8 * word.height &&
      other.presence > 0.6 &&
      (other.text.length > 1 || (other.text !== '1' && Math.abs(other.y - word.y) > word.height)),
  );

/** Reads a glucose meter, a scale or a thermometer, by weighing each way to take its digits. */
export function readSingleNumber(display: Display, hints: ScanHints): Candidate | undefined {
  const [word] = greatestFirst(headlinesOf(display), ({ height, presence }) => height * presence);
  if (!word || hasRival(display, word)) return undefined;

  const styles = NUMBER_STYLES.filter(({ type }) => type === (hints.type ?? type));
  const options = word.spellings.flatMap(spelling =>
    styles.flatMap(style => optionsFor(spelling, style, display, hints)),
  );
  const [best] = greatestFirst(options, ({ favour }) => favour);
  if (!best?.favour) return undefined;

  const agreeing = options.filter(({ type, value }) => type === best.type && value === best.value);
  const favourOfValue = sumOf(agreeing, ({ favour }) => favour);
  const impossible = word.spellings.filter(one =>
    options.every(({ spelling }) => spelling !== one),
  );
  const seen = sumOf(agreeing, option => option.seen);
  const certainty =
    (favourOfValue / sumOf(options, ({ favour }) => favour)) *
    (seen / (seen + SOMETHING_ELSE + sumOf(impossible, weightOfImpossible))) *
    (1 - word.aside ** 2) *
    // 5.8 and 58 are both glucose values, so no caption or hint may overrule the point.
    (best.type === 'glucose' ? ramp(best.pointFits, 0.2, 0.9) : 1);
  return {
    type: best.type,
    value1: { word, value: best.value, certainty },
    unit: best.unit,
    unitCertainty:
      sumOf(agreeing, ({ unit, favour }) => (unit === best.unit ? favour : 0)) / favourOfValue,
  };
}
