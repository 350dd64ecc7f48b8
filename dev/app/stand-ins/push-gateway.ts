import { createNativePushGateway } from '../../../src/platform/native/push-gateway';
import type { PushGateway } from '../../../src/platform/push-gateway';
import type { PhoneParts, StandIn } from './stand-in';

/** The real gateway has no native code, so the browser phone uses it as it is. */
export function createPushStandIn({ serverUrl }: PhoneParts): StandIn<PushGateway> {
  return { port: createNativePushGateway(serverUrl) };
}
