import {
  addBooking,
  addDoctorSlot,
  createClinicScenario,
  createGroomingScenario,
  setStatuses,
} from '../support/bookingFixtures';
import { addPet } from '../support/customerFixtures';
import { addBranch, addStaff, createTestBusiness } from '../support/testBusiness';
import { expectSuccess } from '../support/testClient';
import { Staff } from '../../src/models/Staff';

describe('conflicts', () => {
  it('gives one of twenty simultaneous requests the slot and the others 409', async () => {
    const { owner, buildPayload } = await createClinicScenario();

    const responses = await Promise.all(
      Array.from({ length: 20 }, () => owner.push('booking.create', buildPayload())),
    );

    expect(responses.map(({ status }) => status).sort()).toEqual([200, ...Array(19).fill(409)]);
    expect(await owner.pullRecords('booking')).toHaveLength(1);
  });

  it('refuses a partial overlap and names the booking in the way', async () => {
    const { owner, buildPayload } = await createClinicScenario();
    const bookingId = await addBooking(owner, buildPayload());

    const response = await owner.push(
      'booking.create',
      buildPayload({ start: '2026-03-23T09:15', end: '2026-03-23T09:45' }),
    );

    expect(response).toMatchObject({
      status: 409,
      body: {
        code: 'booking_conflict',
        details: { bookingId, petName: 'Bruno', startTime: '09:00' },
      },
    });
  });

  it('accepts a booking that starts when another ends', async () => {
    const { owner, buildPayload } = await createClinicScenario();
    await addBooking(owner, buildPayload());

    const response = await owner.push(
      'booking.create',
      buildPayload({ start: '2026-03-23T09:30', end: '2026-03-23T10:00' }),
    );

    expect(response.status).toBe(200);
  });

  it('frees the slot of a cancelled booking', async () => {
    const { owner, buildPayload } = await createClinicScenario();
    await setStatuses(owner, await addBooking(owner, buildPayload()), ['cancelled']);

    const response = await owner.push('booking.create', buildPayload());

    expect(response.status).toBe(200);
  });

  it('gives a groomer one booking at a time', async () => {
    const { owner, buildPayload } = await createGroomingScenario();
    await addBooking(owner, buildPayload());

    const response = await owner.push('booking.create', buildPayload());

    expect(response.body.code).toBe('booking_conflict');
  });

  it("gives only the times of another branch's booking", async () => {
    const { business, owner, groomer, buildPayload } = await createGroomingScenario();
    const otherBranchId = await addBranch(business);
    await Staff.update(
      { branchIds: [business.branchId, otherBranchId] },
      { where: { id: groomer.staffId } },
    );
    await addBooking(owner, buildPayload({ branchId: otherBranchId }));
    const cashier = await addStaff(business, 'cashier');

    const { body } = await cashier.push('booking.create', buildPayload());

    expect(body.code).toBe('booking_conflict_other_branch');
    expect(body.details).toEqual({ startTime: '10:00', endTime: '11:00' });
  });
});

describe('doctor slots', () => {
  it.each([
    ['runs past the end of the slot', '2026-03-23T11:45', '2026-03-23T12:15'],
    ['is on another weekday', '2026-03-24T09:00', '2026-03-24T09:30'],
  ])('refuses a booking that %s', async (_, start, end) => {
    const { owner, buildPayload } = await createClinicScenario();

    const response = await owner.push('booking.create', buildPayload({ start, end }));

    expect(response).toMatchObject({ status: 409, body: { code: 'outside_doctor_slots' } });
  });

  it('refuses a booking in hours that the doctor has in another branch', async () => {
    const { business, owner, buildPayload } = await createClinicScenario();
    const branchId = await addBranch(business);
    const doctor = await addStaff(business, 'doctor', { branchIds: [business.branchId, branchId] });
    await addDoctorSlot(business, doctor.staffId, { branchId });

    const response = await owner.push('booking.create', buildPayload({ staffId: doctor.staffId }));

    expect(response.body.code).toBe('outside_doctor_slots');
  });

  it('keeps Monday 09:00 on both sides of a change of the clocks', async () => {
    const { business, owner, buildPayload } = await createClinicScenario({
      branch: { name: 'Loop', code: 'CHI', timeZone: 'America/Chicago' },
    });
    await addBooking(owner, buildPayload({ start: '2026-10-26T09:00', end: '2026-10-26T09:30' }));
    await addBooking(owner, buildPayload({ start: '2026-11-02T09:00', end: '2026-11-02T09:30' }));

    const { body } = await owner.get('/bookings', {
      branchId: business.branchId,
      from: '2026-10-26',
      to: '2026-11-02',
    });

    expect(body.bookings).toMatchObject([
      { start: '2026-10-26T09:00' },
      { start: '2026-11-02T09:00' },
    ]);
  });
});

