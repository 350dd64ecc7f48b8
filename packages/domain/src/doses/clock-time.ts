import {
  dateOfDayNumber,
  DAY,
  HOUR,
  instantOfWall,
  MINUTE,
  minuteOfDay,
  type Instant,
  type LocalDate,
  type LocalTime,
  type Zone,
} from '../time';
import { MISSED_AFTER } from './dose';

/** Leaves time to set a reminder once the phone has noticed its new zone. */
const AFTER_LANDING = 5 * MINUTE;

const dates = new Map<number, LocalDate>();

/** Writing a date costs more than the rest of a dose, and every patient has the same few. */
export function rememberedDate(day: number): LocalDate {
  let date = dates.get(day);
  if (!date) dates.set(day, (date = dateOfDayNumber(day)));
  return date;
}

/** The first minute, up to `latest`, at which the clock has passed `wall`. */
function momentOfJump(wall: number, latest: Instant, zone: Zone): Instant {
  let [early, late] = [wall - zone(latest), latest];
  while (late - early > MINUTE) {
    const middle = early + Math.floor((late - early) / 2 / MINUTE) * MINUTE;
    if (middle + zone(middle) < wall) early = middle;
    else late = middle;
  }
  return late;
}

/**
 * When a time on a `dayNumber` is due. One that a flight east jumps over is due on landing, and is
 * optional if the next dose follows so soon that the two would be taken together.
 */
export function clockTimeOn(day: number, time: LocalTime, nextTime: LocalTime, zone: Zone) {
  const wall = day * DAY + minuteOfDay(time) * MINUTE;
  const at = instantOfWall(wall, zone);
  if (at + zone(at) - wall <= HOUR) return { dueAt: at, optional: false };

  const dueAt = momentOfJump(wall, at, zone) + AFTER_LANDING;
  const nextWall = (nextTime > time ? day : day + 1) * DAY + minuteOfDay(nextTime) * MINUTE;
  return { dueAt, optional: nextWall - zone(at) - dueAt < MISSED_AFTER };
}
