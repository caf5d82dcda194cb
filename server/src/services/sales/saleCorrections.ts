import { randomUUID } from 'node:crypto';

import { toBusinessDate } from '../../domain/dates';
import { ConflictError } from '../../domain/errors';
import type { BuiltSale } from '../../domain/sales/buildSale';
import {
  buildReversalPayments,
  calculateReversal,
  getReversalLineId,
  resolveReversedRanges,
  type SaleWithReversals,
} from '../../domain/sales/reversal';
import type { RefundInput, VoidInput } from '../../domain/sales/saleInputs';
import { isAwaitingReview } from '../../domain/sales/saleReview';
import { Sale } from '../../models/Sale';
import { assertShiftIsOpen } from '../cash/shiftService';
import type { WriteContext } from '../context';
import { claimOperation } from '../idempotency';
import { getBranch, getOwnedRow } from '../scope';
import { releaseCharges } from './saleCharges';
import { reverseCredits } from './saleCredits';
import { getSaleWithReversals } from './saleQueries';
import { returnSaleStock } from './saleStock';
import { insertSale, trackSale } from './saleStorage';

async function writeReversal(
  context: WriteContext,
  sale: SaleWithReversals,
  kind: 'void' | 'refund',
  input: RefundInput,
): Promise<void> {
  if (sale.kind !== 'sale') {
    throw new ConflictError('sale_is_reversal', `sale ${sale.id} is a ${sale.kind}`);
  }
  await assertShiftIsOpen(context, sale.branchId, input.shiftId);

  const { timeZone } = await getBranch(context, sale.branchId);
  const ranges = resolveReversedRanges(sale, input.lines);
  const totals = calculateReversal(sale, ranges);
  const numberSuffix = kind === 'void' ? 'V' : `R${sale.reversals.length + 1}`;
  const reversal: BuiltSale = {
    ...sale,
    ...totals,
    id: input.id,
    kind,
    originalSaleId: sale.id,
    number: `${sale.number}-${numberSuffix}`,
    businessDate: toBusinessDate(context.now, timeZone),
    createdAt: context.now.toISOString(),
    cashierId: context.actor.staffId,
    shiftId: input.shiftId ?? null,
    reason: input.reason,
    lines: totals.lines.map((line) => ({
      ...line,
      id: getReversalLineId(input.id, line.originalLineId),
    })),
    payments: buildReversalPayments(sale, totals.total, input.method),
    flags: [],
    reviewedAt: null,
    offlineCreated: false,
  };

  const costsByLineId = input.restock
    ? await returnSaleStock(context, reversal, ranges)
    : new Map<string, number>();
  await insertSale(context, reversal, { timeZone, deviceId: null, costsByLineId });
  await releaseCharges(context, reversal);
  await reverseCredits(context, ranges);
}

export async function markSaleReviewed(context: WriteContext, saleId: string): Promise<void> {
  const sale = await getOwnedRow(context, Sale, saleId);
  if (!isAwaitingReview(sale)) return;

  await sale.update({ reviewedAt: context.now }, { transaction: context.transaction });
  trackSale(context, sale);
}

/** Repeating a void changes nothing. */
export async function voidSale(
  context: WriteContext,
  saleId: string,
  input: VoidInput,
): Promise<void> {
  const sale = await getSaleWithReversals(context, saleId);
  if (sale.status === 'voided') return;
  if (sale.reversals.length > 0) {
    throw new ConflictError('sale_has_refund', `sale ${saleId} has a refund and cannot be voided`);
  }

  await writeReversal(context, sale, 'void', {
    ...input,
    id: input.id ?? randomUUID(),
    lines: sale.lines.map((line) => ({ lineId: line.id, qty: line.qty })),
    restock: true,
  });
  await Sale.update(
    { status: 'voided' },
    { where: { id: saleId }, transaction: context.transaction },
  );
  trackSale(context, sale);
  await markSaleReviewed(context, saleId);
}

export async function refundSale(
  context: WriteContext,
  saleId: string,
  input: RefundInput,
): Promise<void> {
  if (!(await claimOperation(context, input.id, 'sale.refund'))) return;

  const sale = await getSaleWithReversals(context, saleId);
  if (sale.status === 'voided') {
    throw new ConflictError('sale_voided', `sale ${saleId} is voided and cannot be refunded`);
  }
  await writeReversal(context, sale, 'refund', input);
}
