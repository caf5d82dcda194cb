import { fireEvent, screen } from '@testing-library/react-native';

import {
  buildAppointment,
  buildBookingRecords,
  buildGroom,
  buildStay,
  doctor,
  mochi,
  room,
} from '@test/bookingRecords';
import { buildRecord, TEST_STAFF_ID } from '@test/records';
import { renderScreen } from '@test/renderScreen';

import { BookingsScreen } from './BookingsScreen';

function renderCalendar(bookings = [], options = {}) {
  return renderScreen(BookingsScreen, { records: buildBookingRecords(...bookings), ...options });
}

const pressButton = (name) => fireEvent.press(screen.getByRole('button', { name }));
const chooseOption = (name) => fireEvent.press(screen.getByRole('radio', { name }));

it('opens the booking that is tapped', async () => {
  const booking = buildAppointment();
  const { navigation } = await renderCalendar([booking]);

  pressButton('Bruno, Consultation, 11:00–11:30, Dr Sari, Booked');

  expect(navigation.actions).toMatchObject([
    { payload: { name: 'BookingDetail', params: { bookingId: booking.id } } },
  ]);
});

it('starts a booking from a free slot', async () => {
  const { navigation } = await renderCalendar();

  pressButton('Book Dr Sari at 10:30');

  const params = { type: 'clinic', staffId: doctor.id, date: '2026-03-16', time: '10:30' };
  expect(navigation.actions).toMatchObject([{ payload: { name: 'BookingForm', params } }]);
});

it('offers the slot of a cancelled booking again', async () => {
  await renderCalendar([buildAppointment({ status: 'cancelled' })]);

  expect(screen.getByRole('button', { name: 'Book Dr Sari at 11:00' })).toBeOnTheScreen();
});

it('shows a later day of the week in the week view', async () => {
  await renderCalendar([buildGroom({ start: '2026-03-20T09:00', end: '2026-03-20T10:00' })]);

  chooseOption('Week');

  expect(screen.getByText('09:00 Full groom')).toBeOnTheScreen();
});

it('offers a room only on the nights that a stay leaves free', async () => {
  await renderCalendar([buildStay('2026-03-17', '2026-03-19')]);

  chooseOption('Week');
  chooseOption('Rooms');

  expect(screen.queryByRole('button', { name: 'Book Suite 1 on 18 Mar' })).toBeNull();
  expect(screen.getByRole('button', { name: 'Book Suite 1 on 19 Mar' })).toBeOnTheScreen();
});

it('shows an inpatient in its room', async () => {
  const visit = buildRecord('visit', { petId: mochi.id, roomId: room.id, status: 'admitted' });
  await renderScreen(BookingsScreen, { records: { ...buildBookingRecords(), visit: [visit] } });

  chooseOption('Rooms');

  expect(screen.getByRole('button', { name: 'Mochi, Inpatient' })).toBeOnTheScreen();
});

it('counts the double bookings above the calendar', async () => {
  await renderCalendar([
    buildAppointment({ hasConflict: true }),
    buildAppointment({ hasConflict: true, petId: mochi.id }),
  ]);

  expect(screen.getByText('2 bookings are double-booked')).toBeOnTheScreen();
});

it('asks the server for a week that the local copy no longer holds', async () => {
  const oldBooking = buildGroom({ start: '2026-02-03T09:00', end: '2026-02-03T10:00' });
  await renderCalendar([], { routes: { 'GET /bookings': () => ({ bookings: [oldBooking] }) } });

  chooseOption('Week');
  for (let index = 0; index < 6; index += 1) pressButton('Previous week');

  expect(await screen.findByText('09:00 Full groom')).toBeOnTheScreen();
});

describe('for a groomer', () => {
  const renderOwnBooking = (fields) =>
    renderCalendar([buildGroom({ staffId: TEST_STAFF_ID, ...fields })], { role: 'groomer' });

  it("lists a booking with the pet's alerts, and no way to add one", async () => {
    await renderOwnBooking({});

    expect(screen.getByText('Bites when nervous')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'New booking' })).toBeNull();
  });

  it('marks a service done from the list', async () => {
    await renderOwnBooking({ status: 'in_service' });

    pressButton('Mark done: Bruno');
    fireEvent.press(await screen.findByRole('button', { name: 'Yes, done' }));

    expect(await screen.findByText('Bruno is ready to bill')).toBeOnTheScreen();
  });
});
