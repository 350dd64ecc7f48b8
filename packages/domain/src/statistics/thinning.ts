import type { ReadingSeries } from '../readings';
import type { Span } from '../time';

/** About one for each point of a phone's width. */
export const MOST_DRAWN_POINTS = 360;

/** The indexes of the least and the greatest of `values` from `start` up to `end`. */
function extremesOf(values: readonly number[], start: number, end: number): number[] {
  let [least, greatest] = [start, start];
  for (let index = start + 1; index < end; index++) {
    if (values[index]! < values[least]!) least = index;
    if (values[index]! >= values[greatest]!) greatest = index;
  }
  return [least, greatest];
}

/**
 * The indexes of the samples to draw, as runs that no gap longer than `longestGap` interrupts.
 *
 * Where there are too many, each slice of time keeps its least and greatest value. A slice with a
 * flagged sample therefore keeps one, since none is further out of range than the extreme.
 */
export function drawnSegments(series: ReadingSeries, span: Span, longestGap: number): number[][] {
  const { type, times, values, details } = series;
  const columns = type === 'bp' ? [values, details.map(detail => detail.value2 ?? 0)] : [values];
  const slices = MOST_DRAWN_POINTS / (2 * columns.length);
  const sliceLength = times.length > MOST_DRAWN_POINTS ? (span.to - span.from) / slices : 0;

  const segments: number[][] = [];
  for (let start = 0, end = 0; start < times.length; start = end) {
    do end++;
    while (end < times.length && times[end]! - times[start]! < sliceLength);
    if (start === 0 || times[start]! - times[start - 1]! > longestGap) segments.push([]);
    const kept = new Set(columns.flatMap(column => extremesOf(column, start, end)));
    segments.at(-1)!.push(...[...kept].sort((a, b) => a - b));
  }
  return segments;
}
