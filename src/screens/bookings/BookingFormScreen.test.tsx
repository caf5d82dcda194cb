import { ConflictError } from '@domain/errors';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  buildAppointment,
  buildBookingRecords,
  buildStay,
  consultation,
  doctor,
  mochi,
  room,
  secondRoom,
} from '@test/bookingRecords';
import { renderScreen } from '@test/renderScreen';

import { BookingFormScreen } from './BookingFormScreen';

function renderForm(params, bookings = [], options = {}) {
  return renderScreen(BookingFormScreen, {
    params: { petId: mochi.id, ...params },
    records: buildBookingRecords(...bookings),
    ...options,
  });
}

const pressButton = (name) =>
  act(async () => fireEvent.press(screen.getByRole('button', { name })));
const chooseOption = (name) =>
  act(async () => fireEvent.press(screen.getByRole('radio', { name })));

describe('an appointment', () => {
  it('offers only the free times that have not passed', async () => {
    await renderForm({}, [buildAppointment()]);

    const times = screen.getAllByText(/^\d\d:\d\d$/).map((text) => text.props.children);

    expect(times).toEqual(['10:00', '10:30', '11:30']);
  });

  it("is booked for the service's duration", async () => {
    const { server } = await renderForm({});

    await chooseOption('10:30');
    await pressButton('Book');

    await waitFor(() => expect(server.mutations).toHaveLength(1));
    expect(server.mutations[0].payload).toMatchObject({
      petId: mochi.id,
      serviceId: consultation.id,
      staffId: doctor.id,
      start: '2026-03-16T10:30',
      end: '2026-03-16T11:00',
    });
  });

  it('names the booking in the way and saves nothing, also offline', async () => {
    const { engine } = await renderForm({ time: '11:00' }, [buildAppointment()], {
      isOffline: true,
    });

    await pressButton('Book');

    expect(screen.getByText('That time is taken: Bruno is booked 11:00–11:30.')).toBeOnTheScreen();
    expect(engine.database.view.list('booking')).toHaveLength(1);
  });

  it('moves to the next free time that it offers', async () => {
    await renderForm({ time: '11:00' }, [buildAppointment()]);

    await pressButton('Next free: 11:30');

    expect(screen.getByRole('radio', { name: '11:30' })).toBeChecked();
  });

  it("offers a time after another branch's booking, which only the server knows", async () => {
    const { server } = await renderForm({ time: '10:00' });
    const times = { startTime: '10:00', endTime: '11:00' };
    server.rejectNextMutation(new ConflictError('booking_conflict_other_branch', 'taken', times));

    await pressButton('Book');

    expect(await screen.findByRole('button', { name: 'Next free: 11:00' })).toBeOnTheScreen();
  });

  it('is saved on the device while offline', async () => {
    const { engine } = await renderForm({ time: '10:30' }, [], { isOffline: true });

    await pressButton('Book');

    expect(await screen.findByText(/^Saved here/)).toBeOnTheScreen();
    expect(engine.database.view.list('booking')).toMatchObject([{ offlineCreated: true }]);
  });

  it('asks for what is missing', async () => {
    await renderForm({ petId: undefined });

    await pressButton('Book');

    expect(screen.getByText('Choose a pet.')).toBeOnTheScreen();
    expect(screen.getByText('Choose a time.')).toBeOnTheScreen();
  });

  it('sends only its new period when it is rescheduled', async () => {
    const booking = buildAppointment();
    const { server } = await renderForm({ bookingId: booking.id }, [booking]);

    await chooseOption('11:30');
    await pressButton('Save');

    await waitFor(() => expect(server.mutations).toHaveLength(1));
    expect(server.mutations[0].payload).toEqual({
      id: booking.id,
      start: '2026-03-16T11:30',
      end: '2026-03-16T12:00',
    });
  });
});

describe('a stay', () => {
  it('is refused in a full room, with the next free dates', async () => {
    await renderForm({ type: 'hotel', roomId: room.id }, [buildStay('2026-03-15', '2026-03-18')]);

    expect(screen.getByText(/^Suite 1 is full on the night of 16 Mar 2026/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Next free: 18 Mar – 19 Mar' })).toBeOnTheScreen();
  });

  it("prices a guest's move with the nights already spent at the former rate", async () => {
    const stay = buildStay('2026-03-14', '2026-03-17', { status: 'in_service' });
    await renderForm({ bookingId: stay.id }, [stay]);

    await chooseOption(new RegExp(secondRoom.name));

    expect(screen.getAllByText('Rp 500,000')).not.toHaveLength(0);
  });
});
