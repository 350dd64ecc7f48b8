import type { Dose, DoseSource, Medicine, StockChange } from '../doses';
import type { Instant, Zone } from '../time';
import type { ReminderTarget } from './target';

/** When to remind again, by dose key. A snooze stays on its device and never touches the dose. */
export type Snoozes = Readonly<Record<string, Instant>>;

export interface PlanInput {
  source: DoseSource;
  stockChanges: readonly StockChange[];
  now: Instant;
  os: 'android' | 'ios';
  /** This device's own zone, which repeating notifications follow. */
  deviceZone: Zone;
  /** Null for no follow-ups. */
  followUpMinutes: number | null;
  snoozes: Snoozes;
}

interface Timed {
  id: string;
  at: Instant;
}

export interface DoseReminder extends Timed {
  /** `again` follows up or ends a snooze; `missed` ends a snooze that outlasted its doses. */
  kind: 'due' | 'again' | 'missed';
  /** For a repeat, those of its next turn. */
  doses: Dose[];
  target: ReminderTarget;
  repeat?: 'daily' | 'weekly';
  /** A repeat whose doses differ between turns, so that it can neither name nor count them. */
  varies?: boolean;
}

export interface RefillReminder extends Timed {
  kind: 'refill';
  medicines: Medicine[];
}

/** Comes when the notifications that the phone could hold have run out. */
export interface ReopenReminder extends Timed {
  kind: 'reopen';
}

export type Reminder = DoseReminder | RefillReminder | ReopenReminder;

/** The doses that are due at each instant, earliest first. */
export type DueTimes = ReadonlyMap<Instant, Dose[]>;

export function groupByInstant<T>(entries: readonly (readonly [Instant, T])[]): Map<Instant, T[]> {
  const groups = new Map<Instant, T[]>();
  for (const [at, item] of [...entries].sort((a, b) => a[0] - b[0])) {
    const group = groups.get(at);
    if (group) group.push(item);
    else groups.set(at, [item]);
  }
  return groups;
}
