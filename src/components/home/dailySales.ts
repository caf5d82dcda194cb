import { addDaysToDate, listDates } from '@domain/dates';
import { sumAmounts } from '@domain/money';
import { countTransactions } from '@domain/sales/transactionCount';

import type { Sale } from '@/api/types';

export const CHART_DAY_COUNT = 30;

export interface DailySales {
  date: string;
  /** With tax, less that day's voids and refunds. */
  total: number;
  transactionCount: number;
}

/** Oldest first, ending with `today`. */
export function listDailySales(
  listSalesOn: (date: string) => readonly Sale[],
  branchIds: readonly string[],
  today: string,
): DailySales[] {
  return listDates(addDaysToDate(today, 1 - CHART_DAY_COUNT), today).map((date) => {
    const sales = listSalesOn(date).filter((sale) => branchIds.includes(sale.branchId));
    return {
      date,
      total: sumAmounts(sales.map((sale) => sale.total)),
      transactionCount: countTransactions(sales),
    };
  });
}
