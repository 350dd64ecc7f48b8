import { commonProblems, latinDigits, readTypedNumber } from '../common';
import {
  measurementProblems,
  readingProblems,
  readUnit,
  STORED_UNITS,
  toStored,
  type Measurement,
  type ReadingType,
} from '../readings';
import { BEYOND_WORDS } from './cell-words';
import type { FileUnit } from './import-api';
import { phraseBook, plainWords, standardSigns } from './phrases';

/** A cell's numbers as they are written, with the unit if the cell itself gives one. */
export interface WrittenValue extends Measurement {
  unit?: FileUnit;
  beyondLimit?: true;
}

export interface Problem {
  problem: string;
}

/** In mg/dL. */
const SENSOR_LIMITS = { low: 40, high: 400 };
const MG_DL_IN_G_L = 100;

const NOTHING = /^([-–—]*|null|nan|none|#?n\/?a)$/i;
const NUMBER = '(-?(?:\\d+(?:[.,]\\d*)?|[.,]\\d+)(?:e[+-]?\\d+)?)';
const VALUE = new RegExp(`^([<>])?[\\s+]*${NUMBER}(?:\\s*/\\s*${NUMBER})?\\s*(\\D*)$`, 'i');
const HOURS_AND_MINUTES =
  /^(\d{1,2})\s*(?::|h(?:rs?|ours?)?)\s*([0-5]?\d)(?::\d\d|\s*m(?:ins?)?)?$/i;
const LONGEST_VALUE = 40;

const beyondWords = phraseBook(BEYOND_WORDS);

export const holdsNothing = (cell: string): boolean => NOTHING.test(cell);

export const readFileUnit = (type: ReadingType, text: string): FileUnit | undefined =>
  type === 'glucose' && /^g\/l$/i.test(text) ? 'g/L' : readUnit(type, text);

function readOtherForm(type: ReadingType, text: string): WrittenValue | Problem {
  const side = type === 'glucose' && beyondWords.meaningOf(plainWords(text));
  if (side) return { type, value1: SENSOR_LIMITS[side], unit: 'mg/dL', beyondLimit: true };
  const length = type === 'sleep' && HOURS_AND_MINUTES.exec(text);
  return length
    ? { type, value1: Number(length[1]) * 60 + Number(length[2]), unit: 'min' }
    : { problem: commonProblems.notANumber };
}

/** Only steps reach the thousands, so in any other measure a point or a comma marks decimals. */
export function readWrittenValue(type: ReadingType, cell: string): WrittenValue | Problem {
  if (cell.length > LONGEST_VALUE) return { problem: commonProblems.notANumber };
  const text = latinDigits(standardSigns(cell));
  if (type === 'steps') {
    const steps = readTypedNumber(text.replace(/steps?$/i, ''), { whole: true });
    return steps.value === undefined ? { problem: steps.problem } : { type, value1: steps.value };
  }
  const [, beyond, first, second, unitText] = VALUE.exec(text) ?? [];
  if (!first || (beyond && type !== 'glucose')) return readOtherForm(type, text);

  const value: WrittenValue = { type, value1: Number(first.replace(',', '.')) };
  if (second) value.value2 = Number(second.replace(',', '.'));
  if (beyond) value.beyondLimit = true;
  if (unitText) value.unit = readFileUnit(type, unitText);
  return unitText && !value.unit ? { problem: readingProblems.unknownUnit } : value;
}

function firstProblem(...given: Parameters<typeof measurementProblems>) {
  const { value1, value2 } = measurementProblems(...given);
  return value1 ?? value2;
}

/** The measurement as it is stored, or why it cannot be one, in the file's own unit. */
export function storedValue(written: Measurement, unit: FileUnit): Measurement | Problem {
  const { type, value1, value2 } = written;
  if (unit === 'g/L') return storedValue({ ...written, value1: value1 * MG_DL_IN_G_L }, 'mg/dL');
  const stored: Measurement = { type, value1: toStored(value1, unit) };
  if (value2 != null) stored.value2 = toStored(value2, unit);
  const problem = firstProblem(stored, STORED_UNITS[type]);
  return problem ? { problem: firstProblem(written, unit) ?? problem } : stored;
}
