import type { Instant } from '@daykeel/domain';

/** The only source of the time, for SQL too. */
export abstract class Clock {
  abstract now(): Instant;
}
