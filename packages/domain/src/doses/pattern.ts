import {
  DAY,
  dayNumber,
  HOUR,
  instantOf,
  localDayOf,
  namedZone,
  type Instant,
  type Span,
  type Zone,
} from '../time';
import { clockTimeOn, rememberedDate } from './clock-time';
import { lastDateOf } from './course';
import { clockPosition } from './dose';
import type { Revision, Timing } from './schedule';

/** A dose as one revision alone would have it. */
export interface PlannedDose {
  position: string;
  dueAt: Instant;
  amount: number | null | undefined;
  revision: Revision;
  optional: boolean;
}

const clockOf = (timing: Timing, patientZone: Zone): Zone =>
  timing.homeZone ? namedZone(timing.homeZone) : patientZone;

function isMonthDay(day: number, monthDays: readonly number[]): boolean {
  const dayOfMonth = new Date(day * DAY).getUTCDate();
  const endsMonth = new Date((day + 1) * DAY).getUTCDate() === 1;
  return monthDays.some(wanted => wanted === dayOfMonth || (endsMonth && wanted > dayOfMonth));
}

/** Day 0 was a Thursday. */
const weekdayOfDay = (day: number) => ((((day + 3) % 7) + 7) % 7) + 1;

/** Tells whether a `dayNumber` has doses, for a time that runs `courseShift` days behind the dates. */
export function dayFilter(timing: Timing, courseShift = 0): (day: number) => boolean {
  const { weekdays, cycle, monthDays } = timing;
  const lastDate = lastDateOf(timing);
  const first = dayNumber(timing.startDate) + courseShift;
  const last = lastDate ? dayNumber(lastDate) + courseShift : Infinity;
  return day =>
    day >= first &&
    day <= last &&
    weekdays.includes(weekdayOfDay(day)) &&
    (!cycle || (day - first) % (cycle.on + cycle.off) < cycle.on) &&
    (!monthDays || isMonthDay(day, monthDays));
}

export function taperAmount({ steps, startDate }: Timing, day: number): number | undefined {
  if (!steps) return undefined;
  let stepEnd = dayNumber(startDate);
  for (const step of steps) {
    stepEnd += step.days;
    if (day < stepEnd) return step.amount;
  }
  return undefined;
}

/** The moment from which an every-so-many-hours timing counts. */
export const intervalStart = (timing: Timing, zone: Zone): Instant =>
  instantOf(timing.startDate, timing.times[0]?.time ?? '00:00', clockOf(timing, zone));

export const firstIntervalDose = (revision: Revision, zone: Zone) =>
  revision.firstDose
    ? { at: Date.parse(revision.firstDose.at), number: revision.firstDose.number }
    : { at: intervalStart(revision, zone), number: 0 };

/** What a revision asks for on the days that the span touches, earliest first. */
export function patternDoses(revision: Revision, span: Span, patientZone: Zone): PlannedDose[] {
  if (revision.paused) return [];
  const zone = clockOf(revision, patientZone);
  const hasDoses = dayFilter(revision);
  const notBefore = revision.notBefore ? Date.parse(revision.notBefore) : -Infinity;
  const doses: PlannedDose[] = [];
  const add = (
    position: string,
    { dueAt, optional }: Pick<PlannedDose, 'dueAt' | 'optional'>,
    day: number,
    ownAmount?: number | null,
  ) => {
    const amount = taperAmount(revision, day) ?? ownAmount ?? revision.amount;
    if (dueAt >= notBefore) doses.push({ position, dueAt, amount, revision, optional });
  };

  if (revision.everyHours) {
    const [first, gap] = [firstIntervalDose(revision, patientZone), revision.everyHours * HOUR];
    const skipped = Math.max(0, Math.ceil((span.from - first.at) / gap));
    for (let count = skipped; first.at + count * gap < span.to; count++) {
      const dueAt = first.at + count * gap;
      const day = localDayOf(dueAt, zone);
      if (hasDoses(day))
        add(`#${first.number + count}`, { dueAt, optional: false }, day, revision.times[0]?.amount);
    }
    return doses;
  }

  const filters = revision.times.map(({ courseShift }) =>
    courseShift ? dayFilter(revision, courseShift) : hasDoses,
  );
  const lastDay = localDayOf(span.to, zone);
  for (let day = localDayOf(span.from, zone); day <= lastDay; day++) {
    revision.times.forEach(({ time, slot, dayShift, courseShift, amount }, index, times) => {
      if (!filters[index]?.(day)) return;
      const courseDay = day - (courseShift ?? 0);
      const date = rememberedDate(day - (dayShift ?? 0));
      const nextTime = times[(index + 1) % times.length]?.time ?? time;
      add(clockPosition(date, slot), clockTimeOn(day, time, nextTime, zone), courseDay, amount);
    });
  }
  return doses;
}
