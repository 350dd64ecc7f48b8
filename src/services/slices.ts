/** Long work that yields wherever it may be paused. */
export type Sliced<T = void> = Generator<void, T, void>;

const SLICE_MS = 10;

declare const performance: { now(): number };

/** Milliseconds on a clock that nobody can set. */
export const uptime = (): number => performance.now();

/** Runs the work in short slices, so that taps and frames get through in between. */
export async function inSlices<T>(work: Sliced<T>): Promise<T> {
  let sliceStart = uptime();
  for (;;) {
    const step = work.next();
    if (step.done) return step.value;
    if (uptime() - sliceStart > SLICE_MS) {
      await new Promise<void>(resume => setTimeout(resume, 0));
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
