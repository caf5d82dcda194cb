import { subDays } from 'date-fns';
import { Op } from 'sequelize';

import { NotFoundError } from '../../domain/errors';
import { Session } from '../../models/Session';
import type { SessionListResponse } from '../../schemas/accountSchemas';
import type { AppContext, UserContext } from '../context';
import { SESSION_IDLE_DAYS } from './authentication';
import { generateToken, hashToken } from './tokens';

/** Returns the new session's bearer token. */
export async function createSession(
  context: AppContext,
  userId: string,
  deviceName?: string,
): Promise<string> {
  const token = generateToken();
  const now = context.clock.now();
  await Session.create({
    userId,
    deviceName,
    tokenHash: hashToken(token),
    createdAt: now,
    lastUsedAt: now,
  });
  return token;
}

export async function listSessions(context: UserContext): Promise<SessionListResponse> {
  const idleLimit = subDays(context.clock.now(), SESSION_IDLE_DAYS);
  const sessions = await Session.findAll({
    where: { userId: context.user.id, lastUsedAt: { [Op.gt]: idleLimit } },
    order: [['lastUsedAt', 'DESC']],
  });
  return {
    sessions: sessions.map(({ id, deviceName, lastUsedAt }) => ({
      id,
      deviceName,
      lastUsedAt: lastUsedAt.toISOString(),
      isCurrent: id === context.sessionId,
    })),
  };
}

export async function endSession({ user }: UserContext, sessionId: string): Promise<void> {
  const deletedCount = await Session.destroy({ where: { id: sessionId, userId: user.id } });
  if (deletedCount === 0) throw new NotFoundError('Session', sessionId);
}
