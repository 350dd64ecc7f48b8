import type { Role, User } from '@daykeel/domain';
import {
  applyDecorators,
  createParamDecorator,
  SetMetadata,
  type ExecutionContext,
} from '@nestjs/common';
import { ApiSecurity } from '@nestjs/swagger';
import type { Request } from 'express';

/** Who is asking, and from which session. */
export interface Caller extends Omit<User, 'createdAt' | 'hasPassword'> {
  sessionId: string;
}

export interface CallerRequest extends Request {
  caller?: Caller;
}

export const IS_PUBLIC = Symbol('public');
export const ALLOWED_ROLES = Symbol('roles');

/** Every route without this needs a session. */
export const Public = () => applyDecorators(SetMetadata(IS_PUBLIC, true), ApiSecurity({}));

/** Other roles get 403. */
export const Roles = (...roles: Role[]) => SetMetadata(ALLOWED_ROLES, roles);

export const CurrentUser = createParamDecorator(
  (_data: unknown, context: ExecutionContext) =>
    context.switchToHttp().getRequest<CallerRequest>().caller,
);
