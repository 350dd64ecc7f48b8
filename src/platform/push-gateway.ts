import type { LiveSignal, PushMessage, PushPayload } from '@daykeel/domain';
import type { Unsubscribe } from './subscription';

export type PushHandler = (message: PushMessage | LiveSignal) => void | Promise<void>;

export interface PushGateway {
  /** Receives for the session with this token from now on; null receives for nobody. */
  register(token: string | null): void;
  /** A message comes again until every handler has resolved, so one id may be seen twice. */
  onMessage(handler: PushHandler): Unsubscribe;
  /** Rejects unless the server took it. A device may only send a test to its own account. */
  send(userId: string, payload: PushPayload): Promise<void>;
  /** Delivers at once, reconnecting as needed, until stopped. For while the app is open. */
  listen(): Unsubscribe;
  /** Delivers whatever is waiting. For a background wake-up; never rejects. */
  collect(): Promise<void>;
}
