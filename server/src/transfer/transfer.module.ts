import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { ChartsModule } from '../charts/charts.module';
import { ExportsController } from './exports/exports.controller';
import { RecordPages } from './exports/record-pages';
import { ImportHistory } from './imports/import-history';
import { ImportEntity } from './imports/import.entity';
import { ImportsController } from './imports/imports.controller';
import { ImportsService } from './imports/imports.service';
import { ReportController } from './report/report.controller';
import { ReportService } from './report/report.service';

@Module({
  imports: [TypeOrmModule.forFeature([ImportEntity]), ChartsModule],
  controllers: [ImportsController, ExportsController, ReportController],
  providers: [ImportsService, ImportHistory, RecordPages, ReportService],
})
export class TransferModule {}
