import { randomUUID } from 'node:crypto';

import { createProduct } from '../support/catalogFixtures';
import { buildSalePayload } from '../support/saleFixtures';
import { addStaff, createTestBusiness } from '../support/testBusiness';
import { buildMutation } from '../support/testClient';
import { setTime } from '../support/testServer';

/** A cashier's offline sale at a price that only an Owner may set. */
async function rejectSale(fields = {}) {
  const business = await createTestBusiness({ taxRate: 0 });
  const cashier = await addStaff(business, 'cashier');
  const itemId = await createProduct(business, { price: 100_000 });
  const payload = await buildSalePayload(business, {
    lines: [{ itemId, price: 70_000 }],
    ...fields,
  });
  const mutation = buildMutation('sale.complete', payload, { offlineCreated: true });
  await cashier.pushAll([mutation]);
  return {
    business,
    owner: business.owner,
    cashier,
    mutation,
    path: `/rejected-mutations/${mutation.id}`,
  };
}

it("records a rejected sale in the cashier's name and on its own day", async () => {
  const { owner, cashier, path } = await rejectSale();
  setTime('2026-03-18T03:00:00Z');

  await owner.post(`${path}/record`);

  expect(await owner.pullRecords('sale')).toMatchObject([
    { total: 70_000, cashierId: cashier.staffId, businessDate: '2026-03-16' },
  ]);
});

it('records it once when the Owner and the device both repeat themselves', async () => {
  const { owner, cashier, mutation, path } = await rejectSale();
  await owner.post(`${path}/record`);

  const responses = [await owner.post(`${path}/record`), await cashier.pushAll([mutation])];

  expect(responses.map(({ status }) => status)).toEqual([204, 200]);
  expect(await owner.pullRecords('sale')).toHaveLength(1);
});

it('keeps a sale pending when even an Owner could not record it', async () => {
  const { owner, path } = await rejectSale({ total: 1 });

  const response = await owner.post(`${path}/record`);

  expect(response.status).toBe(422);
  expect(await owner.pullRecords('rejectedMutation')).toMatchObject([{ status: 'pending' }]);
});

it("tells the author's device that it was dismissed", async () => {
  const { owner, cashier, path } = await rejectSale();

  await owner.post(`${path}/dismiss`);

  expect(await cashier.pullRecords('rejectedMutation')).toMatchObject([{ status: 'dismissed' }]);
});

it('refuses to record what was dismissed', async () => {
  const { owner, path } = await rejectSale();
  await owner.post(`${path}/dismiss`);

  const response = await owner.post(`${path}/record`);

  expect([response.status, response.body.code]).toEqual([409, 'rejection_resolved']);
});

it("does not send a rejection to the author's colleagues", async () => {
  const { business } = await rejectSale();
  const colleague = await addStaff(business, 'cashier');

  expect(await colleague.pullRecords('rejectedMutation')).toEqual([]);
});

it("accepts a deactivated user's replay of a mutation that was applied before", async () => {
  const business = await createTestBusiness();
  const cashier = await addStaff(business, 'cashier');
  const customer = {
    id: randomUUID(),
    name: 'Dewi',
    phone: '',
    email: null,
    notes: '',
    noMarketing: false,
  };
  const mutation = buildMutation('customer.create', customer, { offlineCreated: true });
  await cashier.pushAll([mutation]);
  await business.owner.patch(`/staff/${cashier.staffId}`, { active: false });

  const response = await cashier.pushAll([mutation]);

  expect(response.body.results).toEqual([{ id: mutation.id, status: 200 }]);
});
