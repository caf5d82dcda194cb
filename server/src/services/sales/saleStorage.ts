import { TZDate } from '@date-fns/tz';

import { serializeColumns } from '../../database/bulkInsert';
import { executeStatement } from '../../database/queries';
import { sumAmounts } from '../../domain/money';
import type { BuiltSale, SaleRecord } from '../../domain/sales/buildSale';
import { isAwaitingReview } from '../../domain/sales/saleReview';
import { Payment } from '../../models/Payment';
import { Sale } from '../../models/Sale';
import { SaleLine } from '../../models/SaleLine';
import type { WriteContext } from '../context';
import { trackChange } from '../sync/changeLog';

interface StorageDetails {
  timeZone: string;
  deviceId: string | null;
  costsByLineId: ReadonlyMap<string, number>;
}

/** Devices keep a flagged sale until it is reviewed, however old it is. */
export function trackSale(context: WriteContext, sale: SaleRecord | Sale): void {
  trackChange(context, {
    type: 'sale',
    id: sale.id,
    branchId: sale.branchId,
    closedOn: isAwaitingReview(sale) ? null : sale.businessDate,
  });
}

/** Inserts a sale or reversal with its lines and payments in one round trip. */
export async function insertSale(
  context: WriteContext,
  sale: BuiltSale,
  { timeZone, deviceId, costsByLineId }: StorageDetails,
): Promise<void> {
  const { branchId, businessDate, shiftId } = sale;
  const parentColumns = {
    businessId: context.business.id,
    branchId,
    businessDate,
    saleId: sale.id,
  };
  const lines = sale.lines.map((line, lineIndex) => ({
    ...line,
    ...parentColumns,
    lineIndex,
    costOfGoods: costsByLineId.get(line.id) ?? 0,
  }));
  const payments = sale.payments.map((payment, paymentIndex) => ({
    ...payment,
    ...parentColumns,
    paymentIndex,
    shiftId,
    netAmount: payment.amount - payment.change,
  }));
  const header = {
    ...sale,
    ...parentColumns,
    deviceId,
    localHour: new TZDate(sale.createdAt, timeZone).getHours(),
    costOfGoods: sumAmounts(lines.map((line) => line.costOfGoods)),
    receivedAt: context.now,
  };

  await executeStatement(
    context,
    `WITH inserted_sale AS (
       INSERT INTO sales SELECT * FROM json_populate_recordset(NULL::sales, $sales)
     ), inserted_lines AS (
       INSERT INTO sale_lines SELECT * FROM json_populate_recordset(NULL::sale_lines, $lines)
     )
     INSERT INTO payments SELECT * FROM json_populate_recordset(NULL::payments, $payments)`,
    {
      sales: serializeColumns(Sale, [header]),
      lines: serializeColumns(SaleLine, lines),
      payments: serializeColumns(Payment, payments),
    },
  );
  trackSale(context, sale);
}
