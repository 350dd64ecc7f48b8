import type { FileImport, ReadingType } from '@daykeel/domain';
import { Column, Entity, PrimaryColumn } from 'typeorm';

@Entity('imports')
export class ImportEntity {
  @PrimaryColumn('uuid', { name: 'patient_id' })
  patientId!: string;

  @PrimaryColumn('uuid')
  id!: string;

  @Column('timestamptz', { name: 'started_at' })
  startedAt!: Date;

  @Column('real')
  progress!: number;

  /** Set by the transaction that saves the readings. */
  @Column('integer', { nullable: true })
  added!: number | null;

  @Column('text', { array: true })
  types!: ReadingType[];
}

export type ImportKey = Pick<ImportEntity, 'patientId' | 'id'>;

export const toFileImport = ({
  id,
  startedAt,
  progress,
  added,
  types,
}: ImportEntity): FileImport => ({
  id,
  startedAt: startedAt.toISOString(),
  progress,
  added,
  types,
});
