import type { Page } from '@playwright/test';

import { callApi, createBusiness, pushMutation } from '../support/api';
import {
  createClinicBusiness,
  createPet,
  createRoom,
  getDateFromToday,
  syncOfflineBooking,
} from '../support/bookings';
import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/demoTest';
import { getMessages } from '../support/messages';
import { signIn } from '../support/signIn';

function chooseOption(page: Page, name: string) {
  return page.getByRole('radio', { name, exact: true }).click();
}

test('bookings: calendar', async ({ page, signInAs }) => {
  const { calendar } = getMessages().bookings;
  await signInAs('owner', 'bookings');
  await expect(page.getByText('Dr Sari Anjani', { exact: true })).toBeVisible();
  await captureScreen(page, 'bookings-day');

  await chooseOption(page, calendar.views.rooms);
  await captureScreen(page, 'bookings-day-rooms');
  await chooseOption(page, calendar.spans.week);
  await captureScreen(page, 'bookings-week-rooms');
  await chooseOption(page, calendar.views.everyone);
  await captureScreen(page, 'bookings-week');

  await page
    .getByRole('button', { name: /, Dr Sari Anjani, / })
    .last()
    .click();
  await expect(page.getByText(getMessages().bookings.detail.length)).toBeVisible();
  await captureScreen(page, 'bookings-detail');

  await page.goto('./rooms');
  await expect(page.getByText(getMessages().bookings.rooms.allRooms)).toBeVisible();
  await captureScreen(page, 'rooms');

  await page.goto('./doctor-slots');
  await page.getByRole('button', { name: /09:00/ }).first().waitFor();
  await captureScreen(page, 'doctor-slots');
  await page.getByRole('button', { name: /09:00/ }).first().click();
  await captureScreen(page, 'doctor-slots-edit');

  await page.goto(`./bookings/edit?date=${getDateFromToday(1)}`);
  await page
    .getByRole('radio', { name: /^\d\d:\d\d$/ })
    .first()
    .click();
  await captureScreen(page, 'bookings-form');
});

test('bookings: groomer', async ({ page, signInAs }) => {
  await signInAs('groomer', 'bookings');
  await expect(
    page.getByRole('radio', { name: getMessages().bookings.calendar.ownCalendar }),
  ).toBeVisible();
  await captureScreen(page, 'bookings-groomer');
});

test('bookings: empty business', async ({ page }) => {
  const { calendar, rooms, form } = getMessages().bookings;
  await signIn(page, (await createBusiness()).owner, 'bookings');
  await expect(page.getByText(calendar.empty.everyone.title)).toBeVisible();
  await captureScreen(page, 'bookings-empty');

  await page.goto('./bookings/edit');
  await page.getByRole('button', { name: form.book, exact: true }).click();
  await captureScreen(page, 'bookings-form-invalid');

  await page.goto('./rooms');
  await expect(page.getByText(rooms.emptyTitle)).toBeVisible();
  await captureScreen(page, 'rooms-empty');
});

test('bookings: conflicts', async ({ page }) => {
  const business = await createClinicBusiness();
  const { owner, branchId, staffId, serviceId } = business;
  const hours = { branchId, start: '09:00', end: '12:00', slotMin: 30 };
  const slots = [0, 1, 2, 3, 4, 5, 6].map((weekday) => ({ ...hours, weekday }));
  await callApi(owner, 'POST', '/doctor-slots', { staffId, slots });
  const date = getDateFromToday(1);
  const period = { start: `${date}T09:00`, end: `${date}T09:30` };
  const appointment = { type: 'clinic', staffId, serviceId, ...period };
  const petId = await createPet(business, 'Sir Reginald Fluffington the Third', {
    alerts: 'Allergic to penicillin',
  });
  await syncOfflineBooking(business, { ...appointment, petId: await createPet(business, 'Mochi') });
  const bookingId = await syncOfflineBooking(business, { ...appointment, petId });

  await signIn(page, owner, 'bookings');
  await page
    .getByRole('button', { name: new RegExp(`, ${Number(date.slice(-2))} \\w+ \\d{4}$`) })
    .first()
    .click();
  await captureScreen(page, 'bookings-day-double-booked');

  await page.goto(`./bookings/${bookingId}`);
  await expect(page.getByText(getMessages().bookings.detail.conflictsWith)).toBeVisible();
  await captureScreen(page, 'bookings-detail-double-booked');

  await page.goto(`./bookings/edit?petId=${petId}&date=${date}&time=09:00`);
  await expect(page.getByRole('alert').first()).toBeVisible();
  await captureScreen(page, 'bookings-form-conflict');
});

test('bookings: hotel stay', async ({ page }) => {
  const { steps, rooms } = getMessages().bookings;
  const business = await createBusiness();
  const roomId = await createRoom(business, { type: 'Dog suite' });
  await createRoom(business, { name: 'Garden villa', capacity: 3, dailyRate: 275_000 });
  const id = await syncOfflineBooking(business, {
    type: 'hotel',
    roomId,
    petId: await createPet(business, 'Bruno', { breed: 'Beagle', alerts: 'No chicken' }),
    start: `${getDateFromToday(-2)}T14:00`,
    end: `${getDateFromToday(1)}T12:00`,
    note: 'Brings his own blanket.',
  });
  await pushMutation(business.owner, 'booking.setStatus', { id, status: 'checked_in' });

  await signIn(page, business.owner, `bookings/edit?type=hotel&roomId=${roomId}`);
  await expect(page.getByRole('alert').first()).toBeVisible();
  await captureScreen(page, 'bookings-form-room-full');

  await page.goto(`./rooms/edit?roomId=${roomId}`);
  await expect(page.getByText(rooms.archive)).toBeVisible();
  await captureScreen(page, 'rooms-form');

  await page.goto(`./bookings/${id}`);
  await page.getByRole('button', { name: steps.checkOut }).click();
  await captureScreen(page, 'bookings-check-out');

  await page.context().setOffline(true);
  await page.getByRole('button', { name: getMessages().bookings.checkOut.confirm }).click();
  await expect(page.getByText(getMessages().bookings.detail.readyToBill)).toBeVisible();
  await captureScreen(page, 'bookings-detail-saved-offline');
});
