import type { CareLink } from '@daykeel/domain';
import { Injectable } from '@nestjs/common';
import { InjectRepository } from '@nestjs/typeorm';
import { Repository } from 'typeorm';
import type { Caller } from '../auth/caller';
import { Clock } from '../common/clock';
import { notFound } from '../common/refusal';
import { LiveEvents } from '../push/live-events';
import { logRevocation } from '../restore/revocation-log';
import { CareLinkEntity, ENDED, toCareLink } from './care-link.entity';

type Which = { id?: string; patientId?: string };

const BOTH_SIDES = { patient: true, member: true };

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
      relations: BOTH_SIDES,
      order: { createdAt: 'ASC', id: 'ASC' },
    });
    return links.map(toCareLink);
  }

  async find(caller: Caller, which: Which): Promise<CareLink> {
    const [link] = await this.list(caller, which);
    if (!link) throw notFound();
    return link;
  }

  /** Ended or not, so that nobody can link, look and leave without the patient learning who. */
  async everOf(patientId: string, id: string): Promise<CareLink> {
    const link = await this.links.findOne({ where: { id, patientId }, relations: BOTH_SIDES });
    if (!link) throw notFound();
    return toCareLink(link);
  }

  async end(caller: Caller, id: string) {
    const link = await this.find(caller, { id });
    await this.links.update(id, ENDED);
    logRevocation({ kind: 'link', id });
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
