import { ApiError } from '@domain/errors';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { downloadFile } from '@/platform/downloadFile';
import { DEFAULT_FILTERS, setReportFilters } from '@/reports/filterStore';
import { renderScreen } from '@test/renderScreen';
import { buildSalesReport, PASSED_RECONCILIATION, SALES_MOVERS } from '@test/reports';

import { SalesReportScreen } from './SalesReportScreen';

jest.mock('@/platform/downloadFile', () => ({
  ...jest.requireActual('@/platform/downloadFile'),
  downloadFile: jest.fn(),
}));

const ITEM_ROWS = Array.from({ length: 8 }, (_, index) => ({
  key: `item-${index}`,
  label: `Kibble ${index}`,
  netSales: 1_000,
  qty: 1,
  total: 1_110,
  comparisonValue: 0,
}));

function renderReport({ routes, ...options } = {}) {
  return renderScreen(<SalesReportScreen />, {
    routes: {
      'GET /reports/sales': () => buildSalesReport(),
      'GET /reports/sales/movers': () => SALES_MOVERS,
      'GET /reports/reconciliation': () => PASSED_RECONCILIATION,
      ...routes,
    },
    ...options,
  });
}

async function pressButton(name) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

function listQueries(server) {
  return server.requests.filter(({ path }) => path === '/reports/sales').map(({ query }) => query);
}

beforeEach(() => setReportFilters(DEFAULT_FILTERS));

describe('headline', () => {
  it('shows the change against the comparison period', async () => {
    await renderReport();

    expect(await screen.findByLabelText('Up 25% vs 1–16 Feb')).toBeOnTheScreen();
  });

  it('names the department that moved sales most', async () => {
    await renderReport();

    expect(
      await screen.findByText('Clinic added the most: Rp 200K more than 1–16 Feb.'),
    ).toBeOnTheScreen();
  });

  it('shows no percentage on a zero base', async () => {
    const report = buildSalesReport();
    report.comparisonTotals.netSales = 0;
    await renderReport({ routes: { 'GET /reports/sales': () => report } });

    await screen.findByText('Clinic sold the most: Rp 200K.');

    expect(screen.queryByText(/% vs/)).toBeNull();
  });

  it('explains a key figure', async () => {
    await renderReport();

    await pressButton(/Average sale/);

    expect(screen.getByText('Net sales divided by the number of transactions.')).toBeOnTheScreen();
  });
});

describe('breakdowns', () => {
  it('leaves rounding out of a ranking by net sales', async () => {
    const report = buildSalesReport();
    const roundingRow = { key: '_rounding', label: '', netSales: 0, rounding: 100, total: 100 };
    await renderReport({
      routes: { 'GET /reports/sales': () => ({ ...report, rows: [...report.rows, roundingRow] }) },
    });

    await screen.findByRole('button', { name: /Clinic.*30%/ });

    expect(screen.queryByText('Not part of net sales')).not.toBeOnTheScreen();
  });

  it("opens a row's records", async () => {
    const { navigation } = await renderReport();

    await pressButton(/Clinic.*30%/);

    expect(navigation.actions.at(-1).payload).toMatchObject({
      name: 'ReportRecords',
      params: {
        groupBy: 'department',
        rowKey: 'clinic',
        figure: 'netSales',
        from: '2026-03-01',
        to: '2026-03-16',
      },
    });
  });

  it('asks the server for the reversed order', async () => {
    const { server } = await renderReport();

    await pressButton(/Highest first/);

    await screen.findByText('Lowest first');
    await waitFor(() =>
      expect(listQueries(server).at(-1)).toMatchObject({ sort: 'netSales', direction: 'asc' }),
    );
  });

  it('says what was searched when nothing matches', async () => {
    const listItems = ({ query }) => buildSalesReport({ rows: query.search ? [] : ITEM_ROWS });
    await renderReport({ params: { view: 'item' }, routes: { 'GET /reports/sales': listItems } });

    fireEvent.changeText(await screen.findByRole('searchbox'), 'parrot');

    expect(await screen.findByText('Nothing matches “parrot”')).toBeOnTheScreen();
  });

  it('offers a cashier no view of costs', async () => {
    await renderReport({ role: 'cashier', permissionOverrides: { viewSalesReports: true } });

    await screen.findByRole('radio', { name: 'Item' });

    expect(screen.queryByRole('radio', { name: 'Sold below cost' })).toBeNull();
    expect(screen.queryByText('Gross profit')).toBeNull();
  });
});

