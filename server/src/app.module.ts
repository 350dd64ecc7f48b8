import { Module, type DynamicModule } from '@nestjs/common';
import { APP_FILTER, APP_GUARD, APP_PIPE } from '@nestjs/core';
import { ZodValidationPipe } from 'nestjs-zod';
import { AccountModule } from './account/account.module';
import { AssistantModule } from './assistant/assistant.module';
import { AuthGuard } from './auth/auth.guard';
import { AuthModule } from './auth/auth.module';
import { PermissionGuard } from './auth/permission.guard';
import { ChartsModule } from './charts/charts.module';
import { Clock } from './common/clock';
import { ErrorFilter } from './common/error.filter';
import { loggingModule } from './common/logging';
import { databaseModule } from './database/database';
import { DrugsModule } from './drugs/drugs.module';
import { HealthController } from './health/health.controller';
import { JobsModule } from './jobs/jobs.module';
import { LimitsGuard } from './limits/limits.guard';
import { LimitsModule } from './limits/limits.module';
import { LinksModule } from './links/links.module';
import { Mailer } from './mail/mailer';
import { NotesModule } from './notes/notes.module';
import { PhotosModule } from './photos/photos.module';
import { ServerPorts } from './ports';
import { PushModule } from './push/push.module';
import { RangesModule } from './ranges/ranges.module';
import { RecordsModule } from './records/records.module';
import { RosterModule } from './roster/roster.module';
import { ScanModule } from './scan/scan.module';
import { SETTINGS, type Settings } from './settings';
import { SyncModule } from './sync/sync.module';
import { TransferModule } from './transfer/transfer.module';
import { WearablesModule } from './wearables/wearables.module';

export interface ServerSetup {
  settings: Settings;
  ports: ServerPorts;
}

@Module({
  imports: [
    JobsModule,
    LimitsModule,
    AuthModule,
    AccountModule,
    RecordsModule,
    SyncModule,
    PhotosModule,
    DrugsModule,
    LinksModule,
    RosterModule,
    RangesModule,
    NotesModule,
    PushModule,
    ChartsModule,
    ScanModule,
    WearablesModule,
    AssistantModule,
    TransferModule,
  ],
  controllers: [HealthController],
  providers: [
    { provide: APP_FILTER, useClass: ErrorFilter },
    { provide: APP_PIPE, useClass: ZodValidationPipe },
    { provide: APP_GUARD, useClass: AuthGuard },
    { provide: APP_GUARD, useClass: LimitsGuard },
    { provide: APP_GUARD, useClass: PermissionGuard },
  ],
})
export class AppModule {
  static with({ settings, ports }: ServerSetup): DynamicModule {
    const providers = [
      { provide: SETTINGS, useValue: settings },
      { provide: ServerPorts, useValue: ports },
      { provide: Clock, useValue: ports.clock },
      { provide: Mailer, useValue: ports.mail },
    ];
    return {
      module: AppModule,
      global: true,
      imports: [loggingModule(settings), databaseModule(settings)],
      providers,
      exports: providers,
    };
  }
}
