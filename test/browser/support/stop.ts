import type { DEMO_LOGINS } from '../../../dev/demo/logins';
import type { Phone } from '../../../dev/driver/phone';
import type { World } from './fixtures';

/** One screen, sheet or state. Each file in tour/ exports a list of these as `stops`. */
export interface Stop {
  name: string;
  /** A demo account at 20:05, which every stop shares, or a patient or doctor made for this stop. */
  as: keyof typeof DEMO_LOGINS | 'visitor' | 'freshPatient' | 'freshDoctor';
  /** Gets there, in English, from the app's first screen. */
  go(phone: Phone, world: World): Promise<unknown>;
}
