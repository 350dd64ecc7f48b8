import { HOUR, importQuerySchema } from '@daykeel/domain';
import { Controller, Delete, Get, HttpCode, Post, Query, Req } from '@nestjs/common';
import { ApiConsumes } from '@nestjs/swagger';
import { Throttle } from '@nestjs/throttler';
import type { Request } from 'express';
import { createZodDto } from 'nestjs-zod';
import { CurrentUser, Roles, type Caller } from '../../auth/caller';
import { IdParam } from '../../common/params';
import { ImportHistory } from './import-history';
import { ImportsService } from './imports.service';
import { withReceivedFile } from './received-file';

class ImportQueryDto extends createZodDto(importQuerySchema) {}

@Controller('imports')
@Roles('patient')
export class ImportsController {
  constructor(
    private readonly imports: ImportsService,
    private readonly history: ImportHistory,
  ) {}

  @Post()
  @ApiConsumes('text/csv')
  @Throttle({ default: { limit: 300, ttl: HOUR } })
  @HttpCode(200)
  import(@CurrentUser() patient: Caller, @Query() query: ImportQueryDto, @Req() request: Request) {
    return withReceivedFile(request, file => this.imports.import(patient.id, file, query));
  }

  @Get()
  async list(@CurrentUser() patient: Caller) {
    return { items: await this.history.finished(patient.id) };
  }

  @Get(':id')
  find(@CurrentUser() patient: Caller, @IdParam() id: string) {
    return this.history.find({ patientId: patient.id, id });
  }

  @Delete(':id')
  @HttpCode(204)
  undo(@CurrentUser() patient: Caller, @IdParam() id: string) {
    return this.imports.undo({ patientId: patient.id, id });
  }
}
