import { Column, Entity, PrimaryColumn } from 'typeorm';

/** A patient has one code at a time, so making a new one ends the old. */
@Entity('link_codes')
export class LinkCodeEntity {
  @PrimaryColumn('uuid', { name: 'patient_id' })
  patientId!: string;

  @Column('text')
  code!: string;

  @Column('timestamptz', { name: 'expires_at' })
  expiresAt!: Date;

  @Column('boolean')
  used!: boolean;
}
