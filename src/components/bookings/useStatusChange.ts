import { applyStatusChange, needsConflictCheck } from '@domain/bookings/bookingChanges';
import { getDatePart, toWallClockTime } from '@domain/dates';
import type { PayloadOf } from '@domain/mutations';

import type { Booking } from '@/api/types';
import { useSession } from '@/contexts/SessionContext';
import { useRecordView, useSyncActions } from '@/sync/hooks';
import { assertNoConflict, readBookingPrices } from '@/sync/localSchedule';

export type StatusChange = Pick<PayloadOf<'booking.setStatus'>, 'status' | 'checkOutDate'>;

/** Returns the function that changes a booking's status, at the prices that this device shows. */
export function useStatusChange(booking: Booking): (change: StatusChange) => Promise<void> {
  const view = useRecordView();
  const { branch } = useSession();
  const { enqueueMutation, submitMutation, getNow } = useSyncActions();

  return async (change) => {
    const { service, rooms } = readBookingPrices(view, booking);
    const payload = {
      ...change,
      id: booking.id,
      servicePrice: service?.price,
      dailyRates: rooms.map(({ id, dailyRate }) => ({ roomId: id, dailyRate })),
    };

    const timeZone = (view.get('branch', booking.branchId) ?? branch).timeZone;
    const now = toWallClockTime(getNow(), timeZone);
    const changed = applyStatusChange(booking, payload, { now, offlineCreated: false });
    if (changed && needsConflictCheck(booking, changed)) {
      // The room may be full, which the user must hear now: offline from the local copy.
      assertNoConflict(view, changed, getDatePart(now));
      await submitMutation('booking.setStatus', payload);
    } else {
      await enqueueMutation('booking.setStatus', payload);
    }
  };
}
