import bcrypt from 'bcrypt';
import { UniqueConstraintError } from 'sequelize';

import type { LoginInput, RegisterInput } from '../../domain/accountInputs';
import { ConflictError, UnauthorizedError } from '../../domain/errors';
import { Session } from '../../models/Session';
import { Staff } from '../../models/Staff';
import { User } from '../../models/User';
import type { CurrentUserResponse } from '../../schemas/accountSchemas';
import type { AppContext, UserContext } from '../context';
import { serializeRecord } from '../serialize';
import { generateToken, hashToken } from './tokens';

const BCRYPT_COST = 11;

export function hashPassword(password: string): Promise<string> {
  return bcrypt.hash(password, BCRYPT_COST);
}

/** Returns the new session's bearer token. */
export async function createSession(context: AppContext, userId: string): Promise<string> {
  const token = generateToken();
  const now = context.clock.now();
  await Session.create({ userId, tokenHash: hashToken(token), createdAt: now, lastUsedAt: now });
  return token;
}

export async function registerUser(
  context: AppContext,
  { name, email, password }: RegisterInput,
): Promise<string> {
  const passwordHash = await hashPassword(password);
  try {
    const user = await User.create({ name, email, passwordHash, createdAt: context.clock.now() });
    return await createSession(context, user.id);
  } catch (error) {
    if (!(error instanceof UniqueConstraintError)) throw error;
    throw new ConflictError('email_taken', 'email belongs to an existing account');
  }
}

export async function logInUser(
  context: AppContext,
  { email, password }: LoginInput,
): Promise<string> {
  const user = await User.findOne({ where: { email } });
  if (!user || !(await bcrypt.compare(password, user.passwordHash))) {
    throw new UnauthorizedError('invalid_credentials', 'email or password is wrong');
  }
  return createSession(context, user.id);
}

export async function logOutUser({ sessionId }: UserContext): Promise<void> {
  await Session.destroy({ where: { id: sessionId } });
}

export async function getCurrentUser({ user }: UserContext): Promise<CurrentUserResponse> {
  const staff = await Staff.findOne({ where: { userId: user.id } });
  return {
    user,
    businessId: staff?.businessId ?? null,
    staff: staff && serializeRecord('staff', staff),
  };
}
