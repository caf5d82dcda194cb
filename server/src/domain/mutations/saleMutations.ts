import { z } from 'zod';

import { LINE_TYPES, PAYMENT_METHODS } from '../enums';
import { amountField, idField, nameField, percentField, qtyField, shortTextField } from '../fields';
import { LIMITS } from '../limits';
import type { MutationDefinitions } from './mutationDefinition';

export const MAX_PAYMENT_COUNT = 20;

const saleLineInput = z.object({
  itemType: z.enum(LINE_TYPES),
  itemId: idField,
  qty: qtyField,
  price: amountField,
  discount: amountField,
  chargeId: idField.optional(),
  packageCreditId: idField.optional(),
  doctorId: idField.optional(),
});

const paymentInput = z.object({
  method: z.enum(PAYMENT_METHODS),
  /** What was tendered. */
  amount: amountField,
  reference: shortTextField.optional(),
});

const saleInput = z.object({
  id: idField,
  branchId: idField,
  number: nameField,
  taxRate: percentField,
  pricesIncludeTax: z.boolean(),
  roundingIncrement: amountField.min(1),
  lines: z.array(saleLineInput).min(1).max(LIMITS.linesPerSale),
  orderDiscount: amountField,
  total: amountField,
  payments: z.array(paymentInput).max(MAX_PAYMENT_COUNT),
  shiftId: idField.nullish(),
  customerId: idField.nullish(),
  petId: idField.nullish(),
});

export type SaleLineInput = z.infer<typeof saleLineInput>;
export type PaymentInput = z.infer<typeof paymentInput>;
export type SaleInput = z.infer<typeof saleInput>;

export const saleMutations = {
  'sale.complete': { permission: 'sell', payload: saleInput },
} satisfies MutationDefinitions;
