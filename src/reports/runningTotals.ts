import type { Schemas } from '@/api/types';

type TrendPoint = Schemas['ReportTrend']['points'][number];

/** Replaces each point's values with their sums from the start of the period. */
export function accumulatePoints(points: readonly TrendPoint[]): TrendPoint[] {
  let total = 0;
  let comparisonTotal = 0;
  return points.map((point) => {
    total += point.value;
    comparisonTotal += point.comparisonValue ?? 0;
    const comparisonValue = point.comparisonValue === null ? null : comparisonTotal;
    return { ...point, value: total, comparisonValue };
  });
}
