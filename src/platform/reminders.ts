import type { Instant, ReminderTarget } from '@daykeel/domain';
import type { Unsubscribe } from './subscription';

/** A notification shown at once, such as for a note from the care team. */
export interface Notice {
  /** Showing an id again replaces the earlier notice. */
  id: string;
  title: string;
  body: string;
  /** The `daykeel://` link that a tap opens. */
  link: string;
}

export const wordsIn = ({ title, body }: Notice): string => `${title}\n${body}`;

/** The sets of buttons that a reminder can have. Android shows three at most. */
export const BUTTON_SETS = {
  medicine: ['take', 'skip', 'snooze'],
  medicines: ['takeAll', 'skip', 'snooze'],
  task: ['done', 'skip', 'snooze'],
} as const;
export type ButtonSet = keyof typeof BUTTON_SETS;
export type ReminderButton = (typeof BUTTON_SETS)[ButtonSet][number];

export interface TimedNotice extends Notice {
  at: Instant;
  repeat?: 'daily' | 'weekly';
  /** When to withdraw it, where the system can. */
  expiresAt?: Instant;
  buttons?: ButtonSet;
  target?: ReminderTarget;
}

export interface ReminderLabels {
  buttons: Record<ReminderButton, string>;
  /** What the system's settings call each kind of notification. */
  channels: { reminders: string; notices: string };
}

/** What the system allows. Where a platform has no such setting, it is null. */
export interface ReminderReadiness {
  notifications: 'allowed' | 'denied' | 'unasked';
  exactAlarms: boolean | null;
  batteryUnrestricted: boolean | null;
  /** The phone's maker adds a power manager, whose setting no app can read. */
  hasPowerManager: boolean;
}

export type SystemPage = 'exactAlarms' | 'battery' | 'powerManager';

export type ReminderEvent =
  { kind: 'delivered' } | { kind: 'button'; button: ReminderButton; target: ReminderTarget };

export interface Reminders {
  showNotice(notice: Notice): Promise<void>;
  /** Reports the link of each tapped notification, the one that started the app included. */
  onOpen(listener: (link: string) => void): Unsubscribe;
  /** The system keeps the app running, perhaps with no screen, until the listener settles. */
  onEvent(listener: (event: ReminderEvent) => Promise<void>): Unsubscribe;

  /** Call before anything is shown, and whenever the language changes. */
  setLabels(labels: ReminderLabels): void;
  /** Makes these the pending reminders. One that the system is late with is shown at once. */
  arrange(plan: readonly TimedNotice[]): Promise<void>;
  /** Adds a reminder outside the plan, at once if its time has come. */
  add(reminder: TimedNotice): Promise<void>;
  /** The reminders on screen, newest first. */
  shown(): Promise<{ id: string; target?: ReminderTarget; words?: string }[]>;
  /** Puts this in the place of a reminder on screen, without ringing. */
  reword(id: string, reminder: TimedNotice): Promise<void>;
  withdraw(id: string): Promise<void>;
  /** Removes everything, pending or on screen. */
  clear(): Promise<void>;

  readiness(): Promise<ReminderReadiness>;
  /** Shows the system's question, if it still will. */
  requestPermission(): Promise<void>;
  openSystemPage(page: SystemPage): Promise<void>;
}
