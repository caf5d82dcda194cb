import { createProduct, createService, getStock, listMovements } from '../support/catalogFixtures';
import { buildStockBody, createStockedBusiness, postStockRequest } from '../support/stockFixtures';
import { addBranch, addStaff, createTestBusiness } from '../support/testBusiness';

const PATH = '/stock-movements';

describe('POST /stock-movements onto 10 units worth 600,000', () => {
  it.each([
    [{ reason: 'opening', qty: 2 }, 12, 720_000],
    [{ reason: 'receipt', qty: 2, totalCost: 150_000 }, 12, 750_000],
    [{ reason: 'receipt', qty: 2, totalCost: 0 }, 12, 600_000],
    [{ reason: 'write_off', qty: 2 }, 8, 480_000],
    [{ reason: 'write_off', qty: -2 }, 8, 480_000],
    [{ reason: 'count', qty: -1 }, 9, 540_000],
    [{ reason: 'count', qty: 0.5 }, 10.5, 630_000],
    [{ reason: 'revaluation', qty: 0, totalCost: 500_000 }, 10, 500_000],
  ])('applies %j, leaving %d units worth %d', async (fields, qty, value) => {
    const { business, itemId } = await createStockedBusiness();

    await postStockRequest(business, PATH, { itemId, ...fields });

    expect(await getStock(business, itemId)).toEqual({ qty, value });
  });

  it('transfers to toBranchId', async () => {
    const { business, itemId } = await createStockedBusiness();
    const toBranchId = await addBranch(business);

    await postStockRequest(business, PATH, { itemId, reason: 'transfer', qty: -4, toBranchId });

    expect(await getStock(business, itemId, toBranchId)).toEqual({ qty: 4, value: 240_000 });
  });

  it('posts once when the request is sent twice at once', async () => {
    const { business, itemId } = await createStockedBusiness();
    const body = buildStockBody(business, { itemId, reason: 'receipt', qty: 1 });

    await Promise.all([business.owner.post(PATH, body), business.owner.post(PATH, body)]);

    expect(await getStock(business, itemId)).toEqual({ qty: 11, value: 660_000 });
  });

  it.each([
    ['reason', { reason: 'sale', qty: -1 }],
    ['reason', { reason: 'cost_correction', qty: 0, totalCost: 1 }],
    ['qty', { reason: 'receipt', qty: -1 }],
    ['qty', { reason: 'receipt', qty: 0.0001 }],
    ['qty', { reason: 'write_off', qty: 0 }],
    ['totalCost', { reason: 'revaluation', qty: 0 }],
    ['toBranchId', { reason: 'transfer', qty: 1 }],
  ])('names the field %s when it refuses %j', async (field, fields) => {
    const { business, itemId } = await createStockedBusiness();

    const response = await postStockRequest(business, PATH, { itemId, ...fields });

    expect(response.status).toBe(422);
    expect(response.body.details.issues[0].field).toBe(field);
  });

  it('refuses a default cost above the amount limit', async () => {
    const business = await createTestBusiness();
    const itemId = await createProduct(business, { cost: 1_000_000_000_000 });

    const response = await postStockRequest(business, PATH, { itemId, reason: 'receipt', qty: 2 });

    expect(response.body.code).toBe('stock_value_too_large');
    expect(await listMovements(itemId)).toEqual([]);
  });

  it('refuses a service', async () => {
    const business = await createTestBusiness();
    const itemId = await createService(business);

    const response = await postStockRequest(business, PATH, { itemId, reason: 'receipt', qty: 1 });

    expect(response.body.code).toBe('item_not_stocked');
  });

  it("answers 404 for another business's item", async () => {
    const { itemId } = await createStockedBusiness();
    const business = await createTestBusiness();

    const response = await postStockRequest(business, PATH, { itemId, reason: 'receipt', qty: 1 });

    expect(response.status).toBe(404);
  });

  it.each([
    ['inventory', 200],
    ['cashier', 403],
    ['doctor', 403],
    ['groomer', 403],
  ])('answers %s with %i', async (role, expectedStatus) => {
    const { business, itemId } = await createStockedBusiness();
    const staff = await addStaff(business, role);
    const body = buildStockBody(business, { itemId, reason: 'receipt', qty: 1 });

    const response = await staff.post(PATH, body);

    expect(response.status).toBe(expectedStatus);
  });
});
