import { randomUUID } from 'node:crypto';

import { Device } from '../../src/models/Device';
import { completeSale, createTestShop } from '../support/saleFixtures';
import { addStaff } from '../support/testBusiness';
import { expectSuccess } from '../support/testClient';
import { setTime } from '../support/testServer';

async function createShopWithCashier() {
  const shop = await createTestShop();
  return { ...shop, cashier: await addStaff(shop.business, 'cashier') };
}

it('flags a price that was replaced within 7 days', async () => {
  const { business, itemId, cashier } = await createShopWithCashier();
  await expectSuccess(business.owner.patch(`/items/${itemId}`, { price: 120_000 }));
  setTime('2026-03-23T02:59:00Z');

  const sale = await completeSale(business, { lines: [{ itemId, price: 100_000 }] }, cashier);

  expect(sale).toMatchObject({ flags: ['replaced_price'], total: 111_000 });
});

it.each([
  [{ taxRate: 12 }, { taxRate: 11 }],
  [{ pricesIncludeTax: true }, { pricesIncludeTax: false }],
  [{ roundingIncrement: 500 }, { roundingIncrement: 1 }],
])('flags the setting that %o replaced', async (newSettings, oldSettings) => {
  const { business, itemId, cashier } = await createShopWithCashier();
  await expectSuccess(business.owner.patch('/business', newSettings));

  const sale = await completeSale(business, { ...oldSettings, lines: [{ itemId }] }, cashier);

  expect(sale).toMatchObject({ flags: ['replaced_tax_settings'], total: 111_000 });
});

it("does not flag an Owner's price override", async () => {
  const { business, itemId } = await createTestShop();

  const sale = await completeSale(business, { lines: [{ itemId, price: 90_000 }] });

  expect(sale).toMatchObject({ flags: [], netSales: 90_000 });
});

it('flags an archived item', async () => {
  const { business, itemId } = await createTestShop();
  await expectSuccess(business.owner.patch(`/items/${itemId}`, { archived: true }));

  const sale = await completeSale(business, { lines: [{ itemId }] });

  expect(sale.flags).toEqual(['archived_item']);
});

it('flags a sale that takes stock below zero', async () => {
  const { business, itemId } = await createTestShop();

  const sale = await completeSale(business, { lines: [{ itemId, qty: 6 }] });

  expect(sale.flags).toEqual(['negative_stock']);
});

it('flags an unknown customer, and stores the sale without one', async () => {
  const { business, itemId } = await createTestShop();

  const sale = await completeSale(business, {
    customerId: randomUUID(),
    petId: randomUUID(),
    lines: [{ itemId }],
  });

  expect(sale).toMatchObject({ flags: ['missing_customer'], customerId: null, petId: null });
});

it('flags the second sale with one number', async () => {
  const { business, itemId } = await createTestShop();
  const fields = { number: 'KMG-A-0001', lines: [{ itemId }] };
  await completeSale(business, fields);

  const sale = await completeSale(business, fields);

  expect(sale.flags).toEqual(['duplicate_number']);
});

it('flags a time before the device last synced with an empty queue', async () => {
  const { business, itemId, cashier } = await createShopWithCashier();
  const lastSyncedAt = new Date('2026-03-16T02:00:00Z');
  await Device.update({ lastSyncedAt }, { where: { id: cashier.deviceId } });

  const sale = await completeSale(business, { lines: [{ itemId }] }, cashier, {
    createdAt: '2026-03-15T09:00:00Z',
  });

  expect(sale).toMatchObject({ flags: ['backdated'], businessDate: '2026-03-15' });
});

it('flags a future time and clamps it to now', async () => {
  const { business, itemId } = await createTestShop();

  const sale = await completeSale(business, { lines: [{ itemId }] }, business.owner, {
    createdAt: '2026-04-01T00:00:00Z',
  });

  expect(sale).toMatchObject({ flags: ['future_time'], createdAt: '2026-03-16T03:00:00.000Z' });
});

it('keeps a flagged sale on devices after the retention period', async () => {
  const { business, itemId } = await createTestShop();
  await completeSale(business, { lines: [{ itemId }] });
  const flaggedSale = await completeSale(business, { lines: [{ itemId, qty: 6 }] });

  setTime('2026-06-01T03:00:00Z');

  expect(await business.owner.pullRecords('sale')).toMatchObject([{ id: flaggedSale.id }]);
});

it('lets an Owner mark a flagged sale as reviewed', async () => {
  const { business, itemId } = await createTestShop();
  const sale = await completeSale(business, { lines: [{ itemId, qty: 6 }] });

  await expectSuccess(business.owner.post(`/sales/${sale.id}/review`));

  expect(await business.owner.pullRecord('sale', sale.id)).toMatchObject({
    flags: ['negative_stock'],
    reviewedAt: '2026-03-16T03:00:00.000Z',
  });
});
