import { expect, test, type Page } from '@playwright/test';

import {
  callApi,
  createBranch,
  createBusiness,
  createUniqueEmail,
  TEST_PASSWORD,
} from './support/api';
import { pressButtonContaining } from './support/controls';
import { waitForEmailCode } from './support/inbox';
import { signIn } from './support/signIn';

async function fillField(page: Page, name: string, text: string): Promise<void> {
  await page.getByRole('textbox', { name, exact: true }).fill(text);
}

test('an invited doctor registers and joins with the e-mailed code', async ({ page }) => {
  const { owner, branchId } = await createBusiness();
  const email = createUniqueEmail();
  await callApi(owner, 'POST', '/invites', { email, role: 'doctor', branchIds: [branchId] });
  await page.goto('./');

  await pressButtonContaining(page, 'Create an account');
  await fillField(page, 'Your name', 'Sari');
  await fillField(page, 'E-mail', email);
  await fillField(page, 'Password', TEST_PASSWORD);
  await pressButtonContaining(page, 'Create account');
  await pressButtonContaining(page, 'Join with an invite');
  await fillField(page, 'Invite code', await waitForEmailCode(email));
  await pressButtonContaining(page, 'Join');

  await expect(page.getByRole('tab', { name: 'More' })).toBeVisible();
});

test('a user who forgot their password signs in with an e-mailed code', async ({ page }) => {
  const { owner } = await createBusiness();
  await page.goto('./');
  await fillField(page, 'E-mail', owner.email);

  await pressButtonContaining(page, 'Forgot your password?');
  await pressButtonContaining(page, 'Send code');
  await fillField(page, 'Code', await waitForEmailCode(owner.email));
  await fillField(page, 'New password', 'another-long-password');
  await pressButtonContaining(page, 'Save and sign in');

  await expect(page.getByRole('tab', { name: 'Sell' })).toBeVisible();
});

test('the chosen branch is remembered after a reload', async ({ page }) => {
  const business = await createBusiness();
  await createBranch(business);
  await signIn(page, business.owner, 'switch-branch');
  await pressButtonContaining(page, 'Menteng');
  const currentBranch = page.getByRole('button', { name: /Current/ });
  await expect(currentBranch).toContainText('Menteng');

  await page.reload();

  await expect(currentBranch).toContainText('Menteng');
});
