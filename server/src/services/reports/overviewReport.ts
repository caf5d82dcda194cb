import type { OverviewResponse } from '../../schemas/reports/profitReportSchemas';
import { selectCashDays } from './cashflow/cashReport';
import { buildTrend, compareTotals, sumBalance, sumFigure } from './dailySums';
import { selectFeeDays } from './fees/feeReport';
import { selectProfitDays } from './profit/profitReport';
import type { ReportContext } from './reportContext';
import { getClosingValue, selectStockHistory } from './stock/stockReport';

export async function getOverviewReport(context: ReportContext): Promise<OverviewResponse> {
  const profitDays = await selectProfitDays(context);
  const cashDays = await selectCashDays(context);
  const feeDays = await selectFeeDays(context);
  const stockHistory = await selectStockHistory(context);
  return {
    ...compareTotals(context, (period) => ({
      netSales: sumFigure(profitDays, 'netSales', period),
      netProfit: sumFigure(profitDays, 'netProfit', period),
      closingBalance: sumBalance(cashDays, 'netCashFlow', period.to),
      closingPayable: sumBalance(feeDays, 'payableChange', period.to),
      closingValue: getClosingValue(stockHistory, period.to),
    })),
    trend: buildTrend(context, (period) => sumFigure(profitDays, 'netSales', period)),
  };
}
