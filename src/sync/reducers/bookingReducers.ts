import {
  applyBookingChanges,
  applyStatusChange,
  buildBooking,
  needsConflictCheck,
} from '@domain/bookings/bookingChanges';
import { buildBookingCharges } from '@domain/bookings/bookingCharges';
import { findBookingConflict } from '@domain/bookings/bookingConflicts';
import { isPlacementChanged } from '@domain/bookings/bookingRules';
import { buildOpenedVisit, getBookingVisitId } from '@domain/clinic/visitOpening';
import { getDatePart, toBusinessDate, toWallClockTime } from '@domain/dates';
import type { BookingStatus } from '@domain/enums';
import { NotFoundError } from '@domain/errors';
import type { RecordOf } from '@domain/records';

import {
  assertBookable,
  assertNoConflict,
  readBookingPrices,
  readSchedule,
  type ShownPrices,
} from '../localSchedule';
import {
  upsertRecord,
  type RecordChange,
  type RecordView,
  type ReducerContext,
  type Reducers,
} from './reducer';

type Booking = RecordOf<'booking'>;

interface BookingWrite {
  booking: Booking;
  previous: Booking | null;
  today: string;
  /** True when the booking takes a time or a night that it did not hold before. */
  isNewlyPlaced: boolean;
}

function getTimeZone(view: RecordView, { branchId }: Booking): string {
  const branch = view.get('branch', branchId);
  if (!branch) throw new NotFoundError('Branch', branchId);
  return branch.timeZone;
}

function getWriteDate(view: RecordView, booking: Booking, { createdAt }: ReducerContext): string {
  return toBusinessDate(new Date(createdAt), getTimeZone(view, booking));
}

/** Returns the booking and those whose conflict flag it sets or clears. */
function listFlaggedChanges(view: RecordView, write: BookingWrite): RecordChange[] {
  const { booking, previous, today, isNewlyPlaced } = write;
  const currentSchedule = readSchedule(view, booking, today);
  const formerSchedule = readSchedule(view, previous ?? booking, today);
  const otherBookings = [
    ...new Set([...currentSchedule.bookings, ...formerSchedule.bookings]),
  ].filter(({ id }) => id !== booking.id);
  const schedule = {
    ...currentSchedule,
    bookings: [booking, ...otherBookings],
    rooms: [...currentSchedule.rooms, ...formerSchedule.rooms],
  };

  const conflict = isNewlyPlaced ? findBookingConflict(booking, schedule) : null;
  const flaggedIds = conflict ? [booking.id, ...conflict.bookingIds] : [];
  return schedule.bookings.flatMap((candidate) => {
    const hasConflict =
      flaggedIds.includes(candidate.id) ||
      (candidate.hasConflict && findBookingConflict(candidate, schedule) !== null);
    const isChanged = candidate === booking || hasConflict !== candidate.hasConflict;
    return isChanged ? [upsertRecord('booking', { ...candidate, hasConflict })] : [];
  });
}

/** As on the server, a conflict is refused unless the write was saved offline. */
function saveBooking(
  view: RecordView,
  write: BookingWrite,
  { offlineCreated }: ReducerContext,
): RecordChange[] {
  if (write.isNewlyPlaced && !offlineCreated) assertNoConflict(view, write.booking, write.today);
  return listFlaggedChanges(view, write);
}

/** Returns the visit that a clinic check-in opens, or the charges of a finished booking. */
function listStatusEffects(
  view: RecordView,
  booking: Booking,
  shownPrices: ShownPrices,
  context: ReducerContext,
): RecordChange[] {
  const { createdAt } = context;
  const pet = view.get('pet', booking.petId);
  if (!pet) return [];

  const prices = readBookingPrices(view, booking, shownPrices);
  if (booking.status === 'done') {
    const businessDate = getWriteDate(view, booking, context);
    const completion = { customerId: pet.customerId, businessDate, createdAt };
    return buildBookingCharges(booking, prices, completion)
      .filter((charge) => !view.get('charge', charge.id))
      .map((charge) => upsertRecord('charge', charge));
  }

  const visitId = getBookingVisitId(booking.id);
  const isClinicCheckIn = booking.type === 'clinic' && booking.status === 'checked_in';
  if (!isClinicCheckIn || view.get('visit', visitId)) return [];

  const { visit, charges } = buildOpenedVisit({
    id: visitId,
    branchId: booking.branchId,
    bookingId: booking.id,
    doctorId: booking.staffId,
    pet,
    service: prices.service,
    timeZone: getTimeZone(view, booking),
    createdAt,
  });
  return [upsertRecord('visit', visit), ...charges.map((charge) => upsertRecord('charge', charge))];
}

/** Sets the status without checking the transition: for a clinic booking that follows its visit. */
export function changeBookingStatus(
  view: RecordView,
  bookingId: string,
  status: BookingStatus,
): RecordChange[] {
  const previous = view.get('booking', bookingId);
  if (!previous || previous.status === status) return [];

  const booking = { ...previous, status };
  const today = getDatePart(booking.start);
  return listFlaggedChanges(view, { booking, previous, today, isNewlyPlaced: false });
}

export const bookingReducers = {
  'booking.create': (view, payload, context) => {
    if (view.get('booking', payload.id)) return [];

    const booking = buildBooking(payload, context.offlineCreated);
    if (!context.offlineCreated) assertBookable(view, booking, null);
    const today = getWriteDate(view, booking, context);
    return saveBooking(view, { booking, previous: null, today, isNewlyPlaced: true }, context);
  },

  'booking.update': (view, changes, context) => {
    const previous = view.get('booking', changes.id);
    if (!previous) return [];

    const today = getWriteDate(view, previous, context);
    const booking = applyBookingChanges(previous, changes, today);
    if (!context.offlineCreated) assertBookable(view, booking, previous);
    const isNewlyPlaced = isPlacementChanged(previous, booking);
    return saveBooking(view, { booking, previous, today, isNewlyPlaced }, context);
  },

  'booking.setStatus': (view, change, context) => {
    const previous = view.get('booking', change.id);
    if (!previous) return [];

    const now = toWallClockTime(new Date(context.createdAt), getTimeZone(view, previous));
    const booking = applyStatusChange(previous, change, { ...context, now });
    if (!booking) return [];

    const isNewlyPlaced = needsConflictCheck(previous, booking);
    return [
      ...saveBooking(view, { booking, previous, today: getDatePart(now), isNewlyPlaced }, context),
      ...listStatusEffects(view, booking, change, context),
    ];
  },
} satisfies Partial<Reducers>;
