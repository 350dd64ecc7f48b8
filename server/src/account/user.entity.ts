import type { Language, Role, User } from '@daykeel/domain';
import { Column, Entity, PrimaryColumn } from 'typeorm';

@Entity('users')
export class UserEntity {
  @PrimaryColumn('uuid')
  id!: string;

  @Column('text')
  role!: Role;

  @Column('text', { name: 'display_name' })
  displayName!: string;

  @Column('text')
  email!: string;

  @Column('text')
  language!: Language;

  @Column('text', { name: 'glucose_unit' })
  glucoseUnit!: User['glucoseUnit'];

  @Column('text', { name: 'weight_unit' })
  weightUnit!: User['weightUnit'];

  @Column('text', { name: 'temperature_unit' })
  temperatureUnit!: User['temperatureUnit'];

  @Column('text', { name: 'password_hash', nullable: true })
  passwordHash!: string | null;

  @Column('timestamptz', { name: 'created_at' })
  createdAt!: Date;
}

export const toUser = ({ passwordHash, createdAt, ...profile }: UserEntity): User => ({
  ...profile,
  hasPassword: passwordHash !== null,
  createdAt: createdAt.toISOString(),
});
