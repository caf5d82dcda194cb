import {
  createPackage,
  createProduct,
  createService,
  getStock,
  listMovements,
} from '../support/catalogFixtures';
import { importItems, listByName, previewItems, uploadFile } from '../support/importFixtures';
import { completeSale } from '../support/saleFixtures';
import { addBranch, addStaff, createTestBusiness } from '../support/testBusiness';
import { expectSuccess } from '../support/testClient';

const KIBBLE_FILE = 'Name,SKU,Price,Cost,Stock\nKibble,K1,100000,60000,5';

async function importKibble() {
  const business = await createTestBusiness();
  await expectSuccess(importItems(business, KIBBLE_FILE));
  const [item] = await listByName(business, 'item');
  return { business, itemId: item.id };
}

describe('a first import', () => {
  it('creates the product', async () => {
    const { business } = await importKibble();

    expect(await listByName(business, 'item')).toMatchObject([
      { type: 'product', name: 'Kibble', sku: 'K1', price: 100_000, cost: 60_000 },
    ]);
  });

  it('posts the quantity as opening stock at cost', async () => {
    const { itemId } = await importKibble();

    expect(await listMovements(itemId)).toEqual([{ reason: 'opening', qty: 5, value: 300_000 }]);
  });

  it('changes nothing in a dry run, also when the flag has no value', async () => {
    const business = await createTestBusiness();

    const preview = await previewItems(business, KIBBLE_FILE, { dryRun: '' });

    expect(preview.rows).toMatchObject([{ name: 'Kibble', price: 100_000, cost: 60_000, qty: 5 }]);
    expect(await listByName(business, 'item')).toEqual([]);
  });

  it('keeps SKUs 0042 and 42 as two products', async () => {
    const business = await createTestBusiness();

    await importItems(business, 'name,sku,price\nCollar,0042,5000\nLeash,42,9000');

    expect(await listByName(business, 'item')).toMatchObject([{ sku: '0042' }, { sku: '42' }]);
  });

  it('restores a barcode that a data tool wrote as a float', async () => {
    const file = 'name,barcode,price\nBall,8998866605151.0,5000';

    const { rows } = await previewItems(await createTestBusiness(), file);

    expect(rows).toMatchObject([{ barcode: '8998866605151' }]);
  });

  it('reads the columns that the user chose', async () => {
    const business = await createTestBusiness();

    const preview = await previewItems(business, 'Betrag,Artikel\n5000,Ball', {
      columns: 'name:1,price:0',
    });

    expect(preview.rows).toMatchObject([{ name: 'Ball', price: 5_000 }]);
  });

  it.each([
    ['unknown headers', 'Betrag,Artikel\n5000,Ball'],
    ['two price columns', 'Name,Price,Price\nBall,5000,6000'],
  ])('asks for the columns of a file with %s', async (_case, file) => {
    const preview = await previewItems(await createTestBusiness(), file);

    expect(preview).toMatchObject({ rows: [], question: { parameter: 'columns' } });
  });
});

describe('a repeated import', () => {
  it('doubles neither items nor stock', async () => {
    const { business, itemId } = await importKibble();

    const { body } = await importItems(business, KIBBLE_FILE);

    expect(body.counts).toEqual({ create: 0, update: 0, unchanged: 1 });
    expect(await getStock(business, itemId)).toEqual({ qty: 5, value: 300_000 });
  });

  it('imports once when the file arrives twice at the same time', async () => {
    const business = await createTestBusiness();
    const file = 'Name,Price,Stock\nBall,5000,3';

    await Promise.all([importItems(business, file), importItems(business, file)]);

    expect(await business.owner.pullRecords('stock')).toMatchObject([{ qty: 3 }]);
  });

  it('renames the item with the same SKU and keeps what an empty cell leaves out', async () => {
    const { business, itemId } = await importKibble();

    await importItems(business, 'Name,SKU,Price,Cost\nKibble 2 kg,K1,110000,');

    expect(await listByName(business, 'item')).toMatchObject([
      { id: itemId, name: 'Kibble 2 kg', price: 110_000, cost: 60_000 },
    ]);
  });

  it('matches a row without a SKU by name and variant', async () => {
    const business = await createTestBusiness();
    await importItems(business, 'Name,Variant,Price\nCollar,Red,5000\nCollar,Blue,5000');

    await importItems(business, 'Name,Variant,Price\nCollar,Blue,7000');

    expect(await listByName(business, 'item')).toMatchObject([
      { name: 'Collar - Blue', price: 7_000 },
      { name: 'Collar - Red', price: 5_000 },
    ]);
  });

  it('posts a changed quantity as a count of the difference', async () => {
    const { business, itemId } = await importKibble();

    await importItems(business, 'Name,SKU,Price,Stock\nKibble,K1,100000,8');

    expect((await listMovements(itemId)).at(-1)).toEqual({
      reason: 'count',
      qty: 3,
      value: 180_000,
    });
  });

  it('keeps the sales made since when asked to keep stock', async () => {
    const { business, itemId } = await importKibble();
    await completeSale(business, { lines: [{ itemId, qty: 2 }] });

    const { body } = await importItems(business, KIBBLE_FILE, { keepStock: true });

    expect(body.stockChangeCount).toBe(1);
    expect(await getStock(business, itemId)).toMatchObject({ qty: 3 });
  });

  it("posts another branch's quantity as its opening stock", async () => {
    const { business, itemId } = await importKibble();

    await importItems(business, KIBBLE_FILE, { branch: await addBranch(business) });

    expect(await listMovements(itemId)).toMatchObject([
      { reason: 'opening' },
      { reason: 'opening' },
    ]);
  });

  it('reports a name that two stored items have', async () => {
    const business = await createTestBusiness();
    await createProduct(business, { name: 'Ball', sku: 'B1' });
    await createProduct(business, { name: 'Ball', sku: 'B2' });

    const preview = await previewItems(business, 'Name,Price\nBall,5000');

    expect(preview.errors).toMatchObject([{ rowNumber: 2, code: 'ambiguous_match' }]);
  });
});

