import { randomUUID } from 'node:crypto';

import {
  createDrug,
  createPackage,
  createProduct,
  createService,
  getStock,
  listMovements,
} from '../support/catalogFixtures';
import { addBranch, addStaff, createTestBusiness } from '../support/testBusiness';

const PRODUCT = { type: 'product', name: 'Kibble', price: 100_000, cost: 60_000 };

describe('POST /items', () => {
  it('syncs the new item with its department', async () => {
    const business = await createTestBusiness();

    const id = await createService(business, { serviceCategory: 'groom', durationMin: 90 });

    expect(await business.owner.pullRecord('item', id)).toMatchObject({
      type: 'service',
      department: 'grooming',
      durationMin: 90,
      archived: false,
    });
  });

  it('gives a package the department of its highest-priced service', async () => {
    const business = await createTestBusiness();
    const bathId = await createService(business, { serviceCategory: 'groom', price: 80_000 });
    const checkUpId = await createService(business, { serviceCategory: 'clinic', price: 90_000 });

    const id = await createPackage(business, [
      { itemId: bathId, qty: 5 },
      { itemId: checkUpId, qty: 1 },
    ]);

    expect(await business.owner.pullRecord('item', id)).toMatchObject({ department: 'clinic' });
  });

  it('posts opening stock at cost in each branch', async () => {
    const business = await createTestBusiness();
    const branchId = await addBranch(business);

    const id = await createProduct(business, {
      openingStock: [
        { branchId: business.branchId, qty: 5 },
        { branchId, qty: 2 },
      ],
    });

    expect(await getStock(business, id)).toEqual({ qty: 5, value: 300_000 });
    expect(await getStock(business, id, branchId)).toEqual({ qty: 2, value: 120_000 });
  });

  it('posts opening stock once when the request is retried', async () => {
    const { owner, branchId } = await createTestBusiness();
    const body = { ...PRODUCT, id: randomUUID(), sku: 'K1', openingStock: [{ branchId, qty: 5 }] };

    const responses = await Promise.all([owner.post('/items', body), owner.post('/items', body)]);

    expect(responses.map((response) => response.body.isReplay).sort()).toEqual([false, true]);
    expect(await listMovements(body.id)).toEqual([{ reason: 'opening', qty: 5, value: 300_000 }]);
  });

  it('names the item that already has the SKU', async () => {
    const business = await createTestBusiness();
    await createProduct(business, { name: 'Tuna Pouch', sku: '0042' });

    const response = await business.owner.post('/items', { ...PRODUCT, sku: '0042' });

    expect(response.status).toBe(409);
    expect(response.body).toMatchObject({ code: 'sku_taken', details: { name: 'Tuna Pouch' } });
  });

  it('allows a SKU that another business uses', async () => {
    await createProduct(await createTestBusiness(), { sku: '0042' });
    const { owner } = await createTestBusiness();

    const response = await owner.post('/items', { ...PRODUCT, sku: '0042' });

    expect(response.status).toBe(200);
  });

  it('creates nothing when the opening stock is for a branch that the user is not in', async () => {
    const business = await createTestBusiness();
    const branchId = await addBranch(business);
    const inventory = await addStaff(business, 'inventory');

    const response = await inventory.post('/items', {
      ...PRODUCT,
      openingStock: [{ branchId, qty: 1 }],
    });

    expect(response.status).toBe(403);
    expect(await business.owner.pullRecords('item')).toEqual([]);
  });

  it.each([
    ['inventory', 'product', 200],
    ['inventory', 'drug', 200],
    ['inventory', 'compound', 200],
    ['inventory', 'service', 403],
    ['inventory', 'package', 403],
    ['cashier', 'product', 403],
    ['doctor', 'drug', 403],
  ])('answers %s creating a %s with %i', async (role, type, expectedStatus) => {
    const staff = await addStaff(await createTestBusiness(), role);

    const response = await staff.post('/items', { ...PRODUCT, type });

    expect(response.status).toBe(expectedStatus);
  });

  it.each([
    ['name', { name: '  ' }],
    ['price', { price: -1 }],
    ['price', { price: 10.5 }],
    ['cost', { cost: 1_000_000_000_001 }],
    ['type', { type: 'room' }],
    ['durationMin', { durationMin: 30 }],
    ['minimumStock', { type: 'service', minimumStock: [] }],
  ])('names the field %s when it refuses %j', async (field, fields) => {
    const { owner } = await createTestBusiness();

    const response = await owner.post('/items', { ...PRODUCT, ...fields });

    expect(response.status).toBe(422);
    expect(response.body.details.issues[0].field).toBe(field);
  });

  it('refuses an ingredient that is not a drug', async () => {
    const business = await createTestBusiness();
    const components = [{ itemId: await createProduct(business), qty: 1 }];

    const response = await business.owner.post('/items', {
      ...PRODUCT,
      type: 'compound',
      components,
    });

    expect(response.body.code).toBe('invalid_component');
  });

  it('refuses a package of half a service', async () => {
    const business = await createTestBusiness();
    const components = [{ itemId: await createService(business), qty: 0.5 }];

    const response = await business.owner.post('/items', {
      ...PRODUCT,
      type: 'package',
      components,
    });

    expect(response.body.code).toBe('fractional_service_qty');
  });

  it("answers 404 for another business's ingredient", async () => {
    const components = [{ itemId: await createDrug(await createTestBusiness()), qty: 1 }];
    const { owner } = await createTestBusiness();

    const response = await owner.post('/items', { ...PRODUCT, type: 'compound', components });

    expect(response.status).toBe(404);
  });
});
