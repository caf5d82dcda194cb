import { addBranch, addStaff, createTestBusiness } from '../support/testBusiness';
import { expectSuccess } from '../support/testClient';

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
