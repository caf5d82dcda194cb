import type { TFunction } from 'i18next';

import type { Sale } from '@/api/types';
import type { NumberFormat } from '@/i18n/numberFormat';

export interface AmountRow {
  label: string;
  value: string;
}

type Totals = Pick<
  Sale,
  'orderDiscount' | 'subtotal' | 'tax' | 'taxRate' | 'pricesIncludeTax' | 'rounding'
>;

/** The rows between the lines and the total, on a cart and on a receipt. */
export function listTotalRows(totals: Totals, t: TFunction, format: NumberFormat): AmountRow[] {
  const { orderDiscount, subtotal, tax, taxRate, pricesIncludeTax, rounding } = totals;
  const rows: AmountRow[] = [];
  if (orderDiscount !== 0) {
    rows.push({ label: t('pos.totals.orderDiscount'), value: format.amount(-orderDiscount) });
  }
  rows.push({ label: t('pos.totals.subtotal'), value: format.amount(subtotal) });
  if (taxRate > 0) {
    const rate = format.percent(taxRate, { maxDecimals: 3 });
    const label = t(pricesIncludeTax ? 'pos.totals.includedTax' : 'pos.totals.tax', { rate });
    rows.push({ label, value: format.amount(tax) });
  }
  if (rounding !== 0) {
    rows.push({
      label: t('pos.totals.rounding'),
      value: format.amount(rounding, { signed: true }),
    });
  }
  return rows;
}
