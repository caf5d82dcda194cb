import {
  addBooking,
  createClinicScenario,
  createGroomingScenario,
  setStatuses,
} from '../support/bookingFixtures';
import { addBranch, addStaff } from '../support/testBusiness';

describe('transitions', () => {
  it.each([
    [[], 'done'],
    [[], 'in_service'],
    [['checked_in'], 'cancelled'],
    [['checked_in', 'in_service'], 'no_show'],
    [['cancelled'], 'checked_in'],
  ])('after %j refuses %s', async (earlierStatuses, status) => {
    const { owner, buildPayload } = await createGroomingScenario();
    const id = await addBooking(owner, buildPayload());
    await setStatuses(owner, id, earlierStatuses);

    const response = await owner.push('booking.setStatus', { id, status });

    expect(response).toMatchObject({ status: 409, body: { code: 'invalid_booking_transition' } });
  });

  it("ignores another device's late check-in of a booking that is in service", async () => {
    const { owner, groomer, buildPayload } = await createGroomingScenario();
    const id = await addBooking(owner, buildPayload());
    await setStatuses(groomer, id, ['checked_in', 'in_service']);

    await setStatuses(owner, id, ['checked_in']);

    expect(await owner.pullRecord('booking', id)).toMatchObject({ status: 'in_service' });
  });

  it('makes a finished groom ready to bill, once', async () => {
    const { owner, groomer, buildPayload } = await createGroomingScenario();
    const id = await addBooking(owner, buildPayload());

    await setStatuses(groomer, id, ['checked_in', 'in_service', 'done', 'done']);

    expect(await owner.pullRecords('charge')).toMatchObject([
      { bookingId: id, price: 180_000, department: 'grooming', billable: true, paid: false },
    ]);
  });

  it('opens one visit when two desks check a clinic booking in', async () => {
    const { owner, doctor, buildPayload } = await createClinicScenario();
    const id = await addBooking(owner, buildPayload());

    await setStatuses(owner, id, ['checked_in']);
    await setStatuses(doctor, id, ['checked_in']);

    expect(await owner.pullRecords('visit')).toMatchObject([
      { bookingId: id, doctorId: doctor.staffId, status: 'open' },
    ]);
  });

  it('leaves the start of a clinic booking to its visit', async () => {
    const { owner, buildPayload } = await createClinicScenario();
    const id = await addBooking(owner, buildPayload());
    await setStatuses(owner, id, ['checked_in']);

    const response = await owner.push('booking.setStatus', { id, status: 'in_service' });

    expect(response.status).toBe(409);
  });
});

describe('access', () => {
  it("refuses a groomer's change to a colleague's booking", async () => {
    const { business, owner, buildPayload } = await createGroomingScenario();
    const id = await addBooking(owner, buildPayload());
    const colleague = await addStaff(business, 'groomer');

    const response = await colleague.push('booking.setStatus', { id, status: 'checked_in' });

    expect(response).toMatchObject({ status: 403, body: { code: 'booking_denied' } });
  });

  it('refuses a new booking from a groomer', async () => {
    const { groomer, buildPayload } = await createGroomingScenario();

    const response = await groomer.push('booking.create', buildPayload());

    expect(response.status).toBe(403);
  });

  it("lists none of a colleague's bookings for a groomer", async () => {
    const { business, owner, groomer, buildPayload } = await createGroomingScenario();
    const id = await addBooking(owner, buildPayload());
    await addBooking(owner, buildPayload({ staffId: owner.staffId }));

    const query = { branchId: business.branchId, from: '2026-03-16', to: '2026-03-16' };
    const { body } = await groomer.get('/bookings', query);

    expect(body.bookings).toMatchObject([{ id }]);
  });

  it('refuses to show a booking to staff of another branch', async () => {
    const { business, owner, buildPayload } = await createGroomingScenario();
    const id = await addBooking(owner, buildPayload());
    const cashier = await addStaff(business, 'cashier', { branchIds: [await addBranch(business)] });

    const response = await cashier.get(`/bookings/${id}`);

    expect(response.status).toBe(403);
  });
});
