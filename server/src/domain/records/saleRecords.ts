import { z } from 'zod';

import {
  DEPARTMENTS,
  LINE_TYPES,
  PAYMENT_METHODS,
  SALE_FLAGS,
  SALE_KINDS,
  SALE_STATUSES,
} from '../enums';

const saleLineRecord = z
  .object({
    id: z.string(),
    itemType: z.enum(LINE_TYPES),
    itemId: z.string(),
    name: z.string(),
    category: z.string(),
    department: z.enum(DEPARTMENTS),
    qty: z.number(),
    price: z.number(),
    discount: z.number(),
    netSales: z.number(),
    tax: z.number(),
    chargeId: z.string().nullable(),
    packageCreditId: z.string().nullable(),
    doctorId: z.string().nullable(),
    originalLineId: z.string().nullable(),
  })
  .meta({ id: 'SaleLine' });

const paymentRecord = z
  .object({
    method: z.enum(PAYMENT_METHODS),
    /** What was tendered. */
    amount: z.number(),
    change: z.number(),
    reference: z.string(),
  })
  .meta({ id: 'Payment' });

/** A void or refund is a sale with `originalSaleId` and negative lines and payments. */
export const saleRecord = z
  .object({
    id: z.string(),
    branchId: z.string(),
    businessDate: z.string(),
    number: z.string(),
    kind: z.enum(SALE_KINDS),
    status: z.enum(SALE_STATUSES),
    originalSaleId: z.string().nullable(),
    customerId: z.string().nullable(),
    petId: z.string().nullable(),
    visitId: z.string().nullable(),
    cashierId: z.string(),
    shiftId: z.string().nullable(),
    taxRate: z.number(),
    pricesIncludeTax: z.boolean(),
    roundingIncrement: z.number(),
    orderDiscount: z.number(),
    subtotal: z.number(),
    netSales: z.number(),
    tax: z.number(),
    rounding: z.number(),
    total: z.number(),
    lines: z.array(saleLineRecord),
    payments: z.array(paymentRecord),
    reason: z.string(),
    flags: z.array(z.enum(SALE_FLAGS)),
    reviewedAt: z.string().nullable(),
    offlineCreated: z.boolean(),
    createdAt: z.string(),
  })
  .meta({ id: 'Sale' });

export const packageCreditRecord = z
  .object({
    id: z.string(),
    customerId: z.string(),
    packageName: z.string(),
    serviceId: z.string(),
    totalQty: z.number(),
    usedQty: z.number(),
    createdAt: z.string(),
  })
  .meta({ id: 'PackageCredit' });
