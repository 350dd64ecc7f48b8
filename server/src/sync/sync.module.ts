import { Module } from '@nestjs/common';
import { DeviceZones } from './device-zones';
import { SyncController } from './sync.controller';
import { SyncService } from './sync.service';

@Module({ controllers: [SyncController], providers: [SyncService, DeviceZones] })
export class SyncModule {}
