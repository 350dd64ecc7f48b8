import { DAY, newId, type PushMessage, type PushPayload } from '@daykeel/domain';
import { Injectable } from '@nestjs/common';
import { InjectRepository } from '@nestjs/typeorm';
import { In, LessThan, Repository } from 'typeorm';
import { Clock } from '../common/clock';
import { CleanUp } from '../jobs/clean-up';
import { LiveEvents } from './live-events';
import { OutboxEntryEntity } from './outbox-entry.entity';
import type { PushGateway } from './push-gateway';

export const MAX_WAITING = 100;
const KEPT_FOR = 7 * DAY;

@Injectable()
export class Outbox implements PushGateway {
  constructor(
    @InjectRepository(OutboxEntryEntity) private readonly entries: Repository<OutboxEntryEntity>,
    private readonly live: LiveEvents,
    private readonly clock: Clock,
    cleanUp: CleanUp,
  ) {
    cleanUp.add(now => entries.delete({ createdAt: LessThan(new Date(+now - KEPT_FOR)) }));
  }

  async send(userId: string, payload: PushPayload, manager = this.entries.manager) {
    // The lock skips a session that is ending, which the foreign key would refuse.
    await manager.query(
      `INSERT INTO push_outbox (session_id, message_id, payload, created_at)
       SELECT id, $2, $3, $4 FROM sessions WHERE user_id = $1 FOR KEY SHARE`,
      [userId, newId(), payload, new Date(this.clock.now())],
    );
    await this.live.publish([userId], { kind: 'waiting' }, { manager });
  }

  async waitingFor(sessionId: string): Promise<PushMessage[]> {
    const entries = await this.entries.find({
      where: { sessionId },
      order: { createdAt: 'ASC' },
      take: MAX_WAITING,
    });
    return entries.map(({ messageId, payload }) => ({ ...payload, id: messageId }));
  }

  async acknowledge(sessionId: string, messageIds: string[]) {
    await this.entries.delete({ sessionId, messageId: In(messageIds) });
  }
}
