import { Global, Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { PushModule } from '../push/push.module';
import { CareLinkEntity } from './care-link.entity';
import { CircleSignals } from './circle-signals';
import { LinkCodeEntity } from './link-code.entity';
import { LinkCodes } from './link-codes';
import { LinksController } from './links.controller';
import { LinksService } from './links.service';
import { PatientAccess } from './patient-access';
import { Redemption } from './redemption';

@Global()
@Module({
  imports: [TypeOrmModule.forFeature([CareLinkEntity, LinkCodeEntity]), PushModule],
  controllers: [LinksController],
  providers: [CircleSignals, LinkCodes, LinksService, PatientAccess, Redemption],
  exports: [LinksService, PatientAccess],
})
export class LinksModule {}
