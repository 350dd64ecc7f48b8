import {
  dateOfDayNumber,
  dayNumber,
  minuteOfDay,
  shiftDays,
  timeOfMinute,
  type LocalDate,
  type LocalTime,
} from './calendar';
import { zoneClock } from './zone-clock';
import { DAY, HOUR, MINUTE, type Instant, type Span } from './durations';

/** A time zone, as the milliseconds that its wall clock is ahead of UTC at an instant. */
export type Zone = (instant: Instant) => number;

/** Offsets are looked up a week at a time; no zone changes twice within one. */
const BLOCK = 7 * DAY;

interface Block {
  before: number;
  changesAt: Instant;
  after: number;
}

const OFFSET = /^(?:z|utc|gmt|(?:utc|gmt)? ?([+-])(0?\d|1[0-4])(?::?([0-5]\d))?)$/i;

/** Reads "Z", "+0100" or "UTC+05:30". */
export function fixedZone(text: string): Zone | undefined {
  const offset = OFFSET.exec(text);
  if (!offset) return undefined;
  const [, sign, hours = 0, minutes = 0] = offset;
  const ahead = (sign === '-' ? -1 : 1) * (Number(hours) * HOUR + Number(minutes) * MINUTE);
  return () => ahead;
}

const zones = new Map<string, Zone>();

/**
 * The zone with an IANA name, or one such as "GMT+05:30" from a phone that has none. Throws
 * a RangeError for an unknown one.
 *
 * It reads numeric clock fields, which Hermes formats for any zone. Hermes lacks the `longOffset`
 * name that zone libraries rely on, and its `Date` keeps the zone that it started in.
 */
export function namedZone(name: string): Zone {
  const key = name.toLowerCase();
  let zone = zones.get(key);
  if (!zone) zones.set(key, (zone = fixedZone(name) ?? cachedByBlock(offsetReader(name))));
  return zone;
}

export function isZoneName(name: string): boolean {
  try {
    namedZone(name);
    return true;
  } catch {
    return false;
  }
}

function offsetReader(timeZone: string): Zone {
  const clock = zoneClock(timeZone);
  return instant => {
    const fields = clock.format(instant).match(/\d+/g) ?? [];
    const [month = NaN, day = NaN, year = NaN, hour = NaN, minute = NaN] = fields.map(Number);
    return Date.UTC(year, month - 1, day, hour % 24, minute) - instant;
  };
}

function cachedByBlock(read: Zone): Zone {
  const blocks = new Map<number, Block>();
  return instant => {
    const index = Math.floor(instant / BLOCK);
    let block = blocks.get(index);
    if (!block) blocks.set(index, (block = readBlock(read, index * BLOCK)));
    return instant < block.changesAt ? block.before : block.after;
  };
}

function readBlock(read: Zone, start: Instant): Block {
  let [early, late] = [start, start + BLOCK];
  const [before, after] = [read(early), read(late)];
  while (before !== after && late - early > MINUTE) {
    const middle = early + Math.floor((late - early) / 2 / MINUTE) * MINUTE;
    if (read(middle) === before) early = middle;
    else late = middle;
  }
  return { before, changesAt: late, after };
}

/** The local day as a `dayNumber`; far cheaper than `localDateOf` in a loop over samples. */
export const localDayOf = (instant: Instant, zone: Zone): number =>
  Math.floor((instant + zone(instant)) / DAY);

export const localDateOf = (instant: Instant, zone: Zone): LocalDate =>
  dateOfDayNumber(localDayOf(instant, zone));

/** Minutes since local midnight, by the wall clock. */
export function localMinuteOf(instant: Instant, zone: Zone): number {
  const wall = instant + zone(instant);
  return Math.floor((wall - Math.floor(wall / DAY) * DAY) / MINUTE);
}

export const localTimeOf = (instant: Instant, zone: Zone): LocalTime =>
  timeOfMinute(localMinuteOf(instant, zone));

/**
 * When the wall clock shows `time` on `date`. A time shown twice means the first; a time that the
 * clock jumps over is read with the offset from before the jump.
 */
export const instantOf = (date: LocalDate, time: LocalTime, zone: Zone): Instant =>
  instantOfWall(dayNumber(date) * DAY + minuteOfDay(time) * MINUTE, zone);

/** `instantOf` for a date and time that are given as milliseconds on the wall clock. */
export function instantOfWall(wall: number, zone: Zone): Instant {
  for (const probe of [wall - DAY, wall, wall + DAY]) {
    const offset = zone(probe);
    if (zone(wall - offset) === offset) return wall - offset;
  }
  return wall - zone(wall - DAY);
}

/** From the start of `first` to the end of `last`. */
export const spanOfDates = (first: LocalDate, last: LocalDate, zone: Zone): Span => ({
  from: instantOf(first, '00:00', zone),
  to: instantOf(shiftDays(last, 1), '00:00', zone),
});
