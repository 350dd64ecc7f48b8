import type { Instant } from '../time';
import type { Revision, Schedule, Timing } from './schedule';
import { assignSlots } from './slots';

/** What the schedule's own `times`, `weekdays` and dates say. */
export const plainTiming = ({ times, weekdays, startDate, endDate }: Schedule): Timing => ({
  times: [...new Set(times)].sort().map(time => ({ time })),
  weekdays,
  startDate,
  endDate,
});

function plainRevision(schedule: Schedule): Revision {
  const timing = plainTiming(schedule);
  return { ...timing, times: assignSlots(timing.times, []), from: schedule.updatedAt };
}

export const revisionsOf = (schedule: Schedule): Revision[] =>
  schedule.revisions?.length ? schedule.revisions : [plainRevision(schedule)];

export const latestRevision = (schedule: Schedule): Revision =>
  schedule.revisions?.at(-1) ?? plainRevision(schedule);

export const revisionAt = (schedule: Schedule, at: Instant): Revision =>
  revisionsOf(schedule).reduce((found, next) => (Date.parse(next.from) <= at ? next : found));

export const isPaused = (schedule: Schedule): boolean => Boolean(latestRevision(schedule).paused);

/** The timing alone, in one fixed form, so that equal timings serialise alike. */
export const tidyTiming = (timing: Timing): Timing => ({
  times: timing.times
    .map(({ time, amount }) => (amount ? { time, amount } : { time }))
    .sort((a, b) => (a.time < b.time ? -1 : 1)),
  weekdays: [...new Set(timing.weekdays)].sort(),
  startDate: timing.startDate,
  endDate: timing.endDate ?? null,
  ...(timing.everyHours != null && { everyHours: timing.everyHours }),
  ...(timing.cycle && { cycle: { on: timing.cycle.on, off: timing.cycle.off } }),
  ...(timing.monthDays && { monthDays: [...new Set(timing.monthDays)].sort((a, b) => a - b) }),
  ...(timing.steps && { steps: timing.steps.map(({ days, amount }) => ({ days, amount })) }),
  ...(timing.homeZone && { homeZone: timing.homeZone }),
});

/** The current timing, as an editor shows it. */
export const timingOf = (schedule: Schedule): Timing => tidyTiming(latestRevision(schedule));
