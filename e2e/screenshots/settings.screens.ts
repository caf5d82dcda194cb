import type { Page } from '@playwright/test';

import { callApi, createBusiness, createUniqueEmail } from '../support/api';
import { captureWhenVisible } from '../support/captureScreen';
import { test } from '../support/demoTest';
import { getMessages } from '../support/messages';
import { signIn } from '../support/signIn';

function findText(page: Page, text: string) {
  return page.getByText(text).filter({ visible: true }).last();
}

test('staff', async ({ page, signInAs }) => {
  const { staff } = getMessages();
  await signInAs('owner', 'staff');
  await captureWhenVisible(page, 'Putri Ayu', 'staff-list');

  await findText(page, 'Putri Ayu').click();
  await captureWhenVisible(page, staff.switches.giveDiscounts, 'staff-cashier');

  await page.goto('./staff');
  await findText(page, 'Dr Sari Anjani').click();
  await captureWhenVisible(page, staff.feesHint, 'staff-doctor');
  await page.getByRole('button', { name: staff.deactivate }).click();
  await captureWhenVisible(page, staff.deactivation.message, 'staff-deactivate');
});

test('a new business', async ({ page }) => {
  const { staff, settings } = getMessages();
  const { owner, branchId } = await createBusiness();
  await signIn(page, owner, 'settings/change-log');
  await captureWhenVisible(page, settings.log.emptyTitle, 'settings-change-log-empty');

  await page.goto('./staff');
  await captureWhenVisible(page, staff.empty.title, 'staff-empty');
  await page.getByRole('button', { name: staff.empty.action }).click();
  await captureWhenVisible(page, staff.invite.emailHint, 'staff-invite');

  await callApi(owner, 'POST', '/invites', {
    email: createUniqueEmail(),
    role: 'doctor',
    branchIds: [branchId],
  });
  await page.reload();
  await captureWhenVisible(page, staff.invite.resend, 'staff-invited');
});

test('settings', async ({ page, signInAs }) => {
  const { settings } = getMessages();
  await signInAs('owner', 'settings');
  await captureWhenVisible(page, settings.log.summary, 'settings');

  await page.goto('./settings/business');
  await captureWhenVisible(page, settings.business.receiptTextHint, 'settings-business');
  await page.goto('./settings/tax');
  await captureWhenVisible(page, settings.tax.example, 'settings-tax');
  await page.goto('./settings/change-log');
  await captureWhenVisible(page, 'Maya Wijaya ·', 'settings-change-log');

  await page.goto('./settings/branches');
  await captureWhenVisible(page, 'Jl. Kemang', 'settings-branches');
  await findText(page, 'Jl. Kemang').click();
  await captureWhenVisible(page, settings.branches.codeFixed, 'settings-branch');

  await page.goto('./settings/cash-categories');
  await captureWhenVisible(page, 'Salaries', 'settings-categories');
  await page.getByRole('button', { name: settings.categories.add }).click();
  await captureWhenVisible(page, settings.categories.kindHint, 'settings-category');
});

test('account', async ({ page }) => {
  const { settings } = getMessages();
  const { owner } = await createBusiness();
  await callApi(owner, 'POST', '/auth/login', { ...owner, deviceName: 'iPhone 15' });
  await signIn(page, owner, 'account');
  await captureWhenVisible(page, 'iPhone 15', 'account');

  await findText(page, settings.password.title).click();
  await captureWhenVisible(page, settings.password.message, 'account-password');
});
