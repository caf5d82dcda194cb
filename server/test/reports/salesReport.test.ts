import { createProduct, receiveStock } from '../support/catalogFixtures';
import { APRIL, getReport, getRowFigures } from '../support/reportFixtures';
import { completeSale, refundSale, voidSale } from '../support/saleFixtures';
import { addBranch, createTestBusiness } from '../support/testBusiness';
import { expectSuccess } from '../support/testClient';
import { setTime } from '../support/testServer';

async function createShop(settings: object = {}, product: object = {}) {
  const business = await createTestBusiness(settings);
  const itemId = await createProduct(business, product);
  const sell = (line: object = {}, sale: object = {}) =>
    completeSale(business, { lines: [{ itemId, ...line }], ...sale });
  const getTotals = async (query: object = {}) =>
    (await getReport(business.owner, 'sales', query)).totals;
  return { business, owner: business.owner, itemId, sell, getTotals };
}

describe('sales totals', () => {
  it('sums the tax of each sale instead of taxing the sum', async () => {
    const { sell, getTotals } = await createShop({}, { price: 4_550 });
    await sell();
    await sell();
    await sell();

    expect(await getTotals()).toMatchObject({ tax: 1_503, total: 15_153 });
  });

  it('does not multiply lines by payments', async () => {
    const { business, owner, itemId, getTotals } = await createShop({ taxRate: 0 });
    await completeSale(business, {
      lines: [
        { itemId, qty: 2, price: 50_000 },
        { itemId, qty: 1, price: 30_000 },
      ],
      payments: [
        { method: 'cash', amount: 70_000 },
        { method: 'debit', amount: 60_000 },
      ],
    });

    expect(await getTotals()).toMatchObject({ transactionCount: 1, total: 130_000 });
    expect(await getRowFigures(owner, 'sales', { groupBy: 'item' }, 'qty')).toEqual({
      'Salmon Kibble': 3,
    });
  });

  it('leaves a filed month unchanged by a later void', async () => {
    const { business, sell, getTotals } = await createShop({ taxRate: 0 });
    await sell({ qty: 4 });
    const sale = await sell();
    setTime('2026-04-02T03:00:00Z');
    await voidSale(business, sale.id);
    await sell({ qty: 3 });

    expect(await getTotals()).toMatchObject({ netSales: 500_000, returns: 0 });
    expect(await getTotals(APRIL)).toMatchObject({ netSales: 200_000, returns: 100_000 });
  });

  it("cuts days in each branch's time zone", async () => {
    const { business, owner, sell } = await createShop();
    const branchId = await addBranch(business, { name: 'Bali', timeZone: 'Asia/Makassar' });
    setTime('2026-03-31T16:30:00Z');
    await sell();
    await sell({ qty: 2 }, { branchId });

    expect(await getRowFigures(owner, 'sales', { to: APRIL.to }, 'netSales')).toEqual({
      '2026-03-31': 100_000,
      '2026-04-01': 200_000,
    });
  });

  it("keeps the margin when the item's cost is edited", async () => {
    const { owner, itemId, sell, getTotals } = await createShop();
    await sell({ qty: 2 });

    await expectSuccess(owner.patch(`/items/${itemId}`, { cost: 75_000 }));

    expect(await getTotals()).toMatchObject({ grossProfit: 80_000, marginPercent: 40 });
  });

  it('costs every unit and leaves the discount out of the cost', async () => {
    const { sell, getTotals } = await createShop({}, { price: 50_000, cost: 30_000 });
    await sell({ qty: 3, discount: 15_000 });

    expect(await getTotals()).toMatchObject({
      grossSales: 150_000,
      discounts: 15_000,
      netSales: 135_000,
      costOfGoods: 90_000,
    });
  });

  it('leaves tax out of sales and discounts when prices include it', async () => {
    const { sell, getTotals } = await createShop({ pricesIncludeTax: true }, { price: 111_000 });
    await sell({}, { orderDiscount: 11_100 });

    expect(await getTotals()).toMatchObject({
      grossSales: 100_000,
      discounts: 10_000,
      tax: 9_900,
      total: 99_900,
    });
  });

  it('compares with the same period last year', async () => {
    const { owner, sell } = await createShop();
    await sell();

    const query = { from: '2027-03-01', to: '2027-03-31', comparison: 'lastYear' };
    const { comparisonTotals, trend } = await getReport(owner, 'sales', query);

    expect([comparisonTotals.netSales, trend.points[15].comparisonValue]).toEqual([
      100_000, 100_000,
    ]);
  });

  it('counts a sale once where the period overlaps its comparison', async () => {
    const { owner, sell } = await createShop();
    await sell();

    const query = { from: '2026-01-01', to: '2027-12-31', comparison: 'lastYear' };
    const { totals, comparisonTotals } = await getReport(owner, 'sales', query);

    expect([totals.netSales, comparisonTotals.netSales]).toEqual([100_000, 100_000]);
  });
});

