import { createProduct } from '../support/catalogFixtures';
import { getReport, requestReport } from '../support/reportFixtures';
import { completeSale } from '../support/saleFixtures';
import { createTestBusiness } from '../support/testBusiness';

async function sellThreeItems() {
  const business = await createTestBusiness();
  const products = [
    { name: 'bowl', price: 10_000 },
    { name: 'Collar 100%', price: 30_000 },
    { name: 'Antler', price: 20_000 },
  ];
  for (const product of products) {
    await completeSale(business, { lines: [{ itemId: await createProduct(business, product) }] });
  }
  return business.owner;
}

describe('breakdown pages', () => {
  it.each([
    ['ranks by net sales', {}, ['Collar 100%', 'Antler', 'bowl']],
    ['sorts names without regard to case', { sort: 'label' }, ['Antler', 'bowl', 'Collar 100%']],
    ['reverses a sort', { direction: 'asc' }, ['bowl', 'Antler', 'Collar 100%']],
    ['searches without regard to case', { search: 'ANT' }, ['Antler']],
    ['searches for a wildcard as text', { search: '%' }, ['Collar 100%']],
  ])('%s', async (_, query, expectedLabels) => {
    const { rows } = await getReport(await sellThreeItems(), 'sales', {
      groupBy: 'item',
      ...query,
    });

    expect(rows.map((row) => row.label)).toEqual(expectedLabels);
  });

  it('keeps the totals and the row count whole on a page', async () => {
    const query = { groupBy: 'item', offset: 1, limit: 1 };

    expect(await getReport(await sellThreeItems(), 'sales', query)).toMatchObject({
      totals: { netSales: 60_000 },
      rowCount: 3,
      rows: [{ label: 'Antler' }],
    });
  });

  it('counts the rows on a page past the end', async () => {
    const report = await getReport(await sellThreeItems(), 'sales', { groupBy: 'item', offset: 9 });

    expect(report).toMatchObject({ rowCount: 3, rows: [] });
  });

  it('refuses a sort by a figure that the breakdown lacks', async () => {
    const query = { groupBy: 'method', sort: 'netSales' };

    const response = await requestReport(await sellThreeItems(), 'sales', query);

    expect([response.status, response.body.code]).toEqual([422, 'invalid_sort']);
  });
});

describe('record pages', () => {
  it('lists each record once across pages', async () => {
    const owner = await sellThreeItems();

    const firstPage = await getReport(owner, 'sales/records', { limit: 2 });
    const secondPage = await getReport(owner, 'sales/records', { limit: 2, offset: 2 });

    const amounts = [...firstPage.records, ...secondPage.records].map((record) => record.amount);
    expect(amounts.sort()).toEqual([10_000, 20_000, 30_000]);
  });

  it('keeps the count and sum whole on a page', async () => {
    const page = await getReport(await sellThreeItems(), 'sales/records', { limit: 1 });

    expect(page).toMatchObject({ recordCount: 3, totalAmount: 60_000 });
  });
});
