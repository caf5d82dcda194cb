import { randomUUID } from 'node:crypto';

import { calculateSaleTotals } from '../../src/domain/sales/saleTotals';
import { Business } from '../../src/models/Business';
import { Item } from '../../src/models/Item';
import { Sale } from '../../src/models/Sale';
import { SaleLine } from '../../src/models/SaleLine';
import { createProduct, receiveStock } from './catalogFixtures';
import { createTestBusiness, type TestBusiness } from './testBusiness';
import { expectSuccess, type StaffClient } from './testClient';

type Fields = Record<string, unknown>;

/** Each line needs only `itemId`; every other field defaults to a valid value. */
export type SaleFields = Fields & { lines: (Fields & { itemId: string })[] };

let saleCounter = 0;

/** A business with a stock of 5 of one product, priced 100,000 and costing 60,000. */
export async function createTestShop(settings: object = {}, productFields: object = {}) {
  const business = await createTestBusiness(settings);
  const itemId = await createProduct(business, productFields);
  await receiveStock(business, { itemId, qty: 5 });
  return { business, itemId };
}

/** By default: one of each item at its catalog price, paid exactly in cash. */
export async function buildSalePayload(business: TestBusiness, fields: SaleFields) {
  const { taxRate, pricesIncludeTax, roundingIncrement } = await Business.findByPk(business.id);
  const lines = await Promise.all(
    fields.lines.map(async (line) => {
      const item = await Item.findByPk(line.itemId);
      return { itemType: item?.type, qty: 1, price: item?.price, discount: 0, ...line };
    }),
  );
  saleCounter += 1;
  const sale = {
    id: randomUUID(),
    branchId: business.branchId,
    number: `KMG-TEST-${String(saleCounter).padStart(4, '0')}`,
    taxRate,
    pricesIncludeTax,
    roundingIncrement,
    orderDiscount: 0,
    ...fields,
    lines,
  };
  const total = fields.total ?? calculateSaleTotals(sale).total;
  return { total, payments: [{ method: 'cash', amount: total }], ...sale };
}

/** Returns the response, for a test of a refusal. */
export async function pushSale(
  business: TestBusiness,
  fields: SaleFields,
  client: StaffClient = business.owner,
) {
  return client.push('sale.complete', await buildSalePayload(business, fields));
}

/** Returns the stored sale. `envelope` overrides the mutation's `createdAt` or `offlineCreated`. */
export async function completeSale(
  business: TestBusiness,
  fields: SaleFields,
  client: StaffClient = business.owner,
  envelope?: object,
) {
  const payload = await buildSalePayload(business, fields);
  await expectSuccess(client.push('sale.complete', payload, envelope));
  return expectSuccess(business.owner.get(`/sales/${payload.id}`));
}

/** Returns the void. */
export async function voidSale(business: TestBusiness, saleId: string, fields: object = {}) {
  const body = { reason: 'Rung up by mistake', ...fields };
  const sale = await expectSuccess(business.owner.post(`/sales/${saleId}/void`, body));
  return sale.reversals[0];
}

export function buildRefundBody(lines: { lineId: string; qty: number }[], fields: object = {}) {
  return { id: randomUUID(), reason: 'Returned', restock: true, lines, ...fields };
}

/** Returns the refund; it restocks by default. */
export async function refundSale(
  business: TestBusiness,
  saleId: string,
  lines: { lineId: string; qty: number }[],
  fields: object = {},
) {
  const body = buildRefundBody(lines, fields);
  const sale = await expectSuccess(business.owner.post(`/sales/${saleId}/refunds`, body));
  return sale.reversals.find((reversal) => reversal.id === body.id);
}

/** Includes the columns that the API leaves out, such as `costOfGoods`. */
export function getSaleRow(saleId: string) {
  return Sale.findByPk(saleId, { raw: true });
}

export function listLineRows(saleId: string) {
  return SaleLine.findAll({ where: { saleId }, order: ['lineIndex'], raw: true });
}
