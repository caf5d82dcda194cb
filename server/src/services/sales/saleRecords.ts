import { groupBy } from '../../domain/groupBy';
import type { RecordOf } from '../../domain/records';
import { Payment } from '../../models/Payment';
import { Sale } from '../../models/Sale';
import { SaleLine } from '../../models/SaleLine';
import type { ReadContext } from '../context';
import { serializeRecord } from '../serialize';

export async function loadSaleRecords(
  context: ReadContext,
  ids: string[],
): Promise<RecordOf<'sale'>[]> {
  const options = { raw: true, transaction: context.transaction };
  const sales = await Sale.findAll({
    where: { id: ids, businessId: context.business.id },
    ...options,
  });
  const lines = await SaleLine.findAll({
    where: { saleId: ids },
    order: ['lineIndex'],
    ...options,
  });
  const payments = await Payment.findAll({
    where: { saleId: ids },
    order: ['paymentIndex'],
    ...options,
  });

  const linesBySale = groupBy(lines, (line) => line.saleId);
  const paymentsBySale = groupBy(payments, (payment) => payment.saleId);
  return sales.map((sale) =>
    serializeRecord('sale', {
      ...sale,
      lines: linesBySale.get(sale.id) ?? [],
      payments: paymentsBySale.get(sale.id) ?? [],
    }),
  );
}
