import { pressButton } from '@test/interactions';
import { screen } from '@testing-library/react-native';

import {
  buildAppointment,
  buildBookingRecords,
  buildGroom,
  buildStay,
  mochi,
} from '@test/bookingRecords';
import { renderScreen } from '@test/renderScreen';

import { BookingDetailScreen } from './BookingDetailScreen';

const STATUS_LABELS = ['No-show', 'Cancel booking', 'Check in', 'Start', 'Mark done', 'Check out'];

/** Renders offline, so that each result comes from the device's own rules. */
async function renderDetail(booking, ...otherBookings) {
  const { engine } = await renderScreen(BookingDetailScreen, {
    params: { bookingId: booking.id },
    records: buildBookingRecords(booking, ...otherBookings),
    isOffline: true,
  });
  return engine.database.view;
}

it.each([
  ['booked', ['No-show', 'Cancel booking', 'Check in']],
  ['checked_in', ['Start']],
  ['in_service', ['Mark done']],
  ['done', []],
  ['cancelled', []],
  ['no_show', []],
])('offers a %s groom the transitions %j', async (status, expectedLabels) => {
  await renderDetail(buildGroom({ status }));

  const offeredLabels = STATUS_LABELS.filter((name) => screen.queryByRole('button', { name }));

  expect(offeredLabels).toEqual(expectedLabels);
});

it("shows the pet's alerts", async () => {
  await renderDetail(buildGroom());

  expect(screen.getByText('Bites when nervous')).toBeOnTheScreen();
});

it('opens a visit at a clinic check-in', async () => {
  const booking = buildAppointment();
  const view = await renderDetail(booking);

  await pressButton('Check in');

  expect(await screen.findByRole('button', { name: 'Open visit' })).toBeOnTheScreen();
  expect(view.list('visit')).toMatchObject([{ bookingId: booking.id, status: 'open' }]);
});

it('charges each night at check-out', async () => {
  const view = await renderDetail(buildStay('2026-03-14', '2026-03-16', { status: 'in_service' }));

  await pressButton('Check out');
  await pressButton('Check out and bill');

  expect(await screen.findByText('Ready to bill at the front desk')).toBeOnTheScreen();
  expect(view.list('charge')).toMatchObject([
    { businessDate: '2026-03-14', price: 150_000 },
    { businessDate: '2026-03-15', price: 150_000 },
  ]);
});

it('refuses a check-in until the previous guest is checked out', async () => {
  const guest = buildStay('2026-03-14', '2026-03-16', { status: 'in_service', petId: mochi.id });
  await renderDetail(buildStay('2026-03-16', '2026-03-18'), guest);

  await pressButton('Check in');

  expect(await screen.findByText(/^Suite 1 is full .* Mochi\.$/)).toBeOnTheScreen();
});

it('clears both flags when one of a double booking is cancelled', async () => {
  const view = await renderDetail(
    buildAppointment({ hasConflict: true }),
    buildAppointment({ hasConflict: true, petId: mochi.id }),
  );

  await pressButton('Cancel booking');
  await pressButton('Yes, cancel it');

  expect(await screen.findByText('Cancelled')).toBeOnTheScreen();
  expect(view.list('booking')).toMatchObject([{ hasConflict: false }, { hasConflict: false }]);
});
