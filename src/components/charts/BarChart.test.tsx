import { fireEvent, render, screen } from '@testing-library/react-native';

import { UiProvider } from '@/components/ui';

import { BarChart } from './BarChart';

const POINTS = [
  { label: 'Mon', value: 10 },
  { label: 'Tue', value: 30 },
  { label: 'Wed', value: -5 },
];

function renderChart() {
  render(
    <UiProvider>
      <BarChart label="Profit" points={POINTS} formatValue={String} />
    </UiProvider>,
  );
  const chart = screen.getByRole('img');
  fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 300 } } });
  return chart;
}

it('summarises the series for screen readers', () => {
  expect(renderChart()).toHaveAccessibleName(
    'Profit. Highest: Tue, 30. Lowest: Wed, -5. Latest: Wed, -5.',
  );
});

it('shows the highest value at first', () => {
  renderChart();

  expect(screen.getByText('Tue · 30')).toBeOnTheScreen();
});

it('shows the value under the finger', () => {
  fireEvent(renderChart(), 'responderGrant', { nativeEvent: { locationX: 290, locationY: 50 } });

  expect(screen.getByText('Wed · -5')).toBeOnTheScreen();
});
