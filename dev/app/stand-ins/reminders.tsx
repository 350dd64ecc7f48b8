import { SECOND } from '@daykeel/domain';
import { createStore, useStore } from 'zustand';
import { persist } from 'zustand/middleware';
import { remindersOn } from '../../../src/platform/native/notifee/adapter';
import type { Reminders } from '../../../src/platform/reminders';
import { Toggle } from '../panel/Toggle';
import { onSwitch } from '../switches';
import { OPEN_SETTINGS } from './device';
import { createNotificationSystem, type NotificationSystem } from './notifee/notification-system';
import { NotificationBanners } from './notifee/NotificationBanners';
import { newPhoneState } from './notifee/phone-state';
import { returnFromSettings } from './return-from-settings';
import type { PhoneParts, StandIn } from './stand-in';

/** The app's real Notifee adapter, on a notification system that draws banners. */
export function createReminderStandIn({
  name,
  clock,
  switches,
}: PhoneParts): StandIn<Reminders> & { system: NotificationSystem } {
  const { os } = switches.getState();
  const system = createNotificationSystem({
    os,
    clock,
    state: createStore(persist(newPhoneState, { name: `${name}/notifications/${os}` })),
    notificationsAllowed: () => switches.getState().notificationsAllowed,
    inForeground: () => switches.getState().foreground,
    openSettings: () => dispatchEvent(new Event(OPEN_SETTINGS)),
  });

  let seen = { now: clock.now(), timeZone: clock.timeZone() };
  function tick() {
    if (clock.now() < seen.now - SECOND || clock.timeZone() !== seen.timeZone) system.clockWasSet();
    seen = { now: clock.now(), timeZone: clock.timeZone() };
    system.catchUp();
  }
  tick();
  clock.onJump(tick);
  setInterval(tick, SECOND / 2);

  onSwitch(switches, 'notificationsAllowed', () => returnFromSettings(switches));
  system.state.subscribe((now, before) => {
    if (
      now.exactAlarms !== before.exactAlarms ||
      now.batteryOptimized !== before.batteryOptimized
    ) {
      returnFromSettings(switches);
    }
  });

  function Controls() {
    const { pending, exactAlarms, batteryOptimized } = useStore(system.state);
    return (
      <section>
        <h2>Reminders: {Object.keys(pending).length} pending</h2>
        {os === 'android' && (
          <>
            <Toggle
              label="Exact alarms allowed"
              on={exactAlarms}
              onChange={system.setExactAlarms}
            />
            <Toggle
              label="Battery saving"
              on={batteryOptimized}
              onChange={on => system.state.setState({ batteryOptimized: on })}
            />
          </>
        )}
      </section>
    );
  }

  return {
    port: remindersOn(system.library, os, clock),
    system,
    Overlay: () => <NotificationBanners system={system} />,
    Controls,
  };
}
