import notifee from '@notifee/react-native';
import { Platform } from 'react-native';
import { getTimeZone } from 'react-native-localize';
import type { Reminders } from '../reminders';
import { remindersOn } from './notifee/adapter';

/** Call as the bundle loads: a notification's button may be all that the app was started for. */
export const createNativeReminders = (): Reminders =>
  remindersOn(notifee, Platform.OS === 'ios' ? 'ios' : 'android', {
    now: Date.now,
    timeZone: getTimeZone,
  });
