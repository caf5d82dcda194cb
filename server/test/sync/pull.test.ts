import { authenticate, toStaffContext } from '../../src/services/account/authentication';
import { createItems } from '../../src/services/catalog/createItems';
import { pollChanges } from '../../src/services/sync/longPoll';
import { createProduct, receiveStock } from '../support/catalogFixtures';
import { completeSale } from '../support/saleFixtures';
import { addBranch, addStaff, createTestBusiness, runAs } from '../support/testBusiness';
import { expectSuccess } from '../support/testClient';
import { appContext, setTime } from '../support/testServer';

it('sends a new business to its first device', async () => {
  const business = await createTestBusiness({ taxRate: 7.125 });

  const records = await business.owner.pullRecords('business');

  expect(records).toMatchObject([{ name: 'Happy Tails', taxRate: 7.125, currencyExponent: 0 }]);
});

it('sends only what changed after the cursor', async () => {
  const business = await createTestBusiness();
  const { cursor } = await expectSuccess(business.owner.get('/sync'));
  const branchId = await addBranch(business);

  const page = await expectSuccess(business.owner.get('/sync', { since: cursor }));

  expect(page.records).toMatchObject([{ type: 'branch', id: branchId }]);
});

it('ends a long poll when a change commits', async () => {
  const business = await createTestBusiness();
  const { cursor } = await expectSuccess(business.owner.get('/sync'));

  const [page, branchId] = await Promise.all([
    expectSuccess(business.owner.get('/sync', { since: cursor, timeoutSeconds: 15 })),
    addBranch(business),
  ]);

  expect(page.records).toMatchObject([{ id: branchId }]);
});

it("leaves out branches that are not the staff member's", async () => {
  const business = await createTestBusiness();
  await addBranch(business);
  const cashier = await addStaff(business, 'cashier');

  expect(await cashier.pullRecords('branch')).toMatchObject([{ name: 'Kemang' }]);
});

it('sends every record once across pages', async () => {
  const business = await createTestBusiness();
  const items = Array.from({ length: 2_100 }, (_, index) => ({
    type: 'product',
    name: `Item ${index}`,
    price: 1_000,
  }));
  await runAs(business.owner, (context) => createItems(context, items));

  const records = await business.owner.pullRecords('item');

  expect([records.length, new Set(records.map(({ id }) => id)).size]).toEqual([2_100, 2_100]);
});

it('requires a reset for a cursor older than the retention period', async () => {
  const { owner } = await createTestBusiness();
  const { cursor } = await expectSuccess(owner.get('/sync'));
  setTime('2026-04-21T03:00:00Z');

  const page = await expectSuccess(owner.get('/sync', { since: cursor }));

  expect(page.requiresReset).toBe(true);
});

it.each([
  ['2026-04-20T03:00:00Z', 1],
  ['2026-04-21T03:00:00Z', 0],
])('on %s gives a new device %i sales of 16 March', async (instant, saleCount) => {
  const business = await createTestBusiness();
  const itemId = await createProduct(business);
  await receiveStock(business, { itemId, qty: 5 });
  await completeSale(business, { lines: [{ itemId }] });

  setTime(instant);

  expect(await business.owner.pullRecords('sale')).toHaveLength(saleCount);
});

it('refuses a pull whose user was deactivated just after it was authorized', async () => {
  const business = await createTestBusiness();
  const cashier = await addStaff(business, 'cashier');
  const { cursor } = await expectSuccess(cashier.get('/sync'));
  const context = toStaffContext(await authenticate(appContext, cashier.token));
  await business.owner.patch(`/staff/${cashier.staffId}`, { active: false });

  await expect(pollChanges(context, { since: cursor })).rejects.toMatchObject({
    code: 'staff_deactivated',
  });
});
