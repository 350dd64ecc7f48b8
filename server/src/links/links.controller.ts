import { doseAlertsSchema, MEMBER_ROLES, redeemSchema } from '@daykeel/domain';
import { Body, Controller, Delete, Get, HttpCode, Ip, Post, Put } from '@nestjs/common';
import { createZodDto } from 'nestjs-zod';
import { CurrentUser, Roles, type Caller } from '../auth/caller';
import { IdParam } from '../common/params';
import { LinkCodes } from './link-codes';
import { LinksService } from './links.service';
import { Redemption } from './redemption';

class RedeemDto extends createZodDto(redeemSchema) {}
class DoseAlertsDto extends createZodDto(doseAlertsSchema) {}

@Controller('links')
export class LinksController {
  constructor(
    private readonly links: LinksService,
    private readonly codes: LinkCodes,
    private readonly redemption: Redemption,
  ) {}

  @Get()
  async list(@CurrentUser() caller: Caller) {
    return { items: await this.links.list(caller) };
  }

  @Get('code')
  @Roles('patient')
  async liveCode(@CurrentUser() caller: Caller) {
    return { live: await this.codes.liveOf(caller.id) };
  }

  @Post('code')
  @Roles('patient')
  newCode(@CurrentUser() caller: Caller) {
    return this.codes.issue(caller.id);
  }

  @Post('redeem')
  @Roles(...MEMBER_ROLES)
  redeem(@CurrentUser() caller: Caller, @Ip() address: string, @Body() { code }: RedeemDto) {
    return this.redemption.redeem(caller, address, code);
  }

  @Get(':id')
  @Roles('patient')
  one(@CurrentUser() caller: Caller, @IdParam() id: string) {
    return this.links.everOf(caller.id, id);
  }

  @Put(':id/dose-alerts')
  @Roles('patient', 'caregiver')
  setDoseAlerts(
    @CurrentUser() caller: Caller,
    @IdParam() id: string,
    @Body() { on }: DoseAlertsDto,
  ) {
    return this.links.setDoseAlerts(caller, id, on);
  }

  @Delete(':id')
  @HttpCode(204)
  end(@CurrentUser() caller: Caller, @IdParam() id: string) {
    return this.links.end(caller, id);
  }
}
