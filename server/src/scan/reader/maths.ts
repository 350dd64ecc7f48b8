type Measure<T> = (item: T) => number;

export const sigmoid = (logOdds: number): number => 1 / (1 + Math.exp(-logOdds));

export const sumOf = <T>(items: readonly T[], measure: Measure<T>): number =>
  items.reduce((sum, item) => sum + measure(item), 0);

export const meanOf = <T>(items: readonly T[], measure: Measure<T>, weight: Measure<T> = () => 1) =>
  sumOf(items, item => measure(item) * weight(item)) / sumOf(items, weight);

export const greatestFirst = <T>(items: readonly T[], measure: Measure<T>): T[] =>
  items.toSorted((a, b) => measure(b) - measure(a));

/** 0 up to `from`, rising evenly to 1 at `to`. */
export const ramp = (value: number, from: number, to: number): number =>
  Math.min(1, Math.max(0, (value - from) / (to - from)));
