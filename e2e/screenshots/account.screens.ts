import { expect, test, type Page } from '@playwright/test';

import { messages as english } from '@/i18n/en/account';
import { messages as indonesian } from '@/i18n/id/account';

import { createBranch, createBusiness, createUniqueEmail, registerUser } from '../support/api';
import { captureScreen } from '../support/captureScreen';
import { signIn } from '../support/signIn';

function getMessages(): typeof english {
  return test.info().project.name.endsWith('-id') ? indonesian : english;
}

async function pressButton(page: Page, name: string): Promise<void> {
  await page.getByRole('button', { name }).last().click();
}

async function captureWhenVisible(page: Page, text: string, name: string): Promise<void> {
  await expect(page.getByText(text).last()).toBeVisible();
  await captureScreen(page, name);
}

test('signing in', async ({ page }) => {
  const messages = getMessages();
  await page.goto('./');
  await captureWhenVisible(page, messages.signIn.title, 'account-sign-in');

  await page.getByLabel(/^E-?mail$/).fill(createUniqueEmail());
  await page.getByLabel(messages.password, { exact: true }).fill('wrong password');
  await pressButton(page, messages.signIn.action);
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'account-sign-in-error');

  await pressButton(page, messages.signIn.forgotPassword);
  await captureWhenVisible(page, messages.reset.message, 'account-forgot-password');
  await pressButton(page, messages.reset.sendCode);
  await captureWhenVisible(page, messages.reset.codeTitle, 'account-reset-password');

  await page.reload();
  await pressButton(page, messages.signIn.register);
  await captureWhenVisible(page, messages.register.title, 'account-register');
});

test('joining or creating a business', async ({ page }) => {
  const messages = getMessages();
  await signIn(page, await registerUser());
  await captureWhenVisible(page, messages.welcome.message, 'account-welcome');

  await pressButton(page, messages.welcome.join);
  await captureWhenVisible(page, messages.invite.title, 'account-invite');

  await page.reload();
  await pressButton(page, messages.welcome.create);
  await captureWhenVisible(page, messages.business.title, 'account-create-business');
});

test('first sync, branch choice and deactivation', async ({ page }) => {
  const messages = getMessages();
  const business = await createBusiness();
  await createBranch(business, { address: 'Jl. H.O.S. Cokroaminoto 91, Jakarta' });

  await page.route('**/sync?*', () => undefined);
  await signIn(page, business.owner);
  await captureWhenVisible(page, messages.firstSync.title, 'account-first-sync');

  await page.route('**/sync?*', (route) => route.abort());
  await page.reload();
  await captureWhenVisible(page, messages.firstSync.failed, 'account-first-sync-error');

  await page.unrouteAll();
  await captureWhenVisible(page, messages.branches.title, 'account-branches');

  const json = { code: 'staff_deactivated', message: 'staff is deactivated', details: {} };
  await page.route('**/sync?*', (route) => route.fulfill({ status: 401, json }));
  await page.reload();
  await captureWhenVisible(page, messages.deactivated.title, 'account-deactivated');
});
