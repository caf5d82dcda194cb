import type { Page } from '@playwright/test';

import { createBusiness, createItem } from '../support/api';
import { captureScreen, captureWhenVisible } from '../support/captureScreen';
import { pressButtonContaining } from '../support/controls';
import { expect, test } from '../support/demoTest';
import { getMessages } from '../support/messages';
import { getItemTile } from '../support/sell';
import { signIn } from '../support/signIn';

const SALMON = 'Salmon adult cat food 2 kg';

/** The wide layout shows the cart beside the grid. */
async function openCart(page: Page) {
  if (!test.info().project.name.startsWith('1366'))
    await pressButtonContaining(page, getMessages().pos.cart.view);
}

async function addBySearch(page: Page, name: string) {
  await page.getByRole('searchbox').fill(name);
  await getItemTile(page, name).click();
  await page.getByRole('searchbox').clear();
}

test('selling', async ({ page, context, signInAs }) => {
  const { common, pos } = getMessages();
  await signInAs('cashier', 'sell');
  await addBySearch(page, SALMON);
  await addBySearch(page, SALMON);
  await addBySearch(page, 'Bath and dry');
  // Offline from here, so that the demo business does not change.
  await context.setOffline(true);
  await captureWhenVisible(page, 'Amoxicillin', 'pos-grid');

  await getItemTile(page, 'Blood panel').click();
  await captureScreen(page, 'pos-doctor');
  await page.getByRole('dialog').getByRole('radio').first().click();
  await page.getByRole('searchbox').fill('aquarium');
  await captureWhenVisible(page, common.noMatch.hint, 'pos-no-match');
  await page.getByRole('searchbox').clear();

  await openCart(page);
  await pressButtonContaining(page, pos.customer.add);
  await page.getByRole('dialog').getByRole('searchbox').fill('Dewi Lestari');
  await pressButtonContaining(page, /Dewi Lestari/);
  await pressButtonContaining(page, pos.line.edit.replace('{{name}}', SALMON));
  await page.getByRole('textbox', { name: pos.discount.label }).fill('10000');
  await captureScreen(page, 'pos-line');
  await pressButtonContaining(page, common.apply);
  await pressButtonContaining(page, pos.totals.orderDiscount);
  await page.getByRole('radio', { name: pos.discount.percent }).click();
  await page.getByRole('textbox', { name: pos.discount.label }).fill('5');
  await captureScreen(page, 'pos-order-discount');
  await pressButtonContaining(page, common.apply);
  await captureWhenVisible(page, 'Dewi Lestari', 'pos-cart');

  await pressButtonContaining(page, pos.payment.title);
  await captureWhenVisible(page, pos.payment.exact, 'pos-payment');
  await page.getByRole('radio', { name: common.paymentMethods.ewallet }).click();
  await page.getByRole('textbox', { name: common.amount }).fill('300000');
  await page.getByRole('textbox', { name: pos.payment.reference }).fill('QR-88213');
  await captureWhenVisible(page, pos.payment.remaining, 'pos-payment-partial');
  await pressButtonContaining(page, pos.payment.addPayment);
  await page
    .getByRole('radiogroup', { name: pos.payment.quickCash })
    .getByRole('radio')
    .nth(2)
    .click();
  await captureWhenVisible(page, pos.payment.change, 'pos-payment-split');
  await pressButtonContaining(page, pos.payment.complete);
  await captureWhenVisible(page, pos.receipt.savedHere, 'pos-receipt');
});

test('billing and holding', async ({ page, signInAs }) => {
  const { pos } = getMessages();
  await signInAs('cashier', 'sell/bills');
  await captureWhenVisible(page, 'Dewi Lestari', 'pos-ready-to-bill');

  await page
    .getByRole('group', { name: 'Dewi Lestari' })
    .getByRole('button', { name: pos.bills.addToCart })
    .click();
  await captureWhenVisible(page, pos.cart.clear, 'pos-cart-charges');
  await pressButtonContaining(page, pos.held.hold);
  await pressButtonContaining(page, pos.held.banner_one.replace('{{count}}', '1'));
  await captureScreen(page, 'pos-held-carts');
});

test('a new business', async ({ page, context }) => {
  const { pos, transactions } = getMessages();
  const business = await createBusiness();
  await signIn(page, business.owner, 'transactions');
  await captureWhenVisible(page, transactions.empty.title, 'pos-transactions-empty');
  await page.goto('./sell/bills');
  await captureWhenVisible(page, pos.bills.emptyTitle, 'pos-ready-to-bill-empty');
  await page.goto('./sell');
  await captureWhenVisible(page, pos.empty.title, 'pos-empty');

  const secondPage = await context.newPage();
  await secondPage.goto('./sell');
  await captureWhenVisible(secondPage, pos.locked.title, 'pos-locked');
});

test('extreme values and a flagged sale', async ({ page }) => {
  const { pos, transactions } = getMessages();
  const name = 'Hypoallergenic grain-free salmon and sweet potato kibble for senior large breeds';
  const business = await createBusiness();
  await createItem(business, { name, price: 876_543_210_987 });
  await signIn(page, business.owner, 'sell');
  await getItemTile(page, name).click();
  await captureScreen(page, 'pos-extreme-grid');
  await openCart(page);
  await captureWhenVisible(page, pos.cart.clear, 'pos-extreme-cart');
  await pressButtonContaining(page, pos.payment.title);
  await captureWhenVisible(page, pos.stock.confirm, 'pos-stock-confirmation');
  await pressButtonContaining(page, pos.stock.confirm);
  await pressButtonContaining(page, pos.payment.complete);
  await expect(page.getByText(pos.receipt.complete)).toBeVisible();

  await page.goto('./transactions');
  await pressButtonContaining(page, /KMG-/);
  await captureWhenVisible(page, transactions.review.action, 'pos-extreme-flagged-sale');
});

test('transactions', async ({ page, signInAs }) => {
  const { common, transactions } = getMessages();
  await signInAs('owner', 'transactions');
  await captureWhenVisible(page, /KMG-/, 'pos-transactions');
  await pressButtonContaining(page, `${common.date}: `);
  await captureScreen(page, 'pos-transactions-dates');
  await page.getByRole('radio', { name: transactions.filters.anyDate }).click();

  await page
    .getByRole('button', { name: /KMG-\w+-\d+$/ })
    .first()
    .click();
  await captureWhenVisible(page, common.print, 'pos-sale');
  await pressButtonContaining(page, transactions.void.action);
  await captureWhenVisible(page, transactions.void.confirm, 'pos-void');
  await page.keyboard.press('Escape');
  await pressButtonContaining(page, transactions.refund.action);
  await pressButtonContaining(page, common.increase.replace('{{label}}', ''));
  await captureWhenVisible(page, transactions.refund.title, 'pos-refund');

  await page.goto('./transactions?status=refund');
  await captureWhenVisible(page, /-R1/, 'pos-transactions-refunds');
  await page.getByRole('button', { name: /-R1/ }).first().click();
  await captureWhenVisible(page, transactions.reversal.openOriginal, 'pos-sale-refund');
});
