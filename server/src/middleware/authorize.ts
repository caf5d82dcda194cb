import type { Request } from 'express';

import { ForbiddenError, UnauthorizedError } from '../domain/errors';
import { hasPermission } from '../domain/permissions';
import type { Route } from '../http/route';
import {
  assertNotDeactivated,
  authenticate,
  toStaffContext,
} from '../services/account/authentication';
import type { AppContext } from '../services/context';

export function readBearerToken(request: Request): string | undefined {
  return /^Bearer (\S+)$/i.exec(request.get('authorization') ?? '')?.[1];
}

/** Enforces `route.access` and returns the context that its controller expects. */
export async function authorize(
  context: AppContext,
  route: Route,
  request: Request,
): Promise<AppContext> {
  const { access } = route;
  if (access === 'public') return context;

  const token = readBearerToken(request);
  if (!token)
    throw new UnauthorizedError('missing_token', 'the Authorization header has no bearer token');
  const session = await authenticate(context, token);
  if (!route.allowsDeactivatedStaff) assertNotDeactivated(session);
  if (access === 'user') return session;

  const staffContext = toStaffContext(session);
  if (access === 'staff') return staffContext;

  const permissions = [access].flat();
  if (!permissions.some((permission) => hasPermission(staffContext.actor, permission))) {
    throw new ForbiddenError(
      'permission_denied',
      `role ${staffContext.actor.role} lacks permission ${permissions.join(' or ')}`,
      { permissions },
    );
  }
  return staffContext;
}
