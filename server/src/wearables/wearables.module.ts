import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { GatewayErasure } from './gateway-erasure';
import { GatewayUserEntity } from './gateway-user.entity';
import { LinkStatus } from './link-status';
import { LinkStore } from './link-store';
import { WearableImport } from './wearable-import';
import { WearableLinkEntity } from './wearable-link.entity';
import { WearableOverview } from './wearable-overview';
import { WearablePoller } from './wearable-poller';
import { WearableWebhooks } from './wearable-webhooks';
import { WearablesController } from './wearables.controller';
import { WearablesService } from './wearables.service';

@Module({
  imports: [TypeOrmModule.forFeature([GatewayUserEntity, WearableLinkEntity])],
  controllers: [WearablesController],
  providers: [
    GatewayErasure,
    LinkStatus,
    LinkStore,
    WearableImport,
    WearableOverview,
    WearablePoller,
    WearablesService,
    WearableWebhooks,
  ],
})
export class WearablesModule {}
