import type { Event, Notification } from '@notifee/react-native';
import type { StoreApi } from 'zustand';
import type { Device } from '../../../../src/platform/device';
import {
  ALARMS_DISABLED,
  DENIED,
  TIMESTAMP,
  type Notifee,
} from '../../../../src/platform/native/notifee/library';
import type { WallClock } from '../../../../src/platform/native/notifee/triggers';
import { isExact } from './firing-times';
import type { PhoneState } from './phone-state';

const PENDING_LIMITS = { android: 50, ios: 64 };
const GRANTED = 1;

export interface Handset {
  os: Device['os'];
  clock: WallClock;
  state: StoreApi<PhoneState>;
  notificationsAllowed(): boolean;
  inForeground(): boolean;
  openSettings(): void;
}

export interface AppHandlers {
  foreground?(event: Event): void;
  background?(event: Event): Promise<void>;
}

export function removePending(state: StoreApi<PhoneState>, id: string) {
  const { [id]: removed, ...pending } = state.getState().pending;
  state.setState({ pending });
}

export const removeShown = (state: StoreApi<PhoneState>, id: string | undefined) =>
  state.setState(({ shown }) => ({
    shown: shown.filter(({ notification }) => notification.id !== id),
  }));

/** Notifee's calls, as its guides and source describe them. */
export function createLibrary(
  handset: Handset,
  handlers: AppHandlers,
  display: (notification: Notification) => void,
): Notifee {
  const { os, clock, state } = handset;
  const openSettings = async () => handset.openSettings();
  return {
    async createTriggerNotification(notification, trigger) {
      const { id = '' } = notification;
      const { pending, exactAlarms } = state.getState();
      if (trigger.type !== TIMESTAMP) throw new Error('The stand-in has only timestamp triggers');
      if (trigger.timestamp <= clock.now()) throw new Error('The timestamp must be in the future');
      if (os === 'android' && trigger.repeatFrequency !== undefined) {
        throw new Error('An Android repeat would drift at each clock change');
      }
      if (!pending[id] && Object.keys(pending).length >= PENDING_LIMITS[os]) {
        throw new Error('The system holds no more pending notifications');
      }
      const entry = {
        notification,
        trigger,
        madeInZone: clock.timeZone(),
        after: clock.now(),
        armed: exactAlarms || !isExact(trigger),
      };
      state.setState({ pending: { ...pending, [id]: entry } });
      return id;
    },
    async displayNotification(notification) {
      // iOS shows it through a request, which replaces a pending one with the same id.
      if (os === 'ios') removePending(state, notification.id ?? '');
      display(notification);
      return notification.id ?? '';
    },
    getTriggerNotificationIds: async () => Object.keys(state.getState().pending),
    getDisplayedNotifications: async () =>
      state.getState().shown.map(({ notification, at }) => ({
        id: notification.id,
        date: String(at),
        notification,
        trigger: { type: TIMESTAMP, timestamp: at },
      })),
    cancelTriggerNotification: async id => removePending(state, id),
    cancelDisplayedNotification: async id => removeShown(state, id),
    cancelAllNotifications: async () => state.setState({ pending: {}, shown: [] }),

    createChannels: async channels => state.setState({ channels: channels.map(({ id }) => id) }),
    setNotificationCategories: async categories => state.setState({ categories }),
    onBackgroundEvent: handler => void (handlers.background = handler),
    onForegroundEvent(handler) {
      handlers.foreground = handler;
      return () => delete handlers.foreground;
    },
    getInitialNotification: async () => null,

    getNotificationSettings: async () => ({
      authorizationStatus: handset.notificationsAllowed() ? GRANTED : DENIED,
      android: { alarm: os === 'ios' || state.getState().exactAlarms ? GRANTED : ALARMS_DISABLED },
    }),
    requestPermission: async () =>
      state.setState(({ permissionRequests }) => ({ permissionRequests: permissionRequests + 1 })),
    isChannelBlocked: async () => false,
    isBatteryOptimizationEnabled: async () => state.getState().batteryOptimized,
    getPowerManagerInfo: async () => ({ activity: null }),
    openAlarmPermissionSettings: openSettings,
    openBatteryOptimizationSettings: openSettings,
    openPowerManagerSettings: openSettings,
  };
}
