import { WEARABLE_TYPES, type WearableType } from '@daykeel/domain';
import { Injectable, Logger } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { Clock } from '../common/clock';
import { invalidField, notFound, Refusal } from '../common/refusal';
import { ServerPorts } from '../ports';
import { ReadingQueries } from '../records/reading-queries';
import { RecordWriter, type ServerEdit } from '../records/record-writer';
import { GatewayErasure } from './gateway-erasure';
import { LinkStore } from './link-store';
import { GatewayFailure, wearableIdPrefix, type WearableGateway } from './wearable-gateway';
import type { LinkKey } from './wearable-link.entity';
import { WearablePoller } from './wearable-poller';

@Injectable()
export class WearablesService {
  private readonly logger = new Logger(WearablesService.name);

  constructor(
    private readonly ports: ServerPorts,
    private readonly database: DataSource,
    private readonly store: LinkStore,
    private readonly poller: WearablePoller,
    private readonly erasure: GatewayErasure,
    private readonly readings: ReadingQueries,
    private readonly writer: RecordWriter,
    private readonly clock: Clock,
  ) {}

  /** The sign-in that this begins belongs to the patient's own user at the gateway. */
  async link({ patientId, provider }: LinkKey, types?: WearableType[]) {
    const gateway = this.ports.wearableGateway;
    if (!gateway) throw new Refusal(404, 'no_gateway', 'This server offers no wearable accounts');
    try {
      const maker = (await gateway.makers()).find(each => each.provider === provider);
      if (!maker) throw invalidField('provider', 'This server does not offer that provider');
      const authorizationUrl = await gateway.authorizationUrl(
        await this.gatewayUserId(gateway, patientId),
        provider,
      );
      await this.database.query(
        `INSERT INTO wearable_links AS old (patient_id, provider, name, status, begun_at, types)
         VALUES ($1, $2, $3, 'pending', $4, coalesce($5::text[], $6))
         ON CONFLICT (patient_id, provider)
           DO UPDATE SET begun_at = $4, types = coalesce($5, old.types)`,
        [patientId, provider, maker.name, new Date(this.clock.now()), types, WEARABLE_TYPES],
      );
      return { authorizationUrl };
    } catch (error) {
      if (!(error instanceof GatewayFailure)) throw error;
      this.logger.warn(error.message);
      throw new Refusal(
        503,
        'gateway_unavailable',
        'The wearable gateway is not answering. Try again shortly',
      );
    }
  }

  async chooseTypes(key: LinkKey, types: WearableType[]) {
    const found = await this.store.withLink(key, async (link, manager) => {
      await this.store.update(manager, link, { types, historyReadAt: null });
      if (link.status !== 'pending') await this.store.announce(manager, link, link.status);
      return true;
    });
    if (!found) throw notFound();
    const user = await this.store.gatewayUser({ patientId: key.patientId });
    if (user && this.ports.wearableGateway) await this.poller.prompt(user.id);
  }

  /** Takes effect here at once, whether or not the gateway answers. Without a link it does nothing. */
  async unlink(key: LinkKey, readings: 'keep' | 'remove') {
    const { patientId, provider } = key;
    await this.store.withLink(key, async (link, manager) => {
      await this.store.announce(manager, link, 'disconnected');
      await manager.remove(link);
      await this.erasure.queue(manager, patientId, provider);
      if (readings === 'keep') return;
      const filter = { source: 'wearable', externalIdPrefix: wearableIdPrefix(provider) } as const;
      const ids = await this.readings.importedIds(manager, patientId, filter);
      const withdrawals = ids.map((id): ServerEdit => ({
        entity: 'reading',
        record: { id, deleted: true, withdrawn: true },
      }));
      await this.writer.write(manager, patientId, withdrawals);
    });
  }

  /** The gateway learns nothing of who the patient is. */
  private async gatewayUserId(gateway: WearableGateway, patientId: string) {
    const known = await this.store.gatewayUser({ patientId });
    const [{ id }] = await this.database.query<[{ id: string }]>(
      `INSERT INTO gateway_users (patient_id, id, next_poll_at, failures) VALUES ($1, $2, $3, 0)
       ON CONFLICT (patient_id) DO UPDATE SET next_poll_at = $3, failures = 0 RETURNING id`,
      [patientId, known?.id ?? (await gateway.createUser()), new Date(this.clock.now())],
    );
    return id;
  }
}
