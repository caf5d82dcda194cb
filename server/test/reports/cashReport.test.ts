import { randomUUID } from 'node:crypto';

import { addCashEntry, openShift } from '../support/cashFixtures';
import { createProduct } from '../support/catalogFixtures';
import { APRIL, getReport, getRowFigures } from '../support/reportFixtures';
import { completeSale, voidSale } from '../support/saleFixtures';
import { createTestBusiness, type TestBusiness } from '../support/testBusiness';
import { expectSuccess } from '../support/testClient';

async function sellProduct(business: TestBusiness, fields: object = {}) {
  return completeSale(business, { lines: [{ itemId: await createProduct(business) }], ...fields });
}

async function closeShortShift() {
  const business = await createTestBusiness();
  const shiftId = await openShift(business.owner, business.branchId, 500_000);
  await completeSale(business, {
    shiftId,
    lines: [{ itemId: await createProduct(business), qty: 2, discount: 10_000 }],
    payments: [
      { method: 'ewallet', amount: 100_000 },
      { method: 'cash', amount: 150_000 },
    ],
  });
  await addCashEntry(business, { shiftId, amount: 25_000 });
  await expectSuccess(business.owner.push('shift.close', { id: shiftId, countedCash: 585_000 }));
  return { business, owner: business.owner, shiftId };
}

describe('cash flow report', () => {
  it('expects cash net of change, and shows the shortage', async () => {
    const { owner } = await closeShortShift();

    const { rows } = await getReport(owner, 'cashflow/shifts');

    expect(rows).toMatchObject([{ expectedCash: 585_900, countedCash: 585_000, difference: -900 }]);
  });

  it('leaves opening cash out of the inflow and takes the shortage off the balance', async () => {
    const { owner } = await closeShortShift();

    expect((await getReport(owner, 'cashflow')).totals).toEqual({
      openingBalance: 0,
      cashInflow: 210_900,
      cashOutflow: 25_000,
      transfers: 0,
      drawerDifference: -900,
      netCashFlow: 185_000,
      closingBalance: 185_000,
    });
  });

  it('gives a statement line for each class', async () => {
    const { owner } = await closeShortShift();

    expect((await getReport(owner, 'cashflow')).statement).toEqual([
      { cashClass: 'sales', amount: 210_900 },
      { cashClass: 'operating_expense', amount: -25_000 },
      { cashClass: 'drawer', amount: -900 },
    ]);
  });

  it("carries each account's balance into a month without activity", async () => {
    const { owner } = await closeShortShift();

    const query = { ...APRIL, groupBy: 'account' };
    expect(await getRowFigures(owner, 'cashflow', query, 'openingBalance')).toEqual({
      cash: 85_000,
      ewallet: 100_000,
    });
  });

  it('counts a sale that syncs after its shift closed', async () => {
    const { business, owner, shiftId } = await closeShortShift();

    await sellProduct(business, { shiftId });

    expect((await getReport(owner, 'cashflow')).totals.drawerDifference).toBe(-111_900);
  });

  it('shows a void as money paid back', async () => {
    const business = await createTestBusiness();
    await voidSale(business, (await sellProduct(business)).id);

    expect((await getReport(business.owner, 'cashflow')).totals).toMatchObject({
      cashInflow: 111_000,
      cashOutflow: 111_000,
    });
  });

  it('keeps a bank deposit out of the inflow and outflow', async () => {
    const { owner, branchId } = await createTestBusiness();
    const deposit = {
      id: randomUUID(),
      branchId,
      account: 'cash',
      toAccount: 'bank',
      amount: 70_000,
    };
    await expectSuccess(owner.push('cashEntry.transfer', deposit));

    expect((await getReport(owner, 'cashflow', { groupBy: 'account' })).rows).toMatchObject([
      { key: 'bank', cashInflow: 0, transfers: 70_000 },
      { key: 'cash', cashOutflow: 0, transfers: -70_000 },
    ]);
  });

  it('takes a reversed expense off the outflow instead of counting it as income', async () => {
    const business = await createTestBusiness();
    const entryId = await addCashEntry(business);
    const reversal = { id: randomUUID(), reason: 'Typed twice' };
    await expectSuccess(business.owner.post(`/cash-entries/${entryId}/reversal`, reversal));

    expect((await getReport(business.owner, 'cashflow')).totals).toMatchObject({
      cashInflow: 0,
      cashOutflow: 0,
    });
  });
});
