import type { Instant } from '@daykeel/domain';
import type { Unsubscribe } from './subscription';

export interface Clock {
  now(): Instant;
  /** The device's own IANA zone, as of this moment. */
  timeZone(): string;
  /** Tells when the time may have jumped or the zone may have changed. */
  onJump(listener: () => void): Unsubscribe;
}
