import {
  addBooking,
  createHotelScenario,
  createRoom,
  setStatuses,
} from '../support/bookingFixtures';
import { createService } from '../support/catalogFixtures';
import { addBranch, addStaff } from '../support/testBusiness';
import { expectSuccess, type StaffClient } from '../support/testClient';
import { setTime } from '../support/testServer';

async function listCharges(client: StaffClient) {
  const charges = await client.pullRecords('charge');
  return charges.map(({ businessDate, name, price }) => [businessDate, name, price]).sort();
}

describe('capacity', () => {
  it.each([
    ['2026-04-08', '2026-04-10', 200],
    ['2026-04-12', '2026-04-14', 200],
    ['2026-04-11', '2026-04-13', 409],
  ])('answers %s to %s beside the 10th to 12th with %i', async (from, to, status) => {
    const { owner, buildStay } = await createHotelScenario();
    await addBooking(owner, buildStay('2026-04-10', '2026-04-12'));

    const response = await owner.push('booking.create', buildStay(from, to));

    expect(response.status).toBe(status);
  });

  it('counts capacity night by night', async () => {
    const { owner, buildStay } = await createHotelScenario({ capacity: 2 });
    await addBooking(owner, buildStay('2026-04-01', '2026-04-03'));
    await addBooking(owner, buildStay('2026-04-03', '2026-04-05'));

    const longStay = await owner.push('booking.create', buildStay('2026-04-01', '2026-04-05'));
    const extraStay = await owner.push('booking.create', buildStay('2026-04-02', '2026-04-04'));

    expect(longStay.status).toBe(200);
    expect(extraStay.body).toMatchObject({ code: 'room_full', details: { night: '2026-04-02' } });
  });

  it('keeps the room of a guest who stays past the planned end', async () => {
    const { owner, buildStay } = await createHotelScenario();
    const id = await addBooking(owner, buildStay('2026-03-16', '2026-03-17'));
    await setStatuses(owner, id, ['checked_in']);
    setTime('2026-03-19T03:00:00Z');

    const response = await owner.push('booking.create', buildStay('2026-03-19', '2026-03-20'));

    expect(response.body.code).toBe('room_full');
  });

  it('refuses an extension into a booked night', async () => {
    const { owner, buildStay } = await createHotelScenario();
    const id = await addBooking(owner, buildStay('2026-04-01', '2026-04-03'));
    await addBooking(owner, buildStay('2026-04-04', '2026-04-06'));

    const response = await owner.push('booking.update', { id, end: '2026-04-05T12:00' });

    expect(response.body).toMatchObject({ code: 'room_full', details: { night: '2026-04-04' } });
  });

  it('refuses an early check-in when the room is taken tonight', async () => {
    const { owner, buildStay } = await createHotelScenario();
    await addBooking(owner, buildStay('2026-03-16', '2026-03-18'));
    const id = await addBooking(owner, buildStay('2026-03-18', '2026-03-20'));

    const response = await owner.push('booking.setStatus', { id, status: 'checked_in' });

    expect(response.body.code).toBe('room_full');
  });
});

describe('bad input', () => {
  it("refuses another branch's room and saves nothing", async () => {
    const { business, owner, buildStay } = await createHotelScenario();
    const roomId = await createRoom(business, { branchId: await addBranch(business) });

    const response = await owner.push(
      'booking.create',
      buildStay('2026-04-01', '2026-04-03', { roomId }),
    );

    expect(response).toMatchObject({ status: 422, body: { code: 'room_of_other_branch' } });
    expect(await owner.pullRecords('booking')).toEqual([]);
  });

  it('refuses an archived room', async () => {
    const { owner, roomId, buildStay } = await createHotelScenario();
    await expectSuccess(owner.patch(`/rooms/${roomId}`, { archived: true }));

    const response = await owner.push('booking.create', buildStay('2026-04-01', '2026-04-03'));

    expect(response.body.code).toBe('room_archived');
  });

  it('refuses a stay of more than a year', async () => {
    const { owner, buildStay } = await createHotelScenario();

    const response = await owner.push('booking.create', buildStay('2026-04-01', '2062-04-03'));

    expect(response.body.code).toBe('stay_too_long');
  });
});

