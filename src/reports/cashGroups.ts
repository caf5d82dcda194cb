import type { CashFlowClass } from '@domain/reports/definitions';

export interface CashLine {
  cashClass: CashFlowClass;
  amount: number;
}

const CASH_GROUPS = ['sales', 'stock', 'costs', 'doctors', 'other'] as const;
export type CashGroup = (typeof CASH_GROUPS)[number];

const GROUPS_BY_CLASS: Partial<Record<CashFlowClass, CashGroup>> = {
  sales: 'sales',
  returns: 'sales',
  stock_purchase: 'stock',
  operating_expense: 'costs',
  doctor_payout: 'doctors',
};

/** Merges the statement's lines into the few bars that fit a phone. */
export function groupCashLines(lines: readonly CashLine[]): { group: CashGroup; amount: number }[] {
  const sums = CASH_GROUPS.map((group) => ({
    group,
    amount: lines
      .filter((line) => (GROUPS_BY_CLASS[line.cashClass] ?? 'other') === group)
      .reduce((sum, line) => sum + line.amount, 0),
  }));
  return sums.filter(({ amount }) => amount !== 0);
}

export function findLargestOutgoing(lines: readonly CashLine[]): CashLine | undefined {
  const outgoings = lines.filter((line) => line.amount < 0 && line.cashClass !== 'transfer');
  return outgoings.sort((a, b) => a.amount - b.amount)[0];
}
