import type { Device } from '../../device';
import type { ReminderReadiness } from '../../reminders';
import { ALARMS_DISABLED, DENIED, NOT_ASKED, type Notifee } from './library';
import { REMINDER_CHANNEL } from './notifications';

export async function allowsExactAlarms(notifee: Notifee): Promise<boolean> {
  return (await notifee.getNotificationSettings()).android.alarm !== ALARMS_DISABLED;
}

async function notificationPermission(
  notifee: Notifee,
): Promise<ReminderReadiness['notifications']> {
  const { authorizationStatus } = await notifee.getNotificationSettings();
  if (authorizationStatus === NOT_ASKED) return 'unasked';
  const blocked =
    authorizationStatus === DENIED || (await notifee.isChannelBlocked(REMINDER_CHANNEL));
  return blocked ? 'denied' : 'allowed';
}

export async function readinessOf(notifee: Notifee, os: Device['os']): Promise<ReminderReadiness> {
  const notifications = await notificationPermission(notifee);
  if (os === 'ios')
    return { notifications, exactAlarms: null, batteryUnrestricted: null, hasPowerManager: false };
  return {
    notifications,
    exactAlarms: await allowsExactAlarms(notifee),
    batteryUnrestricted: !(await notifee.isBatteryOptimizationEnabled()),
    hasPowerManager: Boolean((await notifee.getPowerManagerInfo()).activity),
  };
}
