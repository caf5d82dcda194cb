import { AuditEntry } from '../../src/models/AuditEntry';
import { ReplacedPrice } from '../../src/models/ReplacedPrice';
import {
  createCompound,
  createDrug,
  createPackage,
  createProduct,
  createService,
  getStock,
} from '../support/catalogFixtures';
import { createStockedBusiness } from '../support/stockFixtures';
import { addStaff, createTestBusiness } from '../support/testBusiness';

describe('PATCH /items/{id}', () => {
  it('changes only the fields that it receives', async () => {
    const business = await createTestBusiness();
    const id = await createProduct(business, { sku: 'K1', unit: 'bag' });

    await business.owner.patch(`/items/${id}`, { name: "Pet's $1 Kibble", sku: 'K1' });

    expect(await business.owner.pullRecord('item', id)).toMatchObject({
      name: "Pet's $1 Kibble",
      sku: 'K1',
      unit: 'bag',
      price: 100_000,
    });
  });

  it('keeps the replaced price', async () => {
    const { business, itemId } = await createStockedBusiness();

    await business.owner.patch(`/items/${itemId}`, { price: 120_000 });

    expect(await ReplacedPrice.findAll({ where: { itemId } })).toMatchObject([{ price: 100_000 }]);
  });

  it('logs a price edit with its actor', async () => {
    const { business, itemId } = await createStockedBusiness();

    await business.owner.patch(`/items/${itemId}`, { price: 120_000 });

    expect(await AuditEntry.findAll({ where: { subjectId: itemId } })).toMatchObject([
      {
        actorId: business.owner.staffId,
        changes: [{ field: 'price', before: 100_000, after: 120_000 }],
      },
    ]);
  });

  it('keeps no history of an unchanged price', async () => {
    const { business, itemId } = await createStockedBusiness();

    await business.owner.patch(`/items/${itemId}`, { price: 100_000 });

    expect(await ReplacedPrice.count({ where: { itemId } })).toBe(0);
  });

  it('leaves the value of stock alone when the cost changes', async () => {
    const { business, itemId } = await createStockedBusiness();

    await business.owner.patch(`/items/${itemId}`, { cost: 75_000 });

    expect(await getStock(business, itemId)).toEqual({ qty: 10, value: 600_000 });
  });

  it('sets a minimum without changing the level', async () => {
    const { business, itemId } = await createStockedBusiness();
    const minimumStock = [{ branchId: business.branchId, minQty: 4 }];

    await business.owner.patch(`/items/${itemId}`, { minimumStock });

    expect(await business.owner.pullRecords('stock')).toMatchObject([
      { qty: 10, value: 600_000, minQty: 4 },
    ]);
  });

  it('restores an archived item', async () => {
    const business = await createTestBusiness();
    const id = await createProduct(business, { archived: true });

    await business.owner.patch(`/items/${id}`, { archived: false });

    expect(await business.owner.pullRecord('item', id)).toMatchObject({ archived: false });
  });

  it("replaces a compound's ingredients", async () => {
    const business = await createTestBusiness();
    const id = await createCompound(business, [{ itemId: await createDrug(business), qty: 1 }]);
    const components = [{ itemId: await createDrug(business), qty: 0.25 }];

    await business.owner.patch(`/items/${id}`, { components });

    expect((await business.owner.pullRecord('item', id)).components).toEqual(components);
  });

  it("moves a package to another department with its service's kind", async () => {
    const business = await createTestBusiness();
    const serviceId = await createService(business);
    const id = await createPackage(business, [{ itemId: serviceId, qty: 3 }]);

    await business.owner.patch(`/items/${serviceId}`, { serviceCategory: 'groom' });

    expect(await business.owner.pullRecord('item', id)).toMatchObject({ department: 'grooming' });
  });

  it('refuses the SKU of an archived item', async () => {
    const { business, itemId } = await createStockedBusiness();
    await createProduct(business, { sku: 'OLD', archived: true });

    const response = await business.owner.patch(`/items/${itemId}`, { sku: 'OLD' });

    expect(response.body).toMatchObject({ code: 'sku_taken', details: { archived: true } });
  });

  it('refuses inventory staff who edit a service', async () => {
    const business = await createTestBusiness();
    const id = await createService(business);
    const inventory = await addStaff(business, 'inventory');

    const response = await inventory.patch(`/items/${id}`, { price: 1 });

    expect(response.status).toBe(403);
  });

  it("answers 404 for another business's item", async () => {
    const { itemId } = await createStockedBusiness();
    const { owner } = await createTestBusiness();

    const response = await owner.patch(`/items/${itemId}`, { price: 1 });

    expect(response.status).toBe(404);
  });
});

describe('synced items and stock', () => {
  it('omit costs for a cashier', async () => {
    const { business } = await createStockedBusiness();
    const cashier = await addStaff(business, 'cashier');

    const [item] = await cashier.pullRecords('item');
    const [stock] = await cashier.pullRecords('stock');

    expect(item).not.toHaveProperty('cost');
    expect(stock).not.toHaveProperty('value');
  });
});
