import { Column, Entity, PrimaryColumn } from 'typeorm';

@Entity('photos')
export class PhotoEntity {
  @PrimaryColumn('uuid', { name: 'patient_id' })
  patientId!: string;

  @PrimaryColumn('uuid')
  id!: string;

  @Column('bytea')
  jpeg!: Buffer;

  /** When it arrived or, to within a day, when a record was last seen to show it. */
  @Column('timestamptz', { name: 'last_used_at' })
  lastUsedAt!: Date;
}
