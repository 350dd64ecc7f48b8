import { AppState } from 'react-native';
import { getTimeZone } from 'react-native-localize';
import type { Clock } from '../clock';

export const clock: Clock = {
  now: Date.now,
  // Hermes keeps the zone that it started in, so the system is asked each time.
  timeZone: getTimeZone,
  // A person changes the time in the system settings, or lands, with the app out of sight.
  onJump(listener) {
    const watch = AppState.addEventListener('change', state => state === 'active' && listener());
    return () => watch.remove();
  },
};
