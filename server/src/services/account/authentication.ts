import { differenceInHours, subDays } from 'date-fns';

import { selectRows } from '../../database/queries';
import { ForbiddenError, UnauthorizedError } from '../../domain/errors';
import { Session } from '../../models/Session';
import type { Actor, AppContext, StaffContext, UserContext } from '../context';
import { hashToken } from './tokens';

export const SESSION_IDLE_DAYS = 60;

/** `actor` is null until the user creates or joins a business. */
export type SessionContext = UserContext & { actor: Actor | null };

interface SessionRow {
  sessionId: string;
  lastUsedAt: Date;
  user: UserContext['user'];
  actor: Actor | null;
}

/** The `Actor` of the row `staff`, as JSON. */
const ACTOR_JSON = `json_build_object(
  'staffId', staff.id, 'businessId', staff.business_id, 'role', staff.role,
  'permissionOverrides', staff.permission_overrides, 'active', staff.active,
  'branches', (
    SELECT coalesce(json_agg(json_build_object(
      'id', id, 'name', name, 'code', code, 'timeZone', time_zone, 'active', active
    ) ORDER BY name), '[]')
    FROM branches
    WHERE business_id = staff.business_id AND (staff.role = 'owner' OR id = ANY(staff.branch_ids))
  ))`;

async function loadSession(
  context: AppContext,
  column: 'id' | 'token_hash',
  value: string,
): Promise<SessionContext> {
  const now = context.clock.now();
  const [row] = await selectRows<SessionRow>(
    context,
    `SELECT sessions.id AS "sessionId", sessions.last_used_at AS "lastUsedAt",
            json_build_object('id', users.id, 'name', users.name, 'email', users.email) AS "user",
            (SELECT ${ACTOR_JSON} FROM staff WHERE staff.user_id = users.id) AS actor
     FROM sessions JOIN users ON users.id = sessions.user_id
     WHERE sessions.${column} = $value AND sessions.last_used_at > $idleLimit`,
    { value, idleLimit: subDays(now, SESSION_IDLE_DAYS) },
  );
  if (!row)
    throw new UnauthorizedError('invalid_token', 'the bearer token is unknown or has expired');

  const { sessionId, lastUsedAt, user, actor } = row;
  // At most once an hour, so that a read does not also cost a write.
  if (differenceInHours(now, lastUsedAt) >= 1) {
    await Session.update({ lastUsedAt: now }, { where: { id: sessionId } });
  }
  return { ...context, sessionId, user, actor };
}

export function authenticate(context: AppContext, token: string): Promise<SessionContext> {
  return loadSession(context, 'token_hash', hashToken(token));
}

/** Reads the session again, for a request that has been waiting. */
export async function reauthenticate(context: UserContext): Promise<StaffContext> {
  const session = await loadSession(context, 'id', context.sessionId);
  assertNotDeactivated(session);
  return toStaffContext(session);
}

export function assertNotDeactivated({ actor }: SessionContext): void {
  if (actor && !actor.active) {
    throw new UnauthorizedError('staff_deactivated', `staff ${actor.staffId} is deactivated`);
  }
}

export function toStaffContext(session: SessionContext): StaffContext {
  const { actor, user } = session;
  if (!actor) throw new ForbiddenError('no_business', `user ${user.id} belongs to no business`);
  return { ...session, actor };
}
