import { expect, test, type Page } from '@playwright/test';

import { getWeekday } from '@domain/dates';

import { callApi, createBusiness, type TestBusiness } from './support/api';
import { createClinicBusiness, createPet, getDateFromToday } from './support/bookings';
import { pressButton } from './support/controls';
import { signIn } from './support/signIn';

function getNextMonday(): string {
  return getDateFromToday(8 - (getWeekday(getDateFromToday(0)) || 7));
}

async function startBooking(page: Page, petName: string): Promise<void> {
  await page.goto('./bookings');
  await pressButton(page, 'New booking');
  await pressButton(page, 'Pet');
  await page.getByRole('dialog').getByRole('button', { name: petName }).click();
}

async function enterAppointment(page: Page, petName: string, date: string): Promise<void> {
  await startBooking(page, petName);
  await page.getByLabel('Date', { exact: true }).fill(date);
  await page.getByLabel('Time', { exact: true }).fill('09:00');
}

async function enterStay(page: Page, petName: string, from: string, to: string): Promise<void> {
  await startBooking(page, petName);
  await page.getByLabel('Check-in').fill(from);
  await page.getByLabel('Check-out').fill(to);
  await page.getByRole('radio', { name: 'Suite 1' }).click();
}

async function countBookings(
  { owner, branchId }: TestBusiness,
  from: string,
  to: string,
): Promise<number> {
  const path = `/bookings?branchId=${branchId}&from=${from}&to=${to}`;
  const { bookings } = await callApi<{ bookings: unknown[] }>(owner, 'GET', path);
  return bookings.length;
}

test("acceptance check 5: a second pet is blocked from a doctor's taken slot", async ({ page }) => {
  const business = await createClinicBusiness();
  await createPet(business, 'Bruno');
  await createPet(business, 'Mochi');
  const monday = getNextMonday();
  await signIn(page, business.owner, 'bookings');

  await pressButton(page, 'Doctor slots');
  await pressButton(page, 'Add hours on Monday');
  await page.getByLabel('Start').fill('09:00');
  await page.getByLabel('End', { exact: true }).fill('12:00');
  await page.getByLabel('Slot length').fill('30');
  await pressButton(page, 'Save');
  await expect(page.getByText('30-minute slots · Kemang')).toBeVisible();

  await enterAppointment(page, 'Bruno', monday);
  await pressButton(page, 'Book');
  await expect(page.getByRole('heading', { name: 'Clinic booking' })).toBeVisible();

  await enterAppointment(page, 'Mochi', monday);
  await pressButton(page, 'Book');

  await expect(page.getByText('That time is taken: Bruno is booked 09:00–09:30.')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Next free: 09:30' })).toBeVisible();
  expect(await countBookings(business, monday, monday)).toBe(1);
});

test('acceptance check 6: a room taken from the 3rd to the 5th rejects the 4th to the 6th', async ({
  page,
}) => {
  const business = await createBusiness();
  await createPet(business, 'Bruno');
  await createPet(business, 'Mochi');
  const month = getDateFromToday(45).slice(0, 7);
  await signIn(page, business.owner, 'rooms');

  await pressButton(page, 'Add a room');
  await page.getByLabel('Name').fill('Suite 1');
  await page.getByLabel('Capacity').fill('1');
  await page.getByLabel('Daily rate').fill('150000');
  await pressButton(page, 'Save');
  await expect(page.getByText('All rooms')).toBeVisible();

  await enterStay(page, 'Bruno', `${month}-03`, `${month}-05`);
  await pressButton(page, 'Book');
  await expect(page.getByRole('heading', { name: 'Hotel stay' })).toBeVisible();

  await enterStay(page, 'Mochi', `${month}-04`, `${month}-06`);
  await pressButton(page, 'Book');

  await expect(page.getByText(/^Suite 1 is full on the night of 4 .* Bruno\.$/)).toBeVisible();
  expect(await countBookings(business, `${month}-01`, `${month}-10`)).toBe(1);
});

test('two offline devices that book one slot both show two flagged bookings', async ({
  browser,
}) => {
  const business = await createClinicBusiness();
  const { owner, branchId, staffId } = business;
  const slots = [{ branchId, weekday: 1, start: '09:00', end: '12:00', slotMin: 30 }];
  await callApi(owner, 'POST', '/doctor-slots', { staffId, slots });
  const pages: Page[] = [];
  for (const petName of ['Bruno', 'Mochi']) {
    await createPet(business, petName);
    const page = await browser.newPage();
    await signIn(page, owner);
    await enterAppointment(page, petName, getNextMonday());
    await page.context().setOffline(true);
    await pressButton(page, 'Book');
    await expect(page.getByText('Saved here', { exact: true })).toBeVisible();
    await pressButton(page, 'Go back');
    pages.push(page);
  }

  for (const page of pages) await page.context().setOffline(false);

  for (const page of pages) {
    await expect(page.getByText('2 bookings are double-booked')).toBeVisible();
  }
});
