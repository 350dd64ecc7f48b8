import { doubted, wholeNumberOf, type Candidate } from './candidate';
import { headlinesOf, strengthOf, type Display } from './display';
import type { Word } from './word';
import { greatestFirst, ramp } from './maths';
import { pulseAmong } from './pulse';

const isBelow = (upper: Word, lower: Word) =>
  lower.y - upper.y > 0.7 * upper.height &&
  lower.y - upper.y < 2.4 * upper.height &&
  Math.abs(lower.right - upper.right) < 1.2 * upper.height;

const isAfter = (first: Word, second: Word) =>
  Math.abs(second.y - first.y) < 0.4 * first.height && second.left > first.right;

function pressureWords(display: Display): [Word, Word] | undefined {
  const headlines = headlinesOf(display);
  const pairs = [isBelow, isAfter].flatMap(isNext =>
    headlines.flatMap(first => {
      const second = headlines.find(word => isNext(first, word));
      return second && first.height > 0.85 * second.height ? [[first, second] as [Word, Word]] : [];
    }),
  );
  return greatestFirst(pairs, ([first, second]) => -first.y - second.y)[0];
}

export function readPressureMonitor(display: Display): Candidate | undefined {
  const [upper, lower] = pressureWords(display) ?? [];
  if (!upper || !lower) return undefined;
  const [systolic, diastolic] = [
    wholeNumberOf(upper, 'systolic'),
    wholeNumberOf(lower, 'diastolic'),
  ];
  if (!systolic || !diastolic) return undefined;

  const others = display.words.filter(word => word !== upper && word !== lower);
  // With the real systolic half hidden, these two rows would be the diastolic and the pulse.
  const isRowAbove = (word: Word) => isBelow(word, upper) && word.height > 0.85 * upper.height;
  if (others.some(word => isRowAbove(word) && word.aside < 0.5)) return undefined;

  const pulse = pulseAmong(
    display,
    others.filter(word => word.y > lower.y - lower.height / 2),
    lower,
  );
  const isMonitor =
    (1 - 0.9 * strengthOf(display, 'oxygen') * (pulse ? 0 : 1)) *
    ramp(systolic.value - diastolic.value, 2, 16);
  return {
    type: 'bp',
    value1: doubted(systolic, isMonitor),
    value2: diastolic,
    pulse,
    unit: 'mmHg',
    unitCertainty: 1,
  };
}
