import { doubted, wholeNumberOf, type Candidate, type Figure } from './candidate';
import { headlinesOf, strengthOf, type Display } from './display';
import { greatestFirst, ramp, sumOf } from './maths';
import { pulseAmong } from './pulse';

/** Oxygen and pulse are often the same size, so captions, order and value all have a say. */
function oxygenWeight(display: Display, { word, value }: Figure, isFirst: boolean): number {
  const caption = strengthOf(display, 'oxygen', word) - strengthOf(display, 'pulse', word);
  return Math.exp(4 * caption) * (isFirst ? 6 : 1) * (0.1 + ramp(value, 80, 95)) * word.height ** 3;
}

export function readOximeter(display: Display): Candidate | undefined {
  const headlines = greatestFirst(headlinesOf(display), ({ x, y }) => -x - 1.5 * y);
  const numbers = headlines.filter(
    ({ aside, presence, text }) => aside < 0.5 && presence > 0.55 && /^\d+$/.test(text),
  );
  if (numbers.length > 2) return undefined;
  const options = numbers
    .flatMap(word => wholeNumberOf(word, 'spo2') ?? [])
    .map(figure => ({
      figure,
      weight: oxygenWeight(display, figure, figure.word === headlines[0]),
    }));
  const [best] = greatestFirst(options, ({ weight }) => weight);
  if (!best) return undefined;

  const { word } = best.figure;
  const others = display.words.filter(other => other !== word);
  const pulse = pulseAmong(display, others, word);
  // A lone number could as well be the pulse, or another device's.
  const isPaired = pulse && pulse.word.height > 0.5 && pulse.word.aside < 0.3;
  const isOximeter = isPaired ? 1 : ramp(strengthOf(display, 'oxygen', word), 0.1, 0.45);
  const share = best.weight / (0.15 + sumOf(options, ({ weight }) => weight));
  return {
    type: 'spo2',
    value1: doubted(best.figure, share * isOximeter),
    pulse: pulse && doubted(pulse, share),
    unit: '%',
    unitCertainty: 1,
  };
}
