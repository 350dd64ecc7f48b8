import {
  courseStateOn,
  lastDateOf,
  latestRevision,
  timingOf,
  type LocalDate,
  type Medicine,
  type Schedule,
  type Timing,
} from '@daykeel/domain';

/** A schedule that has not ended. */
export interface Course {
  timing: Timing;
  paused: boolean;
  lastDate: LocalDate | null;
}

export function courseOf(schedule: Schedule, today: LocalDate): Course | undefined {
  const timing = timingOf(schedule);
  const state = courseStateOn(latestRevision(schedule), today);
  if (schedule.archived || state === 'ended') return undefined;
  return { timing, lastDate: lastDateOf(timing), paused: state === 'paused' };
}

/** How a medicine is taken today; null once it has been deleted or all its schedules have ended. */
export function coursesOf(
  medicine: Medicine,
  schedules: readonly Schedule[],
  today: LocalDate,
): Course[] | null {
  const own = schedules.filter(({ medicineId }) => medicineId === medicine.id);
  const courses = own.flatMap(schedule => courseOf(schedule, today) ?? []);
  return medicine.active && (courses.length > 0 || own.length === 0) ? courses : null;
}
