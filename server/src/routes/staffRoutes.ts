import * as staffController from '../controllers/staffController';
import { inviteAcceptanceInput, inviteInput, staffChanges } from '../domain/staffInputs';
import { defineRoute } from '../http/route';
import { idParams } from '../schemas/commonSchemas';
import { inviteListResponse, inviteResponse } from '../schemas/staffSchemas';

export const staffRoutes = [
  defineRoute({
    method: 'patch',
    path: '/staff/{id}',
    summary: "Edit a staff member's role, branches, switches or status",
    access: 'manageBusiness',
    params: idParams,
    body: staffChanges,
    controller: staffController.updateStaff,
  }),
  defineRoute({
    method: 'get',
    path: '/invites',
    summary: 'List pending invites',
    access: 'manageBusiness',
    response: inviteListResponse,
    controller: staffController.listInvites,
  }),
  defineRoute({
    method: 'post',
    path: '/invites',
    summary: 'E-mail an invite code',
    access: 'manageBusiness',
    body: inviteInput,
    response: inviteResponse,
    controller: staffController.createInvite,
  }),
  defineRoute({
    method: 'post',
    path: '/invites/{id}/resend',
    summary: 'E-mail a new code, which replaces the previous one',
    access: 'manageBusiness',
    params: idParams,
    response: inviteResponse,
    controller: staffController.resendInvite,
  }),
  defineRoute({
    method: 'post',
    path: '/invites/{id}/revoke',
    summary: 'Revoke a pending invite',
    access: 'manageBusiness',
    params: idParams,
    controller: staffController.revokeInvite,
  }),
  defineRoute({
    method: 'post',
    path: '/invites/accept',
    summary: 'Join a business with an invite code',
    access: 'user',
    body: inviteAcceptanceInput,
    controller: staffController.acceptInvite,
  }),
];
