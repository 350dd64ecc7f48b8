import { codeRequestSchema, codeSignInSchema, MINUTE, passwordSignInSchema } from '@daykeel/domain';
import { Body, Controller, HttpCode, Post } from '@nestjs/common';
import { Throttle } from '@nestjs/throttler';
import { createZodDto } from 'nestjs-zod';
import { AuthService } from './auth.service';
import { CurrentUser, Public, type Caller } from './caller';
import { Sessions } from './sessions';

class CodeRequestDto extends createZodDto(codeRequestSchema) {}
class CodeSignInDto extends createZodDto(codeSignInSchema) {}
class PasswordSignInDto extends createZodDto(passwordSignInSchema) {}

@Controller('auth')
// By network address, which a whole clinic may share. Each email address has far tighter limits.
@Throttle({ default: { limit: 600, ttl: MINUTE } })
export class AuthController {
  constructor(
    private readonly auth: AuthService,
    private readonly sessions: Sessions,
  ) {}

  @Post('code')
  @Public()
  @HttpCode(204)
  sendCode(@Body() { email, language }: CodeRequestDto) {
    return this.auth.sendCode(email, language);
  }

  @Post('verify')
  @Public()
  @HttpCode(200)
  signInByCode(@Body() signIn: CodeSignInDto) {
    return this.auth.signInByCode(signIn);
  }

  @Post('login')
  @Public()
  @HttpCode(200)
  signInByPassword(@Body() signIn: PasswordSignInDto) {
    return this.auth.signInByPassword(signIn);
  }

  @Post('logout')
  @HttpCode(204)
  async signOut(@CurrentUser() caller: Caller) {
    await this.sessions.end(caller.id, caller.sessionId);
  }
}
