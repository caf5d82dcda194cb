import { getBookingVisitId } from '../../src/domain/clinic/visitOpening';
import {
  addBooking,
  createClinicScenario,
  createRoom,
  setStatuses,
} from '../support/bookingFixtures';

async function checkIn() {
  const { business, doctor, buildPayload } = await createClinicScenario();
  const bookingId = await addBooking(
    doctor,
    buildPayload({ start: '2026-03-16T10:00', end: '2026-03-16T10:30' }),
  );
  await setStatuses(doctor, bookingId, ['checked_in']);
  const getStatus = async () => (await doctor.pullRecord('booking', bookingId)).status;
  return { business, doctor, id: getBookingVisitId(bookingId), getStatus };
}

it('puts the booking in service when the examination starts', async () => {
  const { doctor, id, getStatus } = await checkIn();

  await doctor.push('visit.start', { id, doctorId: doctor.staffId });

  expect(await getStatus()).toBe('in_service');
});

it('makes the booking done when the visit is finished', async () => {
  const { doctor, id, getStatus } = await checkIn();

  await doctor.push('visit.finish', { id });

  expect(await getStatus()).toBe('done');
});

it('makes the booking done when the pet is admitted', async () => {
  const { business, doctor, id, getStatus } = await checkIn();
  const roomId = await createRoom(business);

  await doctor.push('visit.admit', {
    id,
    roomId,
    dailyRate: 150_000,
    admittedAt: '2026-03-16T03:00:00Z',
  });

  expect(await getStatus()).toBe('done');
});

it('cancels the booking of a pet that leaves before its examination', async () => {
  const { doctor, id, getStatus } = await checkIn();

  await doctor.push('visit.dismiss', { id });

  expect(await getStatus()).toBe('cancelled');
});
