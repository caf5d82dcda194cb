import { z } from 'zod';

import { CASH_ACCOUNTS, CASH_CLASSES, CASH_ENTRY_TYPES } from '../enums';

export const cashCategoryRecord = z
  .object({
    id: z.string(),
    name: z.string(),
    cashClass: z.enum(CASH_CLASSES),
    archived: z.boolean(),
  })
  .meta({ id: 'CashCategory' });

export const cashEntryRecord = z
  .object({
    id: z.string(),
    branchId: z.string(),
    businessDate: z.string(),
    type: z.enum(CASH_ENTRY_TYPES),
    account: z.enum(CASH_ACCOUNTS),
    cashClass: z.enum(CASH_CLASSES),
    categoryId: z.string().nullable(),
    category: z.string(),
    /** Signed: negative when money leaves the account. */
    amount: z.number(),
    note: z.string(),
    shiftId: z.string().nullable(),
    doctorId: z.string().nullable(),
    transferId: z.string().nullable(),
    originalEntryId: z.string().nullable(),
    actorId: z.string(),
    createdAt: z.string(),
  })
  .meta({ id: 'CashEntry' });

export const shiftRecord = z
  .object({
    id: z.string(),
    branchId: z.string(),
    staffId: z.string(),
    deviceId: z.string(),
    openedAt: z.string(),
    openingCash: z.number(),
    closedAt: z.string().nullable(),
    closedDate: z.string().nullable(),
    countedCash: z.number().nullable(),
    note: z.string(),
    reviewedAt: z.string().nullable(),
  })
  .meta({ id: 'Shift' });
