import { VALID_BOUNDS } from '@daykeel/domain';
import { doubted, wholeNumberOf, type Candidate } from './candidate';
import { headlinesOf, type Display } from './display';
import { greatestFirst, ramp } from './maths';
import { pulseAmong } from './pulse';
import type { Word } from './word';

const isBelow = (upper: Word, lower: Word) =>
  lower.y - upper.y > 0.7 * upper.height &&
  lower.y - upper.y < 2.4 * upper.height &&
  Math.abs(lower.right - upper.right) < 1.2 * upper.height;

const isAfter = (first: Word, second: Word) =>
  Math.abs(second.y - first.y) < 0.4 * first.height && second.left > first.right;

/** The systolic and the diastolic: large, clear, high on the display, and nearly always stacked. */
function pressureWords(display: Display) {
  const headlines = headlinesOf(display);
  const pairs = headlines.flatMap(upper =>
    headlines
      .filter(lower => isBelow(upper, lower) || isAfter(upper, lower))
      .filter(lower => upper.height > 0.85 * lower.height)
      .map(lower => ({ upper, lower })),
  );
  const prominence = ({ height, presence, y }: Word) => height + 3 * presence - y / 2;
  return greatestFirst(
    pairs,
    ({ upper, lower }) => prominence(upper) + prominence(lower) + (isBelow(upper, lower) ? 0.5 : 0),
  )[0];
}

export function readPressureMonitor(display: Display): Candidate | undefined {
  const { upper, lower } = pressureWords(display) ?? {};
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
  // Without a pulse, 97 over 64 is more likely an oximeter.
  if (!pulse && systolic.value <= VALID_BOUNDS.spo2.max) return undefined;
  return {
    type: 'bp',
    value1: doubted(systolic, ramp(systolic.value - diastolic.value, 2, 16)),
    value2: diastolic,
    pulse,
    unit: 'mmHg',
    unitCertainty: 1,
  };
}
