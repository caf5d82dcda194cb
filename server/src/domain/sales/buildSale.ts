import { toBusinessDate } from '../dates';
import { ValidationError } from '../errors';
import { deriveId } from '../ids';
import type { SaleInput } from '../mutations/saleMutations';
import type { RecordOf } from '../records';
import { settlePayments } from './payments';
import type { ResolvedLine } from './resolveLines';
import { calculateSaleTotals, type SalesFigures } from './saleTotals';

export type SaleRecord = RecordOf<'sale'>;
export type SaleLineRecord = SaleRecord['lines'][number];

/** A sale record with the figures that only reports read. */
export interface BuiltSale extends Omit<SaleRecord, 'lines'>, SalesFigures {
  lines: (SaleLineRecord & SalesFigures)[];
}

export interface SaleOrigin {
  cashierId: string;
  timeZone: string;
  createdAt: Date;
  offlineCreated: boolean;
}

/** A service sold with a doctor and without a charge makes its own, which carries the fee. */
export function isDirectService({ input, charge }: ResolvedLine): boolean {
  return input.itemType === 'service' && input.doctorId !== undefined && !charge;
}

export function getDirectChargeId(lineId: string): string {
  return deriveId('saleCharge', lineId);
}

function buildLine(line: ResolvedLine): Omit<SaleLineRecord, 'netSales' | 'tax'> {
  const { id, input, name, category, department, charge, credit } = line;
  const { itemType, itemId, qty, price, discount } = input;
  const performance = isDirectService(line)
    ? { chargeId: getDirectChargeId(id), doctorId: input.doctorId ?? null }
    : { chargeId: charge?.id ?? null, doctorId: charge?.doctorId ?? null };
  return {
    id,
    itemType,
    itemId,
    name,
    category,
    department,
    qty,
    price,
    discount,
    ...performance,
    packageCreditId: credit?.id ?? null,
    originalLineId: null,
  };
}

/** Recomputes a sale from its lines; the server and the device's prediction both use it. */
export function buildSale(
  input: SaleInput,
  resolvedLines: readonly ResolvedLine[],
  origin: SaleOrigin,
): BuiltSale {
  const totals = calculateSaleTotals({ ...input, lines: resolvedLines.map(buildLine) });
  if (totals.total !== input.total) {
    throw new ValidationError(
      'total_mismatch',
      `total ${input.total} differs from the recomputed total ${totals.total}`,
      { total: totals.total },
    );
  }

  const charges = resolvedLines.flatMap((line) => line.charge ?? []);
  return {
    ...totals,
    id: input.id,
    branchId: input.branchId,
    businessDate: toBusinessDate(origin.createdAt, origin.timeZone),
    number: input.number,
    kind: 'sale',
    status: 'completed',
    originalSaleId: null,
    customerId: charges[0]?.customerId ?? input.customerId ?? null,
    petId: input.petId ?? null,
    visitId: charges.find((charge) => charge.visitId)?.visitId ?? null,
    cashierId: origin.cashierId,
    shiftId: input.shiftId ?? null,
    taxRate: input.taxRate,
    pricesIncludeTax: input.pricesIncludeTax,
    roundingIncrement: input.roundingIncrement,
    orderDiscount: input.orderDiscount,
    payments: settlePayments(totals.total, input.payments),
    reason: '',
    flags: [],
    reviewedAt: null,
    offlineCreated: origin.offlineCreated,
    createdAt: origin.createdAt.toISOString(),
  };
}
