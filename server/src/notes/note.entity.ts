import type { MemberRole, Note, NoteKind } from '@daykeel/domain';
import { Column, Entity, JoinColumn, ManyToOne, PrimaryColumn } from 'typeorm';
import { UserEntity } from '../account/user.entity';

@Entity('notes')
export class NoteEntity {
  @PrimaryColumn('uuid')
  id!: string;

  @Column('uuid', { name: 'patient_id' })
  patientId!: string;

  @ManyToOne(() => UserEntity)
  @JoinColumn({ name: 'patient_id' })
  patient!: UserEntity;

  @Column('uuid', { name: 'author_id' })
  authorId!: string;

  @ManyToOne(() => UserEntity)
  @JoinColumn({ name: 'author_id' })
  author!: UserEntity;

  @Column('text')
  kind!: NoteKind;

  @Column('text')
  title!: string;

  @Column('text')
  body!: string;

  @Column('timestamptz', { name: 'sent_at' })
  sentAt!: Date;

  @Column('timestamptz', { name: 'read_at', nullable: true })
  readAt!: Date | null;
}

export const toNote = ({ patient, author, sentAt, readAt, ...note }: NoteEntity): Note => ({
  ...note,
  patientName: patient.displayName,
  authorName: author.displayName,
  authorRole: author.role as MemberRole,
  sentAt: sentAt.toISOString(),
  readAt: readAt?.toISOString() ?? null,
});
