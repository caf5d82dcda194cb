import { sumChange } from '@domain/sales/payments';
import { calculateLineAmount } from '@domain/sales/saleTotals';
import type { TFunction } from 'i18next';

import type { Branch, Business, Sale, SaleLine } from '@/api/types';
import type { DateFormat } from '@/i18n/dateFormat';
import { joinDetails } from '@/i18n/joinDetails';
import type { NumberFormat } from '@/i18n/numberFormat';

import { listTotalRows, type AmountRow } from './totalRows';

/** The worded receipt, which the screen and the printed page both draw. */
export interface Receipt {
  number: string;
  businessName: string;
  headerLines: string[];
  /** Marks a voided sale, a void or a refund, so that none passes for a paid sale. */
  stamp: string | null;
  details: AmountRow[];
  lines: (AmountRow & { id: string; caption: string })[];
  totals: AmountRow[];
  total: AmountRow;
  payments: AmountRow[];
  footer: string;
}

export interface ReceiptSources {
  sale: Sale;
  business: Business;
  branch?: Branch;
  cashierName?: string;
  customerName?: string;
  petName?: string;
}

type Format = NumberFormat & DateFormat;

function describeLine(line: SaleLine, t: TFunction, format: Format): string {
  const qty = format.quantity(line.qty);
  if (line.packageCreditId) return `${qty} × ${t('pos.receipt.packageCredit')}`;
  const priceText = `${qty} × ${format.amount(line.price)}`;
  if (line.discount === 0) return priceText;
  return `${priceText} · ${t('pos.receipt.lineDiscount', { amount: format.amount(Math.abs(line.discount)) })}`;
}

function listPaymentRows({ payments }: Sale, t: TFunction, format: Format): AmountRow[] {
  const rows = payments.map(({ method, amount, reference }) => ({
    label: joinDetails([t(`common.paymentMethods.${method}`), reference]),
    value: format.amount(amount),
  }));
  const change = sumChange(payments);
  return change > 0
    ? [...rows, { label: t('pos.payment.change'), value: format.amount(change) }]
    : rows;
}

export function getSaleState(sale: Sale): 'completed' | 'voided' | 'void' | 'refund' {
  return sale.kind === 'sale' ? sale.status : sale.kind;
}

export function buildReceipt(sources: ReceiptSources, t: TFunction, format: Format): Receipt {
  const { sale, business, branch, cashierName = '', customerName = '', petName = '' } = sources;
  const state = getSaleState(sale);
  const taxIdLine = business.taxId && t('pos.receipt.taxId', { taxId: business.taxId });
  return {
    number: sale.number,
    businessName: business.name,
    headerLines: [branch?.name ?? '', branch?.address ?? '', business.phone, taxIdLine].filter(
      Boolean,
    ),
    stamp: state === 'completed' ? null : t(`transactions.states.${state}`),
    details: [
      { label: t('pos.receipt.number'), value: sale.number },
      { label: t('common.date'), value: format.dateTime(sale.createdAt) },
      { label: t('pos.receipt.servedBy'), value: cashierName },
      { label: t('pos.receipt.customer'), value: customerName },
      { label: t('pos.receipt.pet'), value: petName },
    ].filter((row) => row.value !== ''),
    lines: sale.lines.map((line) => ({
      id: line.id,
      label: line.name,
      caption: describeLine(line, t, format),
      value: format.amount(calculateLineAmount(line)),
    })),
    totals: listTotalRows(sale, t, format),
    total: { label: t('common.total'), value: format.money(sale.total) },
    payments: listPaymentRows(sale, t, format),
    footer: business.receiptText || t('pos.receipt.thanks'),
  };
}
