import type { INestApplicationContext } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { AccountDeletion } from '../account/account-deletion';
import { UserEntity } from '../account/user.entity';
import { SessionEntity } from '../auth/session.entity';
import { SignInCodeEntity } from '../auth/sign-in-code.entity';
import { CareLinkEntity, ENDED } from '../links/care-link.entity';
import { LinkCodeEntity } from '../links/link-code.entity';
import { printOf, type Revocation } from './revocation-log';

/** Ends again what a restore has brought back, and returns how many that were. */
export async function repeatRevocations(app: INestApplicationContext, revocations: Revocation[]) {
  const { manager } = app.get(DataSource);

  async function endIfBack(revoked: Revocation): Promise<boolean> {
    const { id } = revoked;
    if (revoked.kind === 'session') return (await manager.delete(SessionEntity, id)).affected === 1;
    if (revoked.kind === 'link') {
      return (await manager.update(CareLinkEntity, { id, active: true }, ENDED)).affected === 1;
    }
    const user = await manager.findOneBy(UserEntity, { id });
    if (revoked.kind === 'password') {
      const isOld = user?.passwordHash != null && printOf(user.passwordHash) === revoked.print;
      if (isOld) await manager.update(UserEntity, id, { passwordHash: null });
      return isOld;
    }
    if (user) await app.get(AccountDeletion).delete(user);
    return user !== null;
  }

  // Any of them may have been used or replaced since.
  for (const codes of [LinkCodeEntity, SignInCodeEntity]) await manager.deleteAll(codes);
  let count = 0;
  for (const revoked of revocations) if (await endIfBack(revoked)) count++;
  return count;
}
