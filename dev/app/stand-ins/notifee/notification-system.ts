import type { Instant } from '@daykeel/domain';
import type { Event, EventType, Notification } from '@notifee/react-native';
import { ACTION_PRESS, DELIVERED, PRESS } from '../../../../src/platform/native/notifee/library';
import { androidFiringTime, iosFiringTime, isExact } from './firing-times';
import {
  createLibrary,
  removePending,
  removeShown,
  type AppHandlers,
  type Handset,
} from './library';
import type { Pending } from './phone-state';

const DISMISSED: EventType.DISMISSED = 0;

const fromHtml = (html: string) =>
  html
    .replace(/<br>/g, '\n')
    .replace(/<[^>]*>/g, '')
    .replace(/&lt;/g, '<')
    .replace(/&gt;/g, '>')
    .replace(/&amp;/g, '&');

/** A phone's notification system behind Notifee, and what a person can do to it. */
export function createNotificationSystem(handset: Handset) {
  const { os, clock, state } = handset;
  const handlers: AppHandlers = {};
  const iosTimes = new WeakMap<Pending, Instant>();

  async function tellApp(type: EventType, detail: Event['detail']) {
    if (handset.inForeground()) handlers.foreground?.({ type, detail });
    else if (os === 'android' || type !== DELIVERED) await handlers.background?.({ type, detail });
  }

  function rings({ id, android, ios }: Notification): boolean {
    if (os === 'ios') return Boolean(ios?.sound);
    const replaces = state.getState().shown.some(({ notification }) => notification.id === id);
    return !(replaces && android?.onlyAlertOnce);
  }

  function show(notification: Notification, at: Instant) {
    const hasChannel =
      os === 'ios' || state.getState().channels.includes(notification.android?.channelId ?? '');
    if (!handset.notificationsAllowed() || !hasChannel) return;
    const rang = rings(notification);
    removeShown(state, notification.id);
    state.setState(({ shown }) => ({ shown: [...shown, { notification, at, rang }] }));
    void tellApp(DELIVERED, { notification });
  }

  function firingTime(entry: Pending): Instant {
    if (os === 'android') return androidFiringTime(entry, state.getState());
    const at = iosTimes.get(entry) ?? iosFiringTime(entry, clock.timeZone());
    iosTimes.set(entry, at);
    return at;
  }

  const nextToFire = () =>
    Object.entries(state.getState().pending)
      .map(([id, entry]) => ({ id, entry, at: firingTime(entry) }))
      .sort((a, b) => a.at - b.at || a.entry.trigger.timestamp - b.entry.trigger.timestamp)[0];

  function changePending(change: (entry: Pending) => Partial<Pending>) {
    const entries = Object.entries(state.getState().pending);
    state.setState({
      pending: Object.fromEntries(
        entries.map(([id, entry]) => [id, { ...entry, ...change(entry) }]),
      ),
    });
  }

  const rearm = () =>
    changePending(({ trigger }) => ({
      after: clock.now(),
      armed: state.getState().exactAlarms || !isExact(trigger),
    }));

  function touch(type: EventType, notification: Notification, actionId?: string) {
    removeShown(state, notification.id);
    if (actionId) state.setState({ usedAt: clock.now() });
    return tellApp(type, { notification, pressAction: actionId ? { id: actionId } : undefined });
  }

  return {
    state,
    library: createLibrary(handset, handlers, notification => show(notification, clock.now())),
    nextFiringTime: (): Instant => nextToFire()?.at ?? Infinity,

    /** Delivers whatever has come due, and removes what has timed out. */
    catchUp() {
      const now = clock.now();
      for (let next = nextToFire(); next && next.at <= now; next = nextToFire()) {
        const { id, entry, at } = next;
        state.setState(({ pending }) => ({
          lastAlarmAt: at,
          pending: { ...pending, [id]: { ...entry, after: at } },
        }));
        if (entry.trigger.repeatFrequency === undefined) removePending(state, id);
        show(entry.notification, at);
      }
      for (const { notification, at } of state.getState().shown) {
        const timeout = os === 'android' && notification.android?.timeoutAfter;
        if (timeout && at + timeout <= now) removeShown(state, notification.id);
      }
    },
    /** After the clock or the zone was set, triggers look forward from the new time. */
    clockWasSet: () => changePending(() => ({ after: clock.now() })),
    reboot() {
      if (os === 'android') state.setState({ shown: [] });
      rearm();
    },
    forceStop: () => changePending(() => ({ armed: false })),
    setExactAlarms(exactAlarms: boolean) {
      state.setState({ exactAlarms });
      rearm();
    },

    /** The notification as a person sees it. */
    read({ title = '', body = '', android, ios }: Notification) {
      if (os === 'android') {
        const buttons = android?.actions?.map(action => ({
          id: action.pressAction.id,
          title: action.title,
        }));
        return { title: fromHtml(title), body: fromHtml(body), buttons: buttons ?? [] };
      }
      const category = state.getState().categories.find(({ id }) => id === ios?.categoryId);
      return { title, body, buttons: category?.actions ?? [] };
    },
    tap: (notification: Notification) => touch(PRESS, notification, 'default'),
    press: (notification: Notification, buttonId: string) =>
      touch(ACTION_PRESS, notification, buttonId),
    swipeAway: (notification: Notification) => touch(DISMISSED, notification),
  };
}
export type NotificationSystem = ReturnType<typeof createNotificationSystem>;
