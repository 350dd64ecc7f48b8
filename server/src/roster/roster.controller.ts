import { idSchema, MAX_ROSTER_PICK, MEMBER_ROLES, reviewSchema } from '@daykeel/domain';
import { Body, Controller, Delete, Get, Put, Query } from '@nestjs/common';
import { createZodDto } from 'nestjs-zod';
import { z } from 'zod';
import { CurrentUser, Roles, type Caller } from '../auth/caller';
import { IdParam } from '../common/params';
import { OverviewService } from './overview.service';
import { RosterService } from './roster.service';

const idListSchema = z
  .string()
  .transform(text => text.split(','))
  .pipe(z.array(idSchema).max(MAX_ROSTER_PICK));

class RosterFilterDto extends createZodDto(z.object({ patientIds: idListSchema.optional() })) {}
class ReviewDto extends createZodDto(reviewSchema) {}

@Controller()
@Roles(...MEMBER_ROLES)
export class RosterController {
  constructor(
    private readonly roster: RosterService,
    private readonly overviews: OverviewService,
  ) {}

  @Get('roster')
  list(@CurrentUser() member: Caller, @Query() { patientIds }: RosterFilterDto) {
    return this.roster.list(member.id, patientIds);
  }

  @Get('patients/:id/overview')
  overview(@CurrentUser() member: Caller, @IdParam() patientId: string) {
    return this.overviews.of(member, patientId);
  }

  @Put('patients/:id/review')
  markReviewed(
    @CurrentUser() member: Caller,
    @IdParam() patientId: string,
    @Body() { concerns }: ReviewDto,
  ) {
    return this.roster.review(member.id, patientId, concerns);
  }

  @Delete('patients/:id/review')
  removeMark(@CurrentUser() member: Caller, @IdParam() patientId: string) {
    return this.roster.review(member.id, patientId, null);
  }
}
