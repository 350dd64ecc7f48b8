import { HOUR, periodOfQuery, printedReportQuerySchema } from '@daykeel/domain';
import { Controller, Get, Query, StreamableFile } from '@nestjs/common';
import { Throttle } from '@nestjs/throttler';
import { createZodDto } from 'nestjs-zod';
import { CurrentUser, type Caller } from '../../auth/caller';
import { IdParam } from '../../common/params';
import { readerFor } from '../reader';
import { printReport } from './print-report';
import { ReportService } from './report.service';

class PrintedReportQueryDto extends createZodDto(printedReportQuerySchema) {}

@Controller('patients/:id')
export class ReportController {
  constructor(private readonly reports: ReportService) {}

  @Get('report.pdf')
  @Throttle({ default: { limit: 300, ttl: HOUR } })
  async print(
    @IdParam() patientId: string,
    @CurrentUser() caller: Caller,
    @Query() query: PrintedReportQueryDto,
  ) {
    const content = await this.reports.contentOf(patientId, periodOfQuery(query));
    return new StreamableFile(await printReport(content, readerFor(caller, query)), {
      type: 'application/pdf',
      disposition: 'attachment; filename="report.pdf"',
    });
  }
}
