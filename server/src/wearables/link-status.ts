import { HOUR } from '@daykeel/domain';
import { Injectable } from '@nestjs/common';
import { Clock } from '../common/clock';
import type { GatewayUserEntity } from './gateway-user.entity';
import { LinkStore } from './link-store';
import type { WearableGateway } from './wearable-gateway';

/** After this, a sign-in at the maker's counts as abandoned. */
const TIME_TO_AGREE = HOUR;

@Injectable()
export class LinkStatus {
  constructor(
    private readonly store: LinkStore,
    private readonly clock: Clock,
  ) {}

  /** Takes over what the gateway says of each link. Resolves to whether one began to work. */
  async refresh(gateway: WearableGateway, user: GatewayUserEntity): Promise<boolean> {
    const known = await this.store.linksOf(user.patientId);
    if (known.length === 0) return false;
    const active = await gateway.activeProviders(user.id);
    const outdated = known.filter(
      ({ provider, status }) => active.includes(provider) !== (status === 'connected'),
    );

    for (const seen of outdated) {
      await this.store.withLink(seen, async (link, manager) => {
        if (link.status !== seen.status) return;
        const status = active.includes(link.provider) ? 'connected' : 'error';
        if (link.status === 'pending' && status === 'error') {
          if (this.clock.now() - link.begunAt.getTime() > TIME_TO_AGREE) await manager.remove(link);
          return;
        }
        await this.store.update(manager, link, { status, historyReadAt: null });
        await this.store.announce(manager, link, status);
      });
    }
    return outdated.some(({ provider }) => active.includes(provider));
  }
}
