import notifee from '@notifee/react-native';
import type { Reminders } from '../reminders';
import { clock } from './clock';
import { device } from './device';
import { remindersOn } from './notifee/adapter';

/** Call as the bundle loads: a notification's button may be all that the app was started for. */
export const createNativeReminders = (): Reminders => remindersOn(notifee, device.os, clock);
