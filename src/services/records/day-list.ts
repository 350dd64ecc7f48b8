import { DAY, type Instant, type Span } from '@daykeel/domain';
import { readJson, type BucketStore } from './bucket-store';

/** Buckets follow UTC days, so that travel moves nothing. */
export const dayOf = (instant: Instant): number => Math.floor(instant / DAY);

export const ALL_TIME: Span = { from: -Infinity, to: Infinity };

/** The days for which each shelf may have a bucket, so that reading skips the empty years. */
export function openDayList(store: BucketStore, name: string) {
  const loaded = new Map<string, number[]>();
  const keyOf = (shelf: string) => `${name}/${shelf}/days`;

  function all(shelf: string): number[] {
    let days = loaded.get(shelf);
    if (!days) loaded.set(shelf, (days = readJson<number[]>(store, keyOf(shelf), [])));
    return days;
  }

  /** How many of the days lie before `day`. */
  function rankOf(days: number[], day: number): number {
    let [low, high] = [0, days.length];
    while (low < high) {
      const middle = (low + high) >> 1;
      if (days[middle]! < day) low = middle + 1;
      else high = middle;
    }
    return low;
  }

  return {
    /** Oldest first. */
    within(shelf: string, span: Span): number[] {
      const days = all(shelf);
      return days.slice(rankOf(days, dayOf(span.from)), rankOf(days, Math.ceil(span.to / DAY)));
    },
    /** Call it before writing the buckets: a listed day without one does no harm. */
    add(shelf: string, days: readonly number[]): void {
      const known = all(shelf);
      const fresh = [...new Set(days)].filter(day => known[rankOf(known, day)] !== day);
      if (fresh.length === 0) return;
      const merged = [...known, ...fresh].sort((a, b) => a - b);
      loaded.set(shelf, merged);
      store.set(keyOf(shelf), JSON.stringify(merged));
    },
  };
}
