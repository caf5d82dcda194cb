import { z } from 'zod';

import { ROLES } from '../domain/enums';

export const inviteResponse = z
  .object({
    id: z.string(),
    email: z.string(),
    role: z.enum(ROLES),
    branchIds: z.array(z.string()),
    isSent: z.boolean().describe('False when the mail server did not take the e-mail; resend it'),
    expiresAt: z.string(),
  })
  .meta({ id: 'Invite' });
export type InviteResponse = z.infer<typeof inviteResponse>;

export const inviteListResponse = z.object({ invites: z.array(inviteResponse) });
export type InviteListResponse = z.infer<typeof inviteListResponse>;
