import { randomUUID } from 'node:crypto';

import { EXPORT_NAMES, REPORT_NAMES, SALES_BREAKDOWNS } from '../../src/domain/reports/definitions';
import { reportRoutes } from '../../src/routes/reportRoutes';
import { createProduct } from '../support/catalogFixtures';
import { downloadReport, getReport, requestReport } from '../support/reportFixtures';
import { completeSale } from '../support/saleFixtures';
import { addBranch, addStaff, createTestBusiness } from '../support/testBusiness';
import { expectSuccess, type StaffClient } from '../support/testClient';

const PERMITTED = { permissionOverrides: { viewSalesReports: true } };

const ALL_PATHS = reportRoutes
  .map((route) => route.path.replace('/reports/', ''))
  .flatMap((path) =>
    path.includes('{name}') ? EXPORT_NAMES.map((name) => path.replace('{name}', name)) : path,
  );

/** Returns the paths that do not answer 403. */
async function listOpenPaths(client: StaffClient) {
  const paths = [];
  for (const path of ALL_PATHS) {
    const { status } = await requestReport(client, path, { check: 'feeEntries' });
    if (status !== 403) paths.push(path);
  }
  return paths;
}

/** A sale that cost 61,234, and a payout whose note names the doctor. */
async function createBusinessWithSecrets() {
  const business = await createTestBusiness();
  const doctor = await addStaff(business, 'doctor', { name: 'Dr Sari' });
  const itemId = await createProduct(business, { cost: 61_234 });
  await completeSale(business, { lines: [{ itemId }] });
  await expectSuccess(
    business.owner.post('/doctor-payouts', {
      id: randomUUID(),
      branchId: business.branchId,
      doctorId: doctor.staffId,
      account: 'bank',
      amount: 40_000,
      note: 'March, Dr Sari',
    }),
  );
  return { business, itemId, cashier: await addStaff(business, 'cashier', PERMITTED) };
}

describe('report access', () => {
  it.each(['doctor', 'groomer', 'cashier'])(
    'refuses a %s every report and export',
    async (role) => {
      const client = await addStaff(await createTestBusiness(), role);

      expect(await listOpenPaths(client)).toEqual([]);
    },
  );

  it('opens only sales and cash flow to a permitted cashier', async () => {
    const cashier = await addStaff(await createTestBusiness(), 'cashier', PERMITTED);

    expect(await listOpenPaths(cashier)).toEqual([
      'sales',
      'sales/movers',
      'sales/records',
      'cashflow',
      'cashflow/shifts',
      'cashflow/records',
      'sales/export',
      'cashflow/export',
    ]);
  });

  it('opens only stock to inventory staff', async () => {
    const inventory = await addStaff(await createTestBusiness(), 'inventory');

    expect(await listOpenPaths(inventory)).toEqual(['stock', 'stock/records', 'stock/export']);
  });

  it("hides costs in a cashier's breakdowns", async () => {
    const { cashier } = await createBusinessWithSecrets();

    for (const groupBy of SALES_BREAKDOWNS.filter((name) => name !== 'belowCost')) {
      const report = await getReport(cashier, 'sales', { groupBy });
      expect(JSON.stringify(report)).not.toMatch(/cost|profit|margin/i);
    }
  });

  it.each([
    ['sales', { groupBy: 'belowCost' }, 403],
    ['sales', { groupBy: 'item', sort: 'grossProfit' }, 422],
    ['sales/records', { figure: 'costOfGoods' }, 403],
    ['reconciliation/failures', { check: 'saleCosts' }, 403],
  ])('refuses a cashier the costs in %s %j', async (path, query, expectedStatus) => {
    const { cashier } = await createBusinessWithSecrets();

    expect((await requestReport(cashier, path, query)).status).toBe(expectedStatus);
  });

  it("hides the doctor in a cashier's cash records", async () => {
    const { cashier } = await createBusinessWithSecrets();

    const { records } = await getReport(cashier, 'cashflow/records', { key: 'doctor_payout' });

    expect(records).toMatchObject([{ label: '', detail: '', amount: -40_000 }]);
  });

  it.each(['sales', 'cashflow'])("hides costs and doctors in a cashier's %s ZIP", async (name) => {
    const { cashier } = await createBusinessWithSecrets();

    const files = await downloadReport(cashier, name);

    expect(JSON.stringify(files)).not.toMatch(/costOfGoods|grossProfit|61234|Sari/);
  });

  it('limits all branches to those in which a cashier works', async () => {
    const { business, itemId, cashier } = await createBusinessWithSecrets();
    await completeSale(business, { branchId: await addBranch(business), lines: [{ itemId }] });

    expect((await getReport(cashier, 'sales', { branch: 'all' })).totals.netSales).toBe(100_000);
  });

  it('refuses a cashier another branch', async () => {
    const { business, cashier } = await createBusinessWithSecrets();

    const response = await requestReport(cashier, 'sales', { branch: await addBranch(business) });

    expect([response.status, response.body.code]).toEqual([403, 'branch_denied']);
  });
});

describe('report filters', () => {
  it.each(REPORT_NAMES)('gives zeros and no rows for an empty period of %s', async (name) => {
    const { business } = await createBusinessWithSecrets();

    const report = await getReport(business.owner, name, { from: '2026-01-01', to: '2026-01-31' });

    expect([report.rows, Object.values(report.totals).filter(Boolean)]).toEqual([[], []]);
  });

  it.each([
    ['a reversed range', { from: '2026-04-01' }, 422, 'reversed_range'],
    ['a range of over ten years', { from: '2016-03-31' }, 422, 'range_too_long'],
    ['a date that does not exist', { to: '2026-02-30' }, 422, 'invalid_input'],
    ['a malformed branch', { branch: 'Kemang' }, 422, 'invalid_input'],
    ['an unknown branch', { branch: '00000000-0000-4000-8000-000000000000' }, 404, 'not_found'],
  ])('refuses %s', async (_, query, status, code) => {
    const { owner } = await createTestBusiness();

    const response = await requestReport(owner, 'sales', query);

    expect([response.status, response.body.code]).toEqual([status, code]);
  });

  it("answers 404 for another business's branch", async () => {
    const { owner } = await createTestBusiness();
    const { branchId } = await createTestBusiness();

    expect((await requestReport(owner, 'sales', { branch: branchId })).status).toBe(404);
  });
});
