import type { Locator, Page } from '@playwright/test';

/** Takes the last match, because a sheet follows the screen below it in the document. */
export function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name, exact: true }).last().click();
}

export function pressButtonContaining(page: Page, text: string | RegExp): Promise<void> {
  return page.getByRole('button', { name: text }).last().click();
}

export function getVisibleText(page: Page, text: string | RegExp): Locator {
  return page.getByText(text).filter({ visible: true }).first();
}
