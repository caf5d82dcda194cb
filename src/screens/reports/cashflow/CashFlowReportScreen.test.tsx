import { fireEvent, screen } from '@testing-library/react-native';

import { renderScreen } from '@test/renderScreen';
import { CASH_FLOW_REPORT, PASSED_RECONCILIATION } from '@test/reports';

import { CashFlowReportScreen } from './CashFlowReportScreen';

const routes = {
  'GET /reports/cashflow': () => CASH_FLOW_REPORT,
  'GET /reports/reconciliation': () => PASSED_RECONCILIATION,
};

it('names the largest outgoing', async () => {
  await renderScreen(<CashFlowReportScreen />, { routes });

  expect(await screen.findByText('Most went to stock purchases: Rp 300K.')).toBeOnTheScreen();
});

it('describes the waterfall to screen readers', async () => {
  await renderScreen(<CashFlowReportScreen />, { routes });

  const summary =
    'Cash flow: Opening balance Rp 500,000; Sales Rp 1,110,000; Stock −Rp 300,000; ' +
    'Costs −Rp 100,000; Closing balance Rp 1,210,000';
  expect(await screen.findByLabelText(summary)).toBeOnTheScreen();
});

it("opens a statement line's records", async () => {
  const { navigation } = await renderScreen(<CashFlowReportScreen />, { routes });

  fireEvent.press(await screen.findByRole('button', { name: /Running costs/ }));

  expect(navigation.actions.at(-1).payload.params).toMatchObject({
    report: 'cashflow',
    groupBy: 'class',
    rowKey: 'operating_expense',
  });
});
