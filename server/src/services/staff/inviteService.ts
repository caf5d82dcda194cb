import { addDays } from 'date-fns';

import { ConflictError } from '../../domain/errors';
import type { InviteInput } from '../../domain/staffInputs';
import { Invite } from '../../models/Invite';
import { Staff } from '../../models/Staff';
import type { InviteResponse } from '../../schemas/staffSchemas';
import { generateCode, hashToken } from '../account/tokens';
import type { AppContext, ReadContext, WriteContext } from '../context';
import type { MailMessage } from '../mail/mailer';
import { buildInviteMail } from '../mail/messages';
import { getOwnedRow } from '../scope';
import { assertValidBranches } from './staffService';

const INVITE_DAYS = 7;

/** The code exists in clear only in `mail`. */
export interface IssuedInvite {
  invite: Invite;
  mail: MailMessage;
}

function serializeInvite(invite: Invite): InviteResponse {
  return { ...invite.get(), expiresAt: invite.expiresAt.toISOString() };
}

async function saveWithNewCode(context: WriteContext, invite: Invite): Promise<IssuedInvite> {
  const code = generateCode();
  invite.set({
    codeHash: hashToken(code),
    expiresAt: addDays(context.now, INVITE_DAYS),
    isSent: false,
  });
  await invite.save({ transaction: context.transaction });

  const mail = buildInviteMail({
    to: invite.email,
    businessName: context.business.name,
    role: invite.role,
    code,
    validDays: INVITE_DAYS,
  });
  return { invite, mail };
}

async function getPendingInvite(context: ReadContext, inviteId: string): Promise<Invite> {
  const invite = await getOwnedRow(context, Invite, inviteId);
  if (invite.status !== 'pending') {
    throw new ConflictError('invite_not_pending', `invite ${inviteId} is ${invite.status}`);
  }
  return invite;
}

/** Replaces any pending invite to the same address. */
export async function createInvite(
  context: WriteContext,
  input: InviteInput,
): Promise<IssuedInvite> {
  const { transaction } = context;
  const addressee = { businessId: context.business.id, email: input.email };
  await assertValidBranches(context, input.role, input.branchIds);
  if ((await Staff.count({ where: addressee, transaction })) > 0) {
    throw new ConflictError('already_staff', 'email belongs to a staff member of this business');
  }

  await Invite.update(
    { status: 'revoked' },
    { where: { ...addressee, status: 'pending' }, transaction },
  );
  return saveWithNewCode(context, Invite.build().set({ ...input, ...addressee }));
}

export async function renewInvite(context: WriteContext, inviteId: string): Promise<IssuedInvite> {
  return saveWithNewCode(context, await getPendingInvite(context, inviteId));
}

/** Call after the commit, so that a slow mail server does not hold the business's lock. */
export async function sendInvite(
  context: AppContext,
  { invite, mail }: IssuedInvite,
): Promise<InviteResponse> {
  try {
    await context.mailer.send(mail);
    await invite.update({ isSent: true });
  } catch (error) {
    context.logger.warn({ err: error, inviteId: invite.id }, 'invite e-mail failed');
  }
  return serializeInvite(invite);
}

export async function revokeInvite(context: WriteContext, inviteId: string): Promise<void> {
  const invite = await getPendingInvite(context, inviteId);
  await invite.update({ status: 'revoked' }, { transaction: context.transaction });
}

export async function listPendingInvites(context: ReadContext): Promise<InviteResponse[]> {
  const invites = await Invite.findAll({
    where: { businessId: context.business.id, status: 'pending' },
    order: ['email'],
    transaction: context.transaction,
  });
  return invites.map(serializeInvite);
}
