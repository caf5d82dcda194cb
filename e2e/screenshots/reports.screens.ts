import type { Page } from '@playwright/test';

import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/demoTest';

const VIEWS = {
  sales: [
    'department',
    'item',
    'method',
    'hour',
    'movers',
    'statement',
    'day',
    'returns',
    'belowCost',
  ],
  cashflow: ['statement', 'account', 'day', 'shifts', 'category'],
  'doctor-fees': ['doctor', 'service', 'summary'],
  stock: ['statement', 'item', 'dead', 'low', 'negative'],
  profit: ['statement', 'earners', 'branch'],
};

async function captureLoaded(page: Page, name: string): Promise<void> {
  await expect(page.getByRole('heading').first()).toBeVisible();
  await expect(page.locator('[aria-busy="true"]').filter({ visible: true })).toHaveCount(0);
  await captureScreen(page, `reports-${name}`);
}

async function openReport(page: Page, path: string): Promise<void> {
  await page.goto(`./reports${path}`);
  await expect(page.getByTestId('headline-figure').filter({ visible: true }).first()).toBeVisible();
}

async function selectPeriod(
  page: Page,
  period: string | { from: string; to: string },
): Promise<void> {
  await getPeriodPill(page).click();
  const dialog = page.getByRole('dialog');
  if (typeof period === 'string') {
    await dialog.getByRole('radio', { name: new RegExp(period) }).click();
  } else {
    await dialog.locator('input').first().fill(period.from);
    await dialog.locator('input').last().fill(period.to);
    await dialog.getByRole('button').last().click();
  }
  await expect(dialog).toBeHidden();
}

function getPeriodPill(page: Page) {
  return page.getByRole('button', { name: /^Periode?:/ });
}

test.describe('as the Owner', () => {
  test.beforeEach(async ({ page, signInAs }) => {
    await signInAs('owner', 'reports');
    await selectPeriod(page, 'Last month|Bulan lalu');
  });

  test('overview', async ({ page }) => {
    await captureLoaded(page, 'overview');
    await getPeriodPill(page).click();
    await captureScreen(page, 'reports-period');
    await page.getByRole('dialog').locator('input').last().fill('2020-01-01');
    await captureScreen(page, 'reports-period-reversed');
    await page.goto('./reports/losses');
    await captureLoaded(page, 'losses');
    await page.goto('./reports/reconciliation');
    await captureLoaded(page, 'reconciliation');
    await page.goto('./reports/checks/flaggedSales');
    await captureLoaded(page, 'check-failures');
  });

  for (const [report, views] of Object.entries(VIEWS)) {
    test(`${report} report`, async ({ page }) => {
      for (const view of views) {
        await openReport(page, `/${report}?view=${view}`);
        await captureLoaded(page, `${report}-${view}`);
      }
    });
  }

  test('definition and records', async ({ page }) => {
    await openReport(page, '/sales');
    await page.getByTestId('headline-figure').filter({ visible: true }).click();
    await captureScreen(page, 'reports-definition');
    await page.getByRole('dialog').getByRole('button').last().click();
    await expect(page).toHaveURL(/records/);
    await captureLoaded(page, 'records');
  });

  test('statement and payout', async ({ page }) => {
    await openReport(page, '/doctor-fees');
    await page
      .getByRole('button', { name: /^(Statement|Rincian)$/ })
      .first()
      .click();
    await captureLoaded(page, 'doctor-statement');
    await page.goBack();
    await page
      .getByRole('button', { name: /Record payout|Bayar jasa/ })
      .first()
      .click();
    await captureLoaded(page, 'payout');
  });

  test('states', async ({ page, context }) => {
    await openReport(page, '/sales');
    await page.route('**/export?*', () => undefined);
    await page.getByRole('button', { name: /^(Download|Unduh)$/ }).click();
    await captureScreen(page, 'reports-downloading');
    await page.getByRole('dialog').getByRole('button').last().click();

    await page.route('**/reports/profit?*', () => undefined);
    await page.goto('./reports/profit');
    await expect(getPeriodPill(page)).toBeVisible();
    await captureScreen(page, 'reports-loading');

    await openReport(page, '/sales');
    await selectPeriod(page, { from: '2020-01-01', to: '2020-01-31' });
    await captureLoaded(page, 'empty');

    await context.setOffline(true);
    await selectPeriod(page, 'Last month|Bulan lalu');
    await captureLoaded(page, 'offline');
    await selectPeriod(page, 'Yesterday|Kemarin');
    await captureLoaded(page, 'error');
  });
});

test('as inventory staff', async ({ page, signInAs }) => {
  await signInAs('inventory', 'reports');
  await expect(page.getByTestId('headline-figure')).toBeVisible();
  await captureLoaded(page, 'overview-inventory');
});
