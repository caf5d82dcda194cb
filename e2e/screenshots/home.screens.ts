import type { Page } from '@playwright/test';

import { ROLES } from '@domain/enums';

import { createBusiness } from '../support/api';
import { captureScreen, captureWhenVisible } from '../support/captureScreen';
import { expect, test } from '../support/demoTest';
import { getMessages } from '../support/messages';
import { signIn } from '../support/signIn';

const pressFirstButton = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name }).first().click();

for (const role of ROLES) {
  test(`home of the ${role}`, async ({ page, signInAs }) => {
    await signInAs(role);
    await captureWhenVisible(page, /^(Good|Selamat) /, `home-${role}`);
  });
}

test('a new business', async ({ page }) => {
  const messages = getMessages().cash;
  await signIn(page, (await createBusiness()).owner);
  await captureWhenVisible(page, /^(Good|Selamat) /, 'home-new');

  await page.goto('./cash');
  await captureWhenVisible(page, messages.empty.entries, 'cash-empty');
  await pressFirstButton(page, messages.opening.title);
  await page.getByLabel(messages.opening.amount).fill('500000');
  await captureWhenVisible(page, messages.opening.asBalanceHint, 'cash-open-shift');
  await pressFirstButton(page, messages.opening.action);
  await captureWhenVisible(page, messages.closing.title, 'cash-shift-open');

  for (const action of ['expense', 'transfer', 'balance'] as const) {
    await pressFirstButton(page, messages.actions[action]);
    await expect(page.getByRole('dialog')).toBeVisible();
    await captureScreen(page, `cash-${action}`);
    await page.keyboard.press('Escape');
  }
  await pressFirstButton(page, messages.closing.title);
  await captureWhenVisible(page, messages.closing.hint, 'cash-close-shift');
});

test('cash history', async ({ page, signInAs }) => {
  const messages = getMessages().cash;
  await signInAs('owner', 'cash');
  await captureWhenVisible(page, /Supplies|Transport/, 'cash');

  await pressFirstButton(page, /Supplies|Transport/);
  await captureWhenVisible(page, messages.entry.recordedBy, 'cash-entry');
  await pressFirstButton(page, messages.reversal.action);
  await captureWhenVisible(page, messages.reversal.title, 'cash-reversal');

  await page.goto('./cash');
  await page.getByRole('radio', { name: messages.lists.shifts }).click();
  await captureWhenVisible(page, 'Putri Ayu', 'cash-shifts');
  await pressFirstButton(page, /short|Kurang/);
  await captureWhenVisible(page, messages.shift.counted, 'cash-shift');
});
