import { randomUUID } from 'node:crypto';

import { ApiError, ForbiddenError } from '../../domain/errors';
import { Invite } from '../../models/Invite';
import { Staff } from '../../models/Staff';
import { verifyWithThrottle } from '../account/throttle';
import { hashToken } from '../account/tokens';
import { recordAuditEntry } from '../audit/auditLog';
import { assertUserHasNoBusiness } from '../business/createBusiness';
import type { Actor, UserContext, WriteContext } from '../context';
import { trackChange } from '../sync/changeLog';
import { runWriteTransaction } from '../transactions';

function createInvalidCodeError(): ApiError {
  return new ApiError(404, 'invalid_code', 'code is wrong, used or revoked');
}

async function joinBusiness(
  context: WriteContext,
  user: UserContext['user'],
  invite: Invite,
): Promise<void> {
  const { transaction, actor } = context;
  await assertUserHasNoBusiness(user.id, transaction);
  // The Owner may have revoked or renewed the invite before this transaction got the lock.
  const [acceptedCount] = await Invite.update(
    { status: 'accepted' },
    { where: { id: invite.id, codeHash: invite.codeHash, status: 'pending' }, transaction },
  );
  if (acceptedCount === 0) throw createInvalidCodeError();

  const access = { role: invite.role, branchIds: invite.branchIds };
  await Staff.create(
    {
      ...access,
      id: actor.staffId,
      businessId: actor.businessId,
      userId: user.id,
      name: user.name,
      email: user.email,
    },
    { transaction },
  );
  await recordAuditEntry(
    context,
    { type: 'staff', id: actor.staffId, name: user.name },
    {},
    access,
  );
  trackChange(context, { type: 'staff', id: actor.staffId });
}

export async function acceptInvite(
  context: UserContext,
  code: string,
  clientAddress: string,
): Promise<void> {
  const { user } = context;
  const invite = await verifyWithThrottle(
    context,
    { action: 'inviteCode', email: user.email, clientAddress },
    () => Invite.findOne({ where: { codeHash: hashToken(code), status: 'pending' } }),
  );
  if (!invite) throw createInvalidCodeError();
  if (invite.email !== user.email) {
    throw new ForbiddenError(
      'invite_email_mismatch',
      "code was sent to an address other than the user's",
    );
  }
  if (invite.expiresAt <= context.clock.now()) {
    throw new ApiError(410, 'invite_expired', `code expired at ${invite.expiresAt.toISOString()}`);
  }

  const actor: Actor = {
    staffId: randomUUID(),
    businessId: invite.businessId,
    role: invite.role,
    permissionOverrides: {},
    active: true,
    branches: [],
  };
  await runWriteTransaction({ ...context, actor }, (writeContext) =>
    joinBusiness(writeContext, user, invite),
  );
}
