import { Column, Entity, PrimaryColumn } from 'typeorm';

@Entity('sign_in_codes')
export class SignInCodeEntity {
  @PrimaryColumn('bytea', { name: 'email_hash' })
  emailHash!: Buffer;

  @Column('bytea', { name: 'code_hash' })
  codeHash!: Buffer;

  @Column('integer', { name: 'wrong_tries' })
  wrongTries!: number;

  @Column('timestamptz', { name: 'expires_at' })
  expiresAt!: Date;
}
