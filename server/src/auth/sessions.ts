import { createHash, randomBytes } from 'node:crypto';
import { DAY, MINUTE, newId, PASSWORD_RESET_MINUTES, type SignedInDevice } from '@daykeel/domain';
import { Injectable } from '@nestjs/common';
import { InjectRepository } from '@nestjs/typeorm';
import { LessThanOrEqual, MoreThan, Repository, type EntityManager } from 'typeorm';
import { Clock } from '../common/clock';
import type { Refusal } from '../common/refusal';
import { prepared } from '../database/prepared';
import { CleanUp } from '../jobs/clean-up';
import { logRevocation } from '../restore/revocation-log';
import type { Caller } from './caller';
import { accountDeleted, signedOut } from './refusals';
import { SessionEntity } from './session.entity';

const IDLE_LIFE = 90 * DAY;
const LAST_SEEN_PRECISION = 10 * MINUTE;

const hashOf = (token: string) => createHash('sha256').update(token).digest();

const findCaller = prepared<Caller & { lastSeenAt: Date }>(
  'find caller',
  `SELECT u.id, role, display_name AS "displayName", email, language,
          glucose_unit AS "glucoseUnit", weight_unit AS "weightUnit",
          temperature_unit AS "temperatureUnit",
          s.id AS "sessionId", last_seen_at AS "lastSeenAt"
   FROM sessions s JOIN users u ON u.id = s.user_id
   WHERE token_hash = $1 AND last_seen_at > $2`,
);

@Injectable()
export class Sessions {
  constructor(
    @InjectRepository(SessionEntity) private readonly sessions: Repository<SessionEntity>,
    private readonly clock: Clock,
    cleanUp: CleanUp,
  ) {
    cleanUp.add(() => sessions.delete({ lastSeenAt: LessThanOrEqual(this.ago(IDLE_LIFE)) }));
  }

  /** Returns the token, of which only the hash is kept. */
  async start(
    manager: EntityManager,
    session: Pick<SessionEntity, 'userId' | 'deviceName' | 'mayResetPassword'>,
  ): Promise<string> {
    const token = randomBytes(32).toString('base64url');
    const now = new Date(this.clock.now());
    await manager.insert(SessionEntity, {
      ...session,
      id: newId(),
      tokenHash: hashOf(token),
      createdAt: now,
      lastSeenAt: now,
    });
    return token;
  }

  async authenticate(token: string): Promise<Caller> {
    const tokenHash = hashOf(token);
    const [found] = await findCaller(this.sessions.manager, [tokenHash, this.ago(IDLE_LIFE)]);
    if (!found) throw await this.refusalFor(tokenHash);

    const { lastSeenAt, ...caller } = found;
    if (lastSeenAt < this.ago(LAST_SEEN_PRECISION)) {
      await this.sessions.update(caller.sessionId, { lastSeenAt: new Date(this.clock.now()) });
    }
    return caller;
  }

  async devicesOf(caller: Caller): Promise<SignedInDevice[]> {
    const sessions = await this.sessions.find({
      where: { userId: caller.id, lastSeenAt: MoreThan(this.ago(IDLE_LIFE)) },
      order: { lastSeenAt: 'DESC' },
    });
    return sessions.map(({ id, deviceName, createdAt, lastSeenAt }) => ({
      id,
      deviceName,
      createdAt: createdAt.toISOString(),
      lastSeenAt: lastSeenAt.toISOString(),
      current: id === caller.sessionId,
    }));
  }

  /** False if the user has no such session. */
  async end(userId: string, id: string): Promise<boolean> {
    const ended = (await this.sessions.delete({ id, userId })).affected === 1;
    if (ended) logRevocation({ kind: 'session', id });
    return ended;
  }

  mayResetPassword(id: string): Promise<boolean> {
    const createdAt = MoreThan(this.ago(PASSWORD_RESET_MINUTES * MINUTE));
    return this.sessions.existsBy({ id, mayResetPassword: true, createdAt });
  }

  /** Ends the user's other sessions, and returns their ids. */
  async afterPasswordChange(manager: EntityManager, { id: userId, sessionId }: Caller) {
    const [ended] = await manager.query<[{ id: string }[]]>(
      'DELETE FROM sessions WHERE user_id = $1 AND id <> $2 RETURNING id',
      [userId, sessionId],
    );
    await manager.update(SessionEntity, sessionId, { mayResetPassword: false });
    return ended.map(({ id }) => id);
  }

  /** Keeps just enough to tell the user's other devices, however late they call, to wipe. */
  async keepBareHashes(manager: EntityManager, userId: string) {
    await manager.query(
      'INSERT INTO deleted_account_tokens SELECT token_hash FROM sessions WHERE user_id = $1',
      [userId],
    );
  }

  private async refusalFor(tokenHash: Buffer): Promise<Refusal> {
    const kept = await this.sessions.query<unknown[]>(
      'SELECT 1 FROM deleted_account_tokens WHERE token_hash = $1',
      [tokenHash],
    );
    return kept.length > 0 ? accountDeleted() : signedOut();
  }

  private ago(duration: number): Date {
    return new Date(this.clock.now() - duration);
  }
}
