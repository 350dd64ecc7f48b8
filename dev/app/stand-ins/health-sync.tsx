import type { HealthSync } from '../../../src/platform/health-sync';
import type { PhoneParts, StandIn } from './stand-in';

export function createHealthStandIn(_phone: PhoneParts): StandIn<HealthSync> {
  return { port: {} };
}
