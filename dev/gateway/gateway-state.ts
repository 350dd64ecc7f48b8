import type { Instant, Zone } from '@daykeel/domain';
import type { Devices } from '../demo/devices';

export const MAKERS: Record<string, string> = {
  garmin: 'Garmin',
  oura: 'Oura',
  polar: 'Polar',
  withings: 'Withings',
};

export interface GatewayState {
  now(): Instant;
  zone: Zone;
  devices: Devices;
  /** Each user's connections, by provider. */
  users: Map<string, Map<string, 'active' | 'revoked'>>;
  /** The sign-ins under way, by their `state`. */
  signIns: Map<string, { userId: string; provider: string; redirectUri: string }>;
  /** While set, API calls whose address matches get this status or, without one, no answer. */
  outage: { matching?: RegExp; status?: number; retryAfterSeconds?: number } | null;
  /** The address of every API call so far. */
  calls: string[];
  /** Sends a signed webhook, and resolves to the status of its answer. */
  notify(type: string, userId: string, sentAt?: Date): Promise<number | undefined>;
}
