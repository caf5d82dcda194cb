import { createProduct, receiveStock } from '../support/catalogFixtures';
import { getReport } from '../support/reportFixtures';
import { completeSale } from '../support/saleFixtures';
import { createTestBusiness } from '../support/testBusiness';
import { expectSuccess } from '../support/testClient';
import { setTime } from '../support/testServer';

const JUNE = { from: '2026-06-01', to: '2026-06-30' };

async function createStockedShop(product: object = {}) {
  const business = await createTestBusiness();
  const itemId = await createProduct(business, product);
  return {
    owner: business.owner,
    branchId: business.branchId,
    itemId,
    receive: (qty: number, totalCost?: number) =>
      receiveStock(business, { itemId, qty, totalCost }),
    sell: (qty: number) => completeSale(business, { lines: [{ itemId, qty }] }),
    getStock: (query: object = {}) => getReport(business.owner, 'stock', query),
  };
}

async function receiveOntoNegativeStock() {
  const shop = await createStockedShop({ cost: 10_000 });
  await shop.sell(3);
  await shop.receive(10, 120_000);
  return shop;
}

describe('stock valuation', () => {
  it('values stock at its moving average cost', async () => {
    const { itemId, receive, sell, getStock } = await createStockedShop();
    await receive(10, 600_000);
    await receive(10, 800_000);
    await sell(12);

    expect(await getStock()).toMatchObject({
      totals: { receivedValue: 1_400_000, soldValue: 840_000, closingValue: 560_000 },
      rows: [{ key: itemId, label: 'Salmon Kibble', closingQty: 8, closingValue: 560_000 }],
    });
  });

  it('shows the cost correction of a receipt onto negative stock', async () => {
    const { getStock } = await receiveOntoNegativeStock();

    expect((await getStock()).rows).toMatchObject([
      { closingQty: 7, closingValue: 84_000, costCorrectionValue: -6_000 },
    ]);
  });

  it('takes the cost correction off profit as its own row', async () => {
    const { owner } = await receiveOntoNegativeStock();

    expect((await getReport(owner, 'profit')).totals).toMatchObject({
      costOfGoods: 30_000,
      stockAdjustments: -6_000,
      netProfit: 264_000,
    });
  });

  it('values a past date without the later movements and prices', async () => {
    const { owner, itemId, receive, sell, getStock } = await createStockedShop();
    await receive(10);
    setTime('2026-04-02T03:00:00Z');
    await sell(4);
    await expectSuccess(owner.patch(`/items/${itemId}`, { price: 150_000 }));

    expect((await getStock()).totals).toMatchObject({
      closingValue: 600_000,
      retailValue: 1_000_000,
    });
  });

  it('draws the value at the end of each day', async () => {
    const { receive, sell, getStock } = await createStockedShop();
    await receive(10);
    setTime('2026-03-17T03:00:00Z');
    await sell(4);

    const { trend } = await getStock({ from: '2026-03-15', to: '2026-03-18' });

    expect(trend.points.map((point) => point.value)).toEqual([0, 600_000, 360_000, 360_000]);
  });
});

describe('stock alerts', () => {
  it('lists negative stock', async () => {
    const { sell, getStock } = await createStockedShop();
    await sell(3);

    expect(await getStock({ groupBy: 'negative' })).toMatchObject({
      totals: { negativeCount: 1 },
      rows: [{ closingQty: -3 }],
    });
  });

  it('lists low stock with its days of cover', async () => {
    const { owner, branchId, itemId, receive, sell, getStock } = await createStockedShop();
    await expectSuccess(
      owner.patch(`/items/${itemId}`, { minimumStock: [{ branchId, minQty: 5 }] }),
    );
    await receive(20);
    await sell(15);

    expect(await getStock({ groupBy: 'low' })).toMatchObject({
      totals: { lowCount: 1 },
      rows: [{ closingQty: 5, minQty: 5, daysOfCover: 10 }],
    });
  });

  it('lists stock as dead 90 days after its last sale', async () => {
    const { receive, sell, getStock } = await createStockedShop();
    await receive(10);
    await sell(1);

    expect(await getStock({ ...JUNE, to: '2026-06-14', groupBy: 'dead' })).toMatchObject({
      totals: { deadCount: 1, deadValue: 540_000 },
      rows: [{ lastSoldDate: '2026-03-16' }],
    });
  });

  it('does not list it a day earlier', async () => {
    const { receive, sell, getStock } = await createStockedShop();
    setTime('2026-01-05T03:00:00Z');
    await receive(10);
    setTime('2026-03-16T03:00:00Z');
    await sell(1);

    expect((await getStock({ ...JUNE, to: '2026-06-13', groupBy: 'dead' })).rows).toEqual([]);
  });

  it('does not call stock dead that has only just arrived', async () => {
    const { receive, getStock } = await createStockedShop();
    await receive(10);

    expect((await getStock({ groupBy: 'dead' })).rows).toEqual([]);
  });
});
