import { MEMBER_ROLES, rangeLimitsSchema, READING_TYPES, safeRangeSchema } from '@daykeel/domain';
import { Body, Controller, Delete, HttpCode, Param, Put } from '@nestjs/common';
import { createZodDto } from 'nestjs-zod';
import { z } from 'zod';
import { CurrentUser, Roles, type Caller } from '../auth/caller';
import { IdParam } from '../common/params';
import { RangesService } from './ranges.service';

class RangeTypeDto extends createZodDto(z.object({ type: z.enum(READING_TYPES) })) {}
class RangeLimitsDto extends createZodDto(rangeLimitsSchema) {}

@Controller('patients/:id/ranges/:type')
@Roles(...MEMBER_ROLES)
export class RangesController {
  constructor(private readonly ranges: RangesService) {}

  @Put()
  set(
    @CurrentUser() member: Caller,
    @IdParam() patientId: string,
    @Param() { type }: RangeTypeDto,
    @Body() limits: RangeLimitsDto,
  ) {
    return this.ranges.set(member, patientId, type, safeRangeSchema(type).parse(limits));
  }

  @Delete()
  @HttpCode(204)
  reset(@IdParam() patientId: string, @Param() { type }: RangeTypeDto) {
    return this.ranges.reset(patientId, type);
  }
}
