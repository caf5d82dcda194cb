import { z } from 'zod';

import { REJECTION_STATUSES, ROLES } from '../enums';
import { CASHIER_SWITCHES } from '../permissions';

export const businessRecord = z
  .object({
    id: z.string(),
    name: z.string(),
    currency: z.string(),
    currencyExponent: z.number(),
    taxRate: z.number(),
    pricesIncludeTax: z.boolean(),
    roundingIncrement: z.number(),
    phone: z.string(),
    taxId: z.string(),
    receiptText: z.string(),
    createdAt: z.string(),
  })
  .meta({ id: 'Business' });

export const branchRecord = z
  .object({
    id: z.string(),
    name: z.string(),
    code: z.string(),
    timeZone: z.string(),
    address: z.string(),
    active: z.boolean(),
  })
  .meta({ id: 'Branch' });

export const permissionOverridesSchema = z.partialRecord(z.enum(CASHIER_SWITCHES), z.boolean());

export const staffRecord = z
  .object({
    id: z.string(),
    name: z.string(),
    /** Sent to Owners and to the staff member themselves. */
    email: z.string().optional(),
    role: z.enum(ROLES),
    branchIds: z.array(z.string()),
    permissionOverrides: permissionOverridesSchema,
    practising: z.boolean(),
    active: z.boolean(),
  })
  .meta({ id: 'Staff' });

export const rejectedMutationRecord = z
  .object({
    id: z.string(),
    staffId: z.string(),
    deviceId: z.string(),
    type: z.string(),
    payload: z.unknown().optional(),
    createdAt: z.string(),
    rejectedAt: z.string(),
    error: z.object({
      code: z.string(),
      message: z.string(),
      details: z.record(z.string(), z.unknown()),
    }),
    status: z.enum(REJECTION_STATUSES),
  })
  .meta({ id: 'RejectedMutation' });
