import type { Device } from '../../device';
import type { ReminderLabels, Reminders, SystemPage, TimedNotice } from '../../reminders';
import { listenTo } from './events';
import type { Notifee } from './library';
import {
  categoriesOf,
  channelsOf,
  noticeNotification,
  reminderNotification,
  silenced,
  targetOf,
  wordsOf,
} from './notifications';
import { readinessOf } from './readiness';
import { createTriggers, outsidePlan, type WallClock } from './triggers';

export function remindersOn(notifee: Notifee, os: Device['os'], clock: WallClock): Reminders {
  let labels: ReminderLabels | undefined;
  let registered: ReminderLabels | undefined;

  /** Android drops a notification whose channel does not exist, and iOS its unknown buttons. */
  async function registeredLabels(): Promise<ReminderLabels> {
    const current = labels;
    if (!current) throw new Error('Call setLabels before showing a notification');
    if (registered !== current) {
      if (os === 'android') await notifee.createChannels(channelsOf(current));
      else await notifee.setNotificationCategories(categoriesOf(current));
      registered = current;
    }
    return current;
  }

  const notificationOf = async (reminder: TimedNotice) =>
    reminderNotification(reminder, await registeredLabels(), os);

  const systemPages: Record<SystemPage, () => Promise<void>> = {
    exactAlarms: () => notifee.openAlarmPermissionSettings(),
    battery: () => notifee.openBatteryOptimizationSettings(),
    powerManager: () => notifee.openPowerManagerSettings(),
  };

  return {
    ...listenTo(notifee, os),
    ...createTriggers(notifee, clock, notificationOf),
    setLabels: next => void (labels = next),
    async showNotice(notice) {
      await registeredLabels();
      await notifee.displayNotification(noticeNotification(notice, os));
    },
    async shown() {
      const displayed = await notifee.getDisplayedNotifications();
      return displayed
        .sort((a, b) => Number(b.date) - Number(a.date))
        .flatMap(({ id, notification }) =>
          id ? [{ id, target: targetOf(notification), words: wordsOf(notification) }] : [],
        );
    },
    async reword(shownId, reminder) {
      // On iOS, showing a repeat's id again would also replace its pending trigger.
      const id = os === 'ios' ? outsidePlan(shownId) : shownId;
      await notifee.displayNotification(silenced(await notificationOf({ ...reminder, id })));
      if (id !== shownId) await notifee.cancelDisplayedNotification(shownId);
    },
    withdraw: id => notifee.cancelDisplayedNotification(id),
    clear: () => notifee.cancelAllNotifications(),
    readiness: () => readinessOf(notifee, os),
    requestPermission: async () => void (await notifee.requestPermission()),
    openSystemPage: page => systemPages[page](),
  };
}
