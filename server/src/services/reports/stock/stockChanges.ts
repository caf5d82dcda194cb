import type { MovementReason } from '../../../domain/enums';
import type { StockChanges } from '../../../schemas/reports/stockReportSchemas';

export type StockFigure = keyof StockChanges;

/** Returns the `value` of a movement with one of `reasons`, and 0 for any other. */
export function selectValue(...reasons: MovementReason[]): string {
  const reasonList = reasons.map((reason) => `'${reason}'`).join(', ');
  return `CASE WHEN stock_movements.reason IN (${reasonList}) THEN stock_movements.value ELSE 0 END`;
}

/** What a row of `stock_movements` adds to each line of the stock statement. */
export const STOCK_AMOUNTS: Record<StockFigure, string> = {
  receivedValue: selectValue('opening', 'receipt'),
  soldValue: `-${selectValue('sale', 'return')}`,
  transferValue: selectValue('transfer'),
  countValue: selectValue('count'),
  writeOffValue: `-${selectValue('write_off')}`,
  revaluationValue: selectValue('revaluation'),
  costCorrectionValue: selectValue('cost_correction'),
  valueChange: 'stock_movements.value',
};

export const STOCK_FIGURES = Object.keys(STOCK_AMOUNTS) as StockFigure[];

/** Sums each figure over the rows of `stock_movements` that meet `condition`. */
export function sumStockFigures(condition = 'true'): string {
  const sums = STOCK_FIGURES.map(
    (figure) =>
      `coalesce(sum(${STOCK_AMOUNTS[figure]}) FILTER (WHERE ${condition}), 0) AS "${figure}"`,
  );
  return sums.join(', ');
}
