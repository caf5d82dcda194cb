import type { Schemas } from '@/api/types';

const PERIODS = {
  period: { from: '2026-03-01', to: '2026-03-16' },
  comparisonPeriod: { from: '2026-02-01', to: '2026-02-16' },
};

const TREND: Schemas['ReportTrend'] = {
  interval: 'day',
  points: [
    { from: '2026-03-01', to: '2026-03-01', value: 400_000, comparisonValue: 500_000 },
    { from: '2026-03-02', to: '2026-03-02', value: 600_000, comparisonValue: 300_000 },
  ],
};

const SALES_TOTALS: Schemas['SalesTotals'] = {
  grossSales: 1_100_000,
  discounts: 60_000,
  returns: 40_000,
  netSales: 1_000_000,
  tax: 110_000,
  rounding: 0,
  total: 1_110_000,
  transactionCount: 4,
  averageSale: 250_000,
  voidCount: 0,
  refundCount: 1,
};

/** Net sales of 1,000,000 against 800,000, without costs, as a cashier gets them. */
export function buildSalesReport(
  overrides: Partial<Schemas['SalesReport']> = {},
): Schemas['SalesReport'] {
  const rows = overrides.rows ?? [
    { key: 'shop', label: 'shop', netSales: 700_000, total: 777_000, comparisonValue: 700_000 },
    { key: 'clinic', label: 'clinic', netSales: 300_000, total: 333_000, comparisonValue: 100_000 },
  ];
  return {
    ...PERIODS,
    trend: TREND,
    totals: SALES_TOTALS,
    comparisonTotals: { ...SALES_TOTALS, netSales: 800_000 },
    rowCount: rows.length,
    rows,
    ...overrides,
  };
}

export const SALES_MOVERS: Schemas['SalesMovers'] = {
  ...PERIODS,
  risers: [
    {
      key: 'clinic',
      label: 'clinic',
      netSales: 300_000,
      comparisonValue: 100_000,
      change: 200_000,
    },
  ],
  fallers: [],
};

export const FEE_TOTALS: Schemas['DoctorFeeTotals'] = {
  openingPayable: 100_000,
  accruedFees: 40_000,
  reversedFees: 0,
  paidFees: 90_000,
  payableChange: -50_000,
  clientPaidFees: 40_000,
  awaitingFees: 0,
  sinceReversedFees: 0,
  closingPayable: 50_000,
  serviceCount: 1,
};

export function buildDoctorStatement(
  overrides: Partial<Schemas['DoctorStatement']> = {},
): Schemas['DoctorStatement'] {
  const entry: Schemas['DoctorStatementEntry'] = {
    id: 'fee-1',
    kind: 'accrual',
    businessDate: '2026-03-02',
    branchId: 'branch-1',
    chargeId: 'charge-1',
    chargeState: 'paid',
    serviceName: 'Consultation',
    petName: 'Bruno',
    qty: 1,
    price: 200_000,
    feeType: 'percent',
    feeValue: 20,
    note: '',
    amount: 40_000,
  };
  return {
    doctorName: 'Dr Sari',
    totals: FEE_TOTALS,
    entryCount: 1,
    entries: [entry],
    ...overrides,
  };
}

const OVERVIEW_TOTALS = {
  netSales: 1_000_000,
  netProfit: 300_000,
  closingBalance: 5_000_000,
  closingPayable: 50_000,
  closingValue: 2_000_000,
};

export const OVERVIEW: Schemas['OverviewReport'] = {
  ...PERIODS,
  trend: TREND,
  totals: OVERVIEW_TOTALS,
  comparisonTotals: OVERVIEW_TOTALS,
};

const CASH_TOTALS: Schemas['CashFlowTotals'] = {
  openingBalance: 500_000,
  cashInflow: 1_110_000,
  cashOutflow: 400_000,
  transfers: 0,
  drawerDifference: 0,
  netCashFlow: 710_000,
  closingBalance: 1_210_000,
};

export const CASH_FLOW_REPORT: Schemas['CashFlowReport'] = {
  ...PERIODS,
  trend: TREND,
  totals: CASH_TOTALS,
  comparisonTotals: CASH_TOTALS,
  statement: [
    { cashClass: 'sales', amount: 1_110_000 },
    { cashClass: 'operating_expense', amount: -100_000 },
    { cashClass: 'stock_purchase', amount: -300_000 },
  ],
  rowCount: 3,
  rows: [],
};

export const PASSED_RECONCILIATION: Schemas['Reconciliation'] = {
  status: 'passed',
  receiptCount: 1_626,
  deviceCount: 7,
  checks: [{ name: 'salePayments', status: 'passed', failureCount: 0 }],
};

/** A report whose two periods have the same `totals`, without a breakdown. */
export function buildReport<Totals>(totals: Totals) {
  return { ...PERIODS, trend: TREND, totals, comparisonTotals: totals, rowCount: 0, rows: [] };
}

export const STOCK_TOTALS: Schemas['StockTotals'] = {
  openingValue: 1_800_000,
  receivedValue: 800_000,
  soldValue: -550_000,
  transferValue: 0,
  countValue: 0,
  writeOffValue: -50_000,
  revaluationValue: 0,
  costCorrectionValue: 0,
  valueChange: 200_000,
  closingValue: 2_000_000,
  retailValue: 3_200_000,
  negativeCount: 0,
  lowCount: 1,
  deadCount: 0,
  deadValue: 0,
};

export const PROFIT_TOTALS: Schemas['ProfitTotals'] = {
  netSales: 1_000_000,
  costOfGoods: 550_000,
  grossProfit: 450_000,
  doctorFees: 40_000,
  stockLosses: 50_000,
  stockAdjustments: 0,
  operatingExpenses: 60_000,
  otherIncome: 0,
  rounding: 0,
  drawerDifference: 0,
  netProfit: 300_000,
  marginPercent: 45,
  netMarginPercent: 30,
};
