import { expect, test } from '@playwright/test';

test('the app starts without a script error or a blocked resource', async ({ page }) => {
  const errors: string[] = [];
  page.on('pageerror', (error) => errors.push(error.message));
  page.on('console', (message) => {
    if (message.type() === 'error') {
      errors.push(message.text());
    }
  });

  await page.goto('./');

  await expect(page.locator('#root')).toContainText('Pawtally');
  expect(errors).toEqual([]);
});

test.describe('after one visit online', () => {
  test.use({ serviceWorkers: 'allow' });

  for (const path of ['/app', '/app/reports/sales']) {
    test(`${path} loads offline`, async ({ page, context }) => {
      await page.goto('./');
      await page.waitForFunction(() => navigator.serviceWorker.controller !== null);
      await context.setOffline(true);

      await page.goto(path);

      await expect(page.locator('#root')).toContainText('Pawtally');
    });
  }
});