describe('invalid rows', () => {
  const FILE = 'Name,Price\nBall,5000\n\nBone,free';

  it.each([
    ['required', ',,5000,,'],
    ['required', 'Bone,,,,'],
    ['invalid_number', 'Bone,,$5,,'],
    ['negative_number', 'Bone,,-5,,'],
    ['too_many_decimals', 'Bone,,5.95,,'],
    ['out_of_range', 'Bone,,5000,1000001,'],
    ['too_long', `${'x'.repeat(201)},,5000,,`],
    ['rounded_code', 'Bone,8.99887E+12,5000,,'],
    ['duplicate_row', 'Bone,B1,5000,,'],
    ['extra_cells', 'Bone,,12,50,,3'],
    ['total_row', 'Total,,5000,,'],
    ['unknown_value', 'Bone,,5000,,gift'],
    ['needs_components', 'Bone,,5000,,package'],
  ])('reports %s for the row %s', async (code, row) => {
    const file = `Name,SKU,Price,Stock,Item type\nBall,B1,5000,1,\n${row}`;

    const preview = await previewItems(await createTestBusiness(), file);

    expect(preview.errors).toMatchObject([{ rowNumber: 3, code }]);
  });

  it('numbers rows as a spreadsheet does, and names the column and value', async () => {
    const preview = await previewItems(await createTestBusiness(), FILE);

    expect(preview.errors).toMatchObject([
      { rowNumber: 4, message: 'Price "free" is not a number' },
    ]);
  });

  it('refuses the whole file', async () => {
    const business = await createTestBusiness();

    const response = await importItems(business, FILE);

    expect(response).toMatchObject({ status: 422, body: { code: 'import_has_problems' } });
    expect(await listByName(business, 'item')).toEqual([]);
  });

  it('imports the other rows on request', async () => {
    const business = await createTestBusiness();

    await importItems(business, FILE, { skipInvalidRows: true });

    expect(await listByName(business, 'item')).toMatchObject([{ name: 'Ball' }]);
  });
});

describe('access', () => {
  it('refuses a cashier', async () => {
    const business = await createTestBusiness();
    const cashier = await addStaff(business, 'cashier');

    const response = await uploadFile(cashier, '/imports/items', KIBBLE_FILE, {
      branch: business.branchId,
    });

    expect(response.status).toBe(403);
  });

  it("answers 404 for another business's branch", async () => {
    const other = await createTestBusiness();

    const response = await importItems(await createTestBusiness(), KIBBLE_FILE, {
      branch: other.branchId,
    });

    expect(response.status).toBe(404);
  });

  it("does not let inventory staff change a service's price", async () => {
    const business = await createTestBusiness();
    await createService(business, { name: 'Bath' });
    const inventory = await addStaff(business, 'inventory');

    const { body } = await uploadFile(inventory, '/imports/items', 'Name,Price\nBath,1000', {
      branch: business.branchId,
    });

    expect(body.details.errors).toMatchObject([{ code: 'owner_only' }]);
  });
});

describe('the catalog export', () => {
  async function exportCatalog(business) {
    const { text } = await business.owner.get('/exports/items', { branch: business.branchId });
    return text;
  }

  it('writes negative stock as a number and a formula as text', async () => {
    const business = await createTestBusiness();
    await importItems(business, 'Name,Price,Stock\n=1+1,5000,-3');

    expect(await exportCatalog(business)).toContain("\r\n'=1+1,,,,,5000,0,-3,0,product,");
  });

  it('imports back unchanged', async () => {
    const business = await createTestBusiness({ currency: 'KWD' });
    await importItems(business, 'Name;SKU;Price;Stock\n=1+1;0042;1,25;-3\n"Café ""8""";;2;1,1250');
    await createProduct(business, { name: 'Twin', sku: '' });
    await createProduct(business, { name: 'Twin', sku: '', archived: true });
    await createPackage(business, [{ itemId: await createService(business), qty: 2 }]);

    const { body } = await importItems(business, await exportCatalog(business));

    expect(body.counts).toEqual({ create: 0, update: 0, unchanged: 6 });
  });

  it('recreates products and services in another business', async () => {
    const source = await createTestBusiness();
    await createProduct(source, { name: '=1+1', sku: '0042' });
    await createService(source, { name: 'Bath', serviceCategory: 'groom', durationMin: 45 });
    const target = await createTestBusiness();

    await importItems(target, await exportCatalog(source));

    expect(await listByName(target, 'item')).toMatchObject([
      { type: 'product', name: '=1+1', sku: '0042' },
      { type: 'service', name: 'Bath', serviceCategory: 'groom', durationMin: 45 },
    ]);
  });
});
