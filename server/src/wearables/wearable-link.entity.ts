import type { WearableType } from '@daykeel/domain';
import { Column, Entity, PrimaryColumn } from 'typeorm';

@Entity('wearable_links')
export class WearableLinkEntity {
  @PrimaryColumn('uuid', { name: 'patient_id' })
  patientId!: string;

  @PrimaryColumn('text')
  provider!: string;

  @Column('text')
  name!: string;

  @Column('text', { array: true })
  types!: WearableType[];

  /** `pending` until the patient has agreed at the maker's. */
  @Column('text')
  status!: 'pending' | 'connected' | 'error';

  /** When the patient last set out to link it. */
  @Column('timestamptz', { name: 'begun_at' })
  begunAt!: Date;

  @Column('timestamptz', { name: 'last_sync_at', nullable: true })
  lastSyncAt!: Date | null;

  @Column('timestamptz', { name: 'history_read_at', nullable: true })
  historyReadAt!: Date | null;

  @Column('integer')
  invalid!: number;
}

export type LinkKey = Pick<WearableLinkEntity, 'patientId' | 'provider'>;
