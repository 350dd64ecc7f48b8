import type notifee from '@notifee/react-native';
import type {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  AndroidStyle,
  AuthorizationStatus,
  EventType,
  NotificationSettings,
  RepeatFrequency,
  TriggerType,
} from '@notifee/react-native';

/** The part of Notifee that the app uses. */
export interface Notifee extends Pick<
  typeof notifee,
  | 'cancelAllNotifications'
  | 'cancelDisplayedNotification'
  | 'cancelTriggerNotification'
  | 'createChannels'
  | 'createTriggerNotification'
  | 'displayNotification'
  | 'getDisplayedNotifications'
  | 'getInitialNotification'
  | 'getPowerManagerInfo'
  | 'getTriggerNotificationIds'
  | 'isBatteryOptimizationEnabled'
  | 'isChannelBlocked'
  | 'onBackgroundEvent'
  | 'onForegroundEvent'
  | 'openAlarmPermissionSettings'
  | 'openBatteryOptimizationSettings'
  | 'openPowerManagerSettings'
  | 'setNotificationCategories'
> {
  getNotificationSettings(): Promise<Pick<NotificationSettings, 'authorizationStatus' | 'android'>>;
  requestPermission(): Promise<unknown>;
}

// Importing Notifee's enums would load its native module. The compiler checks these against them.
export const PRESS: EventType.PRESS = 1;
export const ACTION_PRESS: EventType.ACTION_PRESS = 2;
export const DELIVERED: EventType.DELIVERED = 3;
export const TIMESTAMP: TriggerType.TIMESTAMP = 0;
export const DAILY: RepeatFrequency.DAILY = 1;
export const WEEKLY: RepeatFrequency.WEEKLY = 2;
export const INEXACT_ALARM: AlarmType.SET_AND_ALLOW_WHILE_IDLE = 1;
export const EXACT_ALARM: AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE = 3;
export const NOT_ASKED: AuthorizationStatus.NOT_DETERMINED = -1;
export const DENIED: AuthorizationStatus.DENIED = 0;
export const ALARMS_DISABLED: AndroidNotificationSetting.DISABLED = 0;
export const HIGH_IMPORTANCE: AndroidImportance.HIGH = 4;
export const BIG_TEXT: AndroidStyle.BIGTEXT = 1;
