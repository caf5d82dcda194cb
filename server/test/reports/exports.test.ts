import { EXPORT_NAMES } from '../../src/domain/reports/definitions';
import { removeFormulaGuard } from '../../src/services/export/csv';
import { createProduct, receiveStock } from '../support/catalogFixtures';
import { createFinishedVisit, createTestClinic, setDoctorFee } from '../support/clinicFixtures';
import { addCustomer } from '../support/customerFixtures';
import {
  downloadReport,
  getReport,
  parseCsv,
  parseSummary,
  requestReport,
} from '../support/reportFixtures';
import { completeSale } from '../support/saleFixtures';
import { createTestBusiness } from '../support/testBusiness';

async function sellProduct(product: object, settings: object = {}, line: object = {}) {
  const business = await createTestBusiness(settings);
  const itemId = await createProduct(business, product);
  await completeSale(business, { lines: [{ itemId, ...line }] });
  return business;
}

describe('report exports', () => {
  it('names the ZIP after the report, branch and period', async () => {
    const business = await createTestBusiness();

    const response = await requestReport(business.owner, 'sales/export', {
      branch: business.branchId,
    });

    expect(response.headers).toMatchObject({
      'content-type': 'application/zip',
      'content-disposition': 'attachment; filename=pawtally-sales-KMG-2026-03-01-2026-03-31.zip',
    });
  });

  it('writes amounts as plain numbers in major units', async () => {
    const business = await sellProduct({ price: 125_050, cost: 50_000 }, { currency: 'USD' });

    const files = await downloadReport(business.owner, 'sales');

    expect(parseSummary(files['summary.csv'])).toMatchObject({
      netSales: '1250.50',
      tax: '137.56',
      total: '1388.06',
      transactionCount: '1',
      marginPercent: '60',
    });
  });

  it('lists each receipt with its branch and date', async () => {
    const business = await sellProduct({});

    const files = await downloadReport(business.owner, 'sales');

    expect(parseCsv(files['receipts.csv'])).toMatchObject([
      { date: '2026-03-16', branch: 'Kemang', kind: 'sale', netSales: '100000', total: '111000' },
    ]);
  });

  it('keeps accents, behind a byte order mark', async () => {
    const business = await sellProduct({ name: 'Café' });

    const files = await downloadReport(business.owner, 'sales');

    expect(files['by-item.csv']).toMatch(/^\uFEFFitem,qty,.*\r\nCafé,1,/);
  });

  it('keeps negative stock a number and a formula text', async () => {
    const business = await sellProduct({ name: '=1+1', cost: 10_000 }, {}, { qty: 3 });

    const files = await downloadReport(business.owner, 'stock');

    expect(parseCsv(files['by-item.csv'])).toMatchObject([
      { item: "'=1+1", closingQty: '-3', closingValue: '-30000' },
    ]);
  });

  it('guards a phone number so that it imports back unchanged', async () => {
    const business = await createTestBusiness();
    const customerId = await addCustomer(business, { name: '+6281200000001' });
    await completeSale(business, {
      customerId,
      lines: [{ itemId: await createProduct(business) }],
    });

    const files = await downloadReport(business.owner, 'sales');

    const [{ customer }] = parseCsv(files['by-customer.csv']);
    expect([customer, removeFormulaGuard(customer)]).toEqual(["'+6281200000001", '+6281200000001']);
  });

  it('states the rule of each fee entry', async () => {
    const clinic = await createTestClinic();
    await setDoctorFee(clinic.business, clinic.doctor, clinic.serviceId);
    await createFinishedVisit(clinic);

    const files = await downloadReport(clinic.owner, 'doctor-fees');

    expect(parseCsv(files['fee-entries.csv'])).toMatchObject([
      { doctor: 'Dr Sari', price: '200000', feePercent: '20', fixedFee: '', amount: '40000' },
    ]);
  });

  it.each(['sales', 'cashflow', 'doctor-fees', 'stock', 'profit'])(
    'gives the totals of the %s screen in the month-end ZIP',
    async (name) => {
      const business = await sellProduct({});
      await receiveStock(business, { itemId: await createProduct(business), qty: 5 });
      const { totals } = await getReport(business.owner, name);

      const files = await downloadReport(business.owner, 'month-end');

      const expectedEntries = Object.entries(totals).map(([key, value]) => [key, `${value ?? ''}`]);
      expect(parseSummary(files[`${name}/summary.csv`])).toEqual(
        Object.fromEntries(expectedEntries),
      );
    },
  );

  it('lists the failures of a check in the reconciliation ZIP', async () => {
    const business = await sellProduct({});

    const files = await downloadReport(business.owner, 'reconciliation');

    expect(parseCsv(files['flaggedSales.csv'])).toMatchObject([
      { branch: 'Kemang', detail: 'negative_stock', actual: '111000' },
    ]);
  });

  it.each(EXPORT_NAMES)('states the filters of an empty %s export', async (name) => {
    const business = await createTestBusiness();

    const files = await downloadReport(business.owner, name);

    expect(files['README.txt']).toContain('Branches: Kemang\r\nPeriod: 2026-03-01 to 2026-03-31');
  });

  it('answers a reversed range with an error instead of a file', async () => {
    const business = await createTestBusiness();

    const response = await requestReport(business.owner, 'sales/export', { from: '2026-04-01' });

    expect([response.status, response.body.code]).toEqual([422, 'reversed_range']);
  });
});
