import { doubted, wholeNumberOf, type Figure } from './candidate';
import { strengthOf, type Display } from './display';
import { greatestFirst, ramp, sumOf } from './maths';
import type { Word } from './word';

/** The weight of the chance that the pulse is none of the numbers found. */
const NONE_OF_THEM = 0.03;

/**
 * Tells the pulse from the clocks and memory numbers around it. It tends to be the larger one,
 * to have a heart or a caption, and to line up with the number before it, which is `anchor`.
 */
export function pulseAmong(display: Display, words: Word[], anchor: Word): Figure | undefined {
  const options = words.flatMap(word => {
    const figure = wholeNumberOf(word, 'pulse');
    if (!figure) return [];
    const weight =
      (1.03 - word.aside) *
      ramp(figure.certainty, -0.05, 0.6) *
      (word.text.length > 1 ? 1 : 0.2) *
      ramp(word.height, 0.15, 0.6) *
      (1 + 3 * strengthOf(display, 'pulse', word)) *
      (1 + 2 * ramp(Math.abs(word.right - anchor.right), 0.9, 0.3));
    return [{ figure, weight }];
  });
  const [best] = greatestFirst(options, ({ weight }) => weight);
  const total = NONE_OF_THEM + sumOf(options, ({ weight }) => weight);
  return best && doubted(best.figure, best.weight / total);
}
