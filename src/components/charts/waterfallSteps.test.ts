import { stackWaterfallSteps } from './waterfallSteps';

it('starts each change where the last ended, also below zero, and totals at zero', () => {
  const bars = stackWaterfallSteps([
    { label: 'Opening', value: 100, isTotal: true },
    { label: 'Sales', value: 50 },
    { label: 'Costs', value: -200 },
    { label: 'Closing', value: -50, isTotal: true },
  ]);

  expect(bars.map(({ start, end }) => [start, end])).toEqual([
    [0, 100],
    [100, 150],
    [150, -50],
    [0, -50],
  ]);
});
