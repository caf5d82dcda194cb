import { randomUUID } from 'node:crypto';

import { expect, test, type Locator, type Page } from '@playwright/test';
import { parse } from 'csv-parse/sync';
import { strFromU8 } from 'fflate';

import {
  createBranch,
  createBusiness,
  createItem,
  inviteStaff,
  pushMutation,
  receiveStock,
  type TestBusiness,
} from './support/api';
import { earnConsultationFee } from './support/clinic';
import { downloadZip } from './support/files';
import { signIn } from './support/signIn';

/** Kemang sold 2 less a discount of 10,000, by e-wallet and debit card; Menteng sold 3 for cash. */
async function createShopWithSales(): Promise<TestBusiness> {
  const business = await createBusiness();
  const mentengId = await createBranch(business);
  const itemId = await createItem(business);
  const sales = [
    {
      branchId: business.branchId,
      number: 'KMG-A-0001',
      lines: [{ itemType: 'product', itemId, qty: 2, price: 100_000, discount: 10_000 }],
      payments: [
        { method: 'ewallet', amount: 100_000 },
        { method: 'debit', amount: 110_900 },
      ],
      total: 210_900,
    },
    {
      branchId: mentengId,
      number: 'MTG-B-0001',
      lines: [{ itemType: 'product', itemId, qty: 3, price: 100_000, discount: 0 }],
      payments: [{ method: 'cash', amount: 333_000 }],
      total: 333_000,
    },
  ];
  for (const sale of sales) {
    await receiveStock(business, { itemId, qty: 5, totalCost: 300_000, branchId: sale.branchId });
    await pushMutation(business.owner, 'sale.complete', {
      id: randomUUID(),
      taxRate: 11,
      pricesIncludeTax: false,
      roundingIncrement: 1,
      orderDiscount: 0,
      ...sale,
    });
  }
  return business;
}

/** An Owner of two branches first chooses where to work. */
async function openAsOwner(page: Page, { owner }: TestBusiness, path: string): Promise<void> {
  await signIn(page, owner, path);
  await page.getByText('Kemang').click();
}

function getHeadline(page: Page): Locator {
  return page.getByRole('button').and(page.getByTestId('headline-figure'));
}

async function chooseFilter(page: Page, filter: string, option: string): Promise<void> {
  await page.getByRole('button', { name: `${filter}:` }).click();
  await page.getByRole('dialog').getByRole('radio', { name: option }).click();
}

function parseSummary(bytes: Uint8Array = new Uint8Array()): Record<string, string> {
  const rows = parse(strFromU8(bytes), { bom: true, fromLine: 2 });
  return Object.fromEntries(rows);
}

test('acceptance check 3: the sales report shows both methods of a split payment', async ({
  page,
}) => {
  await openAsOwner(page, await createShopWithSales(), 'reports/sales');

  await page.getByRole('radio', { name: 'Method' }).click();

  await expect(page.getByRole('button', { name: 'E-wallet' })).toContainText('100,000');
  await expect(page.getByRole('button', { name: 'Debit card' })).toContainText('110,900');
});

test("acceptance check 10: the sales report's total for all branches is the sum of both", async ({
  page,
}) => {
  await openAsOwner(page, await createShopWithSales(), 'reports/sales');

  await chooseFilter(page, 'Branch', 'Kemang');
  await expect(getHeadline(page)).toContainText('Rp 190,000');
  await chooseFilter(page, 'Branch', 'Menteng');
  await expect(getHeadline(page)).toContainText('Rp 300,000');
  await chooseFilter(page, 'Branch', 'All branches');
  await expect(getHeadline(page)).toContainText('Rp 490,000');
});

