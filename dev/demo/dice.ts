/** Repeatable randomness: the same parts always give the same rolls. */
export function dice(...parts: (string | number)[]) {
  let state = 0x811c9dc5;
  for (const letter of parts.join('|')) state = Math.imul(state ^ letter.charCodeAt(0), 0x01000193);

  function next(): number {
    state = (state + 0x9e3779b9) | 0;
    let mixed = Math.imul(state ^ (state >>> 16), 0x85ebca6b);
    mixed = Math.imul(mixed ^ (mixed >>> 13), 0xc2b2ae35);
    return ((mixed ^ (mixed >>> 16)) >>> 0) / 2 ** 32;
  }

  return {
    between: (low: number, high: number) => low + next() * (high - low),
    /** Bell-shaped around `middle`, with a standard deviation of `spread`. */
    around: (middle: number, spread: number) =>
      middle + (next() + next() + next() - 1.5) * 2 * spread,
    chance: (likelihood: number) => next() < likelihood,
  };
}
export type Dice = ReturnType<typeof dice>;
