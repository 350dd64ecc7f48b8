import type { Unsubscribe } from './subscription';

export interface DeviceLocale {
  /** BCP 47 tags, most preferred first. */
  languageTags: string[];
  /** ISO 3166 country code. */
  country: string;
  uses24HourClock: boolean;
}

/** What the app asks of the phone's system. */
export interface Device {
  os: 'android' | 'ios';
  /** Names this phone in the list of signed-in devices. */
  name: string;
  locale(): DeviceLocale;
  /** The person's text size: 1 is normal, 2 is 200%. */
  textScale(): number;
  onTextScale(listener: () => void): Unsubscribe;
  isForeground(): boolean;
  onForeground(listener: (foreground: boolean) => void): Unsubscribe;
  /** Speaks through the screen reader, if one is on. */
  announce(text: string): void;
  copyText(text: string): void;
  /** Opens this app's page in the system settings. */
  openSettings(): Promise<void>;
  openUrl(url: string): Promise<void>;
  /** The `daykeel://` link that started the app, if one did. */
  launchLink(): Promise<string | null>;
  onLink(listener: (url: string) => void): Unsubscribe;
  hideSplash(): void;
}
