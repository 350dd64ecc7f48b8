import { WEARABLE_TYPES, type WearableAccount, type WearableAccounts } from '@daykeel/domain';
import { Injectable, Logger } from '@nestjs/common';
import { ServerPorts } from '../ports';
import { LinkStatus } from './link-status';
import { LinkStore } from './link-store';
import { GatewayFailure, type Maker, type WearableGateway } from './wearable-gateway';
import { WearablePoller } from './wearable-poller';

const UNLINKED = { status: 'disconnected', lastSyncAt: null, invalid: 0 } as const;

const byName = (a: Maker, b: Maker) => a.name.localeCompare(b.name);

@Injectable()
export class WearableOverview {
  private readonly logger = new Logger(WearableOverview.name);

  constructor(
    private readonly ports: ServerPorts,
    private readonly store: LinkStore,
    private readonly status: LinkStatus,
    private readonly poller: WearablePoller,
  ) {}

  /** The patient's links, and then the makers that they could link. */
  async of(patientId: string): Promise<WearableAccounts> {
    const gateway = this.ports.wearableGateway;
    const makers = gateway && (await this.consult(gateway, patientId));
    const linked = (await this.store.linksOf(patientId)).flatMap(
      ({ provider, name, status, types, lastSyncAt, invalid }): WearableAccount[] =>
        status === 'pending'
          ? []
          : [
              {
                provider,
                name,
                status,
                types,
                lastSyncAt: lastSyncAt?.toISOString() ?? null,
                invalid,
              },
            ],
    );
    const others = (makers ?? [])
      .filter(maker => !linked.some(({ provider }) => provider === maker.provider))
      .map(maker => ({ ...maker, ...UNLINKED, types: [...WEARABLE_TYPES] }));
    const items = [...linked.sort(byName), ...others.sort(byName)];
    if (makers) return { gateway: 'ready', items };
    return { gateway: gateway || linked.length > 0 ? 'unreachable' : 'none', items };
  }

  /** Catches up with the gateway and resolves to its makers, or to null if it does not answer. */
  private async consult(gateway: WearableGateway, patientId: string) {
    const user = await this.store.gatewayUser({ patientId });
    try {
      const [makers, hasBegun] = await Promise.all([
        gateway.makers(),
        user && this.status.refresh(gateway, user),
      ]);
      if (user && hasBegun) await this.poller.prompt(user.id);
      return makers;
    } catch (err) {
      if (!(err instanceof GatewayFailure)) throw err;
      this.logger.warn(err.message);
      return null;
    }
  }
}
