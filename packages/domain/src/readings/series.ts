import type { Instant } from '../time';
import type { Reading } from './reading';
import type { ReadingType } from './reading-types';

/** What a sample has beside its time and value. */
export type SampleDetail = Pick<Reading, 'source'> &
  Partial<
    Pick<Reading, 'id' | 'value2' | 'note' | 'mealTag' | 'spanMinutes' | 'sensor' | 'beyondLimit'>
  >;

/**
 * Readings of one type as parallel columns, oldest first. Runs of watch or sensor samples share
 * one detail object, without an id, so that a month of them costs two arrays of numbers.
 */
export interface ReadingSeries {
  type: ReadingType;
  times: Instant[];
  values: number[];
  details: SampleDetail[];
}
