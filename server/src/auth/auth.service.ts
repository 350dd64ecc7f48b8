import {
  DEFAULT_UNITS,
  newId,
  type CodeSignIn,
  type Language,
  type PasswordSignIn,
  type SignInGrant,
  type SignUpProfile,
} from '@daykeel/domain';
import { Injectable } from '@nestjs/common';
import { InjectRepository } from '@nestjs/typeorm';
import { Repository } from 'typeorm';
import { toUser, UserEntity } from '../account/user.entity';
import { Clock } from '../common/clock';
import { Passwords } from './passwords';
import { profileRequired, wrongLogin } from './refusals';
import { Sessions } from './sessions';
import { SignInCodes } from './sign-in-codes';

@Injectable()
export class AuthService {
  constructor(
    @InjectRepository(UserEntity) private readonly users: Repository<UserEntity>,
    private readonly clock: Clock,
    private readonly codes: SignInCodes,
    private readonly passwords: Passwords,
    private readonly sessions: Sessions,
  ) {}

  async sendCode(email: string, language?: Language) {
    language ??= (await this.users.findOneBy({ email }))?.language;
    await this.codes.send(email, language ?? 'en');
  }

  async signInByCode({ email, code, profile, deviceName }: CodeSignIn): Promise<SignInGrant> {
    await this.codes.check(email, code);
    const known = await this.users.findOneBy({ email });
    const user = known ?? (await this.newUser(email, profile));

    return this.users.manager.transaction(async manager => {
      await this.codes.useUp(manager, email, code);
      if (!known) await manager.insert(UserEntity, user);
      const token = await this.sessions.start(manager, {
        userId: user.id,
        deviceName: deviceName || null,
        mayResetPassword: known !== null,
      });
      return { token, user: toUser(user), ...(known && profile && { profileIgnored: true }) };
    });
  }

  async signInByPassword({ email, password, deviceName }: PasswordSignIn): Promise<SignInGrant> {
    const user = await this.users.findOneBy({ email });
    const matches = await this.passwords.check(email, user?.passwordHash ?? null, password);
    if (!user || !matches) throw wrongLogin();
    const token = await this.sessions.start(this.users.manager, {
      userId: user.id,
      deviceName: deviceName || null,
      mayResetPassword: false,
    });
    return { token, user: toUser(user) };
  }

  private async newUser(email: string, profile?: SignUpProfile): Promise<UserEntity> {
    if (!profile) throw profileRequired();
    const { password, ...choices } = profile;
    return {
      id: newId(),
      email,
      ...DEFAULT_UNITS,
      ...choices,
      passwordHash: password ? await this.passwords.hash(password) : null,
      createdAt: new Date(this.clock.now()),
    };
  }
}
