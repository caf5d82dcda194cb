import { compareStrings } from '../compare';
import type { PaymentMethod } from '../enums';
import { sumAmounts } from '../money';
import type { RecordOf } from '../records';
import { sumByMethod } from '../sales/payments';
import { countTransactions } from '../sales/transactionCount';

export interface ShiftActivity {
  shift: RecordOf<'shift'>;
  sales: readonly RecordOf<'sale'>[];
  entries: readonly RecordOf<'cashEntry'>[];
}

export interface ShiftSummary {
  transactionCount: number;
  salesTotal: number;
  /** Net of change and reversals. */
  takings: Map<PaymentMethod, number>;
  entriesTotal: number;
  expectedCash: number;
  /** Counted − expected, so negative when short. Null while the shift is open. */
  difference: number | null;
}

export function summarizeShift({ shift, sales, entries }: ShiftActivity): ShiftSummary {
  const takings = sumByMethod(sales.flatMap((sale) => sale.payments));
  const entriesTotal = sumAmounts(entries.map((entry) => entry.amount));
  const expectedCash = shift.openingCash + (takings.get('cash') ?? 0) + entriesTotal;
  return {
    transactionCount: countTransactions(sales),
    salesTotal: sumAmounts(sales.map((sale) => sale.total)),
    takings,
    entriesTotal,
    expectedCash,
    difference: shift.countedCash === null ? null : shift.countedCash - expectedCash,
  };
}

/**
 * Returns what the drawer should hold at the next opening: its last count, plus the branch's cash
 * entries since then that belong to no shift. Null before the first count.
 */
export function calculateCarriedCash(
  deviceShifts: readonly RecordOf<'shift'>[],
  branchEntries: readonly RecordOf<'cashEntry'>[],
): number | null {
  const [lastShift] = [...deviceShifts].sort((a, b) => compareStrings(b.openedAt, a.openedAt));
  const { closedAt, countedCash } = lastShift ?? {};
  if (!closedAt || typeof countedCash !== 'number') return null;

  const laterEntries = branchEntries.filter(
    (entry) =>
      entry.account === 'cash' &&
      entry.shiftId === null &&
      entry.cashClass !== 'opening_balance' &&
      entry.createdAt > closedAt,
  );
  return countedCash + sumAmounts(laterEntries.map((entry) => entry.amount));
}
