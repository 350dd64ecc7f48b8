import { commonProblems, readTypedNumber, textSchema } from '../common';
import {
  CLOCK_LEEWAY,
  isDailyTotal,
  READING_NOTE_LENGTH,
  readingSchema,
  STORED_UNITS,
  type Measurement,
  type Reading,
} from '../readings';
import {
  DAY,
  dayNumber,
  instantOf,
  instantOfWall,
  localDateOf,
  type Instant,
  type Zone,
} from '../time';
import { mealWords } from './column';
import type { FileUnit, ImportAnswers, TypeWithUnits } from './import-api';
import { plainWords } from './phrases';
import { transferProblems as problems } from './problems';
import { dateCellOf, type CellProblem, type Entry } from './row-entries';
import { unguardedCell } from './spreadsheet-text';
import { readZone, UTC_ZONE } from './written-moment';
import { storedValue } from './written-value';

export type FileReadingDetail = Pick<
  Reading,
  'note' | 'mealTag' | 'spanMinutes' | 'sensor' | 'beyondLimit'
>;

/** A valid reading from a file, in stored units. */
export interface FileReading extends Measurement {
  /** It lies ahead of the clock where a row gives today's date and no time. */
  at: Instant;
  /** The unit that the file gave it in. */
  unit: FileUnit;
  detail: FileReadingDetail;
}

export interface FileSetting {
  /** As the survey concluded them. */
  answers: ImportAnswers;
  zone: Zone;
  now: Instant;
}

const noteSchema = textSchema(READING_NOTE_LENGTH);

function timeOf(
  entry: Entry,
  { answers, zone: usualZone, now }: FileSetting,
): Instant | CellProblem {
  const { moment, cell, column, heading, value } = entry;
  const { date: dateColumn, time: timeColumn } = column.companions;
  const columnZone = dateColumn?.inUtc || timeColumn?.inUtc ? UTC_ZONE : undefined;
  const zone = moment.zone ?? columnZone ?? (cell('zone') ? readZone(cell('zone')) : usualZone);
  if (!zone) return { problem: problems.unknownTimeZone, cell: cell('zone') };

  const date = answers.dateOrder
    ? moment.date[answers.dateOrder]
    : (moment.date.dmy ?? moment.date.mdy);
  if (!date) return { problem: problems.unreadableDate, cell: dateCellOf(cell) };
  const inFuture = () => ({ problem: commonProblems.inFuture, cell: dateCellOf(cell) });

  if (moment.clock === undefined) {
    const time = heading.partOfDay ?? (value.type === 'steps' ? '00:00' : '12:00');
    return date > localDateOf(now, zone) ? inFuture() : instantOf(date, time, zone);
  }
  const milliseconds = /^\d{1,3}$/.test(cell('milliseconds')) ? Number(cell('milliseconds')) : 0;
  const at = instantOfWall(dayNumber(date) * DAY + moment.clock, zone) + milliseconds;
  return at > now + CLOCK_LEEWAY ? inFuture() : at;
}

function detailOf(
  { heading, value, cell }: Entry,
  takesNote: boolean,
): FileReadingDetail | CellProblem {
  const detail: FileReadingDetail = {};
  if (takesNote && cell('note')) {
    const { data: note, error } = noteSchema.safeParse(
      unguardedCell(cell('note')).replace(/\r\n?/g, '\n'),
    );
    if (error) return { problem: error.issues[0]!.message, cell: cell('note') };
    if (note) detail.note = note;
  }
  if (value.type === 'glucose') {
    const meal = cell('meal') || cell('type');
    detail.mealTag =
      heading.mealTag ?? (meal ? mealWords.takeFrom(plainWords(meal)).meaning : undefined);
    detail.sensor = heading.kind === 'sensorGlucose' || undefined;
    detail.beyondLimit = value.beyondLimit;
  }
  if (cell('span') && isDailyTotal(value.type)) {
    const minutes = readTypedNumber(cell('span'), { whole: true }).value ?? NaN;
    detail.spanMinutes = readingSchema.shape.spanMinutes.safeParse(minutes).data;
    if (!detail.spanMinutes) return { problem: commonProblems.notANumber, cell: cell('span') };
  }
  return detail;
}

function readingOf(
  entry: Entry,
  takesNote: boolean,
  setting: FileSetting,
): FileReading | CellProblem {
  const { value, text } = entry;
  const unit =
    value.unit ?? setting.answers[`${value.type as TypeWithUnits}Unit`] ?? STORED_UNITS[value.type];
  const stored = storedValue(value, unit);
  if ('problem' in stored) return { ...stored, cell: text };
  const at = timeOf(entry, setting);
  if (typeof at !== 'number') return at;
  const detail = detailOf(entry, takesNote);
  return 'problem' in detail ? detail : Object.assign(stored, { at, unit, detail });
}

/** A row with any fault gives no readings. */
export function readingsOfRow(
  entries: Entry[] | CellProblem,
  setting: FileSetting,
): FileReading[] | CellProblem {
  if ('problem' in entries) return entries;
  // A cuff's note goes with the pressure, and is not repeated on its pulse.
  const hasPressure = entries.some(({ value }) => value.type === 'bp');
  const readings: FileReading[] = [];
  for (const entry of entries) {
    const reading = readingOf(entry, !(hasPressure && entry.value.type === 'pulse'), setting);
    if ('problem' in reading) return reading;
    readings.push(reading);
  }
  return readings;
}
