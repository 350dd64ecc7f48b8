import { LANGUAGES } from '../account';
import { onFirstUse, plainWords } from './phrases';

const LINKING_WORDS = 'st nd rd th er of at de del a la las le um t';

function namesOf(part: 'month' | 'weekday', instant: number): string[] {
  return LANGUAGES.flatMap(language =>
    (['long', 'short'] as const).flatMap(width =>
      plainWords(new Date(instant).toLocaleString(language, { [part]: width, timeZone: 'UTC' })),
    ),
  );
}

/** Each month's number by its full and short names, in all of the app's languages. */
export const monthNumbers = onFirstUse(() => {
  const numbers = new Map([
    ['mrz', 3],
    ['fev', 2],
  ]);
  for (let month = 1; month <= 12; month++) {
    for (const name of namesOf('month', Date.UTC(2000, month - 1))) numbers.set(name, month);
  }
  return numbers;
});

/** Words in a date that add nothing to it: weekdays, and the "of" in "7th of May". */
export const idleDateWords = onFirstUse(() => {
  const weekdays = [1, 2, 3, 4, 5, 6, 7].flatMap(day => namesOf('weekday', Date.UTC(2000, 0, day)));
  return new Set([...weekdays, ...plainWords(LINKING_WORDS)]);
});
