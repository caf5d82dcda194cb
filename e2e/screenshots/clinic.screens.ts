import { randomUUID } from 'node:crypto';
import path from 'node:path';

import type { Page } from '@playwright/test';

import * as en from '../../src/i18n/en/clinic';
import * as enCommon from '../../src/i18n/en/common';
import * as enCustomers from '../../src/i18n/en/customers';
import * as id from '../../src/i18n/id/clinic';
import * as idCommon from '../../src/i18n/id/common';
import * as idCustomers from '../../src/i18n/id/customers';
import { createBusiness, createItem, pushMutation } from '../support/api';
import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/demoTest';
import { ROOT_DIRECTORY } from '../support/settings';
import { signIn } from '../support/signIn';

function getTexts() {
  return test.info().project.name.endsWith('-id')
    ? { clinic: id.messages, common: idCommon.messages, customers: idCustomers.messages }
    : { clinic: en.messages, common: enCommon.messages, customers: enCustomers.messages };
}

async function pressButton(page: Page, name: string | RegExp) {
  await page.getByRole('button', { name, exact: true }).last().click();
}

async function captureWhenShown(page: Page, text: string | RegExp, name: string) {
  await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
  await captureScreen(page, `clinic-${name}`);
}

async function openPatient(page: Page, stage: string, name: RegExp) {
  await page.getByRole('group', { name: stage }).getByRole('button', { name }).first().click();
}

test('clinic home and walk-in', async ({ page, signInAs }) => {
  const { clinic } = getTexts();
  await signInAs('doctor', 'clinic');
  await captureWhenShown(page, 'Bruno', 'home');

  await pressButton(page, clinic.walkIn.open);
  await pressButton(page, clinic.walkIn.start);
  await captureWhenShown(page, clinic.walkIn.title, 'walk-in-invalid');
});

test('examination', async ({ page, signInAs }) => {
  const { clinic, common } = getTexts();
  await signInAs('doctor', 'clinic');
  await openPatient(page, clinic.stages.open, /Bruno/);
  for (const [step, name] of Object.entries(clinic.steps)) {
    await page.getByRole('tab', { name }).click();
    await captureWhenShown(page, step === 'vitals' ? clinic.vitals.weightChart : name, step);
  }

  await pressButton(page, clinic.stay.admit);
  await captureWhenShown(page, clinic.stay.billingRule, 'admit');
  await pressButton(page, common.close);

  await pressButton(page, clinic.charges.prescription.title);
  await pressButton(page, clinic.charges.prescription.item);
  await captureWhenShown(page, /Amox/, 'medicines');
  await page.getByRole('radio').first().click();
  await page.getByLabel(common.quantity).fill('5000');
  await captureWhenShown(page, common.amount, 'prescription');
});

test('inpatients', async ({ page, signInAs }) => {
  const { clinic } = getTexts();
  await signInAs('doctor', 'clinic/inpatients');
  await captureWhenShown(page, clinic.stay.noteDue, 'board');

  await pressButton(page, new RegExp(clinic.stay.noteDue));
  await captureWhenShown(page, clinic.stay.noteMissing, 'stay');
  await pressButton(page, clinic.stay.moveTitle);
  await captureWhenShown(page, clinic.stay.moveTitle, 'room-change');
});

test('finished visit, charge and write-off', async ({ page, signInAs }) => {
  const { clinic } = getTexts();
  await signInAs('owner', 'clinic');
  await openPatient(page, clinic.stages.readyToBill, /Rp/);
  await captureWhenShown(page, clinic.charges.toPay, 'finished');

  await page.getByRole('button', { name: clinic.charges.statuses.unpaid }).first().click();
  await captureWhenShown(page, clinic.writeOff.open, 'charge');
  await pressButton(page, clinic.writeOff.open);
  await captureWhenShown(page, clinic.writeOff.reason, 'write-off');
});

test('medical record', async ({ page, signInAs }) => {
  const { clinic } = getTexts();
  await signInAs('doctor', 'clinic');
  await openPatient(page, clinic.stages.open, /Bruno/);
  await pressButton(page, clinic.record.title);
  await captureWhenShown(page, clinic.vitals.weightChart, 'record');

  await pressButton(page, clinic.export.open);
  await captureWhenShown(page, clinic.export.record.description, 'export');
});

test('doctor fees', async ({ page, signInAs }) => {
  const { clinic } = getTexts();
  await signInAs('owner', 'doctor-fees');
  await captureWhenShown(page, clinic.fees.applyToAll, 'fees');

  await pressButton(page, /Consultation/);
  await captureWhenShown(page, clinic.fees.frozen, 'fee');
});

test('empty states', async ({ page }) => {
  const { clinic } = getTexts();
  const { owner } = await createBusiness();
  await signIn(page, owner, 'clinic');
  await captureWhenShown(page, clinic.home.emptyTitle, 'home-empty');
  await page.goto('./clinic/inpatients');
  await captureWhenShown(page, clinic.board.emptyMessage, 'board-empty');
  await page.goto('./doctor-fees');
  await captureWhenShown(page, clinic.fees.noDoctorsTitle, 'fees-empty');
  await page.goto(`./visits/${randomUUID()}`);
  await captureWhenShown(page, getTexts().common.retry, 'visit-error');
});

test('long names, a large amount and a photo, offline', async ({ page, context }) => {
  const { clinic, common, customers } = getTexts();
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
  await pushMutation(owner, 'customer.create', { id: customerId, name: 'Raden Ayu Kusumawardhani Notonegoro' });
  await pushMutation(owner, 'pet.create', {
    id: petId,
    customerId,
    name: 'Sir Reginald Fluffington the Third',
    alerts: 'Allergic to penicillin, sulfonamides and chicken. Bites when the hind legs are touched.',
  });
  await pushMutation(owner, 'visit.open', { id: visitId, branchId, petId, serviceId, doctorId: null });
  await signIn(page, owner, `visits/${visitId}`);
  await captureWhenShown(page, clinic.record.dismissed, 'waiting');
  await context.setOffline(true);

  await page.getByRole('tab', { name: clinic.steps.vitals }).click();
  await page.getByLabel(clinic.fields.tempC).fill('385');
  await captureWhenShown(page, /10.*46/, 'vitals-invalid');
  await page.getByLabel(clinic.fields.tempC).fill('38,5');
  await page.getByRole('tab', { name: clinic.steps.treatment }).click();
  await captureWhenShown(page, clinic.charges.runningTotal, 'treatment-extreme');

  await pressButton(page, clinic.record.title);
  await pressButton(page, clinic.photos.add);
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, new RegExp(customers.photo.library));
  await (await fileChooser).setFiles(path.join(ROOT_DIRECTORY, 'public', 'icon-512.png'));
  await captureWhenShown(page, clinic.photos.caption, 'photo');
  await pressButton(page, common.save);
  await captureWhenShown(page, clinic.record.offline, 'record-offline');
});
