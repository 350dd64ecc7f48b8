import type { DeliveredReading, Span, WearableType, Zone } from '@daykeel/domain';

export interface Maker {
  provider: string;
  name: string;
}

export interface ReadingsRequest {
  userId: string;
  provider: string;
  type: WearableType;
  span: Span;
  /** The patient's, which decides where a day's total belongs. */
  zone: Zone;
}

export interface Delivery {
  readings: DeliveredReading[];
  /** How many entries could not be made into a reading. */
  unreadable: number;
}

/** Its user ids are its own. Every call rejects with a `GatewayFailure`. */
export interface WearableGateway {
  makers(): Promise<Maker[]>;
  createUser(): Promise<string>;
  authorizationUrl(userId: string, provider: string): Promise<string>;
  /** The makers that give access to this user's data at present. */
  activeProviders(userId: string): Promise<string[]>;
  readings(request: ReadingsRequest): AsyncIterable<Delivery>;
  /** Ends the maker's access and erases the gateway's copy. What is gone already counts as done. */
  disconnect(userId: string, provider: string): Promise<void>;
  deleteUser(userId: string): Promise<void>;
}

/** Its message holds no address, key or reading, so it can be logged. */
export class GatewayFailure extends Error {
  constructor(
    message: string,
    readonly status?: number,
    /** How many milliseconds the gateway asked to be left alone. */
    readonly retryAfter = 0,
  ) {
    super(message);
  }
}

export const wearableIdPrefix = (provider: string) => `wearable:${provider}:`;
