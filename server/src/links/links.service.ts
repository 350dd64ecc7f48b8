import type { CareLink } from '@daykeel/domain';
import { Injectable } from '@nestjs/common';
import { InjectRepository } from '@nestjs/typeorm';
import { Repository } from 'typeorm';
import type { Caller } from '../auth/caller';
import { Clock } from '../common/clock';
import { notFound } from '../common/refusal';
import { LiveEvents } from '../push/live-events';
import { CareLinkEntity, toCareLink } from './care-link.entity';

type Which = { id?: string; patientId?: string };

@Injectable()
export class LinksService {
  constructor(
    @InjectRepository(CareLinkEntity) private readonly links: Repository<CareLinkEntity>,
    private readonly live: LiveEvents,
    private readonly clock: Clock,
  ) {}

  /** The caller's own active links, oldest first. */
  async list(caller: Caller, which?: Which): Promise<CareLink[]> {
    const side = caller.role === 'patient' ? { patientId: caller.id } : { memberId: caller.id };
    const links = await this.links.find({
      where: { ...which, ...side, active: true },
      relations: { patient: true, member: true },
      order: { createdAt: 'ASC', id: 'ASC' },
    });
    return links.map(toCareLink);
  }

  async find(caller: Caller, which: Which): Promise<CareLink> {
    const [link] = await this.list(caller, which);
    if (!link) throw notFound();
    return link;
  }

  async end(caller: Caller, id: string) {
    const link = await this.find(caller, { id });
    await this.links.update(id, { active: false, reviewedConcerns: null });
    await this.signalChange(link);
  }

  async setDoseAlerts(caller: Caller, id: string, on: boolean): Promise<CareLink> {
    const link = await this.find(caller, { id });
    const side = caller.role === 'patient' ? { doseAlertsAllowed: on } : { doseAlertsWanted: on };
    await this.links.update(id, { ...side, doseAlertsSince: new Date(this.clock.now()) });
    await this.signalChange(link);
    return { ...link, ...side };
  }

  signalChange(
    { patientId, memberId }: Pick<CareLink, 'patientId' | 'memberId'>,
    manager = this.links.manager,
  ) {
    const event = { kind: 'changed', topic: 'links', patientId } as const;
    return this.live.publish([patientId, memberId], event, { manager });
  }
}
