import type { Figures, Posting } from './simulation';

function sumPostings(postings: Posting[]) {
  // Adding zero turns -0 into 0.
  const sum = (figure: string) =>
    postings.reduce((total, { figures }) => total + (figures[figure] ?? 0), 0) + 0;
  const pick = (...names: string[]): Figures =>
    Object.fromEntries(names.map((name) => [name, sum(name)]));

  const netSales = sum('grossSales') - sum('discounts') - sum('returns');
  const grossProfit = netSales - sum('costOfGoods');
  const doctorFees = sum('accruedFees') - sum('reversedFees');
  const stockLosses = sum('writeOffValue') - sum('countValue');
  const gains =
    sum('revaluationValue') + sum('otherIncome') + sum('rounding') + sum('drawerDifference');
  const stockInflow = sum('receivedValue') + sum('transferValue') + sum('revaluationValue');
  return {
    sales: {
      ...pick(
        'grossSales',
        'discounts',
        'returns',
        'tax',
        'rounding',
        'costOfGoods',
        'transactionCount',
      ),
      netSales,
      grossProfit,
      total: netSales + sum('tax') + sum('rounding'),
    },
    cashflow: {
      ...pick('cashInflow', 'cashOutflow', 'drawerDifference'),
      netCashFlow: sum('cashInflow') - sum('cashOutflow') + sum('drawerDifference'),
    },
    'doctor-fees': {
      ...pick('accruedFees', 'reversedFees', 'paidFees'),
      ...pick('clientPaidFees', 'awaitingFees', 'sinceReversedFees'),
      payableChange: doctorFees - sum('paidFees'),
    },
    stock: {
      ...pick('receivedValue', 'transferValue', 'countValue', 'writeOffValue', 'revaluationValue'),
      soldValue: sum('costOfGoods'),
      valueChange: stockInflow - sum('costOfGoods') - stockLosses,
    },
    profit: {
      ...pick('costOfGoods', 'operatingExpenses', 'otherIncome', 'rounding', 'drawerDifference'),
      netSales,
      grossProfit,
      doctorFees,
      stockLosses,
      stockAdjustments: sum('revaluationValue'),
      netProfit: grossProfit - doctorFees - stockLosses - sum('operatingExpenses') + gains,
    },
  };
}

/** Returns each report's totals by the model, and apart from them the figures that are no balance. */
export function calculateExpectedTotals(allPostings: Posting[], { from, to, branch = 'all' }) {
  const postings = allPostings.filter(({ branchId }) => branch === 'all' || branchId === branch);
  const flows = sumPostings(postings.filter(({ date }) => date >= from && date <= to));
  const opening = sumPostings(postings.filter(({ date }) => date < from));
  const closing = sumPostings(postings.filter(({ date }) => date <= to));
  const totals = {
    ...flows,
    cashflow: {
      ...flows.cashflow,
      openingBalance: opening.cashflow.netCashFlow,
      closingBalance: closing.cashflow.netCashFlow,
    },
    'doctor-fees': {
      ...flows['doctor-fees'],
      openingPayable: opening['doctor-fees'].payableChange,
      closingPayable: closing['doctor-fees'].payableChange,
    },
    stock: {
      ...flows.stock,
      openingValue: opening.stock.valueChange,
      closingValue: closing.stock.valueChange,
    },
  };
  return { totals, flows };
}
