import { z } from 'zod';

import { staffRecord } from '../domain/records/businessRecords';
import { idResponse } from './commonSchemas';

export const tokenResponse = z.object({ token: z.string() });
export type TokenResponse = z.infer<typeof tokenResponse>;

export const currentUserResponse = z
  .object({
    user: z.object({ id: z.string(), name: z.string(), email: z.string() }),
    businessId: z.string().nullable().describe('Null until the user creates or joins a business'),
    staff: z.union([staffRecord, z.null()]),
  })
  .meta({ id: 'CurrentUser' });
export type CurrentUserResponse = z.infer<typeof currentUserResponse>;

export const createBusinessResponse = z.object({ business: idResponse, branch: idResponse });
export type CreateBusinessResponse = z.infer<typeof createBusinessResponse>;

const sessionSummary = z
  .object({
    id: z.string(),
    deviceName: z.string(),
    lastUsedAt: z.string(),
    isCurrent: z.boolean(),
  })
  .meta({ id: 'SessionSummary' });

export const sessionListResponse = z.object({ sessions: z.array(sessionSummary) });
export type SessionListResponse = z.infer<typeof sessionListResponse>;
