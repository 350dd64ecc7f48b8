import type { Instant } from '@daykeel/domain';
import type {
  IOSNotificationCategory,
  Notification,
  TimestampTrigger,
} from '@notifee/react-native';

export interface Pending {
  notification: Notification;
  trigger: TimestampTrigger;
  /** The zone in which iOS read the timestamp as clock fields. */
  madeInZone: string;
  /** It cannot fire at or before this. */
  after: Instant;
  /** Notifee lists an Android trigger whether or not the system holds an alarm for it. */
  armed: boolean;
}

export interface Shown {
  notification: Notification;
  at: Instant;
  rang: boolean;
}

/** What the phone's system remembers, whether or not the app is running. */
export interface PhoneState {
  pending: Record<string, Pending>;
  /** Oldest first. */
  shown: Shown[];
  channels: string[];
  categories: IOSNotificationCategory[];
  exactAlarms: boolean;
  batteryOptimized: boolean;
  /** When the person last opened the app or touched one of its notifications. */
  usedAt: Instant | null;
  lastAlarmAt: Instant;
  permissionRequests: number;
}

export const newPhoneState = (): PhoneState => ({
  pending: {},
  shown: [],
  channels: [],
  categories: [],
  exactAlarms: true,
  batteryOptimized: false,
  usedAt: null,
  lastAlarmAt: 0,
  permissionRequests: 0,
});
