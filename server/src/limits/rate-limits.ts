import { SECOND } from '@daykeel/domain';
import { Inject, Injectable } from '@nestjs/common';
import type { ThrottlerStorage } from '@nestjs/throttler';
import { DataSource } from 'typeorm';
import { Clock } from '../common/clock';
import { keyedHash } from '../common/keyed-hash';
import { Refusal } from '../common/refusal';
import { prepared } from '../database/prepared';
import { CleanUp } from '../jobs/clean-up';
import { SETTINGS, type Settings } from '../settings';

/** At most `limit` uses in the `ttl` milliseconds that follow the first. */
export interface Allowance {
  name: string;
  limit: number;
  ttl: number;
}

export function tooManyRequests(retryAfterSeconds: number): Refusal {
  const refusal = new Refusal(429, 'rate_limited', 'Too many tries. Wait a while and try again');
  return Object.assign(refusal, { retryAfterSeconds });
}

/** A window that ends after $4 was opened before the clock was set back. */
const RUNNING = 'old.expires_at > $2 AND old.expires_at <= $4';

const countHit = prepared<{ hits: number; expiresAt: Date }>(
  'count hit',
  `INSERT INTO rate_limits AS old VALUES ($1, 1, $3)
   ON CONFLICT (key) DO UPDATE SET
     hits = CASE WHEN ${RUNNING} THEN old.hits + 1 ELSE 1 END,
     expires_at = CASE WHEN ${RUNNING} THEN old.expires_at ELSE $3 END
   RETURNING hits, expires_at AS "expiresAt"`,
);

/** Counts in PostgreSQL, so that a limit holds across all copies of the server. */
@Injectable()
export class RateLimits implements ThrottlerStorage {
  constructor(
    @Inject(SETTINGS) private readonly settings: Settings,
    private readonly database: DataSource,
    private readonly clock: Clock,
    cleanUp: CleanUp,
  ) {
    cleanUp.add(now => database.query('DELETE FROM rate_limits WHERE expires_at <= $1', [now]));
  }

  /** Counts one use by `subject`, and refuses with 429 once the allowance is used up. */
  async spend({ name, limit, ttl }: Allowance, subject: string) {
    const { isBlocked, timeToExpire } = await this.increment(`${name} ${subject}`, ttl, limit);
    if (isBlocked) throw tooManyRequests(timeToExpire);
  }

  /** Takes one use back, for allowances that count only failures. */
  async refund({ name }: Allowance, subject: string) {
    await this.database.query('UPDATE rate_limits SET hits = hits - 1 WHERE key = $1', [
      keyedHash(this.settings, `${name} ${subject}`),
    ]);
  }

  async increment(key: string, ttl: number, limit: number) {
    const now = this.clock.now();
    const times = [now, now + ttl, now + 2 * ttl].map(instant => new Date(instant));
    const [window] = await countHit(this.database.manager, [
      keyedHash(this.settings, key),
      ...times,
    ]);
    const { hits, expiresAt } = window!;
    const seconds = Math.ceil((expiresAt.getTime() - now) / SECOND);
    return {
      totalHits: hits,
      isBlocked: hits > limit,
      timeToExpire: seconds,
      timeToBlockExpire: seconds,
    };
  }
}
