import type { CareLink, MemberRole } from '@daykeel/domain';
import { Column, Entity, JoinColumn, ManyToOne, PrimaryColumn } from 'typeorm';
import { UserEntity } from '../account/user.entity';

@Entity('care_links')
export class CareLinkEntity {
  @PrimaryColumn('uuid')
  id!: string;

  @Column('uuid', { name: 'patient_id' })
  patientId!: string;

  @ManyToOne(() => UserEntity)
  @JoinColumn({ name: 'patient_id' })
  patient!: UserEntity;

  @Column('uuid', { name: 'member_id' })
  memberId!: string;

  @ManyToOne(() => UserEntity)
  @JoinColumn({ name: 'member_id' })
  member!: UserEntity;

  @Column('timestamptz', { name: 'created_at' })
  createdAt!: Date;

  @Column('boolean')
  active!: boolean;

  @Column('timestamptz', { name: 'last_viewed_at', nullable: true })
  lastViewedAt!: Date | null;

  @Column('boolean', { name: 'dose_alerts_wanted' })
  doseAlertsWanted!: boolean;

  @Column('boolean', { name: 'dose_alerts_allowed' })
  doseAlertsAllowed!: boolean;

  /** Only a dose that is missed after this brings an alert. */
  @Column('timestamptz', { name: 'dose_alerts_since', nullable: true })
  doseAlertsSince!: Date | null;

  @Column('jsonb', { name: 'reviewed_concerns', nullable: true, select: false })
  reviewedConcerns!: string[] | null;
}

export const ENDED = { active: false, reviewedConcerns: null };

export const toCareLink = (link: CareLinkEntity): CareLink => ({
  id: link.id,
  patientId: link.patientId,
  patientName: link.patient.displayName,
  memberId: link.memberId,
  memberName: link.member.displayName,
  memberRole: link.member.role as MemberRole,
  createdAt: link.createdAt.toISOString(),
  active: link.active,
  lastViewedAt: link.lastViewedAt?.toISOString() ?? null,
  doseAlertsWanted: link.doseAlertsWanted,
  doseAlertsAllowed: link.doseAlertsAllowed,
});
