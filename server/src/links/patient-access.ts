import { Injectable } from '@nestjs/common';
import type { Caller } from '../auth/caller';

@Injectable()
export class PatientAccess {
  async maySee(caller: Caller, patientId: string): Promise<boolean> {
    return caller.role === 'patient' && caller.id === patientId;
  }
}
