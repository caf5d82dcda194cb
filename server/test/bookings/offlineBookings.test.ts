import {
  addBooking,
  createClinicScenario,
  createHotelScenario,
  setStatuses,
} from '../support/bookingFixtures';
import { addStaff } from '../support/testBusiness';
import { expectSuccess, type StaffClient } from '../support/testClient';

const OFFLINE = { offlineCreated: true };

async function listFlags(client: StaffClient) {
  return (await client.pullRecords('booking')).map((booking) => booking.hasConflict);
}

/** Two devices have booked the same slot offline, and both have synced. */
async function createDoubleBooking() {
  const scenario = await createClinicScenario();
  const cashier = await addStaff(scenario.business, 'cashier');
  await addBooking(scenario.owner, scenario.buildPayload(), OFFLINE);
  const secondId = await addBooking(cashier, scenario.buildPayload(), OFFLINE);
  return { ...scenario, cashier, secondId };
}

it('keeps and flags both bookings on both devices', async () => {
  const { owner, cashier } = await createDoubleBooking();

  expect(await listFlags(owner)).toEqual([true, true]);
  expect(await listFlags(cashier)).toEqual([true, true]);
});

it('clears both flags when one booking is moved', async () => {
  const { owner, secondId } = await createDoubleBooking();

  const period = { start: '2026-03-23T10:00', end: '2026-03-23T10:30' };
  await expectSuccess(owner.push('booking.update', { id: secondId, ...period }));

  expect(await listFlags(owner)).toEqual([false, false]);
});

it('clears both flags when one booking is cancelled', async () => {
  const { owner, secondId } = await createDoubleBooking();

  await setStatuses(owner, secondId, ['cancelled']);

  expect(await listFlags(owner)).toEqual([false, false]);
});

it('keeps the flags of two bookings that still overlap after a third is cancelled', async () => {
  const { owner, buildPayload } = await createDoubleBooking();
  const thirdId = await addBooking(owner, buildPayload(), OFFLINE);

  await setStatuses(owner, thirdId, ['cancelled']);

  expect((await listFlags(owner)).sort()).toEqual([false, true, true]);
});

it('accepts a note on a flagged booking', async () => {
  const { owner, secondId } = await createDoubleBooking();

  const response = await owner.push('booking.update', { id: secondId, note: 'Owner was called' });

  expect(response.status).toBe(200);
});

it('flags only the stays on the overfull night', async () => {
  const { owner, buildStay } = await createHotelScenario();
  const earlierId = await addBooking(owner, buildStay('2026-04-01', '2026-04-03'));
  const overlappedId = await addBooking(owner, buildStay('2026-04-03', '2026-04-05'));

  await addBooking(owner, buildStay('2026-04-04', '2026-04-06'), OFFLINE);

  expect(await owner.pullRecord('booking', earlierId)).toMatchObject({ hasConflict: false });
  expect(await owner.pullRecord('booking', overlappedId)).toMatchObject({ hasConflict: true });
});

it('clears the flags when the room gains a place', async () => {
  const { owner, roomId, buildStay } = await createHotelScenario();
  await addBooking(owner, buildStay('2026-04-03', '2026-04-05'));
  await addBooking(owner, buildStay('2026-04-03', '2026-04-05'), OFFLINE);

  await expectSuccess(owner.patch(`/rooms/${roomId}`, { capacity: 2 }));

  expect(await listFlags(owner)).toEqual([false, false]);
});

it('keeps a booking whose slot was deleted while the device was offline', async () => {
  const { owner, slotId, buildPayload } = await createClinicScenario();
  await expectSuccess(owner.delete(`/doctor-slots/${slotId}`));

  const response = await owner.push('booking.create', buildPayload(), OFFLINE);

  expect(response.status).toBe(200);
});

it('opens the visit of a pet that was checked in offline while another desk cancelled', async () => {
  const { owner, doctor, buildPayload } = await createClinicScenario();
  const id = await addBooking(owner, buildPayload());
  await setStatuses(owner, id, ['no_show']);

  await doctor.push('booking.setStatus', { id, status: 'checked_in' }, OFFLINE);

  expect(await owner.pullRecords('visit')).toMatchObject([{ bookingId: id }]);
});
