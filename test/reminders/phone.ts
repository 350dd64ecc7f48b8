import { setImmediate as settle } from 'node:timers/promises';
import { SECOND } from '@daykeel/domain';
import { createStore } from 'zustand';
import { createNotificationSystem } from '../../dev/app/stand-ins/notifee/notification-system';
import { newPhoneState } from '../../dev/app/stand-ins/notifee/phone-state';
import { startReminders } from '../../src/features/reminders/start';
import { reminderSettings } from '../../src/features/reminders/store/reminder-settings';
import { createWording } from '../../src/i18n/wording';
import { remindersOn } from '../../src/platform/native/notifee/adapter';
import { createAccountWork } from '../../src/services/session/account-work';
import { memoryStore, newPatient } from '../doses/patient';

const ENGLISH = createWording({ language: 'en', country: 'GB', hour12: false, firstWeekday: 1 });

export const PLATFORMS = ['android', 'ios'] as const;

/** The app's whole reminder code with no screen, on a stand-in for one platform's notifications. */
export function newPhone(os: 'android' | 'ios', patient = newPatient()) {
  const { clock } = patient;
  const deviceStore = memoryStore();
  const flags = { foreground: false, notificationsAllowed: true };
  const system = createNotificationSystem({
    os,
    clock,
    state: createStore(newPhoneState),
    notificationsAllowed: () => flags.notificationsAllowed,
    inForeground: () => flags.foreground,
    openSettings: () => undefined,
  });
  const noticeZone = async () => patient.landIn(clock.timeZone());

  /** One life of the app's process. */
  function launch(status = 'signedIn') {
    const changes = createStore(() => ({ entities: new Set() }));
    const kill = patient.records.subscribe(entities => changes.setState({ entities }));
    const subscribe = listener => changes.subscribe(({ entities }) => listener(entities));
    const account = {
      store: { ...patient.store },
      records: { ...patient.records, subscribe },
      sync: { run: noticeZone },
    };
    const state = createStore(() => ({
      status,
      account: status === 'signedIn' ? account : undefined,
    }));
    const [work, visits] = [createAccountWork(), createStore(() => ({}))];
    const reminders = remindersOn(system.library, os, clock);
    const device = { os, isForeground: () => flags.foreground, onForeground: visits.subscribe };
    const process = { kill, account, state, work, visits, reminders, wake: async () => {} };
    startReminders({
      ports: { clock, device, reminders, background: { onWake: task => (process.wake = task) } },
      session: { state, whileOpen: work.whileOpen, ready: async () => state.getState() },
      wording: createStore(() => ENGLISH),
      deviceStore,
    });
    if (status === 'signedIn') work.begin(account);
    return process;
  }
  let app = launch();

  async function setForeground(foreground: boolean) {
    flags.foreground = foreground;
    app.visits.setState({});
    await settle();
  }

  /** Opens the app, does something in it and leaves. */
  async function use(action: () => unknown = () => undefined) {
    flags.foreground = true;
    system.state.setState({ usedAt: clock.now() });
    await noticeZone();
    const result = action();
    await setForeground(false);
    return result;
  }

  const shown = () =>
    system.state
      .getState()
      .shown.map(({ notification }) => ({ notification, ...system.read(notification) }));

  return {
    patient,
    system,
    flags,
    use,
    shown,
    setForeground,
    app: () => app,
    pending: () => Object.values(system.state.getState().pending),
    async restart(status?: string) {
      app.kill();
      app = launch(status);
      await settle();
    },
    configure: change =>
      use(() => {
        const settings = reminderSettings(app.account.store);
        settings.set({ ...settings.getState(), ...change });
      }),

    /** Lets time pass, and returns each notification that appeared. */
    async waitUntil(moment: string | number) {
      const end = typeof moment === 'number' ? moment : patient.instant(moment);
      const appeared = [];
      const stop = system.state.subscribe((now, before) => {
        const fresh = now.shown.filter(entry => entry.rang && !before.shown.includes(entry));
        appeared.push(...fresh.map(entry => ({ ...entry, ...system.read(entry.notification) })));
      });
      do {
        // The app hears of a delivery a moment after it.
        patient.goTo(Math.max(clock.now(), Math.min(system.nextFiringTime() + SECOND, end)));
        system.catchUp();
        await settle();
      } while (clock.now() < end);
      stop();
      return appeared;
    },

    async press(title: string, { notification, buttons } = shown().at(-1)) {
      await system.press(notification, buttons.find(button => button.title === title).id);
      await settle();
    },
  };
}
