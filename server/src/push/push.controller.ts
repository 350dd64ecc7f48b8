import { HOUR, idSchema, pushRequestSchema } from '@daykeel/domain';
import { Body, Controller, Get, HttpCode, Post, Sse } from '@nestjs/common';
import { createZodDto } from 'nestjs-zod';
import { map } from 'rxjs';
import { z } from 'zod';
import { CurrentUser, type Caller } from '../auth/caller';
import { notFound } from '../common/refusal';
import { RateLimits, type Allowance } from '../limits/rate-limits';
import { LiveEvents } from './live-events';
import { MAX_WAITING, Outbox } from './outbox';
import { PushGateway } from './push-gateway';

class PushRequestDto extends createZodDto(pushRequestSchema) {}
class ReceiptsDto extends createZodDto(z.object({ ids: z.array(idSchema).max(MAX_WAITING) })) {}

const TESTS: Allowance = { name: 'test push', limit: 10, ttl: HOUR };

@Controller('push')
export class PushController {
  constructor(
    private readonly gateway: PushGateway,
    private readonly outbox: Outbox,
    private readonly live: LiveEvents,
    private readonly limits: RateLimits,
  ) {}

  @Sse('stream')
  stream(@CurrentUser() caller: Caller) {
    return this.live.streamFor(caller).pipe(map(data => ({ data })));
  }

  @Get('messages')
  async waiting(@CurrentUser() caller: Caller) {
    return { items: await this.outbox.waitingFor(caller.sessionId) };
  }

  @Post('messages')
  @HttpCode(204)
  async sendTest(@CurrentUser() caller: Caller, @Body() { userId, payload }: PushRequestDto) {
    if (userId !== caller.id) throw notFound();
    await this.limits.spend(TESTS, caller.id);
    await this.gateway.send(userId, payload);
  }

  @Post('receipts')
  @HttpCode(204)
  acknowledge(@CurrentUser() caller: Caller, @Body() { ids }: ReceiptsDto) {
    return this.outbox.acknowledge(caller.sessionId, ids);
  }
}