test("acceptance check 12: a month's sales download as a ZIP whose totals equal the screen", async ({
  page,
}) => {
  await openAsOwner(page, await createShopWithSales(), 'reports/sales?view=statement');

  const { fileName, files } = await downloadZip(
    page.getByRole('button', { name: 'Download', exact: true }),
  );

  expect(fileName).toMatch(/^pawtally-sales-all-\d{4}-\d{2}-01-\d{4}-\d{2}-\d{2}\.zip$/);
  const summary = parseSummary(files['summary.csv']);
  const expectedLines = [
    { figure: 'grossSales', inFile: '500000', onScreen: 'Gross sales 500,000' },
    { figure: 'discounts', inFile: '10000', onScreen: 'Discounts −10,000' },
    { figure: 'netSales', inFile: '490000', onScreen: 'Net sales 490,000' },
    { figure: 'tax', inFile: '53900', onScreen: 'Tax +53,900' },
    { figure: 'total', inFile: '543900', onScreen: 'Total collected 543,900' },
    { figure: 'grossProfit', inFile: '190000', onScreen: 'Gross profit 190,000' },
  ];
  for (const { figure, inFile, onScreen } of expectedLines) {
    expect(summary[figure]).toBe(inFile);
    await expect(page.getByRole('button', { name: onScreen }).first()).toBeVisible();
  }
});

test('the month-end ZIP holds every report', async ({ page }) => {
  await openAsOwner(page, await createShopWithSales(), 'reports');

  const { files } = await downloadZip(
    page.getByRole('button', { name: 'Month-end ZIP of all reports', exact: true }),
  );

  expect(Object.keys(files).filter((name) => name.endsWith('/summary.csv'))).toEqual([
    'sales/summary.csv',
    'cashflow/summary.csv',
    'doctor-fees/summary.csv',
    'stock/summary.csv',
    'profit/summary.csv',
    'reconciliation/summary.csv',
  ]);
});

test('a row opens the records that sum to it, and a record opens its receipt', async ({ page }) => {
  await openAsOwner(page, await createShopWithSales(), 'reports/sales?view=item');

  await page.getByRole('button', { name: /Salmon cat food.*490,000/ }).click();
  await expect(page.getByRole('group', { name: 'Total' })).toContainText(/2 records.*Rp\s490,000/);
  await page.getByRole('button', { name: /MTG-B-0001.*300,000/ }).click();

  await expect(page.getByRole('button', { name: /^Void/ })).toBeVisible();
});

test('the filters stay between reports and after a reload', async ({ page }) => {
  await openAsOwner(page, await createShopWithSales(), 'reports');
  await chooseFilter(page, 'Branch', 'Menteng');

  await page.getByRole('button', { name: 'Where did the cash go?' }).click();
  await expect(getHeadline(page)).toContainText('+Rp 333,000');
  await page.reload();

  await expect(getHeadline(page)).toContainText('+Rp 333,000');
});

test('a reversed range is refused at the field', async ({ page }) => {
  await signIn(page, (await createBusiness()).owner, 'reports/sales');
  await page.getByRole('button', { name: 'Period:' }).click();

  await page.getByLabel('To', { exact: true }).fill('2020-01-01');

  await expect(page.getByText('The end date is before the start date.')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Show these dates' })).toBeDisabled();
});

test('a payout lowers what a doctor is owed', async ({ page, browser }) => {
  await earnConsultationFee(page, await browser.newPage());
  await page.goto('./reports/doctor-fees');

  await page.getByRole('button', { name: 'Record payout' }).click();
  await page.getByLabel('Amount').fill('25000');
  await page.getByRole('button', { name: 'Record payout' }).click();

  await expect(page.getByRole('group', { name: /^Owed on .*: Rp\s15,000$/ })).toBeVisible();
});

test('inventory staff reach the stock report, and no other', async ({ page }) => {
  const user = await inviteStaff(await createShopWithSales(), { role: 'inventory', name: 'Rudi' });
  await signIn(page, user);
  await page.getByRole('tab', { name: 'More' }).click();
  await page.getByRole('button', { name: 'Reports' }).click();

  await expect(page.getByRole('button', { name: /^Open the/ })).toHaveCount(1);
  await page.getByRole('button', { name: 'Open the stock valuation report' }).click();

  await expect(page.getByRole('button', { name: 'Stock value 180,000' })).toBeVisible();
});
