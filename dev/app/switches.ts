import { createStore, type StoreApi } from 'zustand';
import { persist } from 'zustand/middleware';

/** The phone's own settings and mishaps, which the panel and the tests flip. */
export interface SwitchValues {
  os: 'android' | 'ios';
  offline: boolean;
  foreground: boolean;
  notificationsAllowed: boolean;
  cameraAllowed: boolean;
  diskFull: boolean;
  keychainLocked: boolean;
  textScale: number;
  timeZone: string;
}
export type Switches = StoreApi<SwitchValues>;

export const createSwitches = (phone: string): Switches =>
  createStore(
    persist(
      (): SwitchValues => ({
        os: 'android',
        offline: false,
        foreground: true,
        notificationsAllowed: true,
        cameraAllowed: true,
        diskFull: false,
        keychainLocked: false,
        textScale: 1,
        timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
      }),
      { name: `${phone}/switches` },
    ),
  );

export const onSwitch = <Name extends keyof SwitchValues>(
  switches: Switches,
  name: Name,
  listener: (value: SwitchValues[Name]) => void,
) =>
  switches.subscribe((now, before) => {
    if (now[name] !== before[name]) listener(now[name]);
  });
