/** The figures that are money, which files hold in major units. */
const AMOUNT_DEFINITIONS: Record<string, string> = {
  grossSales: 'Sales before discounts, without tax. Leaves out voids and refunds.',
  discounts: 'Line and order discounts, without tax. Leaves out voids and refunds.',
  returns: 'Voids and refunds, without tax, on the day they were made.',
  netSales: 'grossSales - discounts - returns.',
  tax: 'Tax charged on each receipt, less tax paid back.',
  rounding: 'What rounding added to or took from receipt totals.',
  total: 'netSales + tax + rounding: what customers paid.',
  costOfGoods: 'The moving average cost of the goods when they were sold.',
  grossProfit: 'netSales - costOfGoods.',
  averageSale: 'netSales / transactionCount.',

  openingBalance: 'Cash, bank and e-wallet money before the first day.',
  cashInflow: 'Payments less change, and other money received.',
  cashOutflow: 'Voids and refunds paid back, and other money paid.',
  transfers: 'Money moved between accounts. All accounts together give zero.',
  drawerDifference: 'Counted less expected cash of the shifts closed in the period.',
  netCashFlow: 'cashInflow - cashOutflow + transfers + drawerDifference.',
  closingBalance: 'openingBalance + netCashFlow.',

  openingPayable: 'Owed to doctors before the first day.',
  accruedFees: 'Fees earned, by the rule in force when each service was given.',
  clientPaidFees: 'The part of accruedFees whose charges clients have paid.',
  awaitingFees: 'The part of accruedFees whose charges are still unpaid.',
  sinceReversedFees: 'The part of accruedFees whose charges were cancelled or written off.',
  reversedFees: 'Fees taken back in the period, whenever they were earned.',
  paidFees: 'Payouts to doctors.',
  payableChange: 'accruedFees - reversedFees - paidFees.',
  closingPayable: 'openingPayable + payableChange.',

  openingValue: 'Stock at moving average cost before the first day.',
  receivedValue: 'Deliveries and opening stock.',
  soldValue: 'The cost of goods sold, less goods returned to stock.',
  transferValue: 'Stock transferred in, less stock transferred out.',
  countValue: 'Stock found by counts, less stock missing.',
  writeOffValue: 'Stock written off.',
  revaluationValue: 'Changes of cost made by hand.',
  costCorrectionValue: 'Corrections to the cost of goods sold before they were received.',
  valueChange: 'The seven figures above, with soldValue and writeOffValue subtracted.',
  closingValue: 'openingValue + valueChange.',
  retailValue: 'The closing quantity at the selling prices of the last day.',
  deadValue: 'The closing value of the items in deadCount.',

  doctorFees: 'Fees earned less fees reversed, paid out or not.',
  stockLosses: 'Write-offs and stock missing at counts, less stock found.',
  stockAdjustments: 'Revaluations and cost corrections. Positive raises profit.',
  operatingExpenses: 'Cash entries of the class operating_expense.',
  otherIncome: 'Cash entries of the class other_income.',
  netProfit:
    'grossProfit - doctorFees - stockLosses + stockAdjustments - operatingExpenses + otherIncome + rounding + drawerDifference.',
};

const RECORD_AMOUNT_COLUMNS = new Set([
  'price',
  'amount',
  'tendered',
  'change',
  'value',
  'fixedFee',
  'openingCash',
  'expectedCash',
  'countedCash',
  'difference',
  'expected',
  'actual',
]);

export const FIGURE_DEFINITIONS: Record<string, string> = {
  ...AMOUNT_DEFINITIONS,
  transactionCount: 'Sales less voids. A refund does not lower it.',
  voidCount: 'Voids made in the period.',
  refundCount: 'Refunds made in the period.',
  marginPercent: 'grossProfit as a percentage of netSales.',
  netMarginPercent: 'netProfit as a percentage of netSales.',
  serviceCount: 'Charges that earned a fee.',
  negativeCount: 'Items below zero, counted in each branch.',
  lowCount: 'Items at or below their minimum, counted in each branch.',
  deadCount: 'Items in stock for the last 90 days without a sale, counted in each branch.',
};

export function isAmountColumn(name: string): boolean {
  return name in AMOUNT_DEFINITIONS || RECORD_AMOUNT_COLUMNS.has(name);
}
