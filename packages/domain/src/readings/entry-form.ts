import { z } from 'zod';
import type { UnitChoices } from '../account';
import { commonProblems, textSchema } from '../common';
import type { Formats } from '../locale';
import {
  HOUR,
  instantOf,
  localDateOf,
  localTimeOf,
  MINUTE,
  shiftDays,
  toIso,
  type Instant,
  type LocalTime,
  type Zone,
} from '../time';
import { boundsProblem } from './bounds';
import { formatStored } from './display';
import { readingProblems } from './problems';
import { MEAL_TAGS, READING_NOTE_LENGTH, type Reading } from './reading';
import type { ReadingType } from './reading-types';
import { readTypedNumbers } from './typed-numbers';
import { STORED_UNITS, unitOf } from './units';

const entrySchema = z.object({
  value1: z.string(),
  value2: z.string(),
  pulse: z.string(),
  /** Null is the moment of saving. For sleep, the time of waking. */
  takenAt: z.number().nullable(),
  bedTime: z.string(),
  mealTag: z.enum(MEAL_TAGS).nullable(),
  note: textSchema(READING_NOTE_LENGTH),
});

/** What the form for a reading holds while it is typed. Each type uses some of the fields. */
export type ReadingEntry = z.infer<typeof entrySchema>;

export const EMPTY_ENTRY: ReadingEntry = {
  value1: '',
  value2: '',
  pulse: '',
  takenAt: null,
  bedTime: '23:00',
  mealTag: null,
  note: '',
};

/** What the form says of a reading. The one who saves it adds its id and source. */
export type EnteredReading = Pick<
  Reading,
  | 'type'
  | 'value1'
  | 'value2'
  | 'unit'
  | 'takenAt'
  | 'note'
  | 'mealTag'
  | 'spanMinutes'
  | 'beyondLimit'
>;

/** The reading, and any pulse that was typed with it. */
export type EnteredReadings = [EnteredReading, ...EnteredReading[]];

export interface EntryContext {
  type: ReadingType;
  units: UnitChoices;
  zone: Zone;
  now(): Instant;
  /** The reading that is being edited. */
  original?: Reading;
}

/** When a sleep began. */
export const bedInstantOf = (sleep: Pick<Reading, 'takenAt' | 'value1' | 'spanMinutes'>): Instant =>
  Date.parse(sleep.takenAt) - (sleep.spanMinutes ?? sleep.value1) * MINUTE;

/** The latest moment, up to `limit`, at which the wall clock showed `time`. */
function lastInstantShowing(time: LocalTime, limit: Instant, zone: Zone): Instant {
  const date = localDateOf(limit, zone);
  const sameDay = instantOf(date, time, zone);
  return sameDay <= limit ? sameDay : instantOf(shiftDays(date, -1), time, zone);
}

/** The wake time that the form offers: the last 07:00, or now for someone who is up before it. */
export const likelyWaking = (now: Instant, zone: Zone): Instant =>
  Math.min(now, lastInstantShowing('07:00', now + 3 * HOUR, zone));

/** The minutes that passed from `bedTime` until waking, also on a night when the clocks change. */
export const minutesInBed = (bedTime: LocalTime, wokeAt: Instant, zone: Zone): number =>
  Math.floor((wokeAt - lastInstantShowing(bedTime, wokeAt, zone)) / MINUTE);

/** The form as it opens on a saved reading. */
export function entryOf(
  reading: Reading,
  { units, zone }: Pick<EntryContext, 'units' | 'zone'>,
  formats: Pick<Formats, 'number'>,
): ReadingEntry {
  const text = (stored?: number | null) =>
    stored == null ? '' : formatStored(stored, unitOf(reading.type, units), formats);
  return {
    ...EMPTY_ENTRY,
    ...(reading.type === 'sleep'
      ? { bedTime: localTimeOf(bedInstantOf(reading), zone) }
      : { value1: text(reading.value1), value2: text(reading.value2) }),
    takenAt: Date.parse(reading.takenAt),
    mealTag: reading.mealTag ?? null,
    note: reading.note ?? '',
  };
}

interface Measured {
  values?: Pick<Reading, 'value1' | 'value2' | 'spanMinutes'>;
  pulse?: number;
  problems: Partial<Record<keyof ReadingEntry, string>>;
}

function readSleep(
  bedTime: LocalTime,
  wokeAt: Instant,
  { zone, original }: EntryContext,
): Measured {
  const untouched =
    original?.takenAt === toIso(wokeAt) && bedTime === localTimeOf(bedInstantOf(original), zone);
  if (untouched) return { values: { value1: original.value1 }, problems: {} };
  const minutes = minutesInBed(bedTime, wokeAt, zone);
  const problem =
    minutes === 0 ? readingProblems.sameBedAndWakeTime : boundsProblem('sleep', minutes, 'min');
  return { values: { value1: minutes, spanMinutes: null }, problems: { bedTime: problem } };
}

/** Checks the form's text and yields its readings in stored units. */
export const readingEntrySchema = (context: EntryContext) =>
  entrySchema.transform((entry, issues): EnteredReadings => {
    const { type, units, original } = context;
    const now = context.now();
    const instant = entry.takenAt ?? now;
    const takenAt = toIso(instant);
    const { values, pulse, problems }: Measured =
      type === 'sleep'
        ? readSleep(entry.bedTime, instant, context)
        : readTypedNumbers(type, entry, units, original);
    if (instant > now && takenAt !== original?.takenAt) problems.takenAt = commonProblems.inFuture;

    for (const [field, message] of Object.entries(problems)) {
      if (message) issues.addIssue({ code: 'custom', path: [field], message });
    }
    if (!values) return z.NEVER;

    const reading: EnteredReading = {
      type,
      ...values,
      unit: STORED_UNITS[type],
      takenAt,
      note: entry.note || null,
      mealTag: type === 'glucose' ? entry.mealTag : null,
    };
    if (original?.beyondLimit && values.value1 !== original.value1) reading.beyondLimit = null;
    if (pulse === undefined) return [reading];
    return [reading, { type: 'pulse', value1: pulse, unit: STORED_UNITS.pulse, takenAt }];
  });
