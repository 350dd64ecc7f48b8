import type { Span } from '@daykeel/domain';
import { groupBy } from '../collections';
import { readJson, type BucketStore } from './bucket-store';
import { dayOf, openDayList } from './day-list';

const CACHED_BUCKETS = 200;

interface Identified {
  id: string;
}

interface Layout<Row> {
  name: string;
  shelfOf(row: Row): string;
  /** The ISO instant that a row is filed under. */
  timeOf(row: Row): string;
}

/** A bucket names each set of fields once. A row is the number of its set, then its values. */
type Table = [fieldSets: string[], rows: [number, ...unknown[]][]];

function toTable(rows: readonly object[]): Table {
  const fieldSets: string[] = [];
  const cells = rows.map((row): Table[1][number] => {
    const entries = Object.entries(row).filter(([, value]) => value !== undefined);
    const fields = entries.map(([field]) => field).join();
    if (!fieldSets.includes(fields)) fieldSets.push(fields);
    return [fieldSets.indexOf(fields), ...entries.map(([, value]) => value as unknown)];
  });
  return [fieldSets, cells];
}

function fromTable<Row>([fieldSets, rows]: Table): Row[] {
  const names = fieldSets.map(fields => fields.split(','));
  return rows.map(cells => {
    const row: Record<string, unknown> = {};
    names[cells[0]]?.forEach((field, index) => (row[field] = cells[index + 1]));
    return row as Row;
  });
}

/**
 * Finds a row's bucket from its id alone, which is all that a deletion carries. An entry is part
 * of an id and a bucket, kept in one of 256 small values; a stale entry only costs a look.
 */
function openIdIndex(store: BucketStore, name: string) {
  const keyOf = (id: string) => `${name}/ids/${id.slice(-2)}`;
  const markOf = (id: string) => `#${id.slice(0, 6)}`;
  return {
    bucketsOf(id: string): string[] {
      const tails = store.getString(keyOf(id))?.split(markOf(id)).slice(1) ?? [];
      return tails.flatMap(tail => tail.split('#', 1));
    },
    add(entries: { id: string; bucket: string }[]): void {
      for (const [key, group] of groupBy(entries, entry => keyOf(entry.id))) {
        const added = group.map(entry => markOf(entry.id) + entry.bucket).join('');
        store.set(key, (store.getString(key) ?? '') + added);
      }
    },
  };
}

/** Doses or typed readings, in one small value for each shelf and day. */
export function openRowShelves<Row extends Identified>(store: BucketStore, layout: Layout<Row>) {
  const { name, shelfOf, timeOf } = layout;
  const index = openIdIndex(store, name);
  const daysOf = openDayList(store, name);
  const cache = new Map<string, Row[]>();
  const instantOf = (row: Row) => Date.parse(timeOf(row));
  const bucketOf = (row: Row) => `${shelfOf(row)}/${dayOf(instantOf(row))}`;
  const inOrder = (a: Row, b: Row) => (timeOf(a) + a.id < timeOf(b) + b.id ? -1 : 1);

  function read(bucket: string): Row[] {
    let rows = cache.get(bucket);
    if (!rows) {
      if (cache.size >= CACHED_BUCKETS) cache.clear();
      cache.set(bucket, (rows = fromTable(readJson<Table>(store, `${name}/${bucket}`, [[], []]))));
    }
    return rows;
  }

  function rowsOn(shelf: string, day: number, span: Span): Row[] {
    const rows = read(`${shelf}/${day}`);
    if (day > dayOf(span.from) && day < dayOf(span.to)) return rows;
    return rows.filter(row => instantOf(row) >= span.from && instantOf(row) < span.to);
  }

  return {
    /** Oldest first. */
    within: (shelf: string, span: Span): Row[] =>
      daysOf.within(shelf, span).flatMap(day => rowsOn(shelf, day, span)),

    /** Each day's rows, the latest day first. */
    *latestDays(shelf: string, span: Span): Generator<Row[]> {
      for (const day of daysOf.within(shelf, span).reverse()) yield rowsOn(shelf, day, span);
    },

    find: (id: string): Row | undefined =>
      index
        .bucketsOf(id)
        .flatMap(read)
        .find(row => row.id === id),

    /** Takes the rows with these ids out, wherever they are, and files `saved`, which is among them. */
    replace(ids: ReadonlySet<string>, saved: readonly Row[]): void {
      const known = new Map([...ids].map(id => [id, index.bucketsOf(id)]));
      const places = saved.map(row => ({ id: row.id, bucket: bucketOf(row) }));
      index.add(places.filter(({ id, bucket }) => !known.get(id)?.includes(bucket)));
      for (const [shelf, rows] of groupBy(saved, shelfOf)) {
        daysOf.add(shelf, rows.map(instantOf).map(dayOf));
      }

      const arrivals = groupBy(saved, bucketOf);
      for (const bucket of new Set([...known.values(), ...arrivals.keys()].flat())) {
        const kept = read(bucket).filter(row => !ids.has(row.id));
        const rows = [...kept, ...(arrivals.get(bucket) ?? [])].sort(inOrder);
        store.set(`${name}/${bucket}`, JSON.stringify(toTable(rows)));
        cache.set(bucket, rows);
      }
    },
  };
}
