import type { Event, Notification } from '@notifee/react-native';
import type { Device } from '../../device';
import { BUTTON_SETS, type ReminderEvent, type Reminders } from '../../reminders';
import { ACTION_PRESS, DELIVERED, PRESS, type Notifee } from './library';
import { targetOf } from './notifications';

const BUTTONS = Object.values(BUTTON_SETS).flat();
const buttonOf = (pressed?: { id: string }) => BUTTONS.find(id => id === pressed?.id);

/** Hands values to listeners, and holds those that come before there is one. */
function createRelay<T>() {
  const listeners = new Set<(value: T) => void | Promise<void>>();
  let firstListenerCame: () => void;
  const listening = new Promise<void>(resolve => (firstListenerCame = resolve));
  return {
    async send(value: T) {
      await listening;
      await Promise.all([...listeners].map(async listener => listener(value)));
    },
    listen(listener: (value: T) => void | Promise<void>) {
      listeners.add(listener);
      firstListenerCame();
      return () => void listeners.delete(listener);
    },
  };
}

/** Registers the one background handler, and the foreground one. A swipe is ignored. */
export function listenTo(
  notifee: Notifee,
  os: Device['os'],
): Pick<Reminders, 'onOpen' | 'onEvent'> {
  const [links, events] = [createRelay<string>(), createRelay<ReminderEvent>()];

  function open(notification: Notification | undefined) {
    const link = notification?.data?.link;
    if (typeof link === 'string') void links.send(link);
  }

  async function handle({ type, detail: { notification, pressAction } }: Event) {
    const target = notification && targetOf(notification);
    const button = buttonOf(pressAction);
    if (type === PRESS) open(notification);
    if (type === DELIVERED) await events.send({ kind: 'delivered' });
    if (type === ACTION_PRESS && button && target)
      await events.send({ kind: 'button', button, target });
  }

  notifee.onBackgroundEvent(handle);
  notifee.onForegroundEvent(event => void handle(event));
  // iOS reports the tap that started the app as an event. A button starts it too, but opens nothing.
  if (os === 'android') {
    void notifee.getInitialNotification().then(initial => {
      if (!buttonOf(initial?.pressAction)) open(initial?.notification);
    });
  }

  return { onOpen: links.listen, onEvent: events.listen };
}
