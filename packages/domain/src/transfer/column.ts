import { READING_TYPES, type MealTag, type ReadingType } from '../readings';
import type { LocalTime } from '../time';
import { DERIVED_WORDS, FILLER_WORDS, MEAL_WORDS, PARTS_OF_DAY } from './cell-words';
import { COLUMN_NAMES, type ColumnKind } from './column-names';
import { onFirstUse, phraseBook, plainWords, standardSigns } from './phrases';

/** What a column's name says, or a cell that names its row's measure. */
export interface Heading {
  kind: ColumnKind;
  unit?: string;
  mealTag?: MealTag;
  partOfDay?: LocalTime;
  inUtc: boolean;
}

const columnNames = phraseBook(COLUMN_NAMES);
const pressureParts = phraseBook({
  systolic: COLUMN_NAMES.systolic,
  diastolic: COLUMN_NAMES.diastolic,
});
const derivedWords = phraseBook(DERIVED_WORDS);
const fillers = onFirstUse(() => new Set(plainWords(FILLER_WORDS)));
export const mealWords = phraseBook(MEAL_WORDS);
export const partsOfDay = phraseBook(PARTS_OF_DAY);

const LONGEST_NAME = 120;
const UNIT =
  /(?:^|[\s([,])(mg[ /]*dl|mmol(?:[ /]*l)?|g\/l|mm ?hg|bpm|kgs?|kilograms?|lbs?|pounds?|°?[cf]|celsius|fahrenheit|min(?:utes?)?|h|hrs|hours?)(?=$|[\s)\]])/i;
const UTC = /\b(utc|gmt)\b(?!\s*[+-])/i;
const IN_BRACKETS = /\([^)]*\)|\[[^\]]*\]/g;
const NUMBERING = /^\d(st|nd|rd)?$|\d$/;

const meaningOf = (text: string) => columnNames.meaningOf(plainWords(text));

/** "Systolic blood pressure" names one part of what the rest of it names. */
function partOfPressure(words: readonly string[]) {
  const { meaning, rest } = pressureParts.takeFrom(words);
  return columnNames.meaningOf(rest) === 'bp' ? meaning : undefined;
}

function headingOfWords(words: readonly string[]) {
  const meal = mealWords.takeFrom(words);
  const part = partsOfDay.takeFrom(meal.rest);
  const telling = part.rest.filter(word => !fillers().has(word));
  const kind =
    columnNames.meaningOf(part.rest) ??
    columnNames.meaningOf(telling) ??
    partOfPressure(telling) ??
    columnNames.meaningOf(telling.map(word => word.replace(NUMBERING, '')).filter(Boolean));
  return kind && { kind, mealTag: meal.meaning, partOfDay: part.meaning };
}

export function readHeading(cell: string): Heading | undefined {
  if (cell.length > LONGEST_NAME || derivedWords.takeFrom(plainWords(cell)).meaning)
    return undefined;
  const text = standardSigns(cell);
  const spaced = meaningOf(text) ? text : text.replace(/([a-z]{2})([A-Z])/g, '$1 $2');
  const withUnit = spaced.replaceAll('_', ' ');
  const unit = UNIT.exec(withUnit)?.[1];
  const name = withUnit.replace(UNIT, found => found.replace(unit ?? '', '')).replace(UTC, '');
  const heading =
    headingOfWords(plainWords(name)) ?? headingOfWords(plainWords(name.replace(IN_BRACKETS, ' ')));
  return heading && { ...heading, unit, inUtc: UTC.test(withUnit) };
}

/** The type of reading that such a column holds, if it holds any. */
export function typeOfColumn(kind: ColumnKind): ReadingType | undefined {
  if (kind === 'systolic') return 'bp';
  return kind === 'sensorGlucose' ? 'glucose' : READING_TYPES.find(type => type === kind);
}
