import { MINUTE } from '@daykeel/domain';
import { Injectable } from '@nestjs/common';
import { InjectRepository } from '@nestjs/typeorm';
import { Repository } from 'typeorm';
import type { Caller } from '../auth/caller';
import { Clock } from '../common/clock';
import { CareLinkEntity } from './care-link.entity';

@Injectable()
export class PatientAccess {
  constructor(
    @InjectRepository(CareLinkEntity) private readonly links: Repository<CareLinkEntity>,
    private readonly clock: Clock,
  ) {}

  /** Reads the link every time, so that unlinking takes effect at once, and notes a member's look. */
  async maySee(caller: Caller, patientId: string): Promise<boolean> {
    if (caller.role === 'patient') return caller.id === patientId;
    const link = await this.links.findOneBy({ memberId: caller.id, patientId, active: true });
    if (!link) return false;
    const now = this.clock.now();
    if (now - Number(link.lastViewedAt) >= MINUTE) {
      await this.links.update(link.id, { lastViewedAt: new Date(now) });
    }
    return true;
  }
}
