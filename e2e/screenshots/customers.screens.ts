import type { Page } from '@playwright/test';

import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/demoTest';
import { chooseFile } from '../support/files';

// Each name matches in English and in Indonesian.
function getButton(page: Page, name: RegExp) {
  return page.getByRole('button', { name }).filter({ visible: true }).first();
}

function getText(page: Page, text: RegExp | string) {
  return page.getByText(text).filter({ visible: true }).first();
}

async function uploadCsv(page: Page, text: string): Promise<void> {
  await chooseFile(getButton(page, /Choose a file|Pilih berkas$/), 'stock.csv', text);
}

test('customers', async ({ page, signInAs }) => {
  await signInAs('owner', 'customers');
  await expect(getButton(page, /08\d\d/)).toBeVisible();
  await captureScreen(page, 'customers-list');

  await page.getByRole('searchbox').fill('zzz');
  await expect(getText(page, /zzz/)).toBeVisible();
  await captureScreen(page, 'customers-no-match');

  await page.getByRole('searchbox').fill('');
  const phone = /08[\d -]+\d/.exec(await getButton(page, /08\d\d/).innerText())?.[0] ?? '';
  await getButton(page, /08\d\d/).click();
  await expect(getText(page, /Total spend|Total belanja/)).toBeVisible();
  await captureScreen(page, 'customers-detail');

  await page.goto('./customers/edit');
  await page.getByRole('textbox', { name: /Phone|Telepon/ }).fill(phone);
  await getButton(page, /Save|Simpan/).click();
  await expect(getText(page, /already has|sudah memakai/)).toBeVisible();
  await captureScreen(page, 'customers-form');
});

test('pets', async ({ page, signInAs }) => {
  await signInAs('doctor', 'pets');
  await expect(getButton(page, /Alert|Perhatian/)).toBeVisible();
  await captureScreen(page, 'pets-list');

  await getButton(page, /Alert|Perhatian/).click();
  await expect(getText(page, /Allergies|Alergi dan/)).toBeVisible();
  await captureScreen(page, 'pets-detail');

  await getButton(page, /Edit pet|Ubah hewan/).click();
  await expect(getButton(page, /Save|Simpan/)).toBeVisible();
  await captureScreen(page, 'pets-form');

  await getButton(page, /photo|foto/).click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await captureScreen(page, 'pets-photo-sheet');

  await getButton(page, /Close|Tutup/).click();
  await getButton(page, /^(Owner|Pemilik):/).click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await captureScreen(page, 'customers-picker');

  await getButton(page, /New customer|Pelanggan baru/).click();
  await expect(page.getByRole('textbox', { name: /Phone|Telepon/ })).toBeVisible();
  await captureScreen(page, 'customers-quick-add');
});

test('marketing', async ({ page, signInAs }) => {
  await signInAs('owner', 'marketing');
  await expect(getText(page, /Top spenders|Belanja terbesar/)).toBeVisible();
  await captureScreen(page, 'marketing');
});

test('import', async ({ page, signInAs }) => {
  await signInAs('owner', 'import');
  await expect(getText(page, 'Shopify')).toBeVisible();
  await captureScreen(page, 'import-file');

  await uploadCsv(page, 'name,price');
  await expect(getButton(page, /another file|berkas lain/)).toBeVisible();
  await captureScreen(page, 'import-refused');

  await getButton(page, /another file|berkas lain/).click();
  await uploadCsv(
    page,
    'Name;Shelf price;Stock;Supplier\nRope toy;45.000;12;Acme\nCat tunnel;129.000;4;Acme\nBird bell;ask;3;Acme',
  );
  await expect(getButton(page, /^Shelf price/)).toBeVisible();
  await captureScreen(page, 'import-columns');

  await getButton(page, /^Shelf price/).click();
  await page.getByRole('radio', { name: /^\W*(Price|Harga)\W*$/ }).click();
  await getButton(page, /Continue|Lanjut/).click();
  await expect(getButton(page, /45000/)).toBeVisible();
  await captureScreen(page, 'import-question');

  await getButton(page, /45000/).click();
  await expect(getText(page, 'Rope toy')).toBeVisible();
  await captureScreen(page, 'import-review');

  // The demo business is shared, so the import is answered by a dry run.
  await page.route('**/imports/items?*', (route) =>
    route.continue({ url: `${route.request().url()}&dryRun` }),
  );
  await getButton(page, /other rows|baris lainnya/).click();
  await expect(getText(page, /Import finished|Impor selesai/)).toBeVisible();
  await captureScreen(page, 'import-done');
});
