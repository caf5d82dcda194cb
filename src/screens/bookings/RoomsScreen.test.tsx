import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';

import { buildBookingRecords, buildStay, mochi, room, secondRoom } from '@test/bookingRecords';
import { buildRecord } from '@test/records';
import { renderScreen } from '@test/renderScreen';

import { RoomFormScreen } from './RoomFormScreen';
import { RoomsScreen } from './RoomsScreen';

const pressButton = (name) =>
  act(async () => fireEvent.press(screen.getByRole('button', { name })));

describe('rooms', () => {
  it('offers to add the first room', async () => {
    const { navigation } = await renderScreen(RoomsScreen);

    await pressButton('Add a room');

    expect(navigation.actions).toMatchObject([{ payload: { name: 'RoomForm' } }]);
  });

  it('counts guests and inpatients as occupants', async () => {
    const guest = buildStay('2026-03-14', '2026-03-18', { status: 'in_service' });
    const visit = buildRecord('visit', {
      petId: mochi.id,
      roomId: secondRoom.id,
      status: 'admitted',
    });

    await renderScreen(RoomsScreen, { records: { ...buildBookingRecords(guest), visit: [visit] } });

    expect(screen.getByText('Until Wed 18 Mar')).toBeOnTheScreen();
    expect(within(screen.getByLabelText('Suite 2')).getByText('Mochi')).toBeOnTheScreen();
  });

  it('lists an overdue guest among the departures', async () => {
    const guest = buildStay('2026-03-10', '2026-03-12', { status: 'in_service' });

    await renderScreen(RoomsScreen, { records: buildBookingRecords(guest) });

    expect(screen.getByRole('button', { name: 'Check out: Bruno' })).toBeOnTheScreen();
  });

  it('shows one date for a stay that ends on its first day', async () => {
    const guest = buildStay('2026-03-16', '2026-03-16', { status: 'in_service' });

    await renderScreen(RoomsScreen, { records: buildBookingRecords(guest) });

    expect(screen.getByText(/^16 Mar\s1 night/)).toBeOnTheScreen();
  });

  it('lets hotel staff check an arrival in', async () => {
    const records = buildBookingRecords(buildStay('2026-03-16', '2026-03-18'));
    await renderScreen(RoomsScreen, { role: 'groomer', records });

    await pressButton('Check in: Bruno');

    expect(await screen.findByText('Until Wed 18 Mar')).toBeOnTheScreen();
  });
});

describe('room form', () => {
  it('creates a room', async () => {
    const createRoom = jest.fn(() => room);
    await renderScreen(RoomFormScreen, { routes: { 'POST /rooms': createRoom } });

    fireEvent.changeText(screen.getByLabelText('Name'), 'Cat condo');
    fireEvent.changeText(screen.getByLabelText('Daily rate'), '120,000');
    await pressButton('Save');

    await waitFor(() => expect(createRoom).toHaveBeenCalled());
    expect(createRoom.mock.calls[0][0].body).toMatchObject({
      name: 'Cat condo',
      capacity: 1,
      dailyRate: 120_000,
    });
  });

  it('counts the affected bookings before it archives', async () => {
    const records = buildBookingRecords(buildStay('2026-03-20', '2026-03-22'));
    await renderScreen(RoomFormScreen, { params: { roomId: room.id }, records });

    await pressButton('Archive room');

    expect(screen.getByText(/1 upcoming booking stays in it/)).toBeOnTheScreen();
  });

  it('needs a connection', async () => {
    await renderScreen(RoomFormScreen, { isOffline: true });

    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });
});
