import { MINUTE, SECOND } from '@daykeel/domain';
import type { Ports } from '../../platform/ports';

/** Lets the tap's result paint first, and lets a burst of taps share a request. */
const AFTER_CHANGE = 150;
const POLL = 30 * SECOND;
const FIRST_RETRY = 2 * SECOND;
const LONGEST_RETRY = 5 * MINUTE;

/** Doubles with each failure. `luck`, from 0 to 1, keeps phones from returning all at once. */
export const retryDelay = (failures: number, luck: number): number =>
  Math.min(LONGEST_RETRY, FIRST_RETRY * 2 ** (failures - 1)) * (0.5 + luck / 2);

export type SchedulerPorts = Pick<Ports, 'background' | 'clock' | 'connectivity' | 'device'>;

/** Decides when `attempt` runs, one at a time. It resolves to whether it succeeded. */
export function createScheduler(
  { background, clock, connectivity, device }: SchedulerPorts,
  attempt: () => Promise<boolean>,
  signal: AbortSignal,
) {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let running: Promise<void> | undefined;
  let askedAgain = false;
  let failures = 0;

  function runIn(delay: number) {
    clearTimeout(timer);
    if (!signal.aborted && connectivity.isOnline()) timer = setTimeout(() => void run(), delay);
  }

  async function attemptUntilCaughtUp() {
    do {
      askedAgain = false;
      failures = (await attempt()) ? 0 : failures + 1;
    } while (askedAgain && !signal.aborted && connectivity.isOnline());
    running = undefined;
    if (device.isForeground()) runIn(failures > 0 ? retryDelay(failures, Math.random()) : POLL);
  }

  function run(): Promise<void> {
    clearTimeout(timer);
    if (running) askedAgain = true;
    else if (!signal.aborted && connectivity.isOnline()) running = attemptUntilCaughtUp();
    return running ?? Promise.resolve();
  }

  const start = () => void run();
  const stops = [
    connectivity.onChange(start),
    device.onForeground(start),
    clock.onJump(start),
    background.onWake(run),
    () => clearTimeout(timer),
  ];
  signal.addEventListener('abort', () => stops.forEach(stop => stop()));

  function soon() {
    if (running) askedAgain = true;
    else runIn(AFTER_CHANGE);
  }

  return { run, soon };
}
