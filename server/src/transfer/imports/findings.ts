import {
  MAX_LISTED_REJECTIONS,
  READING_TYPES,
  toIso,
  type FileReading,
  type FoundMeasure,
  type ImportResult,
  type ReadingType,
  type RejectedRow,
} from '@daykeel/domain';

const QUOTED_LENGTH = 60;

/** Counts what a file holds, as its rows go by. */
export function createFindings() {
  const measures = new Map<ReadingType, FoundMeasure>();
  const rejected: RejectedRow[] = [];
  let [count, rejectedCount, first, last] = [0, 0, Infinity, -Infinity];

  return {
    count: () => count,

    add({ type, unit, at }: FileReading) {
      const measure = measures.get(type) ?? { type, count: 0, units: [] };
      measures.set(type, measure);
      if (!measure.units.includes(unit)) measure.units.push(unit);
      measure.count++;
      count++;
      first = Math.min(first, at);
      last = Math.max(last, at);
    },

    reject({ line, message, value }: RejectedRow) {
      if (++rejectedCount > MAX_LISTED_REJECTIONS) return;
      rejected.push({ line, message, value: [...value].slice(0, QUOTED_LENGTH).join('') });
    },

    resultWith: (added: number): Omit<ImportResult, 'unusedColumns'> => ({
      id: null,
      added,
      duplicates: count - added,
      rejected,
      rejectedCount,
      found: READING_TYPES.flatMap(type => measures.get(type) ?? []),
      taken: count > 0 ? { first: toIso(first), last: toIso(last) } : null,
    }),
  };
}
export type Findings = ReturnType<typeof createFindings>;
