import {
  DAY,
  dateOfDayNumber,
  dayNumber,
  fixedZone,
  HOUR,
  isZoneName,
  MINUTE,
  namedZone,
  SECOND,
  type Zone,
} from '../time';
import { plainText } from './phrases';
import { inEitherOrder, readWrittenDate, type WrittenDate } from './written-date';

/** What one cell says of when. */
export interface WrittenMoment {
  date?: WrittenDate;
  /** Milliseconds since midnight by the wall clock; NaN for a time that no clock shows. */
  clock?: number;
  zone?: Zone;
}

const EPOCH = /^\d{10}(\d{3})?$/;
/** A spreadsheet's own count of days, as it shows in a cell without a date format. */
const SERIAL_DAY = /^[2-6]\d{4}([.,]\d+)?$/;
const SERIAL_DAY_ZERO = '1899-12-30';
const HALF_OF_DAY = '([ap]\\.? ?m\\.?|ص|م)';
const CLOCK = new RegExp(
  `(\\d{1,2})(?::| ?h ?)(\\d\\d)(?::(\\d\\d)(?:[.,](\\d+))?)?\\s*${HALF_OF_DAY}?(?:\\s*(?:uhr|h)\\b)?`,
);
/** A cell that holds "8 pm", "8h", "8.30" or "0830". */
const LOOSE_CLOCK = new RegExp(`^(\\d{1,2})(?:\\.?(\\d\\d))?\\s*(?:uhr|h|${HALF_OF_DAY})?$`);

export const UTC_ZONE: Zone = () => 0;

/** Reads an offset or "Europe/Berlin". Names such as "IST" and "CST" stand for several zones. */
export const readZone = (text: string): Zone | undefined =>
  text.includes('/') && isZoneName(text) ? namedZone(text) : fixedZone(text);

function clockOf(
  [hours, minutes = '0', seconds = '0', fraction = '0']: (string | undefined)[],
  half?: string,
): number {
  if (Number(hours) > (half ? 12 : 23) || Number(minutes) > 59 || Number(seconds) > 59) return NaN;
  const hour = half ? (Number(hours) % 12) + (/^[pم]/.test(half) ? 12 : 0) : Number(hours);
  const milliseconds = Number(fraction.padEnd(3, '0').slice(0, 3));
  return hour * HOUR + Number(minutes) * MINUTE + Number(seconds) * SECOND + milliseconds;
}

function onWallClock(time: number): WrittenMoment {
  const day = Math.floor(time / DAY);
  return { date: inEitherOrder(dateOfDayNumber(day)), clock: time - day * DAY };
}

function ofSerialDay(serial: number): WrittenMoment {
  const time = Math.round(((serial + dayNumber(SERIAL_DAY_ZERO)) * DAY) / SECOND) * SECOND;
  const { date, clock } = onWallClock(time);
  return Number.isInteger(serial) ? { date } : { date, clock };
}

let lastRead = { text: '', date: {} as WrittenDate };

/** A sensor's file repeats one date hundreds of times in a row. */
function dateIn(text: string): WrittenDate | undefined {
  if (!text) return undefined;
  if (text !== lastRead.text) lastRead = { text, date: readWrittenDate(text) };
  return lastRead.date;
}

/** Reads a trimmed cell that holds a date, a time or both. */
export function readWrittenMoment(cell: string): WrittenMoment {
  if (!cell) return {};
  const text = plainText(cell);
  const clock = CLOCK.exec(text);
  if (clock) {
    const before = text.slice(0, clock.index);
    const after = text.slice(clock.index + clock[0].length).trim();
    const zone = after ? readZone(after) : undefined;
    const date = dateIn(zone ? before : `${before} ${after}`.trim());
    return { date, clock: clockOf(clock.slice(1, 5), clock[5]), zone };
  }
  if (EPOCH.test(text)) return { ...onWallClock(Number(text.padEnd(13, '0'))), zone: UTC_ZONE };
  if (SERIAL_DAY.test(text)) return ofSerialDay(Number(text.replace(',', '.')));
  const loose = LOOSE_CLOCK.exec(text);
  return loose ? { clock: clockOf(loose.slice(1, 3), loose[3]) } : { date: dateIn(text) };
}
