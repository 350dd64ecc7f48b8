import { Global, Module } from '@nestjs/common';
import { CleanUp } from './clean-up';
import { Jobs } from './jobs';

@Global()
@Module({ providers: [Jobs, CleanUp], exports: [Jobs, CleanUp] })
export class JobsModule {}
