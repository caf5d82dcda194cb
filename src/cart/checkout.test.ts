import { suggestCashAmounts } from './checkout';

it.each([
  [210_900, [220_000, 250_000, 300_000, 500_000]],
  [35_520, [36_000, 40_000, 50_000, 100_000]],
  [100_000, [500_000, 1_000_000]],
  [1_234, [1_300, 1_500, 2_000, 5_000]],
])('suggests round amounts above %d', (dueAmount, expectedAmounts) => {
  expect(suggestCashAmounts(dueAmount)).toEqual(expectedAmounts);
});
