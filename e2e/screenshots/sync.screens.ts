import { expect, test, type Page } from '@playwright/test';

import type { SyncClient } from '@/sync/SyncClient';
import { createCustomer, createSale, SAVED_OFFLINE } from '@test/mutations';

import { createBusiness, createItem } from '../support/api';
import { captureScreen } from '../support/captureScreen';
import { signIn } from '../support/signIn';
import { createDeviceOptions, openSyncedClient } from '../sync/support/devices';

/** Gives the browser the queue that `client` made, as if another tab had made it. */
async function copyQueueToBrowser(page: Page, { queue }: SyncClient): Promise<void> {
  const entries = queue.list().map((mutation) => ({ key: queue.getKey(mutation), mutation }));
  await page.evaluate(async (entries) => {
    const request = indexedDB.open('pawtally');
    await new Promise((resolve) => (request.onsuccess = resolve));
    const transaction = request.result.transaction('values', 'readwrite');
    for (const { key, mutation } of entries) {
      transaction.objectStore('values').put(JSON.stringify(mutation), key);
    }
    await new Promise((resolve) => (transaction.oncomplete = resolve));
  }, entries);
}

/** The server rejects a wrong total even from an Owner. */
function changeQueuedTotals({ queue }: SyncClient, total: number): Promise<void> {
  return queue.update(
    queue.list().map((sale) => ({ ...sale, payload: { ...sale.payload, total } })),
  );
}

test('sync status and rejected writes', async ({ page }) => {
  const business = await createBusiness({ taxRate: 0 });
  const item = { itemId: await createItem(business), branchId: business.branchId };
  const client = await openSyncedClient(await createDeviceOptions(business.owner));
  await signIn(page, business.owner, 'sync');
  await expect(page.getByText(/^[A-Z]{4}$/)).toBeVisible();
  await captureScreen(page, 'sync-status');

  await page.goto('./sync/rejected');
  await expect(page.getByRole('heading', { level: 2 })).toBeVisible();
  await captureScreen(page, 'sync-rejected-empty');

  await client.writer.addSale(createSale(100_000, { ...item, qty: 2 }), SAVED_OFFLINE);
  await changeQueuedTotals(client, 180_000);
  await client.push();
  await expect(page.getByText('2 × Salmon cat food')).toBeVisible();
  await captureScreen(page, 'sync-rejected');

  await client.writer.addMutation('customer.create', createCustomer('Dewi Lestari'), SAVED_OFFLINE);
  await client.writer.addSale(createSale(100_000, { ...item, qty: 3 }), SAVED_OFFLINE);
  await page.route('**/sync?*', (route) => route.abort());
  await copyQueueToBrowser(page, client);
  await page.goto('./sync');
  await expect(page.getByText('Dewi Lestari')).toBeVisible();
  await captureScreen(page, 'sync-status-offline');
});
