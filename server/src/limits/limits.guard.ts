import { Injectable, type ExecutionContext } from '@nestjs/common';
import { ThrottlerGuard, type ThrottlerLimitDetail } from '@nestjs/throttler';
import type { CallerRequest } from '../auth/caller';
import { tooManyRequests } from './rate-limits';

/** Limits each route by account, or by network address where nobody is signed in. */
@Injectable()
export class LimitsGuard extends ThrottlerGuard {
  protected override async getTracker(request: CallerRequest) {
    return request.caller?.id ?? super.getTracker(request);
  }

  protected override async throwThrottlingException(
    _context: ExecutionContext,
    detail: ThrottlerLimitDetail,
  ) {
    throw tooManyRequests(detail.timeToExpire);
  }
}
