import type { z } from 'zod';

import type { Permission } from '../permissions';

export interface MutationDefinition {
  permission: Permission;
  /** May only gain optional fields: devices keep queued payloads across upgrades. */
  payload: z.ZodType;
}

export type MutationDefinitions = Record<string, MutationDefinition>;
