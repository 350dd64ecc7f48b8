import { Injectable } from '@nestjs/common';
import { DataSource, type EntityManager } from 'typeorm';
import { Sessions } from '../auth/sessions';
import { SignInCodes } from '../auth/sign-in-codes';
import { Jobs } from '../jobs/jobs';
import { logRevocation } from '../restore/revocation-log';
import { UserEntity } from './user.entity';

type Leaver = Pick<UserEntity, 'id' | 'email' | 'role'>;
type DeletionHook = (manager: EntityManager, user: Leaver) => Promise<unknown>;

/** Removes an account in one transaction. Its rows go with it, by cascading foreign keys. */
@Injectable()
export class AccountDeletion {
  private readonly hooks: DeletionHook[] = [];

  constructor(
    private readonly database: DataSource,
    private readonly sessions: Sessions,
    private readonly codes: SignInCodes,
    private readonly jobs: Jobs,
  ) {}

  /** The hook runs inside that transaction, while the user's rows are still there. */
  onDelete(hook: DeletionHook) {
    this.hooks.push(hook);
  }

  async delete(user: Leaver) {
    await this.database.transaction(async manager => {
      // Holds back new sessions, links and the like, which the steps below would miss.
      await manager.query('SELECT FROM users WHERE id = $1 FOR UPDATE', [user.id]);
      await this.jobs.forget(manager, user.id);
      for (const hook of this.hooks) await hook(manager, user);
      await this.sessions.keepBareHashes(manager, user.id);
      await this.codes.forget(manager, user.email);
      await manager.delete(UserEntity, user.id);
    });
    logRevocation({ kind: 'account', id: user.id });
  }
}
