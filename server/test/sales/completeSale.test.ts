import { randomUUID } from 'node:crypto';

import { Payment } from '../../src/models/Payment';
import { Sale } from '../../src/models/Sale';
import { openShift } from '../support/cashFixtures';
import {
  createCompound,
  createDrug,
  createProduct,
  getStock,
  receiveStock,
} from '../support/catalogFixtures';
import {
  buildSalePayload,
  completeSale,
  createTestShop,
  getSaleRow,
  listLineRows,
} from '../support/saleFixtures';
import { addBranch, createTestBusiness } from '../support/testBusiness';
import { buildMutation, expectSuccess } from '../support/testClient';
import { setTime } from '../support/testServer';

it('stores a sale with its figures and takes its stock', async () => {
  const { business, itemId } = await createTestShop();

  const sale = await completeSale(business, { lines: [{ itemId, qty: 2, discount: 10_000 }] });

  expect(await getSaleRow(sale.id)).toMatchObject({
    businessDate: '2026-03-16',
    localHour: 10,
    grossSales: 200_000,
    discounts: 10_000,
    netSales: 190_000,
    tax: 20_900,
    total: 210_900,
    costOfGoods: 120_000,
    flags: [],
  });
  expect(await getStock(business, itemId)).toEqual({ qty: 3, value: 180_000 });
});

it('stores the rounding outside tax and net sales', async () => {
  const { business, itemId } = await createTestShop({ roundingIncrement: 500 });

  const sale = await completeSale(business, { lines: [{ itemId, qty: 2, discount: 10_000 }] });

  expect(sale).toMatchObject({ netSales: 190_000, tax: 20_900, rounding: 100, total: 211_000 });
});

it('rounds the tax of each sale by itself', async () => {
  const { business, itemId } = await createTestShop({}, { price: 4_550 });

  for (let index = 0; index < 3; index += 1) await completeSale(business, { lines: [{ itemId }] });

  const where = { businessId: business.id };
  expect(await Sale.sum('tax', { where })).toBe(1_503);
  expect(await Sale.sum('total', { where })).toBe(15_153);
});

it('does not count change as takings', async () => {
  const { business, itemId } = await createTestShop();

  const sale = await completeSale(business, {
    lines: [{ itemId, qty: 2, discount: 10_000 }],
    payments: [
      { method: 'ewallet', amount: 100_000, reference: 'QR-77' },
      { method: 'cash', amount: 150_000 },
    ],
  });

  expect(
    await Payment.findAll({ where: { saleId: sale.id }, order: ['paymentIndex'] }),
  ).toMatchObject([
    { method: 'ewallet', change: 0, netAmount: 100_000, reference: 'QR-77' },
    { method: 'cash', amount: 150_000, change: 39_100, netAmount: 110_900 },
  ]);
});

it('stores each line once when a payment is split', async () => {
  const { business, itemId } = await createTestShop({ taxRate: 0 }, { price: 50_000 });
  const toyId = await createProduct(business, { name: 'Rope Toy', price: 30_000 });

  const sale = await completeSale(business, {
    lines: [{ itemId, qty: 2 }, { itemId: toyId }],
    payments: [
      { method: 'cash', amount: 70_000 },
      { method: 'debit', amount: 60_000 },
    ],
  });

  expect(sale).toMatchObject({ total: 130_000, lines: [{ qty: 2 }, { qty: 1 }] });
});

it('costs a line by its quantity, whatever its discount', async () => {
  const { business, itemId } = await createTestShop({}, { price: 50_000, cost: 30_000 });

  const sale = await completeSale(business, { lines: [{ itemId, qty: 3, discount: 15_000 }] });

  expect(await listLineRows(sale.id)).toMatchObject([{ netSales: 135_000, costOfGoods: 90_000 }]);
});

