import { readingProblems, STORED_UNITS, type ReadingType } from '../readings';
import { minuteOfDay, MINUTE } from '../time';
import { SENSOR_EVENTS } from './cell-words';
import { partsOfDay, readHeading, typeOfColumn, type Heading } from './column';
import {
  readHeader,
  withUnitsRow,
  type Companion,
  type SheetLayout,
  type ValueColumn,
} from './header';
import { FILE_UNITS } from './import-api';
import { phraseBook, plainWords } from './phrases';
import { transferProblems as problems } from './problems';
import type { WrittenDate } from './written-date';
import { readWrittenMoment, type WrittenMoment } from './written-moment';
import {
  holdsNothing,
  readFileUnit,
  readWrittenValue,
  type Problem,
  type WrittenValue,
} from './written-value';

/** One reading as a row writes it, before the file's date order and units are known. */
export interface Entry {
  heading: Heading;
  column: ValueColumn;
  text: string;
  value: WrittenValue;
  moment: WrittenMoment & { date: WrittenDate };
  cell(kind: Companion): string;
}

export interface CellProblem extends Problem {
  cell: string;
}

type Cell = Entry['cell'];

const REMEMBERED_NAMES = 100;
const sensorEvents = phraseBook(SENSOR_EVENTS);

export const dateCellOf = (cell: Cell): string => cell('date') || cell('time');

const isReadable = ({ dmy, mdy }: WrittenDate) => Boolean(dmy ?? mdy);

function momentOf(cell: Cell): Entry['moment'] | CellProblem {
  const timeText = holdsNothing(cell('time')) ? '' : cell('time');
  const partOfDay = /^\D+$/.test(timeText) && partsOfDay.meaningOf(plainWords(timeText));
  const day = readWrittenMoment(cell('date'));
  const time = partOfDay ? { clock: minuteOfDay(partOfDay) * MINUTE } : readWrittenMoment(timeText);

  const date = day.date ?? time.date;
  if (!date && !cell('date')) return { problem: problems.rowHasNoDate, cell: '' };
  if (!date || !isReadable(date))
    return { problem: problems.unreadableDate, cell: dateCellOf(cell) };
  const clock = time.clock ?? day.clock;
  const isNoTime = time.clock === undefined || (time.date && !isReadable(time.date));
  if (Number.isNaN(clock) || (day.date && timeText && isNoTime)) {
    return { problem: problems.unreadableTime, cell: timeText || cell('date') };
  }
  return day.zone && (day.clock || !timeText) ? { ...day, date } : { date, clock, zone: time.zone };
}

function valueOf(type: ReadingType, text: string, heading: Heading, cell: Cell) {
  const value = readWrittenValue(type, text);
  if ('problem' in value) return { ...value, cell: text };
  if (!(type in FILE_UNITS)) value.unit = STORED_UNITS[type];
  const unitText = heading.unit ?? cell('unit');
  if (value.unit || !unitText) return value;
  value.unit = readFileUnit(type, unitText);
  return value.unit ? value : { problem: readingProblems.unknownUnit, cell: unitText };
}

/** Reads the rows beneath a header, and follows any further header among them. */
export function createEntryReader(firstLayout: SheetLayout) {
  let layout = firstLayout;
  const names = new Map<string, Heading | undefined>();

  function named(text: string) {
    if (names.size > REMEMBERED_NAMES) names.clear();
    if (!names.has(text)) names.set(text, readHeading(text));
    return names.get(text);
  }

  /** A row may name its own measure, which then counts for more than the column's name. */
  function headingOf(column: ValueColumn, name: string): Heading | undefined {
    if (!name) return column;
    const own = named(name);
    return own && { ...own, unit: own.unit ?? column.unit };
  }

  function entryOf(column: ValueColumn, cells: readonly string[]): Entry | CellProblem | undefined {
    const cell: Cell = kind => {
      const companion = column.companions[kind];
      return (companion && cells[companion.index]?.trim()) ?? '';
    };
    const first = cells[column.index]?.trim() ?? '';
    const second = ['systolic', 'bp', 'value'].includes(column.kind) ? cell('diastolic') : '';
    const text =
      holdsNothing(second) || first.includes('/')
        ? first
        : `${first.replace(/\s*mmhg$/i, '')}/${second}`;
    // Monitors write 0 for a pulse that they did not catch.
    if (holdsNothing(text) || (column.kind === 'pulse' && text === '0')) return undefined;

    const name = cell(column.kind === 'value' ? 'type' : 'event');
    const heading = headingOf(column, name);
    const type = heading && typeOfColumn(heading.kind);
    if (!type) {
      const isNoReading =
        cell('event') && (!dateCellOf(cell) || sensorEvents.meaningOf(plainWords(name)));
      return isNoReading ? undefined : { problem: problems.unknownMeasure, cell: name };
    }
    const moment = momentOf(cell);
    if ('problem' in moment) return moment;
    const value = valueOf(type, text, heading, cell);
    return 'problem' in value ? value : { heading, column, text, value, moment, cell };
  }

  /** A comma that was meant as a decimal mark, or as part of a note, shifts the cells after it. */
  function isShifted(cells: readonly string[]): boolean {
    if (cells.length <= layout.width) return false;
    const isSplit = ({ kind, index }: ValueColumn) =>
      kind in FILE_UNITS && /^\d+,\d\d?$/.test(cells.slice(index, index + 2).join());
    return cells.slice(layout.width).some(cell => cell.trim()) || layout.values.some(isSplit);
  }

  function entriesOf(cells: readonly string[]): Entry[] | CellProblem {
    if (isShifted(cells)) return { problem: problems.cellsOutOfLine, cell: cells.join(', ') };
    const entries: Entry[] = [];
    for (const column of layout.values) {
      const entry = entryOf(column, cells);
      if (entry && 'problem' in entry) return entry;
      if (entry) entries.push(entry);
    }
    return entries;
  }

  return (cells: readonly string[]): Entry[] | CellProblem => {
    const entries = entriesOf(cells);
    const mayBeHeader = 'problem' in entries && !cells.some(cell => /^\s*\d/.test(cell));
    const header = mayBeHeader && (readHeader(cells) ?? withUnitsRow(layout, cells));
    if (header) layout = header;
    return header ? [] : entries;
  };
}
