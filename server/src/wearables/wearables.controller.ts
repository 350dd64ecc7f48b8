import {
  MINUTE,
  wearableLinkSchema,
  wearableProviderSchema,
  wearableTypesSchema,
  wearableUnlinkSchema,
} from '@daykeel/domain';
import {
  Body,
  Controller,
  Delete,
  Get,
  HttpCode,
  Param,
  Post,
  Put,
  Query,
  Req,
  type RawBodyRequest,
} from '@nestjs/common';
import { Throttle } from '@nestjs/throttler';
import type { Request } from 'express';
import { createZodDto } from 'nestjs-zod';
import { CurrentUser, Public, Roles, type Caller } from '../auth/caller';
import { notFound } from '../common/refusal';
import { WearableOverview } from './wearable-overview';
import { WearableWebhooks } from './wearable-webhooks';
import { WearablesService } from './wearables.service';

class WearableLinkDto extends createZodDto(wearableLinkSchema) {}
class WearableTypesDto extends createZodDto(wearableTypesSchema) {}
class WearableUnlinkDto extends createZodDto(wearableUnlinkSchema) {}

function pathProvider(value: unknown): string {
  const provider = wearableProviderSchema.safeParse(value).data;
  if (!provider) throw notFound();
  return provider;
}
const ProviderParam = () => Param('provider', { transform: pathProvider });

/** One account must not be able to use up the gateway for all the others. */
const SparingGateway = () => Throttle({ default: { limit: 120, ttl: MINUTE } });

@Controller('connections/wearable')
export class WearablesController {
  constructor(
    private readonly wearables: WearablesService,
    private readonly overview: WearableOverview,
    private readonly webhooks: WearableWebhooks,
  ) {}

  @Get()
  @Roles('patient')
  @SparingGateway()
  list(@CurrentUser() caller: Caller) {
    return this.overview.of(caller.id);
  }

  @Post()
  @Roles('patient')
  @SparingGateway()
  link(@CurrentUser() caller: Caller, @Body() { provider, types }: WearableLinkDto) {
    return this.wearables.link({ patientId: caller.id, provider }, types);
  }

  @Put(':provider')
  @Roles('patient')
  @SparingGateway()
  @HttpCode(204)
  chooseTypes(
    @CurrentUser() caller: Caller,
    @ProviderParam() provider: string,
    @Body() { types }: WearableTypesDto,
  ) {
    return this.wearables.chooseTypes({ patientId: caller.id, provider }, types);
  }

  @Delete(':provider')
  @Roles('patient')
  @HttpCode(204)
  unlink(
    @CurrentUser() caller: Caller,
    @ProviderParam() provider: string,
    @Query() { readings }: WearableUnlinkDto,
  ) {
    return this.wearables.unlink({ patientId: caller.id, provider }, readings);
  }

  @Post('webhook')
  @Public()
  @HttpCode(204)
  webhook(@Req() request: RawBodyRequest<Request>) {
    return this.webhooks.receive(request.rawBody, request.headers);
  }
}
