import type { SaleWithReversals } from '../domain/sales/reversal';
import type { RefundInput, VoidInput } from '../domain/sales/saleInputs';
import type { ControllerRequest } from '../http/route';
import type { IdParams } from '../schemas/commonSchemas';
import type { SalePage, SaleQuery } from '../schemas/saleSchemas';
import * as saleCorrections from '../services/sales/saleCorrections';
import * as saleQueries from '../services/sales/saleQueries';
import { runReadTransaction, runWriteTransaction } from '../services/transactions';

export function listSales({
  context,
  query,
}: ControllerRequest<{ query: SaleQuery }>): Promise<SalePage> {
  return runReadTransaction(context, (readContext) => saleQueries.listSales(readContext, query));
}

export function getSale({
  context,
  params,
}: ControllerRequest<{ params: IdParams }>): Promise<SaleWithReversals> {
  return runReadTransaction(context, (readContext) =>
    saleQueries.getSaleWithReversals(readContext, params.id),
  );
}

export function voidSale({
  context,
  params,
  body,
}: ControllerRequest<{ params: IdParams; body: VoidInput }>): Promise<SaleWithReversals> {
  return runWriteTransaction(context, async (writeContext) => {
    await saleCorrections.voidSale(writeContext, params.id, body);
    return saleQueries.getSaleWithReversals(writeContext, params.id);
  });
}

export function refundSale({
  context,
  params,
  body,
}: ControllerRequest<{ params: IdParams; body: RefundInput }>): Promise<SaleWithReversals> {
  return runWriteTransaction(context, async (writeContext) => {
    await saleCorrections.refundSale(writeContext, params.id, body);
    return saleQueries.getSaleWithReversals(writeContext, params.id);
  });
}

export function markSaleReviewed({
  context,
  params,
}: ControllerRequest<{ params: IdParams }>): Promise<void> {
  return runWriteTransaction(context, (writeContext) =>
    saleCorrections.markSaleReviewed(writeContext, params.id),
  );
}
