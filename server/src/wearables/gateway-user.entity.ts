import { Column, Entity, PrimaryColumn } from 'typeorm';

/** Binds a patient to their user at the gateway. No client ever sends or changes it. */
@Entity('gateway_users')
export class GatewayUserEntity {
  @PrimaryColumn('uuid', { name: 'patient_id' })
  patientId!: string;

  @Column('uuid')
  id!: string;

  @Column('timestamptz', { name: 'next_poll_at' })
  nextPollAt!: Date;

  /** How many polls in a row have failed. */
  @Column('integer')
  failures!: number;
}
