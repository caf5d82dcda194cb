import { expect, test } from '@playwright/test';

import { createBranch, createBusiness, createUniqueEmail, registerUser } from '../support/api';
import { captureScreen, captureWhenVisible } from '../support/captureScreen';
import { pressButtonContaining } from '../support/controls';
import { getMessages } from '../support/messages';
import { signIn } from '../support/signIn';

test('signing in', async ({ page }) => {
  const messages = getMessages().account;
  await page.goto('./');
  await captureWhenVisible(page, messages.signIn.title, 'account-sign-in');

  await page.getByLabel(/^E-?mail$/).fill(createUniqueEmail());
  await page.getByLabel(messages.password, { exact: true }).fill('wrong password');
  await pressButtonContaining(page, messages.signIn.action);
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'account-sign-in-error');

  await pressButtonContaining(page, messages.signIn.forgotPassword);
  await captureWhenVisible(page, messages.reset.message, 'account-forgot-password');
  await pressButtonContaining(page, messages.reset.sendCode);
  await captureWhenVisible(page, messages.reset.codeTitle, 'account-reset-password');

  await page.reload();
  await pressButtonContaining(page, messages.signIn.register);
  await captureWhenVisible(page, messages.register.title, 'account-register');
});

test('joining or creating a business', async ({ page }) => {
  const messages = getMessages().account;
  await signIn(page, await registerUser());
  await captureWhenVisible(page, messages.welcome.message, 'account-welcome');

  await pressButtonContaining(page, messages.welcome.join);
  await captureWhenVisible(page, messages.invite.title, 'account-invite');

  await page.reload();
  await pressButtonContaining(page, messages.welcome.create);
  await captureWhenVisible(page, messages.business.title, 'account-create-business');
});

test('first sync, branch choice and deactivation', async ({ page }) => {
  const messages = getMessages().account;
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
