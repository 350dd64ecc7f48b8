/** Long work that yields wherever it may be paused. */
export type Sliced<T = void> = Generator<void, T, void>;

const SLICE_MS = 5;

declare const performance: { now(): number };
declare const requestIdleCallback: ((callback: () => void) => unknown) | undefined;

/** Milliseconds on a clock that nobody can set. */
export const uptime = (): number => performance.now();

/** Resolves once waiting taps and frames have had their turn. */
export const nextTurn = () =>
  new Promise<void>(resume => {
    setTimeout(resume, 0);
    // Android stops timers while the app is in the background, but not idle callbacks.
    if (typeof requestIdleCallback === 'function') requestIdleCallback(() => resume());
  });

/** Runs the work in short slices, so that taps and frames get through in between. */
export async function inSlices<T>(work: Sliced<T>): Promise<T> {
  let sliceStart = uptime();
  for (;;) {
    const step = work.next();
    if (step.done) return step.value;
    if (uptime() - sliceStart > SLICE_MS) {
      await nextTurn();
      sliceStart = uptime();
    }
  }
}

export function atOnce<T>(work: Sliced<T>): T {
  for (;;) {
    const step = work.next();
    if (step.done) return step.value;
  }
}
