import { Global, Module } from '@nestjs/common';
import { PatientAccess } from './patient-access';

@Global()
@Module({ providers: [PatientAccess], exports: [PatientAccess] })
export class LinksModule {}
