import {
  accountProblems,
  type PasswordChange,
  type ProfileChange,
  type User,
} from '@daykeel/domain';
import { Injectable } from '@nestjs/common';
import { InjectRepository } from '@nestjs/typeorm';
import { Repository } from 'typeorm';
import type { Caller } from '../auth/caller';
import { Passwords } from '../auth/passwords';
import { accountDeleted } from '../auth/refusals';
import { Sessions } from '../auth/sessions';
import { invalidField } from '../common/refusal';
import { logRevocation, printOf } from '../restore/revocation-log';
import { toUser, UserEntity } from './user.entity';

@Injectable()
export class AccountService {
  constructor(
    @InjectRepository(UserEntity) private readonly users: Repository<UserEntity>,
    private readonly passwords: Passwords,
    private readonly sessions: Sessions,
  ) {}

  async profile(id: string): Promise<User> {
    return toUser(await this.find(id));
  }

  async changeProfile(id: string, change: ProfileChange): Promise<User> {
    if (Object.keys(change).length > 0) await this.users.update(id, change);
    return this.profile(id);
  }

  /** Also signs out every other device, since one of them may be the reason for the change. */
  async changePassword(caller: Caller, { currentPassword = '', password }: PasswordChange) {
    const { email, passwordHash: current } = await this.find(caller.id);
    const allowed =
      current === null ||
      (await this.sessions.mayResetPassword(caller.sessionId)) ||
      (await this.passwords.check(email, current, currentPassword));
    if (!allowed) throw invalidField('currentPassword', accountProblems.wrongPassword);

    const passwordHash = await this.passwords.hash(password);
    const signedOut = await this.users.manager.transaction(async manager => {
      await manager.update(UserEntity, caller.id, { passwordHash });
      return this.sessions.afterPasswordChange(manager, caller);
    });
    for (const id of signedOut) logRevocation({ kind: 'session', id });
    if (current) logRevocation({ kind: 'password', id: caller.id, print: printOf(current) });
  }

  private async find(id: string): Promise<UserEntity> {
    const user = await this.users.findOneBy({ id });
    if (!user) throw accountDeleted();
    return user;
  }
}
