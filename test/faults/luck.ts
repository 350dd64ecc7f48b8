import { dice } from '../../dev/demo/dice';

export function luck(...parts: (string | number)[]) {
  const { between, chance } = dice(...parts);
  const below = (count: number) => Math.floor(between(0, count));
  return { chance, below, pick: <T>(items: readonly T[]): T => items[below(items.length)] };
}
export type Luck = ReturnType<typeof luck>;

/** How often each fault struck. */
export type Tally = Record<string, number>;

export const count = (tally: Tally, what: string) => void (tally[what] = (tally[what] ?? 0) + 1);
