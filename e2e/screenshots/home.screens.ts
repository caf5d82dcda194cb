import type { Page } from '@playwright/test';

import { ROLES } from '@domain/enums';
import { messages as english } from '@/i18n/en/cash';
import { messages as indonesian } from '@/i18n/id/cash';

import { createBusiness } from '../support/api';
import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/demoTest';
import { signIn } from '../support/signIn';

const getMessages = () => (test.info().project.name.endsWith('-id') ? indonesian : english);
const pressButton = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name }).first().click();

async function captureWhenVisible(page: Page, text: string | RegExp, name: string) {
  await expect(page.getByText(text).filter({ visible: true }).last()).toBeVisible();
  await captureScreen(page, name);
}

for (const role of ROLES) {
  test(`home of the ${role}`, async ({ page, signInAs }) => {
    await signInAs(role);
    await captureWhenVisible(page, /^(Good|Selamat) /, `home-${role}`);
  });
}

test('a new business', async ({ page }) => {
  const messages = getMessages();
  await signIn(page, (await createBusiness()).owner);
  await captureWhenVisible(page, /^(Good|Selamat) /, 'home-new');

  await page.goto('./cash');
  await captureWhenVisible(page, messages.empty.entries, 'cash-empty');
  await pressButton(page, messages.opening.title);
  await page.getByLabel(messages.opening.amount).fill('500000');
  await captureWhenVisible(page, messages.opening.asBalanceHint, 'cash-open-shift');
  await pressButton(page, messages.opening.action);
  await captureWhenVisible(page, messages.closing.title, 'cash-shift-open');

  for (const action of ['expense', 'transfer', 'balance'] as const) {
    await pressButton(page, messages.actions[action]);
    await expect(page.getByRole('dialog')).toBeVisible();
    await captureScreen(page, `cash-${action}`);
    await page.keyboard.press('Escape');
  }
  await pressButton(page, messages.closing.title);
  await captureWhenVisible(page, messages.closing.hint, 'cash-close-shift');
});

test('cash history', async ({ page, signInAs }) => {
  const messages = getMessages();
  await signInAs('owner', 'cash');
  await captureWhenVisible(page, /Supplies|Transport/, 'cash');

  await pressButton(page, /Supplies|Transport/);
  await captureWhenVisible(page, messages.entry.recordedBy, 'cash-entry');
  await pressButton(page, messages.reversal.action);
  await captureWhenVisible(page, messages.reversal.title, 'cash-reversal');

  await page.goto('./cash');
  await page.getByRole('radio', { name: messages.lists.shifts }).click();
  await captureWhenVisible(page, 'Putri Ayu', 'cash-shifts');
  await pressButton(page, /short|Kurang/);
  await captureWhenVisible(page, messages.shift.counted, 'cash-shift');
});
