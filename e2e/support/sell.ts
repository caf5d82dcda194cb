import { expect, type Locator, type Page } from '@playwright/test';

// Drives the POS through the screens of a phone, starting on Sell.

export interface SaleSteps {
  items: { name: string; qty?: number; discount?: number }[];
  /** Defaults to exact cash. `method` is the label on the screen, such as `E-wallet`. */
  payments?: { method: string; amount: number }[];
}

export function getItemTile(page: Page, name: string): Locator {
  return page.getByRole('button').and(page.locator(`[aria-label^=${JSON.stringify(`${name}, `)}]`));
}

/** Ends on the cart. */
export async function fillCart(page: Page, items: SaleSteps['items']): Promise<void> {
  for (const { name, qty = 1 } of items) {
    await getItemTile(page, name).click({ clickCount: qty });
  }
  await page.getByRole('button', { name: 'View cart' }).click();

  for (const { name, discount } of items) {
    if (!discount) continue;
    await page.getByRole('button', { name: `Edit ${name}` }).click();
    await page.getByRole('textbox', { name: 'Discount' }).fill(String(discount));
    await page.getByRole('button', { name: 'Apply' }).click();
  }
}

/** Starts on the cart, whose items must be in stock, and ends on the receipt. */
export async function payCart(page: Page, payments: SaleSteps['payments'] = []): Promise<void> {
  await page.getByRole('button', { name: 'Take payment' }).click();
  const sheet = page.getByRole('dialog', { name: 'Take payment' });

  for (const [index, { method, amount }] of payments.entries()) {
    if (index > 0) await sheet.getByRole('button', { name: 'Add payment' }).click();
    await sheet.getByRole('radio', { name: method }).click();
    await sheet.getByRole('textbox', { name: /Amount|Cash received/ }).fill(String(amount));
  }
  await sheet.getByRole('button', { name: 'Complete sale' }).click();
  await expect(page.getByText('Sale complete')).toBeVisible();
}

/** Ends on the receipt, whose "New sale" button returns to Sell. */
export async function completeSale(page: Page, { items, payments }: SaleSteps): Promise<void> {
  await fillCart(page, items);
  await payCart(page, payments);
}
