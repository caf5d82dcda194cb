import { z } from 'zod';

import { createTextField, idField, nameField } from '../domain/fields';
import { LIMITS } from '../domain/limits';
import { MUTATION_TYPES, mutationDefinitions, mutationEnvelope } from '../domain/mutations';
import { RECORD_TYPES, recordSchemas } from '../domain/records';
import { booleanParameter, errorResponse } from './commonSchemas';

export const registerDeviceBody = z.object({ name: nameField });
export type RegisterDeviceBody = z.infer<typeof registerDeviceBody>;

export const registerDeviceResponse = z.object({ id: z.string(), prefix: z.string() });
export type RegisterDeviceResponse = z.infer<typeof registerDeviceResponse>;

export const pullQuery = z.object({
  since: createTextField(1_000).optional().describe('The last cursor; empty for a first sync'),
  timeoutSeconds: z.coerce
    .number()
    .min(0)
    .max(18)
    .optional()
    .describe('Waits this long for a change'),
  deviceId: idField.optional(),
  isQueueEmpty: booleanParameter
    .optional()
    .describe('With deviceId and a current cursor, records that the device has sent everything'),
});
export type PullQuery = z.infer<typeof pullQuery>;

const changeFields = {
  id: z.string(),
  version: z.number(),
  retainUntil: z.string().nullable().describe('The device drops the record after this date'),
};

const pullFields = {
  cursor: z.string(),
  hasMore: z.boolean(),
  requiresReset: z
    .boolean()
    .describe('This page starts a new copy, which replaces the old one after the last page'),
  version: z.number().describe('The copy is complete up to this version when hasMore is false'),
  scope: z.string().describe('Changes at a reset; versions are comparable only within one scope'),
  serverTime: z.string(),
};

export const pullResponse = z.object({
  ...pullFields,
  records: z.array(z.object({ ...changeFields, type: z.enum(RECORD_TYPES), data: z.unknown() })),
});
export type PullResponse = z.infer<typeof pullResponse>;

const typedChange = z
  .union(
    RECORD_TYPES.map((type) =>
      z.object({
        ...changeFields,
        type: z.literal(type),
        data: z.union([recordSchemas[type], z.null()]),
      }),
    ),
  )
  .meta({ id: 'RecordChange', description: 'A null `data` removes the record from the copy' });

export const documentedPullResponse = z
  .object({ ...pullFields, records: z.array(typedChange) })
  .meta({ id: 'PullResponse' });

export const pushBody = z.object({
  deviceId: idField,
  mutations: z.array(mutationEnvelope).max(LIMITS.mutationsPerPush),
});
export type PushBody = z.infer<typeof pushBody>;

const typedMutation = z
  .union(
    MUTATION_TYPES.map((type) =>
      mutationEnvelope.extend({
        type: z.literal(type),
        payload: mutationDefinitions[type].payload,
      }),
    ),
  )
  .meta({ id: 'Mutation' });

export const documentedPushBody = pushBody.extend({
  mutations: z.array(typedMutation).max(LIMITS.mutationsPerPush),
});

const mutationResult = z
  .object({
    id: z.string(),
    status: z.number().describe('200, or the HTTP status of the rejection'),
    error: errorResponse.optional(),
  })
  .meta({ id: 'MutationResult' });
export type MutationResult = z.infer<typeof mutationResult>;

/** After a rejection the body also holds that mutation's error, and the HTTP status is its status. */
export const pushResponse = z
  .object({
    version: z.number(),
    results: z.array(mutationResult),
    ...errorResponse.partial().shape,
  })
  .meta({ id: 'PushResponse' });
export type PushResponse = z.infer<typeof pushResponse>;
