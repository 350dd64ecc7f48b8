import {
  DAY,
  instantOf,
  localDateOf,
  localTimeOf,
  MINUTE,
  namedZone,
  shiftDays,
  weekdayOf,
  type Instant,
} from '@daykeel/domain';
import { EXACT_ALARM, WEEKLY } from '../../../../src/platform/native/notifee/library';
import type { Pending, PhoneState } from './phone-state';

/** Android allows itself up to an hour. */
export const INEXACT_DELAY = 40 * MINUTE;
const RESTRICTED_AFTER = 8 * DAY;

export const isExact = ({ alarmManager }: Pending['trigger']): boolean =>
  typeof alarmManager === 'object' && alarmManager.type === EXACT_ALARM;

/** An app under battery saving that has gone unused for eight days gets one alarm a day. */
export const isRestricted = ({ batteryOptimized, usedAt }: PhoneState, at: Instant): boolean =>
  batteryOptimized && usedAt !== null && at > usedAt + RESTRICTED_AFTER;

export function androidFiringTime({ trigger, armed, after }: Pending, phone: PhoneState): Instant {
  if (!armed) return Infinity;
  const at = Math.max(after, trigger.timestamp + (isExact(trigger) ? 0 : INEXACT_DELAY));
  return isRestricted(phone, at) ? Math.max(at, phone.lastAlarmAt + DAY) : at;
}

/** iOS matches clock fields in whatever zone the phone is in. A repeat ignores its start date. */
export function iosFiringTime({ trigger, madeInZone, after }: Pending, timeZone: string): Instant {
  const [made, zone] = [namedZone(madeInZone), namedZone(timeZone)];
  const [date, time] = [localDateOf(trigger.timestamp, made), localTimeOf(trigger.timestamp, made)];
  const on = (day: string) => instantOf(day, time, zone) + (trigger.timestamp % MINUTE);
  if (trigger.repeatFrequency === undefined) return on(date) > after ? on(date) : Infinity;

  const matches = (day: string) =>
    trigger.repeatFrequency !== WEEKLY || weekdayOf(day) === weekdayOf(date);
  let day = localDateOf(after, zone);
  while (!matches(day) || on(day) <= after) day = shiftDays(day, 1);
  return on(day);
}
