import { openShift } from '../support/cashFixtures';
import { addCustomer } from '../support/customerFixtures';
import { completeSale, createTestShop, refundSale, voidSale } from '../support/saleFixtures';
import { addBranch, addStaff } from '../support/testBusiness';
import { expectSuccess, type StaffClient } from '../support/testClient';
import { setTime } from '../support/testServer';

/** One sale a day from 16 March, then a void on the 20th and a refund on the 21st. */
async function createHistory() {
  const { business, itemId } = await createTestShop();
  const branchId = await addBranch(business);
  const customerId = await addCustomer(business, { phone: '081200000001' });
  const shiftId = await openShift(business.owner, business.branchId);
  const sellOn = (day: number, number: string, fields = {}) => {
    setTime(`2026-03-${day}T03:00:00Z`);
    return completeSale(business, { number, lines: [{ itemId }], ...fields });
  };

  const refundedSale = await sellOn(16, 'KMG-A-0001', { customerId });
  const voidedSale = await sellOn(17, 'KMG-A-0002', { shiftId });
  await sellOn(18, 'KMG-A-0003', { payments: [{ method: 'debit', amount: 111_000 }] });
  const otherBranchSale = await sellOn(19, 'BTR-A-0004', { branchId });
  setTime('2026-03-20T03:00:00Z');
  await voidSale(business, voidedSale.id);
  setTime('2026-03-21T03:00:00Z');
  await refundSale(business, refundedSale.id, [{ lineId: refundedSale.lines[0].id, qty: 1 }]);
  return { business, branchId, customerId, shiftId, refundedSale, otherBranchSale };
}

async function listNumbers(client: StaffClient, query: object = {}) {
  const { sales } = await expectSuccess(client.get('/sales', query));
  return sales.map((sale) => sale.number);
}

let history: Awaited<ReturnType<typeof createHistory>>;

beforeAll(async () => {
  history = await createHistory();
});

it.each([
  [{ from: '2026-03-17', to: '2026-03-18' }, ['KMG-A-0003', 'KMG-A-0002']],
  [{ method: 'debit' }, ['KMG-A-0003']],
  [{ status: 'completed' }, ['BTR-A-0004', 'KMG-A-0003', 'KMG-A-0001']],
  [{ status: 'voided' }, ['KMG-A-0002-V', 'KMG-A-0002']],
  [{ status: 'refund' }, ['KMG-A-0001-R1']],
  [{ status: 'flagged' }, ['BTR-A-0004']],
  [{ search: 'btr-' }, ['BTR-A-0004']],
  [{ search: '0003' }, ['KMG-A-0003']],
  [{ search: 'lestari' }, ['KMG-A-0001-R1', 'KMG-A-0001']],
  [{ search: '0812' }, ['KMG-A-0001-R1', 'KMG-A-0001']],
  [{ search: '%' }, []],
  [{ search: '\\' }, []],
])('filters by %o, newest first', async (query, expectedNumbers) => {
  expect(await listNumbers(history.business.owner, query)).toEqual(expectedNumbers);
});

it('filters by branch', async () => {
  const { business, branchId } = history;

  expect(await listNumbers(business.owner, { branch: branchId })).toEqual(['BTR-A-0004']);
});

it('filters by customer', async () => {
  const { business, customerId } = history;

  expect(await listNumbers(business.owner, { customerId })).toEqual([
    'KMG-A-0001-R1',
    'KMG-A-0001',
  ]);
});

it('filters by shift', async () => {
  const { business, shiftId } = history;

  expect(await listNumbers(business.owner, { shiftId })).toEqual(['KMG-A-0002']);
});

it('pages through sales of one instant without a gap or a repeat', async () => {
  const { business, itemId } = await createTestShop();
  for (let index = 0; index < 4; index += 1) await completeSale(business, { lines: [{ itemId }] });

  const firstPage = await expectSuccess(business.owner.get('/sales', { limit: 2 }));
  const lastPage = await expectSuccess(
    business.owner.get('/sales', { limit: 2, cursor: firstPage.nextCursor }),
  );

  expect(new Set([...firstPage.sales, ...lastPage.sales].map((sale) => sale.id)).size).toBe(4);
  expect(lastPage.nextCursor).toBeNull();
});

it("lists only a cashier's branches", async () => {
  const cashier = await addStaff(history.business, 'cashier', { branchIds: [history.branchId] });

  expect(await listNumbers(cashier)).toEqual(['BTR-A-0004']);
});

it("answers 403 for a sale outside the cashier's branches", async () => {
  const cashier = await addStaff(history.business, 'cashier');

  const response = await cashier.get(`/sales/${history.otherBranchSale.id}`);

  expect(response.status).toBe(403);
});

it('returns a sale with its reversals', async () => {
  const sale = await expectSuccess(history.business.owner.get(`/sales/${history.refundedSale.id}`));

  expect(sale).toMatchObject({ total: 111_000, reversals: [{ kind: 'refund', total: -111_000 }] });
});
