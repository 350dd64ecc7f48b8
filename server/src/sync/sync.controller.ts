import { syncEnvelopeSchema } from '@daykeel/domain';
import { Body, Controller, HttpCode, Post } from '@nestjs/common';
import { createZodDto } from 'nestjs-zod';
import { z } from 'zod';
import { CurrentUser, Roles, type Caller } from '../auth/caller';
import { SyncService } from './sync.service';

class SyncRequestDto extends createZodDto(z.compile(syncEnvelopeSchema)) {}

@Controller('sync')
export class SyncController {
  constructor(private readonly service: SyncService) {}

  @Post()
  @Roles('patient')
  @HttpCode(200)
  sync(@CurrentUser() caller: Caller, @Body() request: SyncRequestDto) {
    return this.service.sync(caller, request);
  }
}
