import type { DoseSource } from '../doses';
import type { RangeTable, ReadingSeries, ReadingType } from '../readings';
import { shiftDays, spanOfDates, type LocalDate, type Span, type Zone } from '../time';
import type { Goal } from './goal';

/** What to load for a chart or a report. */
export interface Needs {
  types: readonly ReadingType[];
  samples: Span;
  doses: Span;
}

export const UTC: Zone = () => 0;

/** Holds these dates in every zone, so that loading need not wait to learn the patient's. */
export const spanInAnyZone = (first: LocalDate, last: LocalDate): Span =>
  spanOfDates(shiftDays(first, -1), shiftDays(last, 1), UTC);

/** What was loaded for some `Needs`, on the phone or on the server. */
export interface PatientFacts {
  series: readonly ReadingSeries[];
  doses: DoseSource;
  ranges: RangeTable;
  goals: readonly Goal[];
}

export const seriesOfType = (facts: PatientFacts, type: ReadingType): ReadingSeries =>
  facts.series.find(series => series.type === type) ?? { type, times: [], values: [], details: [] };
