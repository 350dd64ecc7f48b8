import type { Role } from '@daykeel/domain';
import { Injectable, type CanActivate, type ExecutionContext } from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import { pathId } from '../common/params';
import { notFound, Refusal } from '../common/refusal';
import { PatientAccess } from '../links/patient-access';
import { ALLOWED_ROLES, type CallerRequest } from './caller';

const PATIENT_ROUTE = /^\/patients\/:(\w+)/;

/** Checks access to the patient on every route under /patients/:id, and then the route's roles. */
@Injectable()
export class PermissionGuard implements CanActivate {
  constructor(
    private readonly reflector: Reflector,
    private readonly access: PatientAccess,
  ) {}

  async canActivate(context: ExecutionContext) {
    const { caller, route, params } = context.switchToHttp().getRequest<CallerRequest>();

    const patientParam = PATIENT_ROUTE.exec(route.path)?.[1];
    if (patientParam) {
      const patientId = pathId(params[patientParam]);
      if (!caller || !(await this.access.maySee(caller, patientId))) throw notFound();
    }

    const roles = this.reflector.getAllAndOverride<Role[] | undefined>(ALLOWED_ROLES, [
      context.getHandler(),
      context.getClass(),
    ]);
    if (roles && !roles.some(role => role === caller?.role)) {
      throw new Refusal(403, 'forbidden', `Only a ${roles.join(' or ')} can do this`);
    }
    return true;
  }
}
