import { careProblems, LINK_CODE_LIFE, newLinkCode, type LinkCode } from '@daykeel/domain';
import { Injectable } from '@nestjs/common';
import { InjectRepository } from '@nestjs/typeorm';
import { randomInt } from 'node:crypto';
import { MoreThan, Repository, type EntityManager } from 'typeorm';
import { Clock } from '../common/clock';
import { Refusal } from '../common/refusal';
import { LinkCodeEntity } from './link-code.entity';

export const invalidCode = (status: 404 | 410) =>
  new Refusal(status, 'link_code_invalid', careProblems.linkCodeInvalid);

@Injectable()
export class LinkCodes {
  constructor(
    @InjectRepository(LinkCodeEntity) private readonly codes: Repository<LinkCodeEntity>,
    private readonly clock: Clock,
  ) {}

  async issue(patientId: string): Promise<LinkCode> {
    const code = newLinkCode(randomInt);
    const expiresAt = new Date(this.clock.now() + LINK_CODE_LIFE);
    await this.codes.upsert({ patientId, code, expiresAt, used: false }, ['patientId']);
    return { code, expiresAt: expiresAt.toISOString() };
  }

  async liveOf(patientId: string): Promise<LinkCode | null> {
    const found = await this.codes.findOneBy({ patientId, ...this.stillLive() });
    return found && { code: found.code, expiresAt: found.expiresAt.toISOString() };
  }

  exists(code: string): Promise<boolean> {
    return this.codes.existsBy({ code });
  }

  /** Uses the code up, unless the transaction is rolled back, and gives its patient's id. */
  async consume(manager: EntityManager, code: string): Promise<string> {
    const found = await manager.findOne(LinkCodeEntity, {
      where: { code, ...this.stillLive() },
      lock: { mode: 'pessimistic_write' },
    });
    if (!found) throw invalidCode(410);
    await manager.update(LinkCodeEntity, found.patientId, { used: true });
    return found.patientId;
  }

  private stillLive() {
    return { used: false, expiresAt: MoreThan(new Date(this.clock.now())) };
  }
}
