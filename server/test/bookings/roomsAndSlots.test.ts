import { randomUUID } from 'node:crypto';

import { AuditEntry } from '../../src/models/AuditEntry';
import {
  addBooking,
  addDoctorSlot,
  buildSlot,
  createClinicScenario,
  createHotelScenario,
  createRoom,
} from '../support/bookingFixtures';
import { addBranch, addStaff, createTestBusiness } from '../support/testBusiness';
import { expectSuccess } from '../support/testClient';

describe('rooms', () => {
  it('creates one room when a request is repeated', async () => {
    const business = await createTestBusiness();
    const id = randomUUID();

    await createRoom(business, { id });
    await createRoom(business, { id });

    expect(await business.owner.pullRecords('room')).toHaveLength(1);
  });

  it('logs a change of rate', async () => {
    const { owner, roomId } = await createHotelScenario();

    await owner.patch(`/rooms/${roomId}`, { name: 'Suite 1', dailyRate: 175_000 });

    expect(await AuditEntry.findAll({ where: { subjectId: roomId }, raw: true })).toMatchObject([
      { changes: [{ field: 'dailyRate', before: 150_000, after: 175_000 }] },
    ]);
  });

  it('keeps the bookings of an archived room', async () => {
    const { owner, roomId, buildStay } = await createHotelScenario();
    const id = await addBooking(owner, buildStay('2026-04-01', '2026-04-03'));

    await expectSuccess(owner.patch(`/rooms/${roomId}`, { archived: true }));

    expect(await owner.pullRecord('booking', id)).toMatchObject({ status: 'booked' });
  });

  it('refuses a capacity below the stays of one night', async () => {
    const { owner, roomId, buildStay } = await createHotelScenario({ capacity: 2 });
    await addBooking(owner, buildStay('2026-04-01', '2026-04-03'));
    await addBooking(owner, buildStay('2026-04-02', '2026-04-04'));

    const { body } = await owner.patch(`/rooms/${roomId}`, { capacity: 1 });

    expect(body).toMatchObject({
      code: 'capacity_below_occupancy',
      details: { night: '2026-04-02', petCount: 2 },
    });
  });

  it('refuses an edit by a cashier', async () => {
    const { business, roomId } = await createHotelScenario();
    const cashier = await addStaff(business, 'cashier');

    const response = await cashier.patch(`/rooms/${roomId}`, { dailyRate: 1 });

    expect(response.status).toBe(403);
  });
});

describe('doctor slots', () => {
  it('accepts a slot that starts when another ends', async () => {
    const { business, owner, doctor } = await createClinicScenario();

    await addDoctorSlot(business, doctor.staffId, { start: '12:00', end: '15:00' });

    expect(await owner.pullRecords('doctorSlot')).toHaveLength(2);
  });

  it('saves none of the copied days when one overlaps', async () => {
    const { business, owner, doctor } = await createClinicScenario();
    const slots = [0, 1, 2].map((weekday) => buildSlot(business, { weekday, start: '11:00' }));

    const response = await owner.post('/doctor-slots', { staffId: doctor.staffId, slots });

    expect(response.body).toMatchObject({ code: 'slot_overlap', details: { weekday: 1 } });
    expect(await owner.pullRecords('doctorSlot')).toHaveLength(1);
  });

  it("refuses an overlap with the doctor's slot in another branch", async () => {
    const business = await createTestBusiness();
    const branchId = await addBranch(business);
    const { staffId } = await addStaff(business, 'doctor', {
      branchIds: [business.branchId, branchId],
    });
    await addDoctorSlot(business, staffId);

    const slots = [buildSlot(business, { branchId })];
    const response = await business.owner.post('/doctor-slots', { staffId, slots });

    expect(response).toMatchObject({ status: 409, body: { code: 'slot_overlap' } });
  });

  it('replaces a slot with hours that overlap its former ones', async () => {
    const { business, owner, slotId } = await createClinicScenario();

    await owner.put(`/doctor-slots/${slotId}`, buildSlot(business, { end: '13:00' }));

    expect(await owner.pullRecords('doctorSlot')).toMatchObject([{ end: '13:00' }]);
  });

  it.each([{ end: '08:00' }, { slotMin: 240 }, { weekday: 7 }])('refuses %j', async (fields) => {
    const { business, owner, slotId } = await createClinicScenario();

    const response = await owner.put(`/doctor-slots/${slotId}`, buildSlot(business, fields));

    expect(response).toMatchObject({ status: 422, body: { code: 'invalid_input' } });
  });

  it('refuses slots for an Owner who does not practise', async () => {
    const business = await createTestBusiness();
    const { owner } = business;

    const slots = [buildSlot(business)];
    const response = await owner.post('/doctor-slots', { staffId: owner.staffId, slots });

    expect(response.body.code).toBe('staff_not_bookable');
  });
});
