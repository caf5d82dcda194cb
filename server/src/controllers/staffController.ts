import type { InviteAcceptanceInput, InviteInput, StaffChanges } from '../domain/staffInputs';
import type { ControllerRequest } from '../http/route';
import type { IdParams } from '../schemas/commonSchemas';
import type { InviteListResponse, InviteResponse } from '../schemas/staffSchemas';
import type { UserContext } from '../services/context';
import * as inviteAcceptance from '../services/staff/acceptInvite';
import * as inviteService from '../services/staff/inviteService';
import * as staffService from '../services/staff/staffService';
import { runReadTransaction, runWriteTransaction } from '../services/transactions';

export function updateStaff({
  context,
  params,
  body,
}: ControllerRequest<{ params: IdParams; body: StaffChanges }>): Promise<void> {
  return runWriteTransaction(context, (writeContext) =>
    staffService.updateStaff(writeContext, params.id, body),
  );
}

export async function listInvites({ context }: ControllerRequest): Promise<InviteListResponse> {
  return { invites: await runReadTransaction(context, inviteService.listPendingInvites) };
}

export async function createInvite({
  context,
  body,
}: ControllerRequest<{ body: InviteInput }>): Promise<InviteResponse> {
  const issuedInvite = await runWriteTransaction(context, (writeContext) =>
    inviteService.createInvite(writeContext, body),
  );
  return inviteService.sendInvite(context, issuedInvite);
}

export async function resendInvite({
  context,
  params,
}: ControllerRequest<{ params: IdParams }>): Promise<InviteResponse> {
  const issuedInvite = await runWriteTransaction(context, (writeContext) =>
    inviteService.renewInvite(writeContext, params.id),
  );
  return inviteService.sendInvite(context, issuedInvite);
}

export function revokeInvite({
  context,
  params,
}: ControllerRequest<{ params: IdParams }>): Promise<void> {
  return runWriteTransaction(context, (writeContext) =>
    inviteService.revokeInvite(writeContext, params.id),
  );
}

export function acceptInvite({
  context,
  body,
  clientAddress,
}: ControllerRequest<{ body: InviteAcceptanceInput }, UserContext>): Promise<void> {
  return inviteAcceptance.acceptInvite(context, body.code, clientAddress);
}
