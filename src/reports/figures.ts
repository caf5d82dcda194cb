import type { FavorableDirection } from '@/components/charts';
import type { MoneyOptions, NumberFormat } from '@/i18n/numberFormat';

export interface FigureDefinition {
  unit: 'money' | 'signedMoney' | 'number' | 'percent';
  favorableDirection: FavorableDirection;
  /** The figure is a sum that the server can list record by record. */
  hasRecords: boolean;
}

function defineSum(
  favorableDirection: FavorableDirection,
  unit: FigureDefinition['unit'] = 'money',
): FigureDefinition {
  return { unit, favorableDirection, hasRecords: true };
}

function defineMeasure(
  favorableDirection: FavorableDirection,
  unit: FigureDefinition['unit'] = 'money',
): FigureDefinition {
  return { unit, favorableDirection, hasRecords: false };
}

/** Every figure of every report, by its field in the API. `reports.figures` words them. */
export const FIGURES = {
  grossSales: defineSum('up'),
  discounts: defineSum('down'),
  returns: defineSum('down'),
  netSales: defineSum('up'),
  tax: defineSum('none'),
  rounding: defineSum('none', 'signedMoney'),
  total: defineSum('up'),
  costOfGoods: defineSum('none'),
  grossProfit: defineSum('up'),
  marginPercent: defineMeasure('up', 'percent'),
  transactionCount: defineMeasure('up', 'number'),
  averageSale: defineMeasure('up'),
  voidCount: defineMeasure('down', 'number'),
  refundCount: defineMeasure('down', 'number'),
  qty: defineMeasure('up', 'number'),

  openingBalance: defineMeasure('up'),
  cashInflow: defineSum('up'),
  cashOutflow: defineSum('down'),
  transfers: defineSum('none', 'signedMoney'),
  drawerDifference: defineSum('none', 'signedMoney'),
  netCashFlow: defineSum('up', 'signedMoney'),
  closingBalance: defineMeasure('up'),
  openingCash: defineMeasure('none'),
  expectedCash: defineMeasure('none'),
  countedCash: defineMeasure('none'),
  difference: defineMeasure('none', 'signedMoney'),

  openingPayable: defineMeasure('none'),
  accruedFees: defineSum('up'),
  reversedFees: defineSum('down'),
  paidFees: defineSum('none'),
  closingPayable: defineMeasure('none'),
  clientPaidFees: defineSum('up'),
  awaitingFees: defineSum('down'),
  sinceReversedFees: defineSum('down'),
  serviceCount: defineMeasure('up', 'number'),

  openingValue: defineMeasure('none'),
  receivedValue: defineSum('none'),
  soldValue: defineSum('up'),
  transferValue: defineSum('none', 'signedMoney'),
  countValue: defineSum('none', 'signedMoney'),
  writeOffValue: defineSum('down'),
  revaluationValue: defineSum('none', 'signedMoney'),
  costCorrectionValue: defineSum('none', 'signedMoney'),
  closingValue: defineSum('none'),
  retailValue: defineMeasure('none'),
  negativeCount: defineMeasure('down', 'number'),
  lowCount: defineMeasure('down', 'number'),
  deadValue: defineMeasure('down'),
  closingQty: defineMeasure('none', 'number'),
  minQty: defineMeasure('none', 'number'),
  daysOfCover: defineMeasure('none', 'number'),

  doctorFees: defineSum('none'),
  stockLosses: defineSum('down'),
  stockAdjustments: defineSum('none', 'signedMoney'),
  operatingExpenses: defineSum('down'),
  otherIncome: defineSum('up'),
  netProfit: defineSum('up'),
  netMarginPercent: defineMeasure('up', 'percent'),
};

export type FigureName = keyof typeof FIGURES;

/** A figure is absent where the user may not see it, and null where it has no value. */
export type FigureValues = Partial<Record<FigureName, number | null>>;

export const BLANK_VALUE = '–';

export function isFigureName(name: string | undefined): name is FigureName {
  return name !== undefined && Object.hasOwn(FIGURES, name);
}

export function formatFigure(
  format: NumberFormat,
  figure: FigureName,
  value: number | null | undefined,
  { hasSymbol = true, compact }: Pick<MoneyOptions, 'compact'> & { hasSymbol?: boolean } = {},
): string {
  if (value === null || value === undefined) return BLANK_VALUE;
  const { unit } = FIGURES[figure];
  if (unit === 'number') return format.quantity(value);
  if (unit === 'percent') return format.percent(value);
  const options = { compact, signed: unit === 'signedMoney' };
  return hasSymbol ? format.money(value, options) : format.amount(value, options);
}
