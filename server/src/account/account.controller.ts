import { passwordChangeSchema, profileChangeSchema } from '@daykeel/domain';
import { Body, Controller, Delete, Get, HttpCode, Patch, Put } from '@nestjs/common';
import { createZodDto } from 'nestjs-zod';
import { CurrentUser, type Caller } from '../auth/caller';
import { Sessions } from '../auth/sessions';
import { IdParam } from '../common/params';
import { notFound } from '../common/refusal';
import { AccountDeletion } from './account-deletion';
import { AccountService } from './account.service';

class ProfileChangeDto extends createZodDto(profileChangeSchema) {}
class PasswordChangeDto extends createZodDto(passwordChangeSchema) {}

@Controller('account')
export class AccountController {
  constructor(
    private readonly account: AccountService,
    private readonly deletion: AccountDeletion,
    private readonly sessions: Sessions,
  ) {}

  @Get()
  profile(@CurrentUser() caller: Caller) {
    return this.account.profile(caller.id);
  }

  @Patch()
  changeProfile(@CurrentUser() caller: Caller, @Body() change: ProfileChangeDto) {
    return this.account.changeProfile(caller.id, change);
  }

  @Put('password')
  @HttpCode(204)
  changePassword(@CurrentUser() caller: Caller, @Body() change: PasswordChangeDto) {
    return this.account.changePassword(caller, change);
  }

  @Get('sessions')
  async devices(@CurrentUser() caller: Caller) {
    return { items: await this.sessions.devicesOf(caller) };
  }

  @Delete('sessions/:id')
  @HttpCode(204)
  async signOutDevice(@CurrentUser() caller: Caller, @IdParam() sessionId: string) {
    if (!(await this.sessions.end(caller.id, sessionId))) throw notFound();
  }

  @Delete()
  @HttpCode(204)
  delete(@CurrentUser() caller: Caller) {
    return this.deletion.delete(caller);
  }
}
