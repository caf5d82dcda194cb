import { accumulatePoints } from './runningTotals';

it('sums both series, and leaves a day that the comparison period lacks empty', () => {
  const points = accumulatePoints([
    { value: 10, comparisonValue: 5 },
    { value: -30, comparisonValue: 7 },
    { value: 25, comparisonValue: null },
  ]);

  expect(points).toEqual([
    { value: 10, comparisonValue: 5 },
    { value: -20, comparisonValue: 12 },
    { value: 5, comparisonValue: null },
  ]);
});
