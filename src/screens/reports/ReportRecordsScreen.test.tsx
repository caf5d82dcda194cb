import { screen } from '@testing-library/react-native';

import { TEST_BRANCH_ID, TEST_NOW, TEST_TODAY } from '@test/records';
import { renderScreen } from '@test/renderScreen';

import { ReportRecordsScreen } from './ReportRecordsScreen';

const movement = {
  type: 'movement',
  id: '1',
  key: '',
  businessDate: TEST_TODAY,
  occurredAt: TEST_NOW,
  branchId: TEST_BRANCH_ID,
  kind: 'receipt',
  label: 'Kibble',
  detail: '',
  qty: 2,
  amount: 120_000,
};

it("labels a record's quantity, which its amount already includes", async () => {
  await renderScreen(ReportRecordsScreen, {
    params: {
      report: 'stock',
      from: TEST_TODAY,
      to: TEST_TODAY,
      branch: 'all',
      figure: 'receivedValue',
    },
    routes: {
      'GET /reports/:report/records': () => ({
        recordCount: 1,
        totalAmount: 120_000,
        records: [movement],
      }),
    },
  });

  expect(await screen.findByRole('button', { name: /Kibble/ })).toHaveTextContent(
    /120,000Quantity 2/,
  );
});
