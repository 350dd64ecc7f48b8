/** Milliseconds since 1970, UTC. Records carry ISO strings; calculations use this. */
export type Instant = number;

/** A stretch of time that includes `from` and excludes `to`. */
export interface Span {
  from: Instant;
  to: Instant;
}

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export const toIso = (instant: Instant): string => new Date(instant).toISOString();
