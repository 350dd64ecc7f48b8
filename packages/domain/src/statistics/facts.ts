import type { DoseSource } from '../doses';
import type { RangeTable, ReadingSeries, ReadingType } from '../readings';
import type { Span } from '../time';
import type { Goal } from './goal';

/** What to load for a chart or a report. */
export interface Needs {
  types: readonly ReadingType[];
  samples: Span;
  doses: Span;
}

/** What was loaded for some `Needs`, on the phone or on the server. */
export interface PatientFacts {
  series: readonly ReadingSeries[];
  doses: DoseSource;
  ranges: RangeTable;
  goals: readonly Goal[];
}

export const seriesOfType = (facts: PatientFacts, type: ReadingType): ReadingSeries =>
  facts.series.find(series => series.type === type) ?? { type, times: [], values: [], details: [] };