it('keeps the name and cost of a line when its item is edited', async () => {
  const { business, itemId } = await createTestShop();
  const sale = await completeSale(business, { lines: [{ itemId, qty: 2 }] });

  await expectSuccess(business.owner.patch(`/items/${itemId}`, { name: 'Tuna', cost: 75_000 }));

  expect(await listLineRows(sale.id)).toMatchObject([
    { name: 'Salmon Kibble', netSales: 200_000, costOfGoods: 120_000 },
  ]);
});

it("takes a compound's ingredients from stock", async () => {
  const business = await createTestBusiness();
  const drugId = await createDrug(business);
  await receiveStock(business, { itemId: drugId, qty: 10 });
  const itemId = await createCompound(business, [{ itemId: drugId, qty: 1.5 }]);

  const sale = await completeSale(business, { lines: [{ itemId, qty: 2 }] });

  expect(await getStock(business, drugId)).toEqual({ qty: 7, value: 28_000 });
  expect(await getSaleRow(sale.id)).toMatchObject({ costOfGoods: 12_000 });
});

it("dates a late sale by the branch's calendar when it happened", async () => {
  const { business, itemId } = await createTestShop();
  const branchId = await addBranch(business, { timeZone: 'Asia/Makassar' });
  setTime('2026-04-03T03:00:00Z');

  const sale = await completeSale(business, { branchId, lines: [{ itemId }] }, business.owner, {
    createdAt: '2026-03-31T16:30:00Z',
  });

  expect(await getSaleRow(sale.id)).toMatchObject({
    businessDate: '2026-04-01',
    localHour: 0,
    receivedAt: new Date('2026-04-03T03:00:00Z'),
  });
});

it('records a queued sale once however often it is pushed', async () => {
  const { business, itemId } = await createTestShop();
  const payload = await buildSalePayload(business, { lines: [{ itemId, qty: 2 }] });
  const push = () => expectSuccess(business.owner.pushAll([mutation]));
  const mutation = buildMutation('sale.complete', payload, { offlineCreated: true });

  await Promise.all([push(), push()]);
  await push();

  expect(await Payment.count({ where: { businessId: business.id } })).toBe(1);
  expect(await getStock(business, itemId)).toMatchObject({ qty: 3 });
});

it('records a sale once when another mutation carries its id', async () => {
  const { business, itemId } = await createTestShop();
  const payload = await buildSalePayload(business, { lines: [{ itemId, qty: 2 }] });

  await expectSuccess(business.owner.push('sale.complete', payload));
  await expectSuccess(business.owner.push('sale.complete', payload));

  expect(await getStock(business, itemId)).toMatchObject({ qty: 3 });
});

it('puts a sale and its payments in its shift', async () => {
  const { business, itemId } = await createTestShop();
  const shiftId = await openShift(business.owner, business.branchId);

  const sale = await completeSale(business, { shiftId, lines: [{ itemId }] });

  expect(sale.shiftId).toBe(shiftId);
  expect(await Payment.count({ where: { shiftId } })).toBe(1);
});

it('records a sale whose shift is unknown', async () => {
  const { business, itemId } = await createTestShop();

  const sale = await completeSale(business, { shiftId: randomUUID(), lines: [{ itemId }] });

  expect(sale).toMatchObject({ shiftId: null, total: 111_000 });
});

it('needs no payment for a total of zero', async () => {
  const { business, itemId } = await createTestShop();

  const sale = await completeSale(business, {
    lines: [{ itemId, discount: 100_000 }],
    payments: [],
  });

  expect(sale).toMatchObject({ total: 0, payments: [] });
});

it('sends a sale to devices without its cost', async () => {
  const { business, itemId } = await createTestShop();
  const sale = await completeSale(business, { lines: [{ itemId }] });

  const record = await business.owner.pullRecord('sale', sale.id);

  expect(record).toMatchObject({ total: 111_000, lines: [{ name: 'Salmon Kibble' }] });
  expect(JSON.stringify(record)).not.toContain('cost');
});
