import { expect, test, type Page } from '@playwright/test';

import {
  callApi,
  createBusiness,
  createItem,
  inviteStaff,
  receiveStock,
  type TestBusiness,
} from './support/api';
import { getItemTile, completeSale } from './support/sell';
import { signIn } from './support/signIn';

test.use({ serviceWorkers: 'allow' });

async function createStockedItem(
  business: TestBusiness,
  name: string,
  price: number,
): Promise<void> {
  const itemId = await createItem(business, { name, price });
  await receiveStock(business, { itemId, qty: 5, totalCost: 100_000 });
}

/** Opens Sell, and waits until the browser has stored both the app and the local copy. */
async function openSellForOfflineUse(page: Page, user: { token: string }): Promise<void> {
  await signIn(page, user, 'sell');
  await expect(getItemTile(page, 'Kibble')).toBeVisible();
  await page.waitForFunction(() => navigator.serviceWorker.controller !== null);
}

test("acceptance check 9: a sale made offline survives a reload and reaches the Owner's device", async ({
  page,
  context,
  browser,
}) => {
  const business = await createBusiness();
  await createStockedItem(business, 'Kibble', 100_000);
  const cashier = await inviteStaff(business, { role: 'cashier', name: 'Citra' });
  const ownerContext = await browser.newContext({ serviceWorkers: 'block' });
  const ownerPage = await ownerContext.newPage();
  await signIn(ownerPage, business.owner, 'transactions');
  await expect(ownerPage.getByRole('heading', { name: 'Transactions' })).toBeVisible();
  const saleOnOwnerDevice = ownerPage.getByRole('button', { name: /KMG-[A-Z]+-0001/ });
  await openSellForOfflineUse(page, cashier);

  await context.setOffline(true);
  await completeSale(page, { items: [{ name: 'Kibble', qty: 2 }] });
  await page.getByRole('button', { name: 'New sale' }).click();
  await page.reload();

  await expect(page.getByRole('button', { name: 'Offline · 1 saved here' })).toBeVisible();
  await expect(getItemTile(page, 'Kibble')).toContainText('3 left');
  await expect(saleOnOwnerDevice).toBeHidden();

  await context.setOffline(false);

  await expect(saleOnOwnerDevice).toContainText('222,000');
  await expect(page.getByRole('button', { name: 'Synced' })).toBeVisible();
  await ownerContext.close();
});

test('two tabs that sell offline give their sales different numbers', async ({ page, context }) => {
  const business = await createBusiness({ taxRate: 0 });
  await createStockedItem(business, 'Kibble', 40_000);
  await createStockedItem(business, 'Litter', 55_000);
  await openSellForOfflineUse(page, business.owner);
  const secondTab = await context.newPage();
  await secondTab.goto('./sell');
  const takeOverButton = secondTab.getByRole('button', { name: 'Sell in this tab' });
  await expect(takeOverButton).toBeVisible();

  await context.setOffline(true);
  await completeSale(page, { items: [{ name: 'Kibble' }] });
  await takeOverButton.click();
  await completeSale(secondTab, { items: [{ name: 'Litter' }] });
  await page.close();
  await context.setOffline(false);

  await expect
    .poll(() => listSales(business))
    .toMatchObject([
      { number: expect.stringMatching(/-0002$/), total: 55_000 },
      { number: expect.stringMatching(/-0001$/), total: 40_000 },
    ]);
});

async function listSales({ owner }: TestBusiness): Promise<object[]> {
  const { sales } = await callApi<{ sales: object[] }>(owner, 'GET', '/sales?branch=all');
  return sales;
}