describe('filters', () => {
  it('loads the chosen preset', async () => {
    const { server } = await renderReport();

    await pressButton('Period: This month');
    fireEvent.press(screen.getByRole('radio', { name: 'Last month' }));

    await screen.findByRole('button', { name: 'Period: February 2026' });
    await waitFor(() =>
      expect(listQueries(server).at(-1)).toMatchObject({ from: '2026-02-01', to: '2026-02-28' }),
    );
  });

  it('ignores a stored branch that the user cannot see', async () => {
    setReportFilters({ branch: 'a-branch-of-another-business' });
    const { server } = await renderReport();

    await screen.findByText('Rp 1,000,000');

    expect(listQueries(server)[0].branch).toBe('all');
  });
});

describe('states', () => {
  it('says so when the period has no sales', async () => {
    await renderReport({ routes: { 'GET /reports/sales': () => buildSalesReport({ rows: [] }) } });

    expect(await screen.findByText('No sales in this period')).toBeOnTheScreen();
  });

  it('loads on Retry after a failure', async () => {
    const failRequest = () => {
      throw new ApiError(500, 'internal_error', 'query failed');
    };
    const { server } = await renderReport({ routes: { 'GET /reports/sales': failRequest } });
    await screen.findByText("Couldn't load this");
    server.routes['GET /reports/sales'] = () => buildSalesReport();

    await pressButton('Retry');

    expect(await screen.findByText('Rp 1,000,000')).toBeOnTheScreen();
  });

  it('shows the last result with its time when offline', async () => {
    const { server } = await renderReport();
    await screen.findByText('Rp 1,000,000');
    server.isReachable = false;

    await act(async () => setReportFilters({ period: 'today' }));
    await screen.findByText("Couldn't load this");
    await act(async () => setReportFilters({ period: 'thisMonth' }));

    expect(
      await screen.findByText("You're offline. These figures are from 16 Mar 2026, 10:00."),
    ).toBeOnTheScreen();
    expect(screen.getByText('Rp 1,000,000')).toBeOnTheScreen();
  });

  it('says that the figures match the receipts', async () => {
    await renderReport();

    expect(
      await screen.findByText('Matches 1,626 receipts. All 7 devices have synced.'),
    ).toBeOnTheScreen();
  });
});

describe('download', () => {
  it('shows how much has arrived', async () => {
    downloadFile.mockImplementation(({ onProgress }) => new Promise(() => onProgress(48_000)));
    await renderReport();

    await pressButton('Download');

    expect(await screen.findByText('48 kB received')).toBeOnTheScreen();
    expect(screen.getByText('pawtally-sales-all-2026-03-01-2026-03-16.zip')).toBeOnTheScreen();
  });

  it('aborts the request on Cancel', async () => {
    downloadFile.mockImplementation(() => new Promise(() => undefined));
    await renderReport();
    await pressButton('Download');

    await pressButton('Cancel');

    expect(downloadFile.mock.calls[0][0].signal.aborted).toBe(true);
    expect(screen.queryByText('Downloading')).toBeNull();
  });

  it('reports a truncated file as not saved', async () => {
    downloadFile.mockRejectedValue(new Error('ZIP archive is truncated after 10 bytes'));
    await renderReport();

    await pressButton('Download');

    expect(
      await screen.findByText(/didn't arrive in full, so nothing was saved/),
    ).toBeOnTheScreen();
  });
});
