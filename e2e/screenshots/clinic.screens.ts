import { randomUUID } from 'node:crypto';
import path from 'node:path';

import type { Page } from '@playwright/test';

import { createBusiness, createItem, pushMutation } from '../support/api';
import { captureWhenVisible } from '../support/captureScreen';
import { pressButton } from '../support/controls';
import { test } from '../support/demoTest';
import { getMessages } from '../support/messages';
import { ROOT_DIRECTORY } from '../support/settings';
import { signIn } from '../support/signIn';

async function openPatient(page: Page, stage: string, name: RegExp) {
  await page.getByRole('group', { name: stage }).getByRole('button', { name }).first().click();
}

test('clinic home and walk-in', async ({ page, signInAs }) => {
  const { clinic } = getMessages();
  await signInAs('doctor', 'clinic');
  await captureWhenVisible(page, 'Bruno', 'clinic-home');

  await pressButton(page, clinic.walkIn.open);
  await pressButton(page, clinic.walkIn.start);
  await captureWhenVisible(page, clinic.walkIn.title, 'clinic-walk-in-invalid');
});

test('examination', async ({ page, signInAs }) => {
  const { clinic, common } = getMessages();
  await signInAs('doctor', 'clinic');
  await openPatient(page, clinic.stages.open, /Bruno/);
  for (const [step, name] of Object.entries(clinic.steps)) {
    await page.getByRole('tab', { name }).click();
    await captureWhenVisible(
      page,
      step === 'vitals' ? clinic.vitals.weightChart : name,
      `clinic-${step}`,
    );
  }

  await pressButton(page, clinic.stay.admit);
  await captureWhenVisible(page, clinic.stay.billingRule, 'clinic-admit');
  await pressButton(page, common.close);

  await pressButton(page, clinic.charges.prescription.title);
  await pressButton(page, clinic.charges.prescription.item);
  await captureWhenVisible(page, /Amox/, 'clinic-medicines');
  await page.getByRole('radio').first().click();
  await page.getByLabel(common.quantity).fill('5000');
  await captureWhenVisible(page, common.amount, 'clinic-prescription');
});

test('inpatients', async ({ page, signInAs }) => {
  const { clinic } = getMessages();
  await signInAs('doctor', 'clinic/inpatients');
  await captureWhenVisible(page, clinic.stay.noteDue, 'clinic-board');

  await pressButton(page, new RegExp(clinic.stay.noteDue));
  await captureWhenVisible(page, clinic.stay.noteMissing, 'clinic-stay');
  await pressButton(page, clinic.stay.moveTitle);
  await captureWhenVisible(page, clinic.stay.moveTitle, 'clinic-room-change');
});

test('finished visit, charge and write-off', async ({ page, signInAs }) => {
  const { clinic } = getMessages();
  await signInAs('owner', 'clinic');
  await openPatient(page, clinic.stages.readyToBill, /Rp/);
  await captureWhenVisible(page, clinic.charges.toPay, 'clinic-finished');

  await page.getByRole('button', { name: clinic.charges.statuses.unpaid }).first().click();
  await captureWhenVisible(page, clinic.writeOff.open, 'clinic-charge');
  await pressButton(page, clinic.writeOff.open);
  await captureWhenVisible(page, clinic.writeOff.reason, 'clinic-write-off');
});

test('medical record', async ({ page, signInAs }) => {
  const { clinic } = getMessages();
  await signInAs('doctor', 'clinic');
  await openPatient(page, clinic.stages.open, /Bruno/);
  await pressButton(page, clinic.record.title);
  await captureWhenVisible(page, clinic.vitals.weightChart, 'clinic-record');

  await pressButton(page, clinic.export.open);
  await captureWhenVisible(page, clinic.export.record.description, 'clinic-export');
});

test('doctor fees', async ({ page, signInAs }) => {
  const { clinic } = getMessages();
  await signInAs('owner', 'doctor-fees');
  await captureWhenVisible(page, clinic.fees.applyToAll, 'clinic-fees');

  await pressButton(page, /Consultation/);
  await captureWhenVisible(page, clinic.fees.frozen, 'clinic-fee');
});

test('empty states', async ({ page }) => {
  const { clinic } = getMessages();
  const { owner } = await createBusiness();
  await signIn(page, owner, 'clinic');
  await captureWhenVisible(page, clinic.home.emptyTitle, 'clinic-home-empty');
  await page.goto('./clinic/inpatients');
  await captureWhenVisible(page, clinic.board.emptyMessage, 'clinic-board-empty');
  await page.goto('./doctor-fees');
  await captureWhenVisible(page, clinic.fees.noDoctorsTitle, 'clinic-fees-empty');
  await page.goto(`./visits/${randomUUID()}`);
  await captureWhenVisible(page, getMessages().common.retry, 'clinic-visit-error');
});

test('long names, a large amount and a photo, offline', async ({ page, context }) => {
  const { clinic, common, customers } = getMessages();
  const business = await createBusiness();
  const { owner, branchId } = business;
  const [customerId, petId, visitId] = [randomUUID(), randomUUID(), randomUUID()];
  const serviceId = await createItem(business, {
    type: 'service',
    name: 'Total hip replacement with cementless implant and overnight monitoring',
    price: 123_456_789_000,
    serviceCategory: 'clinic',
    durationMin: 240,
  });
  await pushMutation(owner, 'customer.create', {
    id: customerId,
    name: 'Raden Ayu Kusumawardhani Notonegoro',
  });
  await pushMutation(owner, 'pet.create', {
    id: petId,
    customerId,
    name: 'Sir Reginald Fluffington the Third',
    alerts:
      'Allergic to penicillin, sulfonamides and chicken. Bites when the hind legs are touched.',
  });
  await pushMutation(owner, 'visit.open', {
    id: visitId,
    branchId,
    petId,
    serviceId,
    doctorId: null,
  });
  await signIn(page, owner, `visits/${visitId}`);
  await captureWhenVisible(page, clinic.record.dismissed, 'clinic-waiting');
  await context.setOffline(true);

  await page.getByRole('tab', { name: clinic.steps.vitals }).click();
  await page.getByLabel(clinic.fields.tempC).fill('385');
  await captureWhenVisible(page, /10.*46/, 'clinic-vitals-invalid');
  await page.getByLabel(clinic.fields.tempC).fill('38,5');
  await page.getByRole('tab', { name: clinic.steps.treatment }).click();
  await captureWhenVisible(page, clinic.charges.runningTotal, 'clinic-treatment-extreme');

  await pressButton(page, clinic.record.title);
  await pressButton(page, clinic.photos.add);
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, new RegExp(customers.photo.library));
  await (await fileChooser).setFiles(path.join(ROOT_DIRECTORY, 'public', 'icon-512.png'));
  await captureWhenVisible(page, clinic.photos.caption, 'clinic-photo');
  await pressButton(page, common.save);
  await captureWhenVisible(page, clinic.record.offline, 'clinic-record-offline');
});
