import { boundsProblem, readUnit, type ScanHints } from '@daykeel/domain';
import type { Candidate } from './candidate';
import { headlinesOf, strengthOf, type Display, type Word } from './display';
import type { Mark } from './glyph';
import { greatestFirst, sumOf } from './maths';
import { NUMBER_STYLES, type NumberStyle } from './number-styles';

const UNIT_MARKS: Mark[] = ['mg/dL', 'mmol/L', 'kg', 'lb', 'degrees', 'oxygen', 'foreign'];
/** The weight of the chance that the display shows something else altogether. */
const SOMETHING_ELSE = 0.02;
const UNUSUAL = 0.12;
const HINTED = 4;

function chanceOfDecimals({ points }: Word, decimals: number, style: NumberStyle): number {
  const gaps = points.slice(0, -1);
  if (decimals > gaps.length) return 0;
  return gaps
    .map((point, gap) =>
      gap === gaps.length - decimals ? Math.max(point, style.unseenPoint) : 1 - 0.98 * point,
    )
    .reduce((all, chance) => all * chance, 1);
}

/** Above 1 where the display names the style's unit, and towards 0 where it names another. */
function captionWeight(display: Display, { mark }: NumberStyle): number {
  const others = UNIT_MARKS.filter(other => other !== mark);
  const against = Math.max(...others.map(other => strengthOf(display, other)));
  const balance = strengthOf(display, mark) - against;
  return Math.exp(balance > 0 ? 3 * balance : -5 * balance ** 2);
}

function optionsFor(display: Display, word: Word, style: NumberStyle, hints: ScanHints) {
  const { type, unit, usual } = style;
  const hinted = readUnit(type, hints.unit ?? '') === unit ? HINTED : 1;
  return style.decimals.flatMap((commonness, decimals) => {
    const value = Number(word.text) / 10 ** decimals;
    if (boundsProblem(type, value, unit)) return [];
    const weight =
      commonness *
      chanceOfDecimals(word, decimals, style) *
      captionWeight(display, style) *
      (value >= usual[0] && value <= usual[1] ? 1 : UNUSUAL);
    return [{ type, unit, value, weight, favour: weight * hinted }];
  });
}

/** Reads a glucose meter, a scale or a thermometer, by weighing each way to take its digits. */
export function readSingleNumber(display: Display, hints: ScanHints): Candidate | undefined {
  const [word, rival] = greatestFirst(headlinesOf(display), ({ height }) => height);
  if (!word || !/^[1-9]\d+$/.test(word.text)) return undefined;
  if (rival && rival.height > 0.8 * word.height && rival.certainty > 0.5) return undefined;

  const options = NUMBER_STYLES.filter(({ type }) => type === (hints.type ?? type)).flatMap(style =>
    optionsFor(display, word, style, hints),
  );
  const [best] = greatestFirst(options, ({ favour }) => favour);
  if (!best?.weight) return undefined;

  const sameValue = options.filter(({ type, value }) => type === best.type && value === best.value);
  const favourOfValue = sumOf(sameValue, ({ favour }) => favour);
  const support = sumOf(sameValue, ({ weight }) => weight);
  const share = favourOfValue / sumOf(options, ({ favour }) => favour);
  const certainty = word.certainty * share * (support / (support + SOMETHING_ELSE));
  return {
    type: best.type,
    value1: { word, value: best.value, certainty: certainty * (1 - word.aside ** 2) },
    unit: best.unit,
    unitCertainty: share * (best.favour / favourOfValue),
  };
}
