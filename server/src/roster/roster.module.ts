import { Module, type MiddlewareConsumer, type NestModule } from '@nestjs/common';
import { quickCompression } from '../common/compression';
import { PushModule } from '../push/push.module';
import { DigestBuilder } from './digest-builder';
import { DoseAlerts } from './dose-alerts';
import { OverviewService } from './overview.service';
import { RosterController } from './roster.controller';
import { RosterService } from './roster.service';
import { TriageDigests } from './triage-digests';

@Module({
  imports: [PushModule],
  controllers: [RosterController],
  providers: [DigestBuilder, DoseAlerts, OverviewService, RosterService, TriageDigests],
})
export class RosterModule implements NestModule {
  configure(consumer: MiddlewareConsumer) {
    consumer.apply(quickCompression()).forRoutes(RosterController);
  }
}
