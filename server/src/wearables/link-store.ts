import { connectionId, wearableConnectionName, type DataConnection } from '@daykeel/domain';
import { Injectable } from '@nestjs/common';
import { DataSource, type EntityManager } from 'typeorm';
import { lockCounter } from '../records/change-counter';
import { RecordWriter } from '../records/record-writer';
import { GatewayUserEntity } from './gateway-user.entity';
import { WearableLinkEntity, type LinkKey } from './wearable-link.entity';

@Injectable()
export class LinkStore {
  constructor(
    private readonly database: DataSource,
    private readonly writer: RecordWriter,
  ) {}

  gatewayUser(where: { id: string } | { patientId: string }) {
    return this.database.manager.findOneBy(GatewayUserEntity, where);
  }

  linksOf(patientId: string) {
    return this.database.manager.findBy(WearableLinkEntity, { patientId });
  }

  /**
   * Works on the link as it is now, under the patient's lock; undefined if it is gone. A poll
   * therefore stores nothing once an unlink has answered.
   */
  withLink<T>(
    { patientId, provider }: LinkKey,
    work: (link: WearableLinkEntity, manager: EntityManager) => Promise<T>,
  ) {
    return this.database.transaction(async manager => {
      await lockCounter(manager, patientId);
      const link = await manager.findOneBy(WearableLinkEntity, { patientId, provider });
      return link ? work(link, manager) : undefined;
    });
  }

  async update(
    manager: EntityManager,
    link: WearableLinkEntity,
    change: Partial<WearableLinkEntity>,
  ) {
    await manager.update(
      WearableLinkEntity,
      { patientId: link.patientId, provider: link.provider },
      change,
    );
    Object.assign(link, change);
  }

  /** Describes the link among the patient's records, which tells their devices of the change. */
  async announce(
    manager: EntityManager,
    link: WearableLinkEntity,
    status: DataConnection['status'],
  ) {
    const { patientId, types } = link;
    const provider = wearableConnectionName(link.provider);
    const lastSyncAt = link.lastSyncAt?.toISOString() ?? null;
    const record = { id: connectionId(patientId, provider), provider, types, status, lastSyncAt };
    await this.writer.write(manager, patientId, [{ entity: 'connection', record }]);
  }
}
