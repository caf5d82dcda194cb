import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import { expect, test, type Page } from '@playwright/test';

import { createBusiness, pushMutation } from './support/api';
import { chooseFile, downloadText } from './support/files';
import { signIn } from './support/signIn';

function getButton(page: Page, name: string) {
  return page.getByRole('button', { name }).filter({ visible: true }).first();
}

test('a customer and a pet with a photo, saved offline, reach another device', async ({
  page,
  browser,
}) => {
  const { owner } = await createBusiness();
  await signIn(page, owner, 'customers');
  await getButton(page, 'New customer').click();
  await page.context().setOffline(true);

  await page.getByRole('textbox', { name: 'Name' }).fill('Dewi Lestari');
  await getButton(page, 'Save').click();
  await getButton(page, 'Add pet').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Bruno');
  await getButton(page, 'Add photo').click();
  await chooseFile(
    getButton(page, 'Choose from library'),
    'bruno.png',
    await readFile('public/icon-512.png'),
  );
  await expect(getButton(page, 'Change photo')).toBeVisible();
  await getButton(page, 'Save').click();
  await expect(getButton(page, 'Bruno')).toContainText('Saved here');
  await expect(getButton(page, 'Bruno').locator('img')).toHaveJSProperty('naturalWidth', 512);
  await page.context().setOffline(false);

  const otherPage = await browser.newPage();
  await signIn(otherPage, owner, 'pets');
  await expect(getButton(otherPage, 'Bruno')).toContainText('Dewi Lestari');
  await expect(getButton(otherPage, 'Bruno').locator('img')).toHaveJSProperty('naturalWidth', 512);
  await otherPage.close();
});

test('an imported file appears in the catalog after its question is answered', async ({ page }) => {
  const { owner } = await createBusiness();
  await signIn(page, owner, 'import');

  await chooseFile(
    getButton(page, 'Choose a file'),
    'stock.csv',
    'Nama;Harga;Stok\nRope toy;45.000;12',
  );
  await getButton(page, 'separates thousands').click();
  await page.getByRole('button', { name: 'Import', exact: true }).click();
  await expect(page.getByText('Import finished')).toBeVisible();
  await page.goto('./catalog');

  await expect(getButton(page, 'Rope toy')).toContainText('45,000');
});

test('the marketing list downloads the contacts of a segment', async ({ page }) => {
  const { owner } = await createBusiness();
  const customerId = randomUUID();
  await pushMutation(owner, 'customer.create', { id: customerId, name: 'Dewi', phone: '0812001' });
  await pushMutation(owner, 'customer.create', {
    id: randomUUID(),
    name: 'Agus',
    phone: '0812002',
  });
  await pushMutation(owner, 'pet.create', {
    id: randomUUID(),
    customerId,
    name: 'Mochi',
    species: 'Cat',
  });
  await signIn(page, owner, 'customers');

  await getButton(page, 'Marketing list').click();
  await getButton(page, 'Species').click();
  await page.getByRole('radio', { name: 'Cat' }).click();
  await expect(page.getByText('1of 2 customers')).toBeVisible();
  const text = await downloadText(getButton(page, 'Download CSV'));

  expect(text.split('\r\n').slice(1)).toEqual(['Dewi,0812001,,Mochi,0,0,', '']);
});
