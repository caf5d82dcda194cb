import type { FigureName, FigureValues } from './figures';

export interface StatementLine {
  figure: FigureName;
  /** How the figure enters the next total. A `start` or `total` line is a level, not a change. */
  role: 'start' | 'add' | 'subtract' | 'total';
  /** Hidden while it is zero in both periods. */
  isOptional?: boolean;
}

export interface StatementAmount extends StatementLine {
  /** Negative where a positive figure is subtracted. */
  amount: number;
}

export const SALES_STATEMENT: StatementLine[] = [
  { figure: 'grossSales', role: 'start' },
  { figure: 'discounts', role: 'subtract' },
  { figure: 'returns', role: 'subtract' },
  { figure: 'netSales', role: 'total' },
  { figure: 'tax', role: 'add' },
  { figure: 'rounding', role: 'add', isOptional: true },
  { figure: 'total', role: 'total' },
];

export const GROSS_PROFIT_STATEMENT: StatementLine[] = [
  { figure: 'netSales', role: 'start' },
  { figure: 'costOfGoods', role: 'subtract' },
  { figure: 'grossProfit', role: 'total' },
];

export const PROFIT_STATEMENT: StatementLine[] = [
  ...GROSS_PROFIT_STATEMENT,
  { figure: 'doctorFees', role: 'subtract' },
  { figure: 'stockLosses', role: 'subtract' },
  { figure: 'stockAdjustments', role: 'add', isOptional: true },
  { figure: 'operatingExpenses', role: 'subtract' },
  { figure: 'otherIncome', role: 'add', isOptional: true },
  { figure: 'rounding', role: 'add', isOptional: true },
  { figure: 'drawerDifference', role: 'add', isOptional: true },
  { figure: 'netProfit', role: 'total' },
];

export const FEE_STATEMENT: StatementLine[] = [
  { figure: 'openingPayable', role: 'start' },
  { figure: 'accruedFees', role: 'add' },
  { figure: 'reversedFees', role: 'subtract' },
  { figure: 'paidFees', role: 'subtract' },
  { figure: 'closingPayable', role: 'total' },
];

export const FEE_SPLIT_STATEMENT: StatementLine[] = [
  { figure: 'clientPaidFees', role: 'add' },
  { figure: 'awaitingFees', role: 'add' },
  { figure: 'sinceReversedFees', role: 'add' },
  { figure: 'accruedFees', role: 'total' },
];

export const STOCK_STATEMENT: StatementLine[] = [
  { figure: 'openingValue', role: 'start' },
  { figure: 'receivedValue', role: 'add' },
  { figure: 'soldValue', role: 'subtract' },
  { figure: 'transferValue', role: 'add', isOptional: true },
  { figure: 'countValue', role: 'add' },
  { figure: 'writeOffValue', role: 'subtract' },
  { figure: 'revaluationValue', role: 'add', isOptional: true },
  { figure: 'costCorrectionValue', role: 'add', isOptional: true },
  { figure: 'closingValue', role: 'total' },
];

function getLineAmount({ figure, role }: StatementLine, values: FigureValues): number {
  const value = values[figure] ?? 0;
  return role === 'subtract' ? 0 - value : value;
}

export function isLevel({ role }: StatementLine): boolean {
  return role === 'start' || role === 'total';
}

export function listStatementAmounts(
  lines: readonly StatementLine[],
  values: FigureValues,
  comparisonValues: FigureValues = {},
): (StatementAmount & { comparisonAmount: number })[] {
  return lines
    .map((line) => ({
      ...line,
      amount: getLineAmount(line, values),
      comparisonAmount: getLineAmount(line, comparisonValues),
    }))
    .filter((line) => !line.isOptional || line.amount !== 0 || line.comparisonAmount !== 0);
}

function findLargestAmount(lines: readonly StatementAmount[]): StatementAmount | undefined {
  const changes = lines.filter((line) => line.amount !== 0);
  return changes.sort((a, b) => Math.abs(b.amount) - Math.abs(a.amount))[0];
}

/** The line that moved a balance most within the period. */
export function findLargestMovement(
  lines: readonly StatementLine[],
  values: FigureValues,
): StatementAmount | undefined {
  return findLargestAmount(listStatementAmounts(lines, values).filter((line) => !isLevel(line)));
}

/** The line that did most to move the final total the way it moved. `amount` is its effect. */
export function findLargestEffect(
  lines: readonly StatementLine[],
  values: FigureValues,
  comparisonValues: FigureValues,
): StatementAmount | undefined {
  const effects = lines
    .filter((line) => line.role !== 'total')
    .map((line) => ({
      ...line,
      amount: getLineAmount(line, values) - getLineAmount(line, comparisonValues),
    }));
  const direction = Math.sign(effects.reduce((sum, effect) => sum + effect.amount, 0));
  return findLargestAmount(effects.filter((effect) => Math.sign(effect.amount) === direction));
}
