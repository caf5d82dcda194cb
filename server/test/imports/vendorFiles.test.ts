import { importItems, previewItems } from '../support/importFixtures';
import { createTestBusiness } from '../support/testBusiness';

function createDollarBusiness() {
  return createTestBusiness({ currency: 'USD' });
}

describe('a Loyverse file', () => {
  const HEADER = 'Handle,SKU,Name,Sold by weight,Option 1 value,Cost,Price [Shop],In stock [Shop]';

  it('reads 36.000 as 36 without a question', async () => {
    const file = `${HEADER}\nball,10001,Ball,N,,2800,3100,36.000`;

    const preview = await previewItems(await createTestBusiness(), file);

    expect(preview).toMatchObject({
      vendor: 'loyverse',
      question: null,
      rows: [{ price: 3_100, cost: 2_800, qty: 36 }],
    });
  });

  it('reads 36,000 as 36 when saved with semicolons', async () => {
    const file = `${HEADER.replaceAll(',', ';')}\nball;10001;Ball;N;;2800;3100;36,000`;

    expect((await previewItems(await createTestBusiness(), file)).rows).toMatchObject([
      { qty: 36 },
    ]);
  });

  it('asks about a price that was later given a thousands separator', async () => {
    const file = `${HEADER}\nball,10001,Ball,N,,2800,6.000,36.000`;

    const { question } = await previewItems(await createTestBusiness(), file);

    expect(question).toMatchObject({ parameter: 'decimalSeparator' });
  });

  it('gives a variant the name of its product', async () => {
    const file = `${HEADER}\ncollar,1,Collar,N,Red,0,5000,\ncollar,2,,N,Blue,0,6000,`;

    const { rows } = await previewItems(await createTestBusiness(), file);

    expect(rows).toMatchObject([{ name: 'Collar - Red' }, { name: 'Collar - Blue' }]);
  });
});

describe('a Square file', () => {
  const HEADER =
    'Token,Item Name,Variation Name,Price,Current Quantity North,Price North,Current Quantity South,Price South';
  const TWO_LOCATIONS = `${HEADER}\nT1,Ball,Regular,5.95,4,,9,6.50`;

  it('asks which location to read when they differ', async () => {
    const { question } = await previewItems(await createDollarBusiness(), TWO_LOCATIONS);

    expect(question).toMatchObject({
      parameter: 'location',
      choices: [{ value: 'North' }, { value: 'South' }],
    });
  });

  it("reads the chosen location's stock and price", async () => {
    const { rows } = await previewItems(await createDollarBusiness(), TWO_LOCATIONS, {
      location: 'South',
    });

    expect(rows).toMatchObject([{ name: 'Ball', price: 650, qty: 9 }]);
  });

  it('reads the location that is named like the branch', async () => {
    const file = TWO_LOCATIONS.replaceAll('North', 'Kemang');

    const preview = await previewItems(await createDollarBusiness(), file);

    expect(preview).toMatchObject({ location: 'Kemang', rows: [{ price: 595, qty: 4 }] });
  });

  it('does not double two products that have the same name and no SKU', async () => {
    const business = await createDollarBusiness();
    const file = `${HEADER}\nT1,Ball,Regular,5.95,,,,\nT2,Ball,Regular,7.00,,,,`;
    await importItems(business, file);

    const { body } = await importItems(business, file);

    expect(body.counts).toEqual({ create: 0, update: 0, unchanged: 2 });
  });
});

describe('a Shopify file', () => {
  const FILE = [
    'Handle,Title,Body (HTML),Option1 Value,Variant SKU,Variant Price,Variant Inventory Qty,Image Src',
    'tuna,Tuna,"<p>Two',
    'lines</p>",Single,\'0042,2.50,12,a.png',
    'tuna,,,6 Pack,T6,14.00,-1,',
    'tuna,,,,,,,b.png',
    'ball,Ball,,Default Title,B1,5.00,3,',
  ].join('\n');

  it('makes an item of each variant and none of an image row', async () => {
    const preview = await previewItems(await createDollarBusiness(), FILE);

    expect(preview).toMatchObject({
      errors: [],
      rows: [
        { rowNumber: 2, name: 'Tuna - Single', sku: '0042', price: 250, qty: 12 },
        { rowNumber: 3, name: 'Tuna - 6 Pack', sku: 'T6', price: 1_400, qty: -1 },
        { rowNumber: 5, name: 'Ball', sku: 'B1', price: 500, qty: 3 },
      ],
    });
  });
});
