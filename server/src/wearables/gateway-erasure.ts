import { Injectable } from '@nestjs/common';
import type { EntityManager } from 'typeorm';
import { AccountDeletion } from '../account/account-deletion';
import { Jobs } from '../jobs/jobs';
import { ServerPorts } from '../ports';
import { GatewayUserEntity } from './gateway-user.entity';
import { LinkStore } from './link-store';

const ERASE = 'wearable-erasure';

/** The gateway's user, or one of their makers. It outlives the account, so it names nothing of it. */
interface Erasure {
  id: string;
  provider?: string;
}

/** Removes things at the gateway, trying again for about a week while that is down. */
@Injectable()
export class GatewayErasure {
  constructor(
    private readonly ports: ServerPorts,
    private readonly store: LinkStore,
    private readonly jobs: Jobs,
    deletion: AccountDeletion,
  ) {
    jobs.work<Erasure>(ERASE, erasure => this.erase(erasure), { retryLimit: 14 });
    deletion.onDelete((manager, user) => this.queue(manager, user.id));
  }

  async queue(manager: EntityManager, patientId: string, provider?: string) {
    const user = await manager.findOneBy(GatewayUserEntity, { patientId });
    if (user) await this.jobs.send(ERASE, { id: user.id, provider } satisfies Erasure, { manager });
  }

  private async erase({ id, provider }: Erasure) {
    const gateway = this.ports.wearableGateway;
    if (!gateway) throw new Error('No wearable gateway is set');
    if (!provider) return gateway.deleteUser(id);
    const user = await this.store.gatewayUser({ id });
    const links = user ? await this.store.linksOf(user.patientId) : [];
    const isLinkedAgain = links.some(link => link.provider === provider);
    if (!isLinkedAgain) await gateway.disconnect(id, provider);
  }
}
