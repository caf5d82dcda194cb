import { expect, test } from '@playwright/test';
import { strFromU8 } from 'fflate';

import { createBusiness, createItem, inviteStaff } from './support/api';
import { downloadZip } from './support/files';
import { signIn } from './support/signIn';

test("deactivating a cashier locks the cashier's open app", async ({ page, browser }) => {
  const business = await createBusiness();
  const cashierPage = await browser.newPage();
  await signIn(cashierPage, await inviteStaff(business, { role: 'cashier', name: 'Putri' }));
  await expect(cashierPage.getByRole('tab', { name: 'Sell' })).toBeVisible();
  await signIn(page, business.owner, 'staff');

  await page.getByRole('button', { name: 'Putri' }).click();
  await page.getByRole('button', { name: 'Deactivate' }).click();
  await page.getByRole('button', { name: 'Deactivate now' }).click();

  await expect(cashierPage.getByText('Your access was turned off')).toBeVisible();
  await cashierPage.close();
});

test('a new tax rate appears in the change log', async ({ page }) => {
  const { owner } = await createBusiness();
  await signIn(page, owner, 'settings');

  await page.getByRole('button', { name: 'Tax and rounding' }).click();
  await page.getByRole('textbox', { name: 'Tax rate' }).fill('12');
  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByRole('button', { name: 'Change log' }).click();

  await expect(page.getByText('Tax rate: 11% → 12%')).toBeVisible();
});

test('the Owner downloads all of the data', async ({ page }) => {
  const business = await createBusiness();
  await createItem(business, { name: 'Kibble' });
  await signIn(page, business.owner, 'settings');

  const { files } = await downloadZip(page.getByRole('button', { name: 'Download all data' }));

  expect(strFromU8(files['items.csv'])).toContain('Kibble');
});
