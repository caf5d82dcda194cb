import fc from 'fast-check';

import { sumAmounts } from '../../src/domain/money';
import {
  CASH_BREAKDOWNS,
  FEE_BREAKDOWNS,
  PROFIT_BREAKDOWNS,
  REPORT_NAMES,
  SALES_BREAKDOWNS,
} from '../../src/domain/reports/definitions';
import { APRIL, downloadReport, getReport, parseCsv } from '../support/reportFixtures';
import { setTime } from '../support/testServer';
import { historyArbitrary, postHistory } from './history/actions';
import { calculateExpectedTotals } from './history/expectedTotals';
import { createSimulation, type Simulation } from './history/simulation';

const SEED = 20_260_316;
const HISTORY_COUNT = 3;

const EARLY_APRIL = { from: '2026-04-01', to: '2026-04-12' };
const LATE_APRIL = { from: '2026-04-13', to: '2026-04-30' };

/** The breakdowns whose rows cover the whole report, and the figure that a row drills into. */
const BREAKDOWNS = [
  ...SALES_BREAKDOWNS.filter((name) => name !== 'belowCost').map((name) => [
    'sales',
    name,
    'total',
  ]),
  ...CASH_BREAKDOWNS.map((name) => ['cashflow', name, 'netCashFlow']),
  ...FEE_BREAKDOWNS.map((name) => ['doctor-fees', name, 'accruedFees']),
  ...['item', 'category', 'branch'].map((name) => ['stock', name, 'closingValue']),
  ...PROFIT_BREAKDOWNS.map((name) => ['profit', name, 'grossProfit']),
];

function sumFigures(rows: object[], figures: string[]) {
  return Object.fromEntries(
    figures.map((figure) => [figure, sumAmounts(rows.map((row) => row[figure]))]),
  );
}

const histories = fc.sample(historyArbitrary, { seed: SEED, numRuns: HISTORY_COUNT });

describe.each(histories.map((history, index) => ({ history, index })))(
  'random history $index',
  ({ history }) => {
    let simulation: Simulation;
    const readReport = (path: string, query: object = {}) =>
      getReport(simulation.owner, path, { ...APRIL, ...query });
    const getExpected = (scope = APRIL) => calculateExpectedTotals(simulation.postings, scope);

    beforeAll(async () => {
      setTime('2026-03-16T03:00:00Z');
      simulation = await createSimulation();
      await postHistory(simulation, history);
    });

    it.each(REPORT_NAMES)(
      'equals the model in %s, for each branch and both periods',
      async (name) => {
        for (const branch of ['all', ...simulation.branches.map(({ id }) => id)]) {
          const { totals, comparisonTotals, comparisonPeriod } = await readReport(name, { branch });

          expect(totals).toMatchObject(getExpected({ ...APRIL, branch }).totals[name]);
          expect(comparisonTotals).toMatchObject(
            getExpected({ ...comparisonPeriod, branch }).totals[name],
          );
        }
      },
    );

    it('equals the model in the overview', async () => {
      const { totals } = getExpected();

      expect((await readReport('overview')).totals).toEqual({
        netSales: totals.sales.netSales,
        netProfit: totals.profit.netProfit,
        closingBalance: totals.cashflow.closingBalance,
        closingPayable: totals['doctor-fees'].closingPayable,
        closingValue: totals.stock.closingValue,
      });
    });

    it.each(BREAKDOWNS)('sums %s by %s to its totals', async (name, groupBy) => {
      const { totals, rows } = await readReport(name, { groupBy });

      // Days' balances follow each other, and a split sale counts under each of its methods.
      const expectedFigures = groupBy === 'day' ? getExpected().flows : getExpected().totals;
      const figures = Object.keys(expectedFigures[name]).filter(
        (figure) => figure in rows[0] && (groupBy !== 'method' || figure === 'total'),
      );
      expect(sumFigures(rows, figures)).toEqual(sumFigures([totals], figures));
    });

    it.each(BREAKDOWNS)(
      'sums the records of %s by %s to their row',
      async (name, groupBy, figure) => {
        const { rows } = await readReport(name, { groupBy, limit: 4 });

        for (const row of rows) {
          const query = { groupBy, figure, key: row.key, limit: 1_000 };
          const { records, totalAmount } = await readReport(`${name}/records`, query);
          const recordsAmount = sumAmounts(records.map((record) => record.amount));
          expect([recordsAmount, totalAmount]).toEqual([row[figure], row[figure]]);
        }
      },
    );

    it.each(REPORT_NAMES)('sums the records of each figure of %s to it', async (name) => {
      const { transactionCount, ...expectedAmounts } = getExpected().flows[name];

      for (const [figure, expectedAmount] of Object.entries(expectedAmounts)) {
        const { totalAmount } = await readReport(`${name}/records`, { figure });
        expect({ figure, totalAmount }).toEqual({ figure, totalAmount: expectedAmount });
      }
    });

    it.each(REPORT_NAMES)('sums adjacent periods of %s to the whole', async (name) => {
      const parts = [await readReport(name, EARLY_APRIL), await readReport(name, LATE_APRIL)];

      const expectedFlows = getExpected().flows[name];
      const partTotals = parts.map((part) => part.totals);
      expect(sumFigures(partTotals, Object.keys(expectedFlows))).toEqual(expectedFlows);
    });

    it.each([
      ['cashflow', 'closingBalance', 'openingBalance'],
      ['doctor-fees', 'closingPayable', 'openingPayable'],
      ['stock', 'closingValue', 'openingValue'],
    ])('opens a period of %s where the last one closed', async (name, closing, opening) => {
      const early = await readReport(name, EARLY_APRIL);
      const late = await readReport(name, LATE_APRIL);

      expect(late.totals[opening]).toBe(early.totals[closing]);
    });

    it("sums the month-end ZIP's records to the model", async () => {
      const files = await downloadReport(simulation.owner, 'month-end', APRIL);

      const sumColumn = (fileName: string, column: string) =>
        sumAmounts(parseCsv(files[`records/${fileName}.csv`]).map((row) => Number(row[column])));
      const { totals } = getExpected();
      expect(sumColumn('receipts', 'total')).toBe(totals.sales.total);
      expect(sumColumn('receipt-lines', 'netSales')).toBe(totals.sales.netSales);
      expect(sumColumn('payments', 'amount')).toBe(totals.sales.total);
      expect(sumColumn('shifts', 'difference')).toBe(totals.cashflow.drawerDifference);
      expect(sumColumn('fee-entries', 'amount')).toBe(totals['doctor-fees'].payableChange);
      expect(sumColumn('stock-movements', 'value')).toBe(totals.stock.valueChange);
    });

    it('passes every ledger check', async () => {
      const { checks } = await readReport('reconciliation', {
        from: '2026-01-01',
        to: '2026-12-31',
      });

      expect(checks.filter((check) => check.status === 'failed')).toEqual([]);
    });
  },
);