describe('check-in and check-out', () => {
  /** A guest who was checked in on 16 March and is booked until the 18th. */
  async function createGuestScenario() {
    const scenario = await createHotelScenario();
    const id = await addBooking(scenario.owner, scenario.buildStay('2026-03-16', '2026-03-18'));
    await setStatuses(scenario.owner, id, ['checked_in']);
    return { ...scenario, id };
  }

  it('puts a checked-in stay in service', async () => {
    const { owner, id } = await createGuestScenario();

    expect(await owner.pullRecord('booking', id)).toMatchObject({ status: 'in_service' });
  });

  it('charges each night, and the service once', async () => {
    const { business, owner, id } = await createGuestScenario();
    const serviceFields = { name: 'Daily walk', serviceCategory: 'hotel', price: 40_000 };
    const serviceId = await createService(business, serviceFields);
    await expectSuccess(owner.push('booking.update', { id, serviceId }));
    setTime('2026-03-18T04:00:00Z');

    await setStatuses(owner, id, ['done']);

    expect(await listCharges(owner)).toEqual([
      ['2026-03-16', 'Suite 1', 150_000],
      ['2026-03-17', 'Suite 1', 150_000],
      ['2026-03-18', 'Daily walk', 40_000],
    ]);
  });

  it.each([
    ['on the day of arrival', '2026-03-16T09:00:00Z', 1],
    ['a day late', '2026-03-19T04:00:00Z', 3],
  ])('charges the nights stayed when the guest leaves %s', async (_, checkOutTime, nightCount) => {
    const { owner, id } = await createGuestScenario();
    setTime(checkOutTime);

    await setStatuses(owner, id, ['done']);

    expect(await listCharges(owner)).toHaveLength(nightCount);
  });

  it('charges up to the check-out date when it is recorded later', async () => {
    const { owner, id } = await createGuestScenario();
    setTime('2026-03-21T04:00:00Z');

    await owner.push('booking.setStatus', { id, status: 'done', checkOutDate: '2026-03-18' });

    expect(await listCharges(owner)).toHaveLength(2);
  });

  it('refuses a check-out date before the arrival', async () => {
    const { owner, id } = await createGuestScenario();

    const change = { id, status: 'done', checkOutDate: '2026-03-15' };
    const response = await owner.push('booking.setStatus', change);

    expect(response.body.code).toBe('check_out_date_out_of_range');
  });

  it("charges each night at that night's room", async () => {
    const { business, owner, id } = await createGuestScenario();
    const roomId = await createRoom(business, { name: 'Garden Villa', dailyRate: 250_000 });
    setTime('2026-03-17T04:00:00Z');
    await expectSuccess(owner.push('booking.update', { id, roomId }));
    setTime('2026-03-18T04:00:00Z');

    await setStatuses(owner, id, ['done']);

    expect(await listCharges(owner)).toEqual([
      ['2026-03-16', 'Suite 1', 150_000],
      ['2026-03-17', 'Garden Villa', 250_000],
    ]);
  });

  it('charges the rate that an offline device showed before the Owner changed it', async () => {
    const { business, owner, id, roomId } = await createGuestScenario();
    const groomer = await addStaff(business, 'groomer');
    await expectSuccess(owner.patch(`/rooms/${roomId}`, { dailyRate: 175_000 }));

    const change = { id, status: 'done', dailyRates: [{ roomId, dailyRate: 150_000 }] };
    await groomer.push('booking.setStatus', change, { offlineCreated: true });

    expect(await listCharges(owner)).toEqual([['2026-03-16', 'Suite 1', 150_000]]);
  });

  it('refuses a rate that the room never had', async () => {
    const { business, id, roomId } = await createGuestScenario();
    const groomer = await addStaff(business, 'groomer');

    const change = { id, status: 'done', dailyRates: [{ roomId, dailyRate: 1_000 }] };
    const response = await groomer.push('booking.setStatus', change);

    expect(response).toMatchObject({ status: 403, body: { code: 'charge_price_denied' } });
  });
});
