import { sumAmounts } from '../../domain/money';
import { chooseInterval, listBuckets } from '../../domain/reports/buckets';
import type { Period } from '../../domain/reports/periods';
import type { Trend } from '../../schemas/reports/commonReportSchemas';
import type { ReportContext } from './reportContext';

// PostgreSQL sums each ledger by date. Totals, comparisons, balances and the trend are then sums
// of those few rows, so one scan serves them all.

export type DailySums<Figure extends string> = { date: string } & Record<Figure, number>;

export function sumFigure<Figure extends string>(
  days: readonly DailySums<Figure>[],
  figure: Figure,
  { from, to }: Period,
): number {
  const periodDays = days.filter(({ date }) => date >= from && date <= to);
  return sumAmounts(periodDays.map((day) => day[figure]));
}

export function sumFigures<Figure extends string>(
  days: readonly DailySums<NoInfer<Figure>>[],
  figures: readonly Figure[],
  period: Period,
): Record<Figure, number> {
  const entries = figures.map((figure) => [figure, sumFigure(days, figure, period)]);
  return Object.fromEntries(entries) as Record<Figure, number>;
}

/** Returns the balance at the end of `lastDate`, given the days of the whole history. */
export function sumBalance<Figure extends string>(
  days: readonly DailySums<Figure>[],
  figure: Figure,
  lastDate: string,
): number {
  return sumAmounts(days.filter(({ date }) => date <= lastDate).map((day) => day[figure]));
}

export function buildTrend(
  { period, comparisonPeriod }: ReportContext,
  getValue: (period: Period) => number,
): Trend {
  const interval = chooseInterval(period);
  const points = listBuckets(period, comparisonPeriod, interval).map((bucket) => ({
    from: bucket.from,
    to: bucket.to,
    value: getValue(bucket),
    comparisonValue: bucket.comparisonPeriod && getValue(bucket.comparisonPeriod),
  }));
  return { interval, points };
}

interface ComparedTotals<Totals> {
  period: Period;
  comparisonPeriod: Period;
  totals: Totals;
  comparisonTotals: Totals;
}

export function compareTotals<Totals>(
  { period, comparisonPeriod }: ReportContext,
  getTotals: (period: Period) => Totals,
): ComparedTotals<Totals> {
  return {
    period,
    comparisonPeriod,
    totals: getTotals(period),
    comparisonTotals: getTotals(comparisonPeriod),
  };
}

/** Sets `comparisonValue` on rows whose key is the first date of a day, week or month. */
export function compareTimeRows<Row extends { key: string }>(
  { period, comparisonPeriod }: ReportContext,
  { rows, interval }: { rows: readonly Row[]; interval: Trend['interval'] },
  getValue: (period: Period) => number,
): Row[] {
  const buckets = listBuckets(period, comparisonPeriod, interval);
  return rows.map((row) => {
    const comparedDates = buckets.find((bucket) => bucket.to >= row.key)?.comparisonPeriod;
    return { ...row, comparisonValue: comparedDates ? getValue(comparedDates) : null };
  });
}
