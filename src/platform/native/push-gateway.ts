import type { PushGateway } from '../push-gateway';

export function createNativePushGateway(serverUrl: string): PushGateway {
  return { serverUrl };
}
