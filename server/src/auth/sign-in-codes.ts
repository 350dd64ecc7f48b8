import { randomInt } from 'node:crypto';
import {
  DAY,
  MINUTE,
  SIGN_IN_CODE_DIGITS,
  SIGN_IN_CODE_MINUTES,
  SIGN_IN_CODE_TRIES,
  type Language,
} from '@daykeel/domain';
import { Inject, Injectable, Logger } from '@nestjs/common';
import { InjectRepository } from '@nestjs/typeorm';
import { LessThanOrEqual, Repository, type EntityManager } from 'typeorm';
import { Clock } from '../common/clock';
import { keyedHash } from '../common/keyed-hash';
import { Refusal } from '../common/refusal';
import { translator } from '../i18n/translator';
import { CleanUp } from '../jobs/clean-up';
import { RateLimits, type Allowance } from '../limits/rate-limits';
import { Mailer } from '../mail/mailer';
import { SETTINGS, type Settings } from '../settings';
import { wrongCode } from './refusals';
import { SignInCodeEntity } from './sign-in-code.entity';

const CODES_PER_ADDRESS: Allowance[] = [
  { name: 'codes', limit: 5, ttl: 10 * MINUTE },
  { name: 'daily codes', limit: 20, ttl: DAY },
];

@Injectable()
export class SignInCodes {
  private readonly logger = new Logger(SignInCodes.name);

  constructor(
    @InjectRepository(SignInCodeEntity) private readonly codes: Repository<SignInCodeEntity>,
    @Inject(SETTINGS) private readonly settings: Settings,
    private readonly clock: Clock,
    private readonly limits: RateLimits,
    private readonly mailer: Mailer,
    cleanUp: CleanUp,
  ) {
    cleanUp.add(now => codes.delete({ expiresAt: LessThanOrEqual(now) }));
  }

  /** Mails a new code, which ends the one before. */
  async send(email: string, language: Language) {
    for (const allowance of CODES_PER_ADDRESS) await this.limits.spend(allowance, email);
    const code = String(randomInt(10 ** SIGN_IN_CODE_DIGITS)).padStart(SIGN_IN_CODE_DIGITS, '0');
    const expiresAt = new Date(this.clock.now() + SIGN_IN_CODE_MINUTES * MINUTE);
    const row = { ...this.hashes(email, code), wrongTries: 0, expiresAt };
    await this.codes.upsert(row, ['emailHash']);

    const t = translator(language, 'mail');
    const subject = t('signInCode.subject', { code });
    try {
      await this.mailer.send({ to: email, subject, text: t('signInCode.text', { code }) });
    } catch (error) {
      // A mail server's own words may quote the address.
      this.logger.warn({ reason: (error as NodeJS.ErrnoException).code, msg: 'Mail was not sent' });
      throw new Refusal(503, 'mail_unavailable', 'The email could not be sent. Try again shortly');
    }
  }

  /** Refuses a wrong code and counts the try, in one statement so that parallel guesses count. */
  async check(email: string, code: string) {
    const { emailHash, codeHash } = this.hashes(email, code);
    const [[tried]] = await this.codes.query<[{ matches: boolean }[]]>(
      `UPDATE sign_in_codes SET wrong_tries = wrong_tries + (code_hash <> $2)::int
       WHERE email_hash = $1 AND expires_at > $3 AND wrong_tries < $4
       RETURNING code_hash = $2 AS matches`,
      [emailHash, codeHash, new Date(this.clock.now()), SIGN_IN_CODE_TRIES],
    );
    if (!tried?.matches) throw wrongCode();
  }

  /** Of several requests that passed `check` with the same code, all but one are refused here. */
  async useUp(manager: EntityManager, email: string, code: string) {
    const { affected } = await manager.delete(SignInCodeEntity, this.hashes(email, code));
    if (!affected) throw wrongCode();
  }

  async forget(manager: EntityManager, email: string) {
    await manager.delete(SignInCodeEntity, { emailHash: keyedHash(this.settings, email) });
  }

  private hashes(email: string, code: string) {
    return {
      emailHash: keyedHash(this.settings, email),
      codeHash: keyedHash(this.settings, email, code),
    };
  }
}
