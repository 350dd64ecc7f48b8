import { MINUTE } from '@daykeel/domain';
import type { Notification } from '@notifee/react-native';
import type { Clock } from '../../clock';
import type { TimedNotice } from '../../reminders';
import type { Notifee } from './library';
import { triggerOf } from './notifications';
import { allowsExactAlarms } from './readiness';

/** Marks a reminder that `arrange` leaves alone. */
const OUTSIDE_PLAN = 'extra-';

export const outsidePlan = (id: string): string =>
  id.startsWith(OUTSIDE_PLAN) ? id : OUTSIDE_PLAN + id;

export type WallClock = Pick<Clock, 'now' | 'timeZone'>;

/** Keeps the system's pending triggers equal to a plan, with as few calls as it can. */
export function createTriggers(
  notifee: Notifee,
  clock: WallClock,
  notificationOf: (reminder: TimedNotice) => Promise<Notification>,
) {
  // Starts empty, so each launch arms everything: a force-stop drops alarms that Notifee still lists.
  let armed = new Map<string, string>();

  async function showNow(reminder: TimedNotice) {
    await notifee.displayNotification(await notificationOf({ ...reminder, at: clock.now() }));
  }

  async function arm(reminder: TimedNotice, exact: boolean) {
    const notification = await notificationOf(reminder);
    // Notifee refuses a time that has passed, as this one may have since it was planned.
    if (reminder.at <= clock.now()) await showNow(reminder);
    else await notifee.createTriggerNotification(notification, triggerOf(reminder, exact));
  }

  /** Differs whenever the trigger must be made again. iOS reads even one-offs off the wall clock. */
  async function signatureOf(reminder: TimedNotice, exact: boolean) {
    const when = reminder.repeat ?? [reminder.at, clock.timeZone()];
    return JSON.stringify([await notificationOf(reminder), when, exact]);
  }

  async function arrange(plan: readonly TimedNotice[]) {
    const plannedAt = clock.now();
    const exact = await allowsExactAlarms(notifee);
    const pending = new Set(await notifee.getTriggerNotificationIds());
    const wanted = new Set(plan.map(({ id }) => id));
    const before = armed;
    armed = new Map();

    async function keep(reminder: TimedNotice) {
      const { id, at } = reminder;
      if (at > plannedAt) {
        const signature = await signatureOf(reminder, exact);
        if (!pending.has(id) || before.get(id) !== signature) await arm(reminder, exact);
        armed.set(id, signature);
      } else if (pending.has(id) && at < plannedAt - MINUTE) {
        await notifee.cancelTriggerNotification(id);
        await showNow(reminder);
      }
    }

    // Cancelling comes first, so that the platform's limit is never passed.
    for (const id of pending) {
      if (!wanted.has(id) && !id.startsWith(OUTSIDE_PLAN))
        await notifee.cancelTriggerNotification(id);
    }
    const refusals: unknown[] = [];
    for (const reminder of plan) await keep(reminder).catch(error => refusals.push(error));
    if (refusals.length > 0) throw refusals[0];
  }

  const add = async (reminder: TimedNotice) =>
    arm({ ...reminder, id: outsidePlan(reminder.id) }, await allowsExactAlarms(notifee));

  return { arrange, add };
}
