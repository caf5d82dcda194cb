import { expect, test, type Page } from '@playwright/test';

import { createBranch, createBusiness } from './support/api';
import { pressButton } from './support/controls';
import { signIn } from './support/signIn';

async function expectLevel(page: Page, qty: string, value: string) {
  await expect(page.getByRole('group', { name: 'In stock' })).toContainText(qty);
  await expect(page.getByRole('group', { name: 'Value', exact: true })).toContainText(value);
}

test('a product is created with opening stock, received, counted and transferred', async ({
  page,
}) => {
  const business = await createBusiness();
  await signIn(page, business.owner, 'catalog');

  await test.step('create it with 10 bags at 60,000', async () => {
    await pressButton(page, 'Add a product');
    await page.getByLabel('Name', { exact: true }).fill('Puppy Kibble');
    await page.getByLabel('Price').fill('100000');
    await page.getByLabel('Cost').fill('60000');
    await page.getByLabel('Unit').fill('bag');
    await page.getByLabel('Opening stock').fill('10');
    await pressButton(page, 'Save');
    await pressButton(page, /Puppy Kibble/);
    await pressButton(page, /Kemang/);
    await expectLevel(page, '10 bag', '600,000');
  });

  await test.step('receive 10 at 80,000', async () => {
    await pressButton(page, 'Receive');
    await page.getByLabel('Quantity').fill('10');
    await page.getByLabel('Unit cost').fill('80000');
    await pressButton(page, 'Receive delivery');
    await expectLevel(page, '20 bag', '1,400,000');
  });

  await test.step('count 18, with a reload before posting', async () => {
    await pressButton(page, 'Count');
    await page.getByLabel('Counted: Puppy Kibble').fill('18');
    await expect(page.getByText('2 short')).toBeVisible();
    await pressButton(page, 'Go back');
    await page.reload();
    await pressButton(page, 'Count');
    await pressButton(page, 'Review count');
    await pressButton(page, 'Post count');
    await expectLevel(page, '18 bag', '1,260,000');
  });

  await test.step('transfer 3 to a new branch', async () => {
    await createBranch(business, { name: 'Bintaro' });
    await pressButton(page, 'Transfer');
    await page.getByLabel('Quantity').fill('3');
    await pressButton(page, 'Transfer stock');
    await expectLevel(page, '15 bag', '1,050,000');

    await pressButton(page, 'Branch: Kemang');
    await page.getByRole('radio', { name: 'Bintaro' }).click();
    await expectLevel(page, '3 bag', '210,000');
  });
});
