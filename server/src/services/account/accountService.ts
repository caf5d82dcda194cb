import { UniqueConstraintError } from 'sequelize';

import type { LoginInput, RegisterInput } from '../../domain/accountInputs';
import { ConflictError, UnauthorizedError } from '../../domain/errors';
import { Staff } from '../../models/Staff';
import { User } from '../../models/User';
import type { CurrentUserResponse } from '../../schemas/accountSchemas';
import type { AppContext, UserContext } from '../context';
import { serializeRecord } from '../serialize';
import { hashPassword, verifyPassword } from './passwordService';
import { createSession } from './sessionService';

/** Returns the bearer token of the new user's first session. */
export async function registerUser(
  context: AppContext,
  { name, email, password, deviceName }: RegisterInput,
): Promise<string> {
  const passwordHash = await hashPassword(password);
  try {
    const user = await User.create({ name, email, passwordHash, createdAt: context.clock.now() });
    return await createSession(context, user.id, deviceName);
  } catch (error) {
    if (!(error instanceof UniqueConstraintError)) throw error;
    throw new ConflictError('email_taken', 'email belongs to an existing account');
  }
}

export async function logInUser(
  context: AppContext,
  input: LoginInput,
  clientAddress: string,
): Promise<string> {
  const user = await verifyPassword(context, input, clientAddress);
  if (!user) throw new UnauthorizedError('invalid_credentials', 'email or password is wrong');
  return createSession(context, user.id, input.deviceName);
}

export async function getCurrentUser({ user }: UserContext): Promise<CurrentUserResponse> {
  const staff = await Staff.findOne({ where: { userId: user.id } });
  return {
    user,
    businessId: staff?.businessId ?? null,
    staff: staff && serializeRecord('staff', staff),
  };
}
