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
import { SignInCodes } from '../auth/sign-in-codes';
import { invalidField } from '../common/refusal';
import { logRevocation, printOf } from '../restore/revocation-log';
import { toUser, UserEntity } from './user.entity';

@Injectable()
export class AccountService {
  constructor(
    @InjectRepository(UserEntity) private readonly users: Repository<UserEntity>,
    private readonly passwords: Passwords,
    private readonly sessions: Sessions,
    private readonly codes: SignInCodes,
  ) {}

  async profile(id: string): Promise<User> {
    return toUser(await this.find(id));
  }

  async changeProfile(id: string, change: ProfileChange): Promise<User> {
    if (Object.keys(change).length > 0) await this.users.update(id, change);
    return this.profile(id);
  }

  /** Also signs out every other device, since one of them may be the reason for the change. */
  async changePassword(caller: Caller, { currentPassword = '', code, password }: PasswordChange) {
    const { email, passwordHash: current } = await this.find(caller.id);
    if (code) await this.codes.check(email, code);
    else if (current) await this.checkCurrent(caller, current, currentPassword);

    const passwordHash = await this.passwords.hash(password);
    const signedOut = await this.users.manager.transaction(async manager => {
      if (code) await this.codes.useUp(manager, email, code);
      await manager.update(UserEntity, caller.id, { passwordHash });
      return this.sessions.afterPasswordChange(manager, caller);
    });
    for (const id of signedOut) logRevocation({ kind: 'session', id });
    if (current) logRevocation({ kind: 'password', id: caller.id, print: printOf(current) });
  }

  private async checkCurrent({ email, sessionId }: Caller, stored: string, typed: string) {
    const allowed =
      (await this.sessions.mayResetPassword(sessionId)) ||
      (await this.passwords.check(email, stored, typed));
    if (!allowed) throw invalidField('currentPassword', accountProblems.wrongPassword);
  }

  private async find(id: string): Promise<UserEntity> {
    const user = await this.users.findOneBy({ id });
    if (!user) throw accountDeleted();
    return user;
  }
}
