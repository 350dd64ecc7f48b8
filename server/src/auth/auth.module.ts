import { Global, Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { UserEntity } from '../account/user.entity';
import { AuthController } from './auth.controller';
import { AuthService } from './auth.service';
import { Passwords } from './passwords';
import { SessionEntity } from './session.entity';
import { Sessions } from './sessions';
import { SignInCodeEntity } from './sign-in-code.entity';
import { SignInCodes } from './sign-in-codes';

@Global()
@Module({
  imports: [TypeOrmModule.forFeature([UserEntity, SessionEntity, SignInCodeEntity])],
  controllers: [AuthController],
  providers: [AuthService, Passwords, Sessions, SignInCodes],
  exports: [Passwords, Sessions, SignInCodes],
})
export class AuthModule {}
