import { randomUUID } from 'node:crypto';

import { expect, type Page } from '@playwright/test';

import {
  callApi,
  createBusiness,
  createItem,
  inviteStaff,
  pushMutation,
  type TestBusiness,
  type TestUser,
} from './api';
import { signIn } from './signIn';

export interface TestClinic extends TestBusiness {
  doctor: TestUser;
  petId: string;
}

/** Dr Sari, Dewi Lestari's dog Bruno, a consultation at 200,000 and a ward at 150,000 a day. */
export async function createClinic(): Promise<TestClinic> {
  const business = await createBusiness();
  const { owner, branchId } = business;
  const [customerId, petId] = [randomUUID(), randomUUID()];
  await pushMutation(owner, 'customer.create', { id: customerId, name: 'Dewi Lestari' });
  await pushMutation(owner, 'pet.create', { id: petId, customerId, name: 'Bruno', species: 'Dog' });
  await createItem(business, {
    type: 'service',
    name: 'Consultation',
    price: 200_000,
    serviceCategory: 'clinic',
    durationMin: 30,
  });
  await createItem(business, { type: 'drug', name: 'Amoxicillin', price: 10_000, unit: 'tablet' });
  await callApi(owner, 'POST', '/rooms', {
    branchId,
    name: 'Ward 1',
    capacity: 1,
    dailyRate: 150_000,
  });
  return {
    ...business,
    petId,
    doctor: await inviteStaff(business, { role: 'doctor', name: 'Dr Sari' }),
  };
}

export async function chooseOption(page: Page, field: string, option: string): Promise<void> {
  await page.getByRole('button', { name: field, exact: true }).click();
  await page.getByRole('radio', { name: option }).click();
}

/** Starts on the Clinic screen and ends on the first step of Bruno's visit. */
export async function openWalkIn(page: Page, service?: string): Promise<void> {
  await page.getByRole('button', { name: 'New walk-in' }).first().click();
  await page.getByRole('button', { name: 'Pet', exact: true }).click();
  await page.getByRole('button', { name: /Bruno/ }).click();
  if (service) await chooseOption(page, 'Service', service);
  await page.getByRole('button', { name: 'Open visit' }).click();
}

export async function openStep(page: Page, step: string): Promise<void> {
  await page.getByRole('tab', { name: step }).click();
  await expect(page.getByRole('heading', { name: step, exact: true })).toBeVisible();
}

/** Presses a button, and then the button of the same name in the dialog that it opens. */
export async function pressAndConfirm(page: Page, name: string): Promise<void> {
  await page.getByRole('button', { name, exact: true }).click();
  await page.locator('[aria-modal="true"]').getByRole('button', { name, exact: true }).click();
}

export async function finishVisit(page: Page): Promise<void> {
  await openStep(page, 'Treatment');
  await pressAndConfirm(page, 'Finish visit');
  await expect(page.getByRole('button', { name: 'Add correction' })).toBeVisible();
}

/** In a new clinic, the Owner sets a fee of 20% and the doctor finishes one consultation. */
export async function earnConsultationFee(ownerPage: Page, doctorPage: Page): Promise<void> {
  const { owner, doctor } = await createClinic();
  await signIn(ownerPage, owner, 'doctor-fees');
  await ownerPage.getByRole('button', { name: /Consultation/ }).click();
  await ownerPage.getByLabel('Fee', { exact: true }).fill('20');
  await ownerPage.getByRole('button', { name: 'Save' }).click();
  await expect(ownerPage.getByRole('dialog')).toBeHidden();

  await signIn(doctorPage, doctor, 'clinic');
  await openWalkIn(doctorPage, 'Consultation');
  await finishVisit(doctorPage);
}
