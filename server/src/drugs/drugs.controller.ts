import { textSchema } from '@daykeel/domain';
import { Controller, Get, Query } from '@nestjs/common';
import { createZodDto } from 'nestjs-zod';
import { z } from 'zod';
import { DrugsService } from './drugs.service';

class DrugQueryDto extends createZodDto(z.object({ q: textSchema(600) })) {}

@Controller('drugs')
export class DrugsController {
  constructor(private readonly drugs: DrugsService) {}

  @Get()
  suggest(@Query() { q }: DrugQueryDto) {
    return this.drugs.suggest(q);
  }
}
