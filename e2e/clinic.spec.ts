import path from 'node:path';

import { expect, test } from '@playwright/test';

import { addDaysToDate, toBusinessDate } from '@domain/dates';

import { callApi } from './support/api';
import {
  chooseOption,
  createClinic,
  earnConsultationFee,
  finishVisit,
  openStep,
  openWalkIn,
  pressAndConfirm,
} from './support/clinic';
import { ROOT_DIRECTORY } from './support/settings';
import { signIn } from './support/signIn';

test('acceptance check 7: two inpatient days reach the POS as two room charges', async ({
  page,
}) => {
  const { owner } = await createClinic();
  const admissionDate = addDaysToDate(toBusinessDate(new Date(), 'Asia/Jakarta'), -2);
  await signIn(page, owner, 'clinic');
  await openWalkIn(page);
  await openStep(page, 'Treatment');
  await page.getByRole('button', { name: 'Admit' }).click();
  await chooseOption(page, 'Room', 'Ward 1');
  await page.getByLabel('Admitted on').fill(admissionDate);
  await page.getByRole('dialog').getByRole('button', { name: 'Admit' }).click();

  await pressAndConfirm(page, 'Discharge');
  await page.getByRole('button', { name: 'Take payment' }).click();

  const bill = page.getByRole('group', { name: 'Dewi Lestari' });
  await expect(bill.getByText('Ward 1')).toHaveCount(2);
  await expect(bill.getByRole('group', { name: /Subtotal: Rp\s300,000/ })).toBeVisible();
});

test("acceptance check 8: a finished visit shows in the pet's medical record", async ({
  page,
  browser,
}) => {
  const { owner, doctor, petId } = await createClinic();
  await signIn(page, doctor, 'clinic');
  await openWalkIn(page, 'Consultation');
  await page.getByLabel('Complaint and history').fill('Scratching the left ear');
  await page.getByRole('button', { name: 'Next: vital signs' }).click();
  await page.getByLabel('Weight', { exact: true }).fill('12.4');
  await page.getByLabel('Temperature').fill('38,5');
  await page.getByRole('button', { name: 'Next: physical exam' }).click();
  await page.getByRole('button', { name: 'All normal' }).click();
  await page.getByRole('button', { name: 'Next: diagnosis' }).click();
  await page.getByLabel('Diagnosis and differentials').fill('Otitis externa');
  await finishVisit(page);

  const ownerPage = await browser.newPage();
  await signIn(ownerPage, owner, `pets/${petId}/record`);

  await expect(ownerPage.getByRole('button', { name: /Otitis externa.*Dr Sari/ })).toBeVisible();
  await expect(ownerPage.getByText('38.5 °C')).toBeVisible();
  await expect(ownerPage.getByText('12.4 kg')).toBeVisible();
});

test('acceptance check 11: a 20% fee on a 200,000 consultation is reported as 40,000', async ({
  page,
  browser,
}) => {
  await earnConsultationFee(page, await browser.newPage());

  await page.goto('./reports/doctor-fees');

  await expect(page.getByText('Dr Sari').first()).toBeVisible();
  await expect(page.getByText(/^Rp\s40,000$/).first()).toBeVisible();
});

test.describe('offline', () => {
  test.use({ serviceWorkers: 'allow' });

  test('a whole visit with a photo arrives after a restart and a reconnect', async ({
    page,
    context,
    browser,
  }) => {
    const { owner, doctor, petId } = await createClinic();
    await signIn(page, doctor, 'clinic');
    await expect(page.getByText('No patients right now')).toBeVisible();
    await page.evaluate(() => navigator.serviceWorker.ready);
    await context.setOffline(true);

    await openWalkIn(page, 'Consultation');
    await page.getByLabel('Complaint and history').fill('Limping since Sunday');
    await openStep(page, 'Vital signs');
    await page.getByLabel('Temperature').fill('39.1');
    await openStep(page, 'Diagnosis');
    await page.getByLabel('Diagnosis and differentials').fill('Infected paw wound');
    await page.getByRole('button', { name: 'Add photo' }).click();
    const fileChooser = page.waitForEvent('filechooser');
    await page.getByRole('button', { name: /library/i }).click();
    await (await fileChooser).setFiles(path.join(ROOT_DIRECTORY, 'public', 'icon-512.png'));
    await page.getByLabel('Caption').fill('Left front paw');
    await page.getByRole('button', { name: 'Save' }).click();
    await openStep(page, 'Treatment');
    await page.getByRole('button', { name: 'Add prescription' }).click();
    await chooseOption(page, 'Drug or compound', 'Amoxicillin');
    await page.getByLabel('Dosage').fill('Twice a day');
    await page.getByRole('button', { name: 'Add', exact: true }).click();
    await finishVisit(page);

    await page.reload();
    await expect(page.getByRole('button', { name: 'Left front paw' })).toBeVisible();
    expect(await callApi(owner, 'GET', `/pets/${petId}/medical-record`)).toMatchObject({
      visits: [],
    });
    await context.setOffline(false);

    const ownerPage = await browser.newPage();
    await signIn(ownerPage, owner, 'clinic');
    await ownerPage.getByRole('button', { name: /Bruno.*210,000/ }).click();
    for (const text of ['Limping since Sunday', '39.1 °C', 'Infected paw wound', 'Twice a day']) {
      await expect(ownerPage.getByText(text).first()).toBeVisible();
    }
    const photo = ownerPage.getByRole('button', { name: 'Left front paw' }).locator('img');
    await expect(photo).toHaveJSProperty('naturalWidth', 512);
  });
});
