import type { Schedule, ScheduledBooking } from './bookingConflicts';
import { findNextFreePeriod, findNextFreeStay, listFreePeriods } from './freeTimes';

const MONDAY_HOURS = [{ weekday: 1, start: '09:00', end: '10:30', slotMin: 30 }];

function buildBooking(id: string, start: string, end: string, fields = {}): ScheduledBooking {
  const defaults = { branchId: 'branch', petId: id, staffId: 'doctor', roomId: null };
  return { id, start, end, status: 'booked', ...defaults, ...fields };
}

function buildSchedule(fields: Partial<Schedule> = {}): Schedule {
  const rooms = [{ id: 'room', name: 'Suite 1', capacity: 1 }];
  return { bookings: [], visits: [], rooms, today: '2026-03-16', ...fields };
}

function buildSearch(bookings: ScheduledBooking[], fields = {}) {
  return {
    booking: buildBooking('new', '2026-03-16T09:00', '2026-03-16T09:30'),
    hours: MONDAY_HOURS,
    schedule: buildSchedule({ bookings }),
    now: '2026-03-16T07:00',
    ...fields,
  };
}

function listFreeStarts(date: string, search: ReturnType<typeof buildSearch>) {
  return listFreePeriods(date, search).map((period) => period.start);
}

it('offers the slots that no booking overlaps', () => {
  const search = buildSearch([buildBooking('taken', '2026-03-16T09:15', '2026-03-16T09:45')]);

  expect(listFreeStarts('2026-03-16', search)).toEqual(['2026-03-16T10:00']);
});

it('offers a long service only where it ends within the hours', () => {
  const booking = buildBooking('new', '2026-03-16T09:00', '2026-03-16T10:15');

  expect(listFreeStarts('2026-03-16', buildSearch([], { booking }))).toEqual(['2026-03-16T09:00']);
});

it('leaves out the slots that have ended', () => {
  const search = buildSearch([], { now: '2026-03-16T10:05' });

  expect(listFreeStarts('2026-03-16', search)).toEqual(['2026-03-16T10:00']);
});

it.each(['2026-10-26', '2026-11-02'])('starts the slots of %s at 09:00', (date) => {
  expect(listFreeStarts(date, buildSearch([]))[0]).toBe(`${date}T09:00`);
});

it('finds the next free time in the following week when the day is full', () => {
  const search = buildSearch([buildBooking('taken', '2026-03-16T09:00', '2026-03-16T10:30')]);

  expect(findNextFreePeriod(search)).toEqual({
    start: '2026-03-23T09:00',
    end: '2026-03-23T09:30',
  });
});

it('finds no next time for a doctor without hours', () => {
  expect(findNextFreePeriod(buildSearch([], { hours: [] }))).toBeNull();
});

it("finds the next stay after an inpatient's night", () => {
  const stayFields = { staffId: null, roomId: 'room' };
  const stay = buildBooking('new', '2026-03-16T14:00', '2026-03-18T12:00', stayFields);
  const schedule = buildSchedule({
    visits: [{ id: 'visit', petId: 'inpatient', roomId: 'room', status: 'admitted' }],
    bookings: [buildBooking('guest', '2026-03-18T14:00', '2026-03-19T12:00', stayFields)],
  });

  expect(findNextFreeStay(stay, schedule)).toEqual({
    start: '2026-03-19T14:00',
    end: '2026-03-21T12:00',
  });
});
