import { occurrencesQuerySchema, readingsQuerySchema } from '@daykeel/domain';
import { Controller, Get, Header, Query } from '@nestjs/common';
import { createZodDto } from 'nestjs-zod';
import { IdParam } from '../common/params';
import { HistoryService } from './history.service';

class ReadingsQueryDto extends createZodDto(readingsQuerySchema) {}
class OccurrencesQueryDto extends createZodDto(occurrencesQuerySchema) {}

@Controller('patients/:id')
export class HistoryController {
  constructor(private readonly history: HistoryService) {}

  @Get('readings')
  @Header('Content-Type', 'application/json')
  readings(@IdParam() patientId: string, @Query() query: ReadingsQueryDto) {
    return this.history.readingsJson(patientId, query);
  }

  @Get('occurrences')
  async occurrences(@IdParam() patientId: string, @Query() query: OccurrencesQueryDto) {
    return { items: await this.history.occurrences(patientId, query) };
  }
}
