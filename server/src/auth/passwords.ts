import { MINUTE } from '@daykeel/domain';
import { Injectable } from '@nestjs/common';
import { hash, verify } from 'argon2';
import { RateLimits, type Allowance } from '../limits/rate-limits';

/** Argon2id with 19 MiB and two passes; four at once stay within the server's memory. */
const COST = { memoryCost: 19 * 1024, timeCost: 2, parallelism: 1 };

const WRONG_PASSWORDS: Allowance = { name: 'password', limit: 10, ttl: 15 * MINUTE };

/** Keyboards differ in how they compose a letter such as é. */
const composed = (password: string) => password.normalize('NFKC');

@Injectable()
export class Passwords {
  constructor(private readonly limits: RateLimits) {}

  hash(password: string): Promise<string> {
    return hash(composed(password), COST);
  }

  /** Takes as long without a stored hash as with one, so that the time reveals no account. */
  async check(email: string, stored: string | null, password: string): Promise<boolean> {
    await this.limits.spend(WRONG_PASSWORDS, email);
    if (!stored) return this.hash(password).then(() => false);
    const matches = await verify(stored, composed(password));
    if (matches) await this.limits.refund(WRONG_PASSWORDS, email);
    return matches;
  }
}
