import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { ServerPorts } from '../ports';
import { LiveEvents } from './live-events';
import { Outbox } from './outbox';
import { OutboxEntryEntity } from './outbox-entry.entity';
import { PushGateway } from './push-gateway';
import { PushController } from './push.controller';

@Module({
  imports: [TypeOrmModule.forFeature([OutboxEntryEntity])],
  controllers: [PushController],
  providers: [
    LiveEvents,
    Outbox,
    {
      provide: PushGateway,
      inject: [ServerPorts, Outbox],
      useFactory: (ports: ServerPorts, outbox: Outbox) => ports.push ?? outbox,
    },
  ],
  exports: [LiveEvents, PushGateway],
})
export class PushModule {}