describe('sales breakdowns', () => {
  it.each(['day', 'item', 'method', 'branch'])('agrees by %s after a void', async (groupBy) => {
    const { business, owner, sell } = await createShop({ taxRate: 0 });
    await sell({ price: 60_000 });
    await sell({ price: 80_000 });
    await voidSale(business, (await sell({ price: 60_000 })).id);

    const { rows } = await getReport(owner, 'sales', { groupBy });

    expect(rows).toMatchObject([{ total: 140_000 }]);
  });

  it('leaves change out of the cash taken', async () => {
    const { owner, sell } = await createShop();
    const payments = [
      { method: 'ewallet', amount: 100_000 },
      { method: 'cash', amount: 150_000 },
    ];
    await sell({ qty: 2, discount: 10_000 }, { payments });

    expect(await getRowFigures(owner, 'sales', { groupBy: 'method' }, 'total')).toEqual({
      cash: 110_900,
      ewallet: 100_000,
    });
  });

  it('counts a sale once for a method, less voids but not refunds', async () => {
    const { business, owner, sell } = await createShop({ taxRate: 0 });
    const halfByDebit = { method: 'debit', amount: 50_000 };
    const payments = [halfByDebit, halfByDebit];
    const refundedSale = await sell({}, { payments });
    await refundSale(business, refundedSale.id, [{ lineId: refundedSale.lines[0].id, qty: 1 }]);
    await voidSale(business, (await sell({}, { payments })).id);

    expect(await getRowFigures(owner, 'sales', { groupBy: 'method' }, 'transactionCount')).toEqual({
      debit: 1,
    });
  });

  it('shows rounding as its own row beside the items', async () => {
    const { owner, sell } = await createShop({ roundingIncrement: 500 });
    await sell({ qty: 2, discount: 10_000 });

    expect(await getRowFigures(owner, 'sales', { groupBy: 'item' }, 'total')).toEqual({
      'Salmon Kibble': 210_900,
      _rounding: 100,
    });
  });

  it.each([
    ['week', '2026-03-16'],
    ['month', '2026-03-01'],
    ['hour', '10'],
    ['weekdayHour', '1-10'],
    ['taxRate', '11'],
    ['customer', ''],
  ])('keys a row by %s as %j', async (groupBy, key) => {
    const { owner, sell } = await createShop();
    await sell();

    expect((await getReport(owner, 'sales', { groupBy })).rows).toMatchObject([{ key }]);
  });

  it.each(['item', 'day'])(
    'gives a row by %s its value in the comparison period',
    async (groupBy) => {
      const { owner, sell } = await createShop();
      await sell();
      setTime('2026-04-16T03:00:00Z');
      await sell({ qty: 3 });

      const { rows } = await getReport(owner, 'sales', { ...APRIL, groupBy });

      expect(rows).toMatchObject([{ netSales: 300_000, comparisonValue: 100_000 }]);
    },
  );

  it('lists only the lines sold below cost that still stand', async () => {
    const { business, owner, itemId, sell } = await createShop();
    await receiveStock(business, { itemId, qty: 10 });
    await sell();
    await sell({ discount: 55_000 });
    await voidSale(business, (await sell({ discount: 90_000 })).id);

    const { rows } = await getReport(owner, 'sales', { groupBy: 'belowCost' });

    expect(rows).toMatchObject([{ qty: 1, netSales: 45_000, grossProfit: -15_000 }]);
  });

  it('names an item that stopped selling among the fallers', async () => {
    const { business, owner, sell } = await createShop();
    await sell();
    setTime('2026-04-16T03:00:00Z');
    await sell({ itemId: await createProduct(business, { name: 'Leash', price: 30_000 }) });

    expect(await getReport(owner, 'sales/movers', APRIL)).toMatchObject({
      risers: [{ label: 'Leash', change: 30_000 }],
      fallers: [{ label: 'Salmon Kibble', change: -100_000 }],
    });
  });
});
