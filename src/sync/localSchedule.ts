import { listStayRoomIds, type BookingPrices } from '@domain/bookings/bookingCharges';
import {
  createConflictError,
  findBookingConflict,
  type Schedule,
  type ScheduledBooking,
} from '@domain/bookings/bookingConflicts';
import {
  assertResourcesAvailable,
  assertValidBooking,
  type BookingPlan,
  type BookingResources,
} from '@domain/bookings/bookingRules';
import { isActiveBooking } from '@domain/bookings/bookingStatus';
import type { PayloadOf } from '@domain/mutations';
import type { RecordOf } from '@domain/records';

import type { RecordView } from './reducers/reducer';

// Applies the server's booking rules to the local copy.

export type ShownPrices = Pick<PayloadOf<'booking.setStatus'>, 'servicePrice' | 'dailyRates'>;

/** Returns the active bookings and inpatients of one staff member or room. */
export function readSchedule(
  view: RecordView,
  { staffId, roomId }: Pick<ScheduledBooking, 'staffId' | 'roomId'>,
  today: string,
): Schedule & { bookings: RecordOf<'booking'>[] } {
  const room = roomId ? view.get('room', roomId) : undefined;
  const bookings = [
    ...(staffId ? view.listBy('booking', 'staffId', staffId) : []),
    ...(roomId ? view.listBy('booking', 'roomId', roomId) : []),
  ];
  return {
    bookings: bookings.filter(isActiveBooking),
    visits: view.listBy('visit', 'status', 'admitted'),
    rooms: room ? [room] : [],
    today,
  };
}

function readResources(
  view: RecordView,
  { serviceId, roomId, staffId }: BookingPlan,
): BookingResources {
  return {
    service: (serviceId && view.get('item', serviceId)) || null,
    room: (roomId && view.get('room', roomId)) || null,
    staff: (staffId && view.get('staff', staffId)) || null,
    slots: staffId ? view.listBy('doctorSlot', 'staffId', staffId) : [],
  };
}

export function assertBookable(
  view: RecordView,
  booking: BookingPlan,
  previous: BookingPlan | null,
): void {
  const resources = readResources(view, booking);
  assertValidBooking(booking, resources);
  assertResourcesAvailable(booking, previous, resources);
}

export function assertNoConflict(view: RecordView, booking: ScheduledBooking, today: string): void {
  const conflict = findBookingConflict(booking, readSchedule(view, booking, today));
  if (conflict) {
    throw createConflictError(booking, conflict, (petId) => view.get('pet', petId)?.name ?? '');
  }
}

/** Returns the catalog's prices for `booking`, or those of `shownPrices` where it has them. */
export function readBookingPrices(
  view: RecordView,
  booking: RecordOf<'booking'>,
  { servicePrice, dailyRates }: ShownPrices = {},
): BookingPrices {
  const service = booking.serviceId ? view.get('item', booking.serviceId) : undefined;
  const rooms = listStayRoomIds(booking).flatMap((roomId) => view.get('room', roomId) ?? []);
  return {
    service: service ? { ...service, price: servicePrice ?? service.price } : null,
    rooms: rooms.map((room) => {
      const shownRate = dailyRates?.find(({ roomId }) => roomId === room.id);
      return { ...room, dailyRate: shownRate?.dailyRate ?? room.dailyRate };
    }),
  };
}
