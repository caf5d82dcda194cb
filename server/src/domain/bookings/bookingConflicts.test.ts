import { findBookingConflict, type Schedule, type ScheduledBooking } from './bookingConflicts';

function buildStay(id: string, from: string, to: string): ScheduledBooking {
  const period = { start: `${from}T08:00`, end: `${to}T17:00` };
  const ids = { id, branchId: 'branch', petId: id, staffId: null, roomId: 'room' };
  return { ...ids, ...period, status: 'booked' };
}

function buildSchedule(fields: Partial<Schedule>): Schedule {
  const rooms = [{ id: 'room', name: 'Suite 1', capacity: 1 }];
  return { bookings: [], visits: [], rooms, today: '2026-03-16', ...fields };
}

const INPATIENT = { id: 'visit', petId: 'cat', roomId: 'room', status: 'admitted' } as const;

it("counts an inpatient against tonight's capacity", () => {
  const stay = buildStay('new', '2026-03-16', '2026-03-18');

  expect(findBookingConflict(stay, buildSchedule({ visits: [INPATIENT] }))).toMatchObject({
    firstFullNight: { night: '2026-03-16', stays: [{ source: 'visit' }] },
  });
});

it('does not count a discharged inpatient', () => {
  const stay = buildStay('new', '2026-03-16', '2026-03-18');
  const schedule = buildSchedule({ visits: [{ ...INPATIENT, status: 'discharged' }] });

  expect(findBookingConflict(stay, schedule)).toBeNull();
});

it('counts a stay within one day as one night', () => {
  const schedule = buildSchedule({ bookings: [buildStay('dayCare', '2026-03-20', '2026-03-20')] });

  const conflict = findBookingConflict(buildStay('new', '2026-03-20', '2026-03-22'), schedule);

  expect(conflict?.bookingIds).toEqual(['dayCare']);
});

it('ignores the nights that a checked-in guest has already spent', () => {
  const guest = {
    ...buildStay('guest', '2026-03-12', '2026-03-18'),
    status: 'in_service',
  } as const;
  const schedule = buildSchedule({ bookings: [buildStay('absent', '2026-03-13', '2026-03-15')] });

  expect(findBookingConflict(guest, schedule)).toBeNull();
});
