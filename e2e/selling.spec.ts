import { expect, test, type Page } from '@playwright/test';

import {
  callApi,
  createBusiness,
  createItem,
  inviteStaff,
  receiveStock,
  type TestBusiness,
} from './support/api';
import { fillCart, getItemTile, payCart, completeSale } from './support/sell';
import { signIn } from './support/signIn';

const ITEM_NAME = 'Salmon cat food';
const BARCODE = '8991234567890';
const DISCOUNTED_PAIR = [{ name: ITEM_NAME, qty: 2, discount: 10_000 }];

/** A shop with one product, priced 100,000, and a stock of 5. */
async function createShop(settings = {}) {
  const business = await createBusiness(settings);
  const itemId = await createItem(business, { name: ITEM_NAME, barcode: BARCODE });
  await receiveStock(business, { itemId, qty: 5, totalCost: 300_000 });
  return business;
}

async function listServerTotals({ owner }: TestBusiness) {
  const { sales } = await callApi<{ sales: { total: number }[] }>(owner, 'GET', '/sales');
  return sales.map((sale) => sale.total);
}

function getAmountRow(page: Page, name: string | RegExp) {
  return page.getByRole('group', { name });
}

async function openLatestSale(page: Page) {
  await page.goto('./transactions');
  await page.getByRole('button', { name: /KMG-\w+-0001/ }).click();
  await expect(getAmountRow(page, /^Total: /)).toBeVisible();
}

test('acceptance check 2: two at 100,000 less 10,000 total 210,900 and leave a stock of 3', async ({
  page,
}) => {
  const business = await createShop();
  await signIn(page, business.owner, 'sell');

  await completeSale(page, { items: DISCOUNTED_PAIR });

  await expect(getAmountRow(page, /^Total: Rp\s210,900$/)).toBeVisible();
  await expect.poll(() => listServerTotals(business)).toEqual([210_900]);
  await page.goto('./sell');
  await expect(getItemTile(page, ITEM_NAME)).toContainText('3 left');
});

test('acceptance check 2: with rounding at 500 the same sale totals 211,000', async ({ page }) => {
  const business = await createShop({ roundingIncrement: 500 });
  await signIn(page, business.owner, 'sell');

  await completeSale(page, { items: DISCOUNTED_PAIR });

  await expect(getAmountRow(page, 'Rounding: +100')).toBeVisible();
  await expect(getAmountRow(page, /^Total: Rp\s211,000$/)).toBeVisible();
  await expect.poll(() => listServerTotals(business)).toEqual([211_000]);
  await page.getByRole('button', { name: 'New sale' }).click();
  await expect(getItemTile(page, ITEM_NAME)).toContainText('3 left');
});

test('acceptance check 3: a payment split between e-wallet and debit is reported by method', async ({
  page,
}) => {
  const business = await createShop({ roundingIncrement: 500 });
  await signIn(page, business.owner, 'sell');

  await completeSale(page, {
    items: DISCOUNTED_PAIR,
    payments: [
      { method: 'E-wallet', amount: 100_000 },
      { method: 'Debit card', amount: 111_000 },
    ],
  });

  await expect.poll(() => listServerTotals(business)).toEqual([211_000]);
  await page.goto('./reports/sales');
  await page.getByRole('radio', { name: 'Method' }).click();

  await expect(page.getByRole('button', { name: /^E-wallet/ })).toContainText('100,000');
  await expect(page.getByRole('button', { name: /^Debit card/ })).toContainText('111,000');
});

test('acceptance check 4: a cashier sees no Void button on a completed sale', async ({ page }) => {
  const business = await createShop();
  await signIn(page, await inviteStaff(business, { role: 'cashier', name: 'Citra' }), 'sell');
  await completeSale(page, { items: [{ name: ITEM_NAME }] });

  await openLatestSale(page);

  await expect(page.getByRole('button', { name: 'Print' })).toBeVisible();
  await expect(page.getByRole('button', { name: /Void|Refund/ })).toHaveCount(0);
});

test('an Owner voids a sale, which restores its stock', async ({ page }) => {
  const business = await createShop();
  await signIn(page, business.owner, 'sell');
  await completeSale(page, { items: DISCOUNTED_PAIR });
  await openLatestSale(page);

  await page.getByRole('button', { name: 'Void' }).click();
  await page.getByRole('textbox', { name: 'Reason' }).fill('Wrong customer');
  await page.getByRole('button', { name: 'Void sale' }).click();

  await expect(page.getByText('Sale voided')).toBeVisible();
  await page.goto('./sell');
  await expect(getItemTile(page, ITEM_NAME)).toContainText('5 left');
});

test('the cart survives a reload', async ({ page }) => {
  const business = await createShop();
  await signIn(page, business.owner, 'sell');
  await fillCart(page, DISCOUNTED_PAIR);
  await expect(getAmountRow(page, /^Total: Rp\s210,900$/)).toBeVisible();

  await page.reload();

  await expect(getAmountRow(page, /^Total: Rp\s210,900$/)).toBeVisible();
});

test('a keyboard scanner adds an item while another control has focus', async ({ page }) => {
  const business = await createShop();
  await signIn(page, business.owner, 'sell');
  await getItemTile(page, ITEM_NAME).click();

  await page.keyboard.type(`${BARCODE}\n`);
  await page.keyboard.type('0000000\n');

  await expect(page.getByText('Nothing for sale matches “0000000”')).toBeVisible();
  await expect(page.getByText('2 items · with tax')).toBeVisible();
});

test('a second tab takes over the POS with its cart', async ({ page, context }) => {
  const business = await createShop();
  await signIn(page, business.owner, 'sell');
  await getItemTile(page, ITEM_NAME).click();
  const secondPage = await context.newPage();
  await secondPage.goto('./sell');

  await secondPage.getByRole('button', { name: 'Sell in this tab' }).click();
  await secondPage.getByRole('button', { name: 'View cart' }).click();
  await payCart(secondPage);

  await expect(page.getByText('Selling is open in another tab')).toBeVisible();
  await expect.poll(() => listServerTotals(business)).toEqual([111_000]);
});

test('a receipt prints without a connection', async ({ page, context }) => {
  const business = await createShop();
  await signIn(page, business.owner, 'sell');
  await expect(getItemTile(page, ITEM_NAME)).toBeVisible();
  await context.setOffline(true);
  await completeSale(page, { items: DISCOUNTED_PAIR });

  await page.getByRole('button', { name: 'Print' }).click();

  await expect(page.frameLocator('#print-frame').locator('.total')).toContainText('210,900');
});
