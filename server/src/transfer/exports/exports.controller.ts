import { pipeline } from 'node:stream/promises';
import { exportQuerySchema, HOUR } from '@daykeel/domain';
import { Controller, Get, Query, Res } from '@nestjs/common';
import { Throttle } from '@nestjs/throttler';
import type { Response } from 'express';
import { createZodDto } from 'nestjs-zod';
import { CurrentUser, Roles, type Caller } from '../../auth/caller';
import { readerFor } from '../reader';
import { dosesCsv } from './doses-csv';
import { fhirBundle } from './fhir/bundle';
import { readingsCsv } from './readings-csv';
import { RecordPages } from './record-pages';

class ExportQueryDto extends createZodDto(exportQuerySchema) {}

/** Writes no faster than the client reads. A failure cuts the connection, so no file looks whole. */
async function send(response: Response, name: string, type: string, text: AsyncIterable<string>) {
  try {
    await pipeline(text, response.attachment(name).type(type));
  } catch (error) {
    const clientLeft = (error as NodeJS.ErrnoException).code === 'ERR_STREAM_PREMATURE_CLOSE';
    if (!clientLeft) throw error;
  }
}

@Controller('exports')
@Roles('patient')
@Throttle({ default: { limit: 120, ttl: HOUR } })
export class ExportsController {
  constructor(private readonly pages: RecordPages) {}

  @Get('readings.csv')
  async readings(
    @CurrentUser() patient: Caller,
    @Query() query: ExportQueryDto,
    @Res() response: Response,
  ) {
    const record = await this.pages.open(patient.id, query);
    await send(
      response,
      'readings.csv',
      'text/csv',
      readingsCsv(record, readerFor(patient, query)),
    );
  }

  @Get('doses.csv')
  async doses(
    @CurrentUser() patient: Caller,
    @Query() query: ExportQueryDto,
    @Res() response: Response,
  ) {
    const record = await this.pages.open(patient.id, query);
    await send(response, 'doses.csv', 'text/csv', dosesCsv(record, readerFor(patient, query)));
  }

  @Get('record.json')
  async record(
    @CurrentUser() patient: Caller,
    @Query() query: ExportQueryDto,
    @Res() response: Response,
  ) {
    const record = await this.pages.open(patient.id, query);
    const bundle = fhirBundle(patient, record, readerFor(patient, query));
    await send(response, 'record.json', 'application/fhir+json', bundle);
  }
}
