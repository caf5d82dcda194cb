import { randomUUID } from 'node:crypto';

import { createProduct, getStock, listMovements, receiveStock } from '../support/catalogFixtures';
import { buildStockBody, createStockedBusiness, postStockRequest } from '../support/stockFixtures';
import { addBranch, addStaff } from '../support/testBusiness';

describe('POST /stock/deliveries', () => {
  const PATH = '/stock/deliveries';

  it('receives each line at its own cost', async () => {
    const { business, itemId } = await createStockedBusiness();
    const otherItemId = await createProduct(business);

    await postStockRequest(business, PATH, {
      lines: [
        { itemId, qty: 10, totalCost: 800_000 },
        { itemId: otherItemId, qty: 3, totalCost: 100_000 },
      ],
    });

    expect(await getStock(business, itemId)).toEqual({ qty: 20, value: 1_400_000 });
    expect(await getStock(business, otherItemId)).toEqual({ qty: 3, value: 100_000 });
  });

  it('records its payment once, also when it is retried', async () => {
    const { business, itemId } = await createStockedBusiness();
    const body = buildStockBody(business, {
      supplier: 'PT Satwa',
      lines: [{ itemId, qty: 10, totalCost: 800_000 }],
      payment: { account: 'bank' },
    });

    await business.owner.post(PATH, body);
    await business.owner.post(PATH, body);

    expect(await business.owner.pullRecords('cashEntry')).toMatchObject([
      { account: 'bank', cashClass: 'stock_purchase', amount: -800_000, note: 'PT Satwa' },
    ]);
  });

  it('records no payment unless one is given', async () => {
    const { business, itemId } = await createStockedBusiness();

    await postStockRequest(business, PATH, { lines: [{ itemId, qty: 1, totalCost: 1_000 }] });

    expect(await business.owner.pullRecords('cashEntry')).toEqual([]);
  });

  it('posts no line when one item is unknown', async () => {
    const { business, itemId } = await createStockedBusiness();
    const lines = [itemId, randomUUID()].map((id) => ({ itemId: id, qty: 1, totalCost: 1_000 }));

    const response = await postStockRequest(business, PATH, { lines });

    expect(response.status).toBe(404);
    expect(await getStock(business, itemId)).toEqual({ qty: 10, value: 600_000 });
  });

  it('refuses an item that appears twice', async () => {
    const { business, itemId } = await createStockedBusiness();
    const line = { itemId, qty: 1, totalCost: 1_000 };

    const response = await postStockRequest(business, PATH, { lines: [line, line] });

    expect(response.body.message).toBe('lines: each itemId may appear once');
  });
});

describe('POST /stock/write-offs', () => {
  it('removes stock at its average cost', async () => {
    const { business, itemId } = await createStockedBusiness();
    await receiveStock(business, { itemId, qty: 10, totalCost: 800_000 });

    await postStockRequest(business, '/stock/write-offs', {
      note: 'Expired',
      lines: [{ itemId, qty: 2 }],
    });

    expect(await getStock(business, itemId)).toEqual({ qty: 18, value: 1_260_000 });
  });

  it('needs a reason', async () => {
    const { business, itemId } = await createStockedBusiness();

    const response = await postStockRequest(business, '/stock/write-offs', {
      lines: [{ itemId, qty: 2 }],
    });

    expect(response.body.details.issues[0].field).toBe('note');
  });
});

describe('POST /stock/transfers', () => {
  const PATH = '/stock/transfers';

  it("moves value at the source's average cost", async () => {
    const { business, itemId } = await createStockedBusiness();
    const toBranchId = await addBranch(business);
    await receiveStock(business, { itemId, qty: 1, totalCost: 90_000, branchId: toBranchId });

    await postStockRequest(business, PATH, { toBranchId, lines: [{ itemId, qty: 4 }] });

    expect(await getStock(business, itemId)).toEqual({ qty: 6, value: 360_000 });
    expect(await getStock(business, itemId, toBranchId)).toEqual({ qty: 5, value: 330_000 });
  });

  it('refuses the source as the destination', async () => {
    const { business, itemId } = await createStockedBusiness();

    const response = await postStockRequest(business, PATH, {
      toBranchId: business.branchId,
      lines: [{ itemId, qty: 4 }],
    });

    expect(response.body.code).toBe('same_branch');
  });

  it('refuses a source branch that the user is not in', async () => {
    const { business, itemId } = await createStockedBusiness();
    const toBranchId = await addBranch(business);
    const inventory = await addStaff(business, 'inventory', { branchIds: [toBranchId] });
    const body = buildStockBody(business, { toBranchId, lines: [{ itemId, qty: 4 }] });

    const response = await inventory.post(PATH, body);

    expect(response.body.code).toBe('branch_denied');
  });
});

describe('POST /stock/revaluations', () => {
  const PATH = '/stock/revaluations';

  it('posts the difference in value and no quantity', async () => {
    const { business, itemId } = await createStockedBusiness();

    await postStockRequest(business, PATH, { lines: [{ itemId, unitCost: 75_000 }] });

    expect((await listMovements(itemId)).at(-1)).toEqual({
      reason: 'revaluation',
      qty: 0,
      value: 150_000,
    });
  });

  it('refuses an item without stock', async () => {
    const { business } = await createStockedBusiness();
    const itemId = await createProduct(business);

    const response = await postStockRequest(business, PATH, { lines: [{ itemId, unitCost: 1 }] });

    expect(response.body.code).toBe('nothing_to_revalue');
  });
});
