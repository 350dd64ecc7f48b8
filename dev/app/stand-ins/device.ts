import type { Device } from '../../../src/platform/device';
import { onSwitch } from '../switches';
import type { PhoneParts, StandIn } from './stand-in';

export interface DeviceStandIn extends StandIn<Device> {
  /** What a screen reader would have said, oldest first. */
  spoken: string[];
  copied: string[];
  /** Hands the app a `daykeel://` link. A window that the app opened can post one as a message. */
  openLink(link: string): void;
}

/** The panel stands in for the system settings, and opens on this event. */
export const OPEN_SETTINGS = 'open-settings';

export function createDeviceStandIn({ name, switches }: PhoneParts): DeviceStandIn {
  const spoken: string[] = [];
  const copied: string[] = [];
  const linkListeners = new Set<(link: string) => void>();
  const openLink = (link: string) => linkListeners.forEach(listener => listener(link));
  addEventListener('message', ({ data }) => {
    if (typeof data === 'string' && data.startsWith('daykeel://')) openLink(data);
  });

  const port: Device = {
    os: switches.getState().os,
    name,
    locale: () => ({
      languageTags: [...navigator.languages],
      country:
        new Intl.Locale(new Intl.DateTimeFormat().resolvedOptions().locale).maximize().region ?? '',
      uses24HourClock: !new Intl.DateTimeFormat(undefined, { hour: 'numeric' }).resolvedOptions()
        .hour12,
    }),
    textScale: () => switches.getState().textScale,
    onTextScale: listener => onSwitch(switches, 'textScale', listener),
    isForeground: () => switches.getState().foreground,
    onForeground: listener => onSwitch(switches, 'foreground', listener),
    announce: text => void spoken.push(text),
    copyText(text) {
      copied.push(text);
      navigator.clipboard.writeText(text).catch(console.warn);
    },
    openSettings: async () => void dispatchEvent(new Event(OPEN_SETTINGS)),
    openUrl: async url => void open(url, '_blank', 'width=420,height=640'),
    launchLink: async () => new URLSearchParams(location.search).get('link'),
    onLink(listener) {
      linkListeners.add(listener);
      return () => linkListeners.delete(listener);
    },
    hideSplash: () => void performance.mark('splash-hidden'),
  };
  return { port, spoken, copied, openLink };
}
