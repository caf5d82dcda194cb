import { z } from 'zod';

import { codeField } from './accountInputs';
import { ROLES } from './enums';
import { emailField, idField, nameField } from './fields';
import { permissionOverridesSchema } from './records/businessRecords';

const accessFields = z.object({ role: z.enum(ROLES), branchIds: z.array(idField).max(1_000) });

/** An Owner works in every branch; every other role needs at least one. */
export function hasRequiredBranches({ role, branchIds }: z.infer<typeof accessFields>): boolean {
  return role === 'owner' || branchIds.length > 0;
}

const BRANCH_REQUIRED_ISSUE = {
  path: ['branchIds'],
  message: 'branchIds must not be empty for a role other than owner',
  params: { rule: 'branch_required' },
};

export const inviteInput = accessFields
  .extend({ email: emailField })
  .refine(hasRequiredBranches, BRANCH_REQUIRED_ISSUE);
export type InviteInput = z.infer<typeof inviteInput>;

export const inviteAcceptanceInput = z.object({ code: codeField });
export type InviteAcceptanceInput = z.infer<typeof inviteAcceptanceInput>;

const staffFields = accessFields.extend({
  name: nameField,
  permissionOverrides: permissionOverridesSchema,
  practising: z.boolean(),
});

export const staffInput = staffFields.refine(hasRequiredBranches, BRANCH_REQUIRED_ISSUE);

export const staffChanges = staffFields.extend({ active: z.boolean() }).partial();
export type StaffChanges = z.infer<typeof staffChanges>;
