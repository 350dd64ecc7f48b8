import type { PushGateway } from '../../../src/platform/push-gateway';
import type { PhoneParts, StandIn } from './stand-in';

export function createPushStandIn(_phone: PhoneParts): StandIn<PushGateway> {
  return { port: {} };
}
