import { ConflictError } from '@domain/errors';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildAppointment, buildBookingRecords } from '@test/bookingRecords';
import { renderScreen } from '@test/renderScreen';

import { DoctorSlotsScreen } from './DoctorSlotsScreen';

const pressButton = (name) =>
  act(async () => fireEvent.press(screen.getByRole('button', { name })));

function renderSlots(createSlots, ...bookings) {
  return renderScreen(DoctorSlotsScreen, {
    records: buildBookingRecords(...bookings),
    routes: { 'POST /doctor-slots': createSlots },
  });
}

it("copies a day's hours to the chosen days", async () => {
  const createSlots = jest.fn(() => ({ slots: [] }));
  await renderSlots(createSlots);

  await pressButton('Copy Monday to other days');
  fireEvent.press(screen.getByRole('checkbox', { name: 'Tue' }));
  fireEvent.press(screen.getByRole('checkbox', { name: 'Sun' }));
  await pressButton('Copy');

  await waitFor(() => expect(createSlots).toHaveBeenCalled());
  expect(createSlots.mock.calls[0][0].body.slots).toMatchObject([
    { weekday: 2, start: '09:00', end: '12:00', slotMin: 30 },
    { weekday: 0, start: '09:00', end: '12:00', slotMin: 30 },
  ]);
});

it('names the hours that new ones overlap', async () => {
  await renderSlots(() => {
    throw new ConflictError('slot_overlap', 'overlap', {
      weekday: 1,
      start: '09:00',
      end: '12:00',
    });
  });

  await pressButton('Add hours on Monday');
  await pressButton('Save');

  expect(await screen.findByText(/^These hours overlap Monday 09:00–12:00/)).toBeOnTheScreen();
});

it('refuses a slot that is longer than its hours', async () => {
  await renderSlots(jest.fn());

  await pressButton('Add hours on Tuesday');
  fireEvent.changeText(screen.getByLabelText('Slot length'), '240');
  await pressButton('Save');

  expect(screen.getByText('One slot must fit between the start and the end.')).toBeOnTheScreen();
});

it('lists the bookings that are outside the hours', async () => {
  const afternoon = { start: '2026-03-16T15:00', end: '2026-03-16T15:30' };

  await renderSlots(jest.fn(), buildAppointment(), buildAppointment(afternoon));

  expect(screen.getByText('1 upcoming booking')).toBeOnTheScreen();
});
