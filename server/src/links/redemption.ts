import { careProblems, MINUTE, newId, type CareLink } from '@daykeel/domain';
import { Injectable } from '@nestjs/common';
import { DataSource } from 'typeorm';
import type { Caller } from '../auth/caller';
import { Clock } from '../common/clock';
import { Refusal } from '../common/refusal';
import { RateLimits, type Allowance } from '../limits/rate-limits';
import { PushGateway } from '../push/push-gateway';
import { CareLinkEntity } from './care-link.entity';
import { invalidCode, LinkCodes } from './link-codes';
import { LinksService } from './links.service';

const GUESSES: Allowance = { name: 'link code by account', limit: 20, ttl: 15 * MINUTE };
const GUESSES_BY_ADDRESS: Allowance = { ...GUESSES, name: 'link code by address', limit: 200 };

/** Turns a patient's code into a link. */
@Injectable()
export class Redemption {
  constructor(
    private readonly database: DataSource,
    private readonly codes: LinkCodes,
    private readonly links: LinksService,
    private readonly limits: RateLimits,
    private readonly push: PushGateway,
    private readonly clock: Clock,
  ) {}

  async redeem(member: Caller, address: string, code: string): Promise<CareLink> {
    await this.refuseGuess(member.id, address, code);
    const [id, memberId] = [newId(), member.id];
    await this.database.transaction(async manager => {
      const patientId = await this.codes.consume(manager, code);
      if (await manager.existsBy(CareLinkEntity, { patientId, memberId, active: true })) {
        throw new Refusal(409, 'already_linked', careProblems.alreadyLinked);
      }
      const createdAt = new Date(this.clock.now());
      await manager.insert(CareLinkEntity, { id, patientId, memberId, createdAt });
      await this.push.send(patientId, { kind: 'linked', linkId: id }, manager);
      await this.links.signalChange({ patientId, memberId }, manager);
    });
    return this.links.find(member, { id });
  }

  /** Counts before looking, so that guesses sent together cannot slip past the limit. */
  private async refuseGuess(memberId: string, address: string, code: string) {
    await this.limits.spend(GUESSES, memberId);
    await this.limits.spend(GUESSES_BY_ADDRESS, address);
    if (!(await this.codes.exists(code))) throw invalidCode(404);
    await this.limits.refund(GUESSES, memberId);
    await this.limits.refund(GUESSES_BY_ADDRESS, address);
  }
}
