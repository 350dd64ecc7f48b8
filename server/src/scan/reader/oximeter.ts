import { boundsProblem } from '@daykeel/domain';
import { doubted, wholeNumberOf, type Candidate } from './candidate';
import { headlinesOf, strengthOf, type Display, type Word } from './display';
import { greatestFirst, ramp, sumOf } from './maths';
import { pulseAmong } from './pulse';

/** Oxygen and pulse are often the same size, so captions, order and value all have a say. */
function oxygenWeight(display: Display, word: Word, value: number, isFirst: boolean): number {
  const caption = strengthOf(display, 'oxygen', word) - strengthOf(display, 'pulse', word);
  return Math.exp(4 * caption) * (isFirst ? 6 : 1) * (0.1 + ramp(value, 80, 95)) * word.height ** 3;
}

export function readOximeter(display: Display): Candidate | undefined {
  const headlines = greatestFirst(headlinesOf(display), ({ x, y }) => -x - 1.5 * y);
  const numbers = headlines.flatMap(word => {
    const figure = wholeNumberOf(word);
    return figure && word.aside < 0.5 ? [{ word, figure }] : [];
  });
  if (numbers.length > 2) return undefined;
  const options = numbers
    .filter(({ figure }) => !boundsProblem('spo2', figure.value, '%'))
    .map(({ word, figure }) => ({
      word,
      figure,
      weight: oxygenWeight(display, word, figure.value, word === headlines[0]),
    }));
  const [best] = greatestFirst(options, ({ weight }) => weight);
  if (!best) return undefined;

  const others = display.words.filter(word => word !== best.word);
  const pulse = pulseAmong(display, others, best.word);
  // A lone number could as well be the pulse, or another device's.
  const isOximeter = pulse ? 1 : strengthOf(display, 'oxygen', best.word);
  const share = best.weight / (0.15 + sumOf(options, ({ weight }) => weight));
  return {
    type: 'spo2',
    value1: doubted(best.figure, share * isOximeter),
    pulse: pulse && doubted(pulse, share),
    unit: '%',
    unitCertainty: 1,
  };
}
