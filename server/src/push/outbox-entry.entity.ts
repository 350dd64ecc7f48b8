import type { PushPayload } from '@daykeel/domain';
import { Column, Entity, PrimaryColumn } from 'typeorm';

/** One message, waiting for one signed-in device. */
@Entity('push_outbox')
export class OutboxEntryEntity {
  @PrimaryColumn('uuid', { name: 'session_id' })
  sessionId!: string;

  @PrimaryColumn('uuid', { name: 'message_id' })
  messageId!: string;

  @Column('jsonb')
  payload!: PushPayload;

  @Column('timestamptz', { name: 'created_at' })
  createdAt!: Date;
}
