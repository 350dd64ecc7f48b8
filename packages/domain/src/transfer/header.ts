import { readHeading, typeOfColumn, type Heading } from './column';
import type { ColumnKind } from './column-names';
import { readFileUnit } from './written-value';

interface Column extends Heading {
  index: number;
  name: string;
}

const COMPANIONS = [
  'date',
  'time',
  'zone',
  'milliseconds',
  'note',
  'meal',
  'span',
  'type',
  'unit',
  'event',
  'diastolic',
] as const;
export type Companion = (typeof COMPANIONS)[number];

/** Where a sheet repeats a column, these belong to the values before them; the rest, to those after. */
const TRAILING: readonly Companion[] = ['diastolic', 'unit', 'note', 'meal'];

/** A column of values, and the columns that describe them. */
export interface ValueColumn extends Column {
  companions: Partial<Record<Companion, Column>>;
}

export interface SheetLayout {
  width: number;
  values: ValueColumn[];
  unused: string[];
}

const ofKind = (columns: readonly Column[], kind: ColumnKind) =>
  columns.filter(column => column.kind === kind);

/** Settles the names that mean different things in different company. */
function kindInCompany({ kind, name }: Column, columns: readonly Column[]): ColumnKind | undefined {
  const has = (other: ColumnKind) => ofKind(columns, other).length > 0;
  const isDay = /^(day|día|jour|tag|اليوم)$/i.test(name.normalize());
  if (isDay || (/^dia$/i.test(name) && !has('systolic') && !has('bp'))) {
    return ofKind(columns, 'date').some(other => other.name !== name) ? undefined : 'date';
  }
  // In French, "pas" are steps and "PAS" is the systolic pressure.
  if (/^pas$/i.test(name) && !has('diastolic')) return 'steps';
  if (/^[Pp]as$/.test(name) && ofKind(columns, 'systolic').length > 1) return 'steps';
  const isFromCuff = (has('systolic') || has('bp')) && !has('pulse');
  return kind === 'heart_rate' && isFromCuff ? 'pulse' : kind;
}

function companionOf(value: Column, kind: Companion, columns: readonly Column[]) {
  const candidates = ofKind(columns, kind).filter(
    ({ partOfDay }) => !partOfDay || !value.partOfDay || partOfDay === value.partOfDay,
  );
  const alike = ofKind(columns, value.kind);
  if (candidates.length > 1 && candidates.length === alike.length)
    return candidates[alike.indexOf(value)];
  const before = candidates.filter(({ index }) => index < value.index).at(-1);
  const after = candidates.find(({ index }) => index > value.index);
  return TRAILING.includes(kind) ? (after ?? before) : (before ?? after);
}

/** What a row says about the rows beneath it, if it names a date and at least one measure. */
export function readHeader(cells: readonly string[]): SheetLayout | undefined {
  const names = cells.map(cell => cell.trim());
  const named = names.flatMap((name, index) => {
    const heading = readHeading(name);
    return heading ? { ...heading, index, name } : [];
  });
  const columns = named.flatMap(column => {
    const kind = kindInCompany(column, named);
    return kind ? { ...column, kind } : [];
  });
  const has = (kind: ColumnKind) => ofKind(columns, kind).length > 0;

  const values = columns
    .filter(({ kind }) => typeOfColumn(kind) ?? (kind === 'value' && has('type')))
    .map(value => ({
      ...value,
      companions: Object.fromEntries(
        COMPANIONS.map(kind => [kind, companionOf(value, kind, columns)]),
      ),
    }));
  if (values.length === 0 || !(has('date') || has('time'))) return undefined;

  const used = new Set(
    values
      .flatMap(value => [value, ...Object.values(value.companions)])
      .map(column => column?.index),
  );
  return {
    width: cells.length,
    values,
    unused: names.filter((name, index) => name && !used.has(index)),
  };
}

/** The layout with the units that a row beneath the header gives, if it is such a row. */
export function withUnitsRow(
  layout: SheetLayout,
  cells: readonly string[],
): SheetLayout | undefined {
  const values = layout.values.map(column => {
    const [type, unit] = [
      typeOfColumn(column.kind),
      cells[column.index]?.replace(/[\s()[\]]/g, ''),
    ];
    return type && unit && readFileUnit(type, unit) ? { ...column, unit } : column;
  });
  return values.some(column => !layout.values.includes(column)) ? { ...layout, values } : undefined;
}