describe('rescheduling', () => {
  it('lets a booking overlap its own former time', async () => {
    const { owner, buildPayload } = await createClinicScenario();
    const id = await addBooking(owner, buildPayload());

    await owner.push('booking.update', { id, start: '2026-03-23T09:15', end: '2026-03-23T09:45' });

    expect(await owner.pullRecord('booking', id)).toMatchObject({ start: '2026-03-23T09:15' });
  });

  it('keeps the former time when the new one is taken', async () => {
    const { owner, buildPayload } = await createClinicScenario();
    const laterPeriod = { start: '2026-03-23T10:00', end: '2026-03-23T10:30' };
    await addBooking(owner, buildPayload(laterPeriod));
    const id = await addBooking(owner, buildPayload());

    const response = await owner.push('booking.update', { id, ...laterPeriod });

    expect(response.status).toBe(409);
    expect(await owner.pullRecord('booking', id)).toMatchObject({ start: '2026-03-23T09:00' });
  });

  it('moves a booking whose service has since been archived', async () => {
    const { owner, serviceId, buildPayload } = await createClinicScenario();
    const id = await addBooking(owner, buildPayload());
    await expectSuccess(owner.patch(`/items/${serviceId}`, { archived: true }));

    const response = await owner.push('booking.update', { id, end: '2026-03-23T10:00' });

    expect(response.status).toBe(200);
  });

  it('refuses to move a cancelled booking', async () => {
    const { owner, buildPayload } = await createClinicScenario();
    const id = await addBooking(owner, buildPayload());
    await setStatuses(owner, id, ['cancelled']);

    const response = await owner.push('booking.update', { id, end: '2026-03-23T10:00' });

    expect(response).toMatchObject({ status: 409, body: { code: 'booking_locked' } });
  });
});

describe('bad input', () => {
  it.each([
    ['end_before_start', { end: '2026-03-16T09:00' }],
    ['booking_past_midnight', { end: '2026-03-17T01:00' }],
    ['booking_needs_staff_and_service', { staffId: null }],
    ['invalid_input', { start: '2026-02-30T10:00' }],
  ])('answers %s and saves nothing', async (code, fields) => {
    const { owner, buildPayload } = await createGroomingScenario();

    const response = await owner.push('booking.create', buildPayload(fields));

    expect(response).toMatchObject({ status: 422, body: { code } });
    expect(await owner.pullRecords('booking')).toEqual([]);
  });

  it('refuses an archived service', async () => {
    const { owner, serviceId, buildPayload } = await createGroomingScenario();
    await expectSuccess(owner.patch(`/items/${serviceId}`, { archived: true }));

    const response = await owner.push('booking.create', buildPayload());

    expect(response.body).toMatchObject({
      code: 'service_archived',
      details: { name: 'Full groom' },
    });
    expect(await owner.pullRecords('booking')).toEqual([]);
  });

  it('refuses a cashier as the groomer', async () => {
    const { business, owner, buildPayload } = await createGroomingScenario();
    const cashier = await addStaff(business, 'cashier');

    const response = await owner.push('booking.create', buildPayload({ staffId: cashier.staffId }));

    expect(response.body.code).toBe('staff_not_bookable');
  });

  it("answers 404 for another business's pet", async () => {
    const { owner, buildPayload } = await createGroomingScenario();
    const petId = await addPet(await createTestBusiness());

    const response = await owner.push('booking.create', buildPayload({ petId }));

    expect(response.status).toBe(404);
  });
});
