import { Injectable } from '@nestjs/common';
import { DataSource, type EntityManager } from 'typeorm';
import { AccountDeletion } from '../account/account-deletion';
import { LiveEvents } from '../push/live-events';
import { RecordEvents } from '../records/record-events';
import { CareLinkEntity } from './care-link.entity';

/** Tells a person's own open apps, and those of everyone linked to them, to look again. */
@Injectable()
export class CircleSignals {
  constructor(
    database: DataSource,
    live: LiveEvents,
    records: RecordEvents,
    deletion: AccountDeletion,
  ) {
    records.onCommitted(async ({ patientId, sessionId }) => {
      const circle = await circleOf(database.manager, patientId);
      const event = { kind: 'changed', topic: 'records', patientId } as const;
      await live.publish(circle, event, { exceptSession: sessionId });
    });
    deletion.onDelete(async (manager, user) => {
      await manager.query(`DELETE FROM push_outbox WHERE payload->>'patientId' = $1`, [user.id]);
      await live.publish(await circleOf(manager, user.id), { kind: 'connected' }, { manager });
    });
  }
}

async function circleOf(manager: EntityManager, userId: string): Promise<string[]> {
  const links = await manager.findBy(CareLinkEntity, [
    { patientId: userId, active: true },
    { memberId: userId, active: true },
  ]);
  return [
    userId,
    ...links.map(link => (link.patientId === userId ? link.memberId : link.patientId)),
  ];
}
