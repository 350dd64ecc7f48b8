import type { Device } from '../../device';
import type { ReminderLabels, Reminders, SystemPage } from '../../reminders';
import { listenTo } from './events';
import type { Notifee } from './library';
import {
  categoriesOf,
  channelsOf,
  noticeNotification,
  reminderNotification,
  targetOf,
} from './notifications';
import { readinessOf } from './readiness';
import { createTriggers, type WallClock } from './triggers';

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

  const systemPages: Record<SystemPage, () => Promise<void>> = {
    exactAlarms: () => notifee.openAlarmPermissionSettings(),
    battery: () => notifee.openBatteryOptimizationSettings(),
    powerManager: () => notifee.openPowerManagerSettings(),
  };

  return {
    ...listenTo(notifee, os),
    ...createTriggers(notifee, clock, async reminder =>
      reminderNotification(reminder, await registeredLabels(), os),
    ),
    setLabels: next => void (labels = next),
    async showNotice(notice) {
      await registeredLabels();
      await notifee.displayNotification(noticeNotification(notice, os));
    },
    async shown() {
      const displayed = await notifee.getDisplayedNotifications();
      return displayed
        .sort((a, b) => Number(b.date) - Number(a.date))
        .flatMap(({ id, notification }) => (id ? [{ id, target: targetOf(notification) }] : []));
    },
    async withdraw(ids) {
      for (const id of ids) await notifee.cancelDisplayedNotification(id);
    },
    clear: () => notifee.cancelAllNotifications(),
    readiness: () => readinessOf(notifee, os),
    requestPermission: async () => void (await notifee.requestPermission()),
    openSystemPage: page => systemPages[page](),
  };
}
