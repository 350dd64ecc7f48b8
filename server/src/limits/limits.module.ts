import { MINUTE } from '@daykeel/domain';
import { Global, Module } from '@nestjs/common';
import { ThrottlerModule } from '@nestjs/throttler';
import { RateLimits } from './rate-limits';

@Global()
@Module({
  imports: [
    ThrottlerModule.forRootAsync({
      inject: [RateLimits],
      useFactory: (storage: RateLimits) => ({
        storage,
        setHeaders: false,
        throttlers: [{ limit: 6000, ttl: MINUTE }],
      }),
    }),
  ],
  providers: [RateLimits],
  exports: [RateLimits],
})
export class LimitsModule {}
