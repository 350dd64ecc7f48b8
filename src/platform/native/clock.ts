import { getTimeZone } from 'react-native-localize';
import type { Clock } from '../clock';
import { foreground } from './foreground';

export const clock: Clock = {
  now: Date.now,
  // Hermes keeps the zone that it started in, so the system is asked each time.
  timeZone: getTimeZone,
  // A person changes the time in the system settings, or lands, with the app out of sight.
  onJump: listener => foreground.subscribe(returned => returned && listener()),
};
