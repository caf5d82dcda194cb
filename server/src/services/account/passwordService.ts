import bcrypt from 'bcrypt';
import { addMinutes } from 'date-fns';
import { Op } from 'sequelize';

import type { PasswordChangeInput, PasswordResetInput } from '../../domain/accountInputs';
import { ValidationError } from '../../domain/errors';
import { PasswordReset } from '../../models/PasswordReset';
import { Session } from '../../models/Session';
import { User } from '../../models/User';
import type { AppContext, UserContext } from '../context';
import { buildPasswordResetMail } from '../mail/messages';
import { assertNotThrottled, recordAttempt, verifyWithThrottle } from './throttle';
import { generateCode, hashToken } from './tokens';

const BCRYPT_COST = 11;
const RESET_CODE_MINUTES = 30;

export function hashPassword(password: string): Promise<string> {
  return bcrypt.hash(password, BCRYPT_COST);
}

/** Returns the user with these credentials, or null. */
export function verifyPassword(
  context: AppContext,
  credentials: { email: string; password: string },
  clientAddress: string,
): Promise<User | null> {
  const { email, password } = credentials;
  return verifyWithThrottle(context, { action: 'password', email, clientAddress }, async () => {
    const user = await User.findOne({ where: { email } });
    return user && (await bcrypt.compare(password, user.passwordHash)) ? user : null;
  });
}

/** Also signs the user out everywhere but in `keptSessionIds`. */
async function replacePassword(
  context: AppContext,
  userId: string,
  password: string,
  keptSessionIds: string[],
): Promise<void> {
  const passwordHash = await hashPassword(password);
  await context.database.transaction(async (transaction) => {
    await User.update({ passwordHash }, { where: { id: userId }, transaction });
    await PasswordReset.destroy({ where: { userId }, transaction });
    await Session.destroy({ where: { userId, id: { [Op.notIn]: keptSessionIds } }, transaction });
  });
}

export async function changePassword(
  context: UserContext,
  input: PasswordChangeInput,
  clientAddress: string,
): Promise<void> {
  const credentials = { email: context.user.email, password: input.currentPassword };
  const user = await verifyPassword(context, credentials, clientAddress);
  if (!user) throw new ValidationError('wrong_password', 'currentPassword is wrong');
  await replacePassword(context, user.id, input.password, [context.sessionId]);
}

/** Answers alike whether or not `email` has an account. */
export async function requestPasswordReset(
  context: AppContext,
  email: string,
  clientAddress: string,
): Promise<void> {
  const attemptKey = { action: 'resetRequest', email, clientAddress } as const;
  await assertNotThrottled(context, attemptKey);
  await recordAttempt(context, attemptKey);

  const user = await User.findOne({ where: { email } });
  if (!user) return;

  const code = generateCode();
  const expiresAt = addMinutes(context.clock.now(), RESET_CODE_MINUTES);
  await PasswordReset.upsert({ userId: user.id, codeHash: hashToken(code), expiresAt });
  // Not awaited: the mail server's delay or failure would reveal that the account exists.
  context.mailer
    .send(buildPasswordResetMail({ to: email, code, validMinutes: RESET_CODE_MINUTES }))
    .catch((error: unknown) =>
      context.logger.error({ err: error }, 'password reset e-mail failed'),
    );
}

export async function resetPassword(
  context: AppContext,
  { email, code, password }: PasswordResetInput,
  clientAddress: string,
): Promise<void> {
  const reset = await verifyWithThrottle(
    context,
    { action: 'resetCode', email, clientAddress },
    async () => {
      const user = await User.findOne({ where: { email } });
      return (
        user &&
        PasswordReset.findOne({
          where: {
            userId: user.id,
            codeHash: hashToken(code),
            expiresAt: { [Op.gt]: context.clock.now() },
          },
        })
      );
    },
  );
  if (!reset) throw new ValidationError('invalid_code', 'code is wrong, used or expired');
  await replacePassword(context, reset.userId, password, []);
}
