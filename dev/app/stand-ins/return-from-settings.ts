import type { Switches } from '../switches';

/** On a phone, changing a system setting means leaving the app and coming back. */
export const returnFromSettings = (switches: Switches): void =>
  queueMicrotask(() => {
    if (!switches.getState().foreground) return;
    switches.setState({ foreground: false });
    switches.setState({ foreground: true });
  });
