import {
  chartQuerySchema,
  periodOfQuery,
  periodQuerySchema,
  REPORT_LENGTHS,
} from '@daykeel/domain';
import { Controller, Get, Query } from '@nestjs/common';
import { createZodDto } from 'nestjs-zod';
import { IdParam } from '../common/params';
import { ChartsService } from './charts.service';

class ChartQueryDto extends createZodDto(chartQuerySchema) {}
class ReportQueryDto extends createZodDto(periodQuerySchema(REPORT_LENGTHS)) {}

@Controller('patients/:id')
export class ChartsController {
  constructor(private readonly charts: ChartsService) {}

  @Get('chart')
  chart(@IdParam() patientId: string, @Query() query: ChartQueryDto) {
    return this.charts.chart(patientId, query.type, periodOfQuery(query));
  }

  @Get('report')
  report(@IdParam() patientId: string, @Query() query: ReportQueryDto) {
    return this.charts.report(patientId, periodOfQuery(query));
  }

  @Get('last-measured')
  lastMeasured(@IdParam() patientId: string) {
    return this.charts.latestTimes(patientId);
  }
}
