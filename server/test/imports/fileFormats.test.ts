import { buildWorkbook, importItems, packWorkbook, previewItems } from '../support/importFixtures';
import { createTestBusiness, type TestBusiness } from '../support/testBusiness';

let business: TestBusiness;

beforeAll(async () => {
  business = await createTestBusiness({ currency: 'USD' });
});

describe('the same rows saved in other ways', () => {
  it.each([
    ['semicolons and decimal commas', 'name;price\nCafé;12,50'],
    ['tabs', 'name\tprice\nCafé\t12.50'],
    ['other header case and spacing', ' NAME , Price (USD)\nCafé,12.50'],
    ['a title row', 'Products, March\n\nname;price\nCafé;12.50'],
    ['blank rows', 'name,price\n\n,\nCafé,12.50\n,\n'],
    ['a ruled row', 'name,price\n----,----\nCafé,12.50\n===='],
    ['a repeated header', 'name,price\nCafé,12.50\nname,price'],
    ['a BOM and CRLF', '\uFEFFname,price\r\nCafé,12.50\r\n'],
    ['a currency symbol', 'name,price\nCafé,$12.50'],
    ['XLSX', buildWorkbook([['Products'], [], ['Name', 'Price'], ['Café', 12.500000000000002]])],
  ])('reads %s', async (_case, file) => {
    const preview = await previewItems(business, file);

    expect(preview).toMatchObject({ rows: [{ name: 'Café', price: 1_250 }], errors: [] });
  });

  const WINDOWS_FILE = Buffer.from('name,price\nCaf\xe9 \x92s,12.50', 'latin1');

  it('names the encoding as the cause for a Windows file', async () => {
    expect((await importItems(business, WINDOWS_FILE)).body.code).toBe('not_utf8');
  });

  it('reads a Windows file once its encoding is confirmed', async () => {
    const preview = await previewItems(business, WINDOWS_FILE, { encoding: 'windows-1252' });

    expect(preview.rows).toMatchObject([{ name: 'Café ’s' }]);
  });
});

describe('a number with two readings', () => {
  const FILE = 'name,price,stock\nKibble,12.50,1.250';

  it('is asked about with both readings', async () => {
    const { question } = await previewItems(business, FILE);

    expect(question).toMatchObject({
      parameter: 'decimalSeparator',
      example: { rowNumber: 2, value: '1.250' },
      choices: [
        { value: '.', reading: '1.25' },
        { value: ',', reading: '1250' },
      ],
    });
  });

  it('cannot be skipped', async () => {
    expect((await importItems(business, FILE, { skipInvalidRows: true })).status).toBe(422);
  });

  it('follows the answer', async () => {
    const { rows } = await previewItems(business, FILE, { decimalSeparator: ',' });

    expect(rows).toMatchObject([{ price: 1_250, qty: 1_250 }]);
  });

  it('follows the other cells of its column', async () => {
    const { rows } = await previewItems(business, `${FILE}\nLitter,3,0.5`);

    expect(rows).toMatchObject([{ qty: 1.25 }, { qty: 0.5 }]);
  });

  it('has one reading in a numeric XLSX cell', async () => {
    const file = buildWorkbook([
      ['name', 'price', 'stock'],
      ['Kibble', 12, 1.125],
    ]);

    expect((await previewItems(business, file)).rows).toMatchObject([{ qty: 1.125 }]);
  });
});

describe('a file that is refused', () => {
  const buildCell = (reference) => `<c r="${reference}"><v>1</v></c>`;

  it.each([
    ['an image', 422, 'not_a_spreadsheet', () => Buffer.from('89504e470d0a1a0a0000000d', 'hex')],
    [
      'a truncated workbook',
      422,
      'not_a_spreadsheet',
      () => buildWorkbook([['a']]).subarray(0, 90),
    ],
    ['only a header', 422, 'empty_file', () => 'name,price\n'],
    ['an unclosed quote', 422, 'malformed_csv', () => 'name,price\n"Ball,5\nBone,6'],
    ['50,001 rows', 413, 'too_many_rows', () => `name,price\n${'Ball,5\n'.repeat(50_001)}`],
    ['over 20 MB', 413, 'body_too_large', () => Buffer.alloc(20 * 1024 * 1024 + 1, 'a')],
    ['over 1,000 columns', 413, 'sheet_too_large', () => `name${',a'.repeat(1_000)}\nBall`],
    [
      'a workbook of over 100 MB unpacked',
      413,
      'sheet_too_large',
      () => packWorkbook(' '.repeat(101 * 1024 * 1024)),
    ],
    [
      'a workbook with a distant cell',
      413,
      'sheet_too_large',
      () => packWorkbook(`<row r="1000000">${buildCell('ZZ1000000')}</row>`),
    ],
    [
      'a workbook with an impossible row',
      422,
      'not_a_spreadsheet',
      () => packWorkbook('<row r="9999999999"/>'),
    ],
  ])('%s answers %i %s', async (_case, status, code, createFile) => {
    const response = await importItems(business, createFile());

    expect(response).toMatchObject({ status, body: { code } });
  });
});
