import { z } from 'zod';

import { codeField } from './accountInputs';
import { ROLES } from './enums';
import { emailField, idField, nameField } from './fields';
import { permissionOverridesSchema } from './records/businessRecords';

const branchIdsField = z.array(idField).max(1_000);

export const inviteInput = z.object({
  email: emailField,
  role: z.enum(ROLES),
  branchIds: branchIdsField,
});
export type InviteInput = z.infer<typeof inviteInput>;

export const inviteAcceptanceInput = z.object({ code: codeField });
export type InviteAcceptanceInput = z.infer<typeof inviteAcceptanceInput>;

export const staffChanges = z
  .object({
    name: nameField,
    role: z.enum(ROLES),
    branchIds: branchIdsField,
    permissionOverrides: permissionOverridesSchema,
    practising: z.boolean(),
    active: z.boolean(),
  })
  .partial();
export type StaffChanges = z.infer<typeof staffChanges>;
