import { amountField, percentField, qtyField } from '@domain/fields';
import { multiplyAmount } from '@domain/money';
import { z } from 'zod';

import type { Discount } from './cart';

const discountForm = z.object({
  discountType: z.enum(['amount', 'percent']),
  discountAmount: amountField.nullable(),
  discountPercent: percentField.nullable(),
});
export type DiscountValues = z.infer<typeof discountForm>;

const DISCOUNT_ISSUE = { path: ['discountAmount'], params: { rule: 'discount_too_large' } };

function isDiscountWithin(values: DiscountValues, amount: number): boolean {
  return values.discountType === 'percent' || (values.discountAmount ?? 0) <= amount;
}

export function createOrderDiscountForm(lineTotal: number): typeof discountForm {
  return discountForm.refine((values) => isDiscountWithin(values, lineTotal), DISCOUNT_ISSUE);
}

export const cartLineForm = discountForm
  .extend({ qty: qtyField, price: amountField, doctorId: z.string().nullable() })
  .refine(
    (values) => isDiscountWithin(values, multiplyAmount(values.price, values.qty)),
    DISCOUNT_ISSUE,
  );

export function toDiscountValues(discount: Discount | undefined): DiscountValues {
  return {
    discountType: discount?.type ?? 'amount',
    discountAmount: discount?.type === 'amount' ? discount.value : null,
    discountPercent: discount?.type === 'percent' ? discount.value : null,
  };
}

export function toDiscount(values: DiscountValues): Discount | undefined {
  const value = values.discountType === 'amount' ? values.discountAmount : values.discountPercent;
  return value ? { type: values.discountType, value } : undefined;
}
