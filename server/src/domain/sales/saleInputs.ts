import { z } from 'zod';

import { PAYMENT_METHODS } from '../enums';
import { idField, nameField, qtyField } from '../fields';
import { LIMITS } from '../limits';

export const voidInput = z.object({
  reason: nameField,
  /** The reversal's id. */
  id: idField.optional(),
  /** The open shift whose drawer pays the cash back. */
  shiftId: idField.nullish(),
});
export type VoidInput = z.infer<typeof voidInput>;

export const refundInput = voidInput.extend({
  id: idField,
  lines: z
    .array(z.object({ lineId: idField, qty: qtyField }))
    .min(1)
    .max(LIMITS.linesPerSale)
    .refine((lines) => new Set(lines.map((line) => line.lineId)).size === lines.length, {
      message: 'each lineId must appear once',
    }),
  restock: z.boolean(),
  /** Defaults to the methods that paid the sale. */
  method: z.enum(PAYMENT_METHODS).optional(),
});
export type RefundInput = z.infer<typeof refundInput>;

/** `voided` matches voided sales and their voids; `flagged` those that await a review. */
export const SALE_STATUS_FILTERS = ['completed', 'voided', 'refund', 'flagged'] as const;
export type SaleStatusFilter = (typeof SALE_STATUS_FILTERS)[number];
