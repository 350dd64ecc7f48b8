import type { ReminderTarget } from '@daykeel/domain';
import type {
  AndroidChannel,
  IOSNotificationCategory,
  Notification,
  TimestampTrigger,
} from '@notifee/react-native';
import type { Device } from '../../device';
import {
  BUTTON_SETS,
  wordsIn,
  type Notice,
  type ReminderLabels,
  type TimedNotice,
} from '../../reminders';
import {
  BIG_TEXT,
  DAILY,
  EXACT_ALARM,
  HIGH_IMPORTANCE,
  INEXACT_ALARM,
  TIMESTAMP,
  WEEKLY,
} from './library';

export const REMINDER_CHANNEL: keyof ReminderLabels['channels'] = 'reminders';
const NOTICE_CHANNEL: keyof ReminderLabels['channels'] = 'notices';

export const channelsOf = ({ channels }: ReminderLabels): AndroidChannel[] =>
  Object.entries(channels).map(([id, name]) => ({
    id,
    name,
    importance: HIGH_IMPORTANCE,
    sound: 'default',
  }));

/** With neither `foreground` nor `authenticationRequired`, the buttons work on a locked phone. */
export const categoriesOf = ({ buttons }: ReminderLabels): IOSNotificationCategory[] =>
  Object.entries(BUTTON_SETS).map(([set, ids]) => ({
    id: set,
    actions: ids.map(id => ({ id, title: buttons[id] })),
  }));

/** On Android, Notifee reads titles and bodies as HTML. */
const asHtml = (text: string) =>
  text.replace(/&/g, '&amp;').replace(/</g, '&lt;').replace(/>/g, '&gt;').replace(/\n/g, '<br>');

export function noticeNotification(notice: Notice, os: Device['os']): Notification {
  const write = os === 'android' ? asHtml : String;
  const body = write(notice.body);
  return {
    id: notice.id,
    title: write(notice.title),
    body,
    data: { link: notice.link },
    android: {
      channelId: NOTICE_CHANNEL,
      smallIcon: 'ic_notification',
      pressAction: { id: 'default' },
      ...(body && { style: { type: BIG_TEXT, text: body } }),
    },
    ios: { sound: 'default' },
  };
}

export function reminderNotification(
  reminder: TimedNotice,
  labels: ReminderLabels,
  os: Device['os'],
): Notification {
  const { at, expiresAt, buttons, target } = reminder;
  const plain = noticeNotification(reminder, os);
  return {
    ...plain,
    data: {
      ...plain.data,
      ...(target && { target: JSON.stringify(target), words: wordsIn(reminder) }),
    },
    android: {
      ...plain.android,
      channelId: REMINDER_CHANNEL,
      ...(expiresAt !== undefined && expiresAt > at && { timeoutAfter: expiresAt - at }),
      // Without `launchActivity`, a button runs in the background.
      ...(buttons && {
        actions: BUTTON_SETS[buttons].map(id => ({
          title: labels.buttons[id],
          pressAction: { id },
        })),
      }),
    },
    ios: {
      ...plain.ios,
      ...(buttons && { categoryId: buttons, interruptionLevel: 'timeSensitive' }),
    },
  };
}

/** On Android it is silent only in the place of a notification with the same id. */
export const silenced = ({ android, ios: { sound, ...ios } = {}, ...rest }: Notification) =>
  ({
    ...rest,
    android: { ...android, onlyAlertOnce: true },
    ios: {
      ...ios,
      interruptionLevel: 'passive',
      foregroundPresentationOptions: { banner: false, sound: false },
    },
  }) satisfies Notification;

export const wordsOf = ({ data }: Notification) =>
  typeof data?.words === 'string' ? data.words : undefined;

export function targetOf({ data }: Notification): ReminderTarget | undefined {
  return typeof data?.target === 'string' ? (JSON.parse(data.target) as ReminderTarget) : undefined;
}

/** An exact alarm without its permission would be stored and never armed, with no error. */
export const triggerOf = (
  { at, repeat }: TimedNotice,
  exactAllowed: boolean,
): TimestampTrigger => ({
  type: TIMESTAMP,
  timestamp: at,
  alarmManager: { type: exactAllowed ? EXACT_ALARM : INEXACT_ALARM },
  ...(repeat && { repeatFrequency: repeat === 'daily' ? DAILY : WEEKLY }),
});
