import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { callApi, createBusiness, createItem, receiveStock } from '../support/api';
import { captureScreen } from '../support/captureScreen';
import { getVisibleText, pressButton } from '../support/controls';
import { expect, test } from '../support/demoTest';
import { getMessages } from '../support/messages';
import { signIn } from '../support/signIn';

const PRODUCT = 'Clumping litter 10 L';
const LONG_NAME =
  'Veterinary hypoallergenic hydrolysed protein dry food for small adult dogs 12 kg';

async function waitForText(page: Page, text: string) {
  await expect(getVisibleText(page, text)).toBeVisible();
}

async function openItem(page: Page, name: string) {
  await page.getByRole('searchbox').fill(name);
  await getVisibleText(page, name).click();
}

async function pickItems(page: Page, buttonName: string, count: number) {
  await pressButton(page, buttonName);
  const picker = page.getByRole('dialog');
  for (let index = 0; index < count; index += 1) {
    await picker.getByRole('checkbox').nth(index).click();
  }
  return () => picker.getByRole('button').last().click();
}

test('catalog', async ({ page, signInAs }) => {
  const { catalog, common } = getMessages();
  await signInAs('owner', 'catalog');
  await waitForText(page, 'Chicken jerky');
  await captureScreen(page, 'catalog-products');

  await page.getByRole('searchbox').fill('vaccin');
  await captureScreen(page, 'catalog-no-match');

  await openItem(page, PRODUCT);
  await waitForText(page, catalog.fields.margin);
  await captureScreen(page, 'catalog-product');

  await pressButton(page, common.edit);
  await page.getByRole('textbox', { name: catalog.fields.cost, exact: true }).fill('45000');
  await waitForText(page, catalog.form.revalue);
  await captureScreen(page, 'catalog-product-edit');
});

test('catalog services', async ({ page, signInAs }) => {
  const { common } = getMessages();
  await signInAs('owner', 'catalog?type=service');
  await waitForText(page, 'Bath and dry');
  await captureScreen(page, 'catalog-services');

  await openItem(page, 'Bath and dry');
  await pressButton(page, common.archive);
  await captureScreen(page, 'catalog-archive');

  await pressButton(page, common.close);
  await pressButton(page, common.edit);
  await captureScreen(page, 'catalog-service-edit');
});

for (const type of ['package', 'compound'] as const) {
  test(`catalog ${type}`, async ({ page, signInAs }) => {
    const { catalog, common } = getMessages();
    await signInAs('owner', `catalog?type=${type}`);
    await pressButton(page, /\d[.,]\d00/);
    await waitForText(page, catalog.components[type].title);
    await captureScreen(page, `catalog-${type}`);

    await pressButton(page, common.edit);
    await waitForText(page, catalog.components[type].add);
    await captureScreen(page, `catalog-${type}-edit`);
  });
}

test('catalog form errors and offline', async ({ page, signInAs, context }) => {
  const { common } = getMessages();
  await signInAs('owner', 'catalog/edit');
  await pressButton(page, common.save);
  await expect(page.getByRole('alert').first()).toBeVisible();
  await context.setOffline(true);
  await waitForText(page, common.needsConnection);
  await captureScreen(page, 'catalog-product-new-invalid-offline');
});

test('stock', async ({ page, signInAs }) => {
  const { stock, common } = getMessages();
  await signInAs('owner', 'stock');
  await waitForText(page, stock.totalValue);
  await captureScreen(page, 'stock-levels');

  await page.getByRole('radio', { name: stock.statuses.low }).click();
  await captureScreen(page, 'stock-low');

  await page.getByRole('radio', { name: common.all, exact: true }).click();
  await openItem(page, PRODUCT);
  await waitForText(page, 'KMG-');
  await captureScreen(page, 'stock-history');

  await page.getByRole('button', { name: /KMG-/ }).first().click();
  await waitForText(page, stock.movement.actor);
  await captureScreen(page, 'stock-movement');
});

test('stock delivery', async ({ page, signInAs }) => {
  const { stock, common } = getMessages();
  await signInAs('owner', 'stock/receive');
  await waitForText(page, stock.delivery.empty);
  await captureScreen(page, 'stock-delivery-empty');

  const closePicker = await pickItems(page, stock.addItems, 2);
  await captureScreen(page, 'stock-item-picker');

  await closePicker();
  await page.getByLabel(common.quantity).first().fill('120');
  await page.getByLabel(common.quantity).last().fill('24');
  await page.getByRole('radio', { name: common.accounts.cash }).click();
  await captureScreen(page, 'stock-delivery');
});

test('stock count', async ({ page, signInAs }) => {
  const { stock } = getMessages();
  await signInAs('inventory', 'stock/count');
  const fields = page.getByRole('textbox', { name: stock.count.counted });
  await fields.nth(0).fill('2');
  await fields.nth(1).fill('200');
  await captureScreen(page, 'stock-count');

  await pressButton(page, stock.count.review);
  await captureScreen(page, 'stock-count-review');
});

for (const path of ['write-off', 'transfer', 'revalue']) {
  test(`stock ${path}`, async ({ page, signInAs }) => {
    const { stock } = getMessages();
    await signInAs('owner', `stock/${path}`);
    const closePicker = await pickItems(page, stock.addItems, 1);
    await closePicker();
    await page.getByRole('group').getByRole('textbox').fill('500');
    await captureScreen(page, `stock-${path}`);
  });
}

test('empty catalog and stock', async ({ page }) => {
  const { catalog, stock } = getMessages();
  const { owner } = await createBusiness();
  await signIn(page, owner, 'catalog');
  await waitForText(page, catalog.types.product.emptyTitle);
  await captureScreen(page, 'catalog-empty');

  await page.goto('./stock');
  await waitForText(page, stock.empty.title);
  await captureScreen(page, 'stock-empty');
});

test('stock extremes', async ({ page, context }) => {
  const { stock, common } = getMessages();
  const business = await createBusiness();
  const amount = 999_999_999_999;
  const itemId = await createItem(business, { name: LONG_NAME, price: amount, cost: amount });
  await receiveStock(business, { itemId, qty: 999_999, totalCost: amount });
  await callApi(business.owner, 'POST', '/stock-movements', {
    id: randomUUID(),
    branchId: business.branchId,
    itemId: await createItem(business, { name: 'Rope toy', cost: 20_000 }),
    reason: 'write_off',
    qty: 3,
  });

  await signIn(page, business.owner, `catalog/items/${itemId}`);
  await waitForText(page, LONG_NAME);
  await captureScreen(page, 'catalog-product-extreme');

  await page.goto('./stock');
  await waitForText(page, stock.totalValue);
  await captureScreen(page, 'stock-levels-extreme');

  await context.setOffline(true);
  await openItem(page, 'Rope toy');
  await waitForText(page, common.loadFailed);
  await captureScreen(page, 'stock-history-negative-offline');
});
