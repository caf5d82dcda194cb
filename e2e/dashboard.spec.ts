import { expect, test, type Page } from '@playwright/test';

import {
  createBranch,
  createBusiness,
  createItem,
  createUniqueEmail,
  inviteStaff,
  receiveStock,
  TEST_PASSWORD,
} from './support/api';
import { completeSale } from './support/sell';
import { signIn } from './support/signIn';

const getSalesTile = (page: Page) => page.getByRole('group', { name: 'Sales today' });
const pressButton = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name }).click();
const fillField = (page: Page, name: string, text: string) =>
  page.getByRole('textbox', { name, exact: true }).fill(text);

async function chooseScope(page: Page, name: string) {
  await page.getByRole('tab', { name: 'Home' }).click();
  await pressButton(page, /^Branch: /);
  await page.getByRole('radio', { name }).click();
}

async function sellKibble(page: Page, qty: number) {
  await page.getByRole('tab', { name: 'Sell' }).click();
  await completeSale(page, { items: [{ name: 'Kibble', qty }] });
  await pressButton(page, 'New sale');
}

test('acceptance check 1: a new business shows zeros and the set-up steps', async ({ page }) => {
  await page.goto('./');
  await pressButton(page, 'Create an account');
  await fillField(page, 'Your name', 'Maya');
  await fillField(page, 'E-mail', createUniqueEmail());
  await fillField(page, 'Password', TEST_PASSWORD);
  await pressButton(page, 'Create account');

  await pressButton(page, 'Create a business');
  await fillField(page, 'Business name', 'Happy Tails');
  await fillField(page, 'Branch name', 'Kemang');
  await fillField(page, 'Branch code', 'KMG');
  await pressButton(page, /^Currency/);
  await page.getByRole('radio', { name: 'Indonesian rupiah' }).click();
  await fillField(page, 'Tax rate', '11');
  await expect(page.getByRole('switch', { name: 'Prices include tax' })).not.toBeChecked();
  await pressButton(page, 'Create business');

  await expect(getSalesTile(page)).toContainText(/Rp\s0\s*0 transactions/);
  for (const text of [
    '0 of 0',
    '0 items',
    '0 bookings today',
    'Set up your business',
    '0 of 5 done',
  ]) {
    await expect(page.getByText(text, { exact: true })).toBeVisible();
  }
});

test('acceptance check 10: All branches on the dashboard totals both branches', async ({
  page,
}) => {
  const business = await createBusiness();
  const itemId = await createItem(business, { name: 'Kibble', price: 100_000 });
  for (const branchId of [business.branchId, await createBranch(business)]) {
    await receiveStock(business, { itemId, branchId, qty: 5, totalCost: 300_000 });
  }
  await signIn(page, business.owner);
  await pressButton(page, 'Kemang');
  await sellKibble(page, 1);
  await chooseScope(page, 'Menteng');
  await sellKibble(page, 2);

  await chooseScope(page, 'All branches');

  await expect(getSalesTile(page)).toContainText(/Rp\s333,000\s*2 transactions/);
});

test("a cashier's sale reaches the Owner's dashboard without a refresh", async ({
  page,
  browser,
}) => {
  const business = await createBusiness();
  const itemId = await createItem(business, { name: 'Kibble', price: 100_000 });
  await receiveStock(business, { itemId, qty: 5, totalCost: 300_000 });
  await signIn(page, business.owner);
  await expect(getSalesTile(page)).toContainText('0 transactions');
  const cashierPage = await browser.newPage();
  await signIn(cashierPage, await inviteStaff(business, { role: 'cashier', name: 'Putri' }));

  await sellKibble(cashierPage, 1);

  await expect(getSalesTile(page)).toContainText(/Rp\s111,000/);
  await cashierPage.close();
});

test('a short drawer reaches the attention list and leaves it when reviewed', async ({ page }) => {
  const business = await createBusiness();
  await signIn(page, business.owner, 'cash');
  await pressButton(page, 'Open a shift');
  await fillField(page, 'Cash in the drawer', '500000');
  await pressButton(page, 'Start shift');
  await pressButton(page, 'Expense');
  await fillField(page, 'Amount', '25000');
  await pressButton(page, /^Category/);
  await page.getByRole('radio', { name: 'Supplies' }).click();
  await pressButton(page, 'Save');

  await pressButton(page, 'Close shift');
  await fillField(page, 'Cash counted', '474100');
  await pressButton(page, 'Save count and close');
  await expect(page.getByLabel(/^Expected: Rp\s475,000/)).toBeVisible();
  await page.goto('./');
  await expect(page.getByRole('button', { name: /Synced|Up to date/ })).toBeVisible();
  await pressButton(page, /Drawer short at Kemang.*Rp\s900/);
  await pressButton(page, 'Mark as reviewed');
  await pressButton(page, 'Go back');

  await expect(page.getByText('Needs your attention')).toBeHidden();
});
