/** Long work that yields wherever it may be paused. */
export type Sliced<T = void> = Generator<void, T, void>;

const SLICE_MS = 10;

declare const performance: { now(): number };

/** Runs the work in short slices, so that taps and frames get through in between. */
export async function inSlices<T>(work: Sliced<T>): Promise<T> {
  let sliceStart = performance.now();
  for (;;) {
    const step = work.next();
    if (step.done) return step.value;
    if (performance.now() - sliceStart > SLICE_MS) {
      await new Promise<void>(resume => setTimeout(resume, 0));
      sliceStart = performance.now();
    }
  }
}

export function atOnce<T>(work: Sliced<T>): T {
  for (;;) {
    const step = work.next();
    if (step.done) return step.value;
  }
}
