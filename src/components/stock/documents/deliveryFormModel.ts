import { CASH_ACCOUNTS } from '@domain/enums';
import { amountField, qtyField, shortTextField } from '@domain/fields';
import { multiplyAmount, prorateAmount, sumAmounts } from '@domain/money';
import { stockNoteField, type DeliveryInput } from '@domain/stock/stockInputs';
import { z } from 'zod';

import { toFiniteNumber, type FormDraft, type ZodForm } from '@/components/ui';

export const COST_BASES = ['unit', 'line'] as const;
export type CostBasis = (typeof COST_BASES)[number];

export const deliveryFormSchema = z.object({
  supplier: shortTextField,
  note: stockNoteField,
  /** An invoice's line total need not divide into whole minor units, so either can be typed. */
  costBasis: z.enum(COST_BASES),
  lines: z.array(z.object({ itemId: z.string(), qty: qtyField, cost: amountField })),
  account: z.enum(['none', ...CASH_ACCOUNTS]),
  shiftId: z.string().nullable(),
});

type DeliveryValues = z.output<typeof deliveryFormSchema>;
type DraftLine = FormDraft<DeliveryValues>['lines'][number];
export type DeliveryForm = ZodForm<typeof deliveryFormSchema>;

export function getLineTotal(line: DraftLine, costBasis: CostBasis): number {
  const cost = toFiniteNumber(line.cost);
  return costBasis === 'line' ? cost : multiplyAmount(cost, toFiniteNumber(line.qty));
}

export function sumLineTotals(lines: readonly DraftLine[], costBasis: CostBasis): number {
  return sumAmounts(lines.map((line) => getLineTotal(line, costBasis)));
}

/** Restates a line's cost, typed in the other basis, in `costBasis`. */
export function convertLineCost(line: DraftLine, costBasis: CostBasis): number | null {
  const qty = toFiniteNumber(line.qty);
  if (qty === 0 || line.cost === null) return null;
  if (costBasis === 'line') return getLineTotal(line, 'unit');
  return prorateAmount(toFiniteNumber(line.cost), 1, qty);
}

export function toDeliveryInput(
  values: DeliveryValues,
  branchId: string,
): Omit<DeliveryInput, 'id'> {
  const { supplier, note, account, costBasis } = values;
  const shiftId = account === 'cash' ? (values.shiftId ?? undefined) : undefined;
  return {
    branchId,
    supplier,
    note,
    lines: values.lines.map((line) => {
      return { itemId: line.itemId, qty: line.qty, totalCost: getLineTotal(line, costBasis) };
    }),
    payment: account === 'none' ? undefined : { account, shiftId },
  };
}
