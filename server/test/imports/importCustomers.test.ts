import { addCustomer, addPet } from '../support/customerFixtures';
import {
  buildWorkbook,
  importCustomers,
  listByName,
  previewCustomers,
  uploadFile,
} from '../support/importFixtures';
import { addStaff, createTestBusiness } from '../support/testBusiness';

const FILE = [
  'Customer name,Phone,Pet name,Species',
  'Dewi,081200000001,Bruno,anjing',
  'Dewi,081200000001,Mochi,Cat',
  'Agus,081200000002,,',
].join('\n');

describe('importing customers', () => {
  it('creates one customer for the rows of their pets, with the leading zero of the phone', async () => {
    const business = await createTestBusiness();

    await importCustomers(business, FILE);

    const customers = await listByName(business, 'customer');
    expect(customers).toMatchObject([{ name: 'Agus' }, { name: 'Dewi', phone: '081200000001' }]);
    expect(await listByName(business, 'pet')).toMatchObject([
      { name: 'Bruno', species: 'Dog', customerId: customers[1].id },
      { name: 'Mochi', species: 'Cat', customerId: customers[1].id },
    ]);
  });

  it('changes nothing when repeated', async () => {
    const business = await createTestBusiness();
    await importCustomers(business, FILE);

    const { body } = await importCustomers(business, FILE);

    expect(body.counts).toEqual({ create: 0, update: 0, unchanged: 2 });
    expect(body.petCounts).toEqual({ create: 0, update: 0, unchanged: 2 });
  });

  it('matches a phone that is written with a country code', async () => {
    const business = await createTestBusiness();
    const id = await addCustomer(business, { name: 'Dewi', phone: '081200000001' });

    await importCustomers(business, 'Name,Phone,Email\nDewi,+62 812-0000-0001,dewi@example.com');

    expect(await listByName(business, 'customer')).toMatchObject([
      { id, email: 'dewi@example.com' },
    ]);
  });

  it.each([
    ['a name', 'Budi,081200000001\nBudi,085200000001'],
    ['a phone', 'Budi,081200000001\nSari,081200000001'],
  ])('keeps apart two people who share only %s', async (_case, rows) => {
    const { counts } = await previewCustomers(await createTestBusiness(), `Name,Phone\n${rows}`);

    expect(counts.create).toBe(2);
  });

  it("keeps the notes of each of a customer's rows", async () => {
    const business = await createTestBusiness();

    await importCustomers(business, 'Owner,Name,Notes\nDewi,Bruno,Pulls\nDewi,Mochi,Shy');

    expect(await listByName(business, 'customer')).toMatchObject([{ notes: 'Pulls\nShy' }]);
  });

  it("reads a vendor's first name, last name and marketing consent", async () => {
    const business = await createTestBusiness();

    await importCustomers(
      business,
      'First Name,Last Name,Accepts Email Marketing\nDewi,Lestari,no',
    );

    expect(await listByName(business, 'customer')).toMatchObject([
      { name: 'Dewi Lestari', noMarketing: true },
    ]);
  });

  it('never removes an opt-out because of a consent column', async () => {
    const business = await createTestBusiness();
    await addCustomer(business, { name: 'Dewi', noMarketing: true });

    await importCustomers(business, 'Name,Accepts Email Marketing\nDewi,yes');

    expect(await listByName(business, 'customer')).toMatchObject([{ noMarketing: true }]);
  });

  it.each([
    ['invalid_email', 'Sari,sari@,,'],
    ['required', ',,Milo,'],
    ['required', 'Sari,,,2020-01-01'],
    ['invalid_date', 'Sari,,Milo,2020-02-30'],
    ['future_date', 'Sari,,Milo,2150-01-01'],
    ['duplicate_row', 'Dewi,,Bruno,'],
  ])('reports %s for the row %s', async (code, row) => {
    const file = `Owner,Email,Pet,Birth date\nDewi,,Bruno,\n${row}`;

    const { errors } = await previewCustomers(await createTestBusiness(), file);

    expect(errors).toMatchObject([{ rowNumber: 3, code }]);
  });

  it('reads a weight that is written with its unit', async () => {
    const business = await createTestBusiness();

    await importCustomers(business, 'Owner;Pet;Weight\nDewi;Bruno;11,5 kg');

    expect(await listByName(business, 'pet')).toMatchObject([{ weightKg: 11.5 }]);
  });

  it('is only for an Owner', async () => {
    const cashier = await addStaff(await createTestBusiness(), 'cashier');

    expect((await uploadFile(cashier, '/imports/customers', FILE)).status).toBe(403);
  });
});

describe('a birth date', () => {
  const DATE_FILE = 'Owner,Pet,Birth date\nDewi,Bruno,01/02/2020';

  it('with two readings is asked about', async () => {
    const { question } = await previewCustomers(await createTestBusiness(), DATE_FILE);

    expect(question.choices).toEqual([
      { value: 'dayFirst', reading: '2020-02-01' },
      { value: 'monthFirst', reading: '2020-01-02' },
    ]);
  });

  it.each([
    ['the answer', DATE_FILE, { dateOrder: 'dayFirst' }],
    ['the other dates of its column', `${DATE_FILE}\nAgus,Milo,25/12/2019`, {}],
    [
      'an XLSX date cell',
      buildWorkbook([
        ['Owner', 'Pet', 'DOB'],
        ['Dewi', 'Bruno', { dateSerial: 43_862 }],
      ]),
      {},
    ],
  ])('follows %s', async (_case, file, query) => {
    const { rows } = await previewCustomers(await createTestBusiness(), file, query);

    expect(rows[0].pets).toEqual([{ name: 'Bruno', birthDate: '2020-02-01' }]);
  });
});

describe('the customer export', () => {
  async function exportSample() {
    const business = await createTestBusiness();
    const customerId = await addCustomer(business, {
      name: '=1+1',
      phone: '+6281200000001',
      notes: 'Two\nlines',
      noMarketing: true,
    });
    await addPet(business, { customerId, weightKg: 1.125, birthDate: '2020-02-01' });
    await addPet(business, { customerId, deceased: true });
    await addCustomer(business, { name: 'Budi' });
    await addCustomer(business, { name: 'Budi' });
    const { text } = await business.owner.get('/exports/customers');
    return { business, text };
  }

  it('guards a phone and a name that a spreadsheet would evaluate', async () => {
    expect((await exportSample()).text).toContain("\r\n'=1+1,'+6281200000001,");
  });

  it('imports back unchanged', async () => {
    const { business, text } = await exportSample();

    const { body } = await importCustomers(business, text);

    expect(body.counts).toEqual({ create: 0, update: 0, unchanged: 3 });
    expect(body.petCounts).toEqual({ create: 0, update: 0, unchanged: 2 });
  });

  it('recreates the customers in another business', async () => {
    const { text } = await exportSample();
    const target = await createTestBusiness();

    await importCustomers(target, text);

    expect(await listByName(target, 'customer')).toMatchObject([
      { name: '=1+1', phone: '+6281200000001', notes: 'Two\nlines', noMarketing: true },
      { name: 'Budi' },
      { name: 'Budi' },
    ]);
  });

  it('is only for an Owner', async () => {
    const permissionOverrides = { exportMarketing: true };
    const cashier = await addStaff(await createTestBusiness(), 'cashier', { permissionOverrides });

    expect((await cashier.get('/exports/customers')).status).toBe(403);
  });
});
