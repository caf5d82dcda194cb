import { fireEvent, screen } from '@testing-library/react-native';

import { renderScreen } from '@test/renderScreen';
import { buildSalesReport, CASH_FLOW_REPORT, OVERVIEW, PASSED_RECONCILIATION } from '@test/reports';

import { ReportsScreen } from './ReportsScreen';

const routes = {
  'GET /reports/overview': () => OVERVIEW,
  'GET /reports/sales': () => buildSalesReport(),
  'GET /reports/cashflow': () => CASH_FLOW_REPORT,
  'GET /reports/reconciliation': () => PASSED_RECONCILIATION,
};

it.each([
  ['Rp 1,000,000', 'SalesReport'],
  ['Rp 300,000', 'ProfitReport'],
  ['Rp 5,000,000', 'CashFlowReport'],
  ['Rp 50,000', 'DoctorFeeReport'],
  ['Rp 2,000,000', 'StockReport'],
])('leads from %s to %s', async (amount, routeName) => {
  const { navigation } = await renderScreen(<ReportsScreen />, { routes });

  fireEvent.press(await screen.findByText(amount));

  expect(navigation.actions.at(-1).payload.name).toBe(routeName);
});

it('says which check failed', async () => {
  const checks = [{ name: 'saleLines', status: 'failed', failureCount: 2 }];
  const reconciliation = { ...PASSED_RECONCILIATION, status: 'failed', checks };

  await renderScreen(<ReportsScreen />, {
    routes: { ...routes, 'GET /reports/reconciliation': () => reconciliation },
  });

  expect(
    await screen.findByText('The records disagree: 2 receipts differ from their lines.'),
  ).toBeOnTheScreen();
});

it('offers a permitted cashier only sales and cash flow', async () => {
  await renderScreen(<ReportsScreen />, {
    routes,
    role: 'cashier',
    permissionOverrides: { viewSalesReports: true },
  });

  await screen.findByText('Open the sales report');
  await screen.findByText('Open the cash flow report');

  expect(screen.getAllByText(/^Open the/)).toHaveLength(2);
  expect(screen.queryByRole('button', { name: /Month-end/ })).toBeNull();
});
