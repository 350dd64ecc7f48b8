import { Global, Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { AccountDeletion } from './account-deletion';
import { AccountController } from './account.controller';
import { AccountService } from './account.service';
import { UserEntity } from './user.entity';

@Global()
@Module({
  imports: [TypeOrmModule.forFeature([UserEntity])],
  controllers: [AccountController],
  providers: [AccountService, AccountDeletion],
  exports: [AccountDeletion],
})
export class AccountModule {}
