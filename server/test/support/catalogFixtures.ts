import { randomUUID } from 'node:crypto';

import { getStockId } from '../../src/domain/ids';
import { StockLevel } from '../../src/models/StockLevel';
import { StockMovement } from '../../src/models/StockMovement';
import type { TestBusiness } from './testBusiness';
import { expectSuccess } from './testClient';

type Components = { itemId: string; qty: number }[];

async function createItem(business: TestBusiness, fields: object): Promise<string> {
  const item = await expectSuccess(business.owner.post('/items', fields));
  return item.id;
}

export function createProduct(business: TestBusiness, fields: object = {}) {
  const defaults = { type: 'product', name: 'Salmon Kibble', price: 100_000, cost: 60_000 };
  return createItem(business, { ...defaults, ...fields });
}

export function createDrug(business: TestBusiness, fields: object = {}) {
  const defaults = { type: 'drug', name: 'Amoxicillin', price: 10_000, cost: 4_000 };
  return createItem(business, { ...defaults, ...fields });
}

export function createService(business: TestBusiness, fields: object = {}) {
  const defaults = { type: 'service', name: 'Consultation', price: 200_000 };
  return createItem(business, {
    ...defaults,
    serviceCategory: 'clinic',
    durationMin: 30,
    ...fields,
  });
}

export function createPackage(business: TestBusiness, components: Components, fields: object = {}) {
  const defaults = { type: 'package', name: 'Care Package', price: 500_000 };
  return createItem(business, { ...defaults, components, ...fields });
}

export function createCompound(
  business: TestBusiness,
  components: Components,
  fields: object = {},
) {
  const defaults = { type: 'compound', name: 'Cough Syrup', price: 50_000 };
  return createItem(business, { ...defaults, components, ...fields });
}

/** By default into the first branch, at the item's cost. */
export async function receiveStock(
  business: TestBusiness,
  fields: { itemId: string; qty: number; totalCost?: number; branchId?: string },
) {
  const defaults = { id: randomUUID(), branchId: business.branchId, reason: 'receipt' };
  await expectSuccess(business.owner.post('/stock-movements', { ...defaults, ...fields }));
}

export async function getStock(business: TestBusiness, itemId: string, branchId?: string) {
  const level = await StockLevel.findByPk(getStockId(branchId ?? business.branchId, itemId));
  return { qty: level?.qty ?? 0, value: level?.value ?? 0 };
}

/** Returns the item's movements of every branch, in posting order. */
export async function listMovements(itemId: string) {
  const movements = await StockMovement.findAll({ where: { itemId }, order: ['id'] });
  return movements.map(({ reason, qty, value }) => ({ reason, qty, value }));
}
