import {
  createCompound,
  createDrug,
  createProduct,
  createService,
  getStock,
  listMovements,
  receiveStock,
} from '../support/catalogFixtures';
import { createTestBusiness } from '../support/testBusiness';
import { issueStock } from '../support/stockFixtures';

describe('the stock ledger', () => {
  it('costs a sale at the moving average, not at the latest cost', async () => {
    const business = await createTestBusiness();
    const itemId = await createProduct(business);
    await receiveStock(business, { itemId, qty: 10, totalCost: 600_000 });
    await receiveStock(business, { itemId, qty: 10, totalCost: 800_000 });

    const result = await issueStock(business, itemId, 12);

    expect(result).toEqual({ costs: [840_000], hasNegativeStock: false });
    expect(await getStock(business, itemId)).toEqual({ qty: 8, value: 560_000 });
  });

  it('posts a cost correction for a receipt onto negative stock', async () => {
    const business = await createTestBusiness();
    const itemId = await createProduct(business, { cost: 10_000 });
    await issueStock(business, itemId, 3);

    await receiveStock(business, { itemId, qty: 10, totalCost: 120_000 });

    expect(await getStock(business, itemId)).toEqual({ qty: 7, value: 84_000 });
    expect(await listMovements(itemId)).toEqual([
      { reason: 'sale', qty: -3, value: -30_000 },
      { reason: 'receipt', qty: 10, value: 120_000 },
      { reason: 'cost_correction', qty: 0, value: -6_000 },
    ]);
  });

  it('reports a sale that leaves negative stock', async () => {
    const business = await createTestBusiness();
    const itemId = await createProduct(business);

    const { hasNegativeStock } = await issueStock(business, itemId, 1);

    expect(hasNegativeStock).toBe(true);
  });

  it("issues a compound's ingredients to six decimals", async () => {
    const business = await createTestBusiness();
    const itemId = await createDrug(business, { cost: 1_000_000 });
    await receiveStock(business, { itemId, qty: 1 });
    const compoundId = await createCompound(business, [{ itemId, qty: 0.125 }]);

    const { costs } = await issueStock(business, compoundId, 0.333);

    expect(costs).toEqual([41_625]);
    expect(await getStock(business, itemId)).toEqual({ qty: 0.958375, value: 958_375 });
  });

  it('posts nothing for a service', async () => {
    const business = await createTestBusiness();
    const itemId = await createService(business);

    const { costs } = await issueStock(business, itemId, 1);

    expect(costs).toEqual([0]);
    expect(await listMovements(itemId)).toEqual([]);
  });
});
