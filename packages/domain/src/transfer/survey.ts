import {
  DATE_ORDERS,
  FILE_UNITS,
  type DateOrder,
  type FileUnit,
  type ImportAnswers,
  type ImportQuestion,
  type TypeWithUnits,
} from './import-api';
import { dateCellOf, type CellProblem, type Entry } from './row-entries';
import { storedValue } from './written-value';

export interface SheetRow {
  line: number;
  entries: Entry[] | CellProblem;
}

type Example = Omit<ImportQuestion, 'answer'>;

/** The values of one measure that name no unit. */
interface BareValues {
  example: Example;
  count: number;
  /** How many of them could be real in this unit and in no other. */
  onlyIn: Partial<Record<FileUnit, number>>;
}

/** Learns from all of a file's rows how it orders dates, and the units that it does not name. */
export function createSurvey() {
  const provenOrders = new Set<DateOrder>();
  const bare = new Map<TypeWithUnits, BareValues>();
  let openDate: Example | undefined;

  function noteDate({ moment: { date }, cell }: Entry, line: number) {
    if (date.dmy === date.mdy) return;
    if (date.dmy && date.mdy) openDate ??= { line, value: dateCellOf(cell) };
    else provenOrders.add(date.dmy ? 'dmy' : 'mdy');
  }

  function noteUnit({ value, text }: Entry, line: number) {
    if (value.unit) return;
    const type = value.type as TypeWithUnits;
    const seen = bare.get(type) ?? { example: { line, value: text }, count: 0, onlyIn: {} };
    bare.set(type, seen);
    seen.count++;
    const [unit, rival] = FILE_UNITS[type].filter(one => !('problem' in storedValue(value, one)));
    if (unit && !rival) seen.onlyIn[unit] = (seen.onlyIn[unit] ?? 0) + 1;
  }

  return {
    add({ line, entries }: SheetRow): void {
      for (const entry of 'problem' in entries ? [] : entries) {
        noteDate(entry, line);
        noteUnit(entry, line);
      }
    },

    /** The person's answers with what the file proves, or else the first thing left to ask. */
    conclude(given: ImportAnswers): { answers: ImportAnswers } | { question: ImportQuestion } {
      const [proven, rival] = DATE_ORDERS.filter(order => provenOrders.has(order));
      const answers = { ...given, dateOrder: given.dateOrder ?? (rival ? undefined : proven) };
      if (openDate && !answers.dateOrder) return { question: { answer: 'dateOrder', ...openDate } };

      for (const [type, { example, count, onlyIn }] of bare) {
        const answer = `${type}Unit` as const;
        // Most of the values must show it, so that one slip of the finger decides nothing.
        const unit = given[answer] ?? FILE_UNITS[type].find(one => (onlyIn[one] ?? 0) > count / 2);
        if (!unit) return { question: { answer, ...example } };
        Object.assign(answers, { [answer]: unit });
      }
      return { answers };
    },
  };
}
