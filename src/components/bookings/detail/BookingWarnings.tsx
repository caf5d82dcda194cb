import { findBookingConflict } from '@domain/bookings/bookingConflicts';
import { hasArrived } from '@domain/bookings/bookingStatus';
import { getDatePart } from '@domain/dates';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Booking } from '@/api/types';
import { Banner, Field, ListCard } from '@/components/ui';
import { useToday } from '@/contexts/useToday';
import { useFormat } from '@/i18n';
import { readSchedule } from '@/sync/localSchedule';

import { BookingRow } from '../BookingRow';
import { useScheduleView } from '../useScheduleView';

/** A double booking with the other bookings involved, and a guest who should have left. */
export function BookingWarnings({ booking }: { booking: Booking }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const view = useScheduleView();
  const conflict = booking.hasConflict
    ? findBookingConflict(booking, readSchedule(view, booking, today))
    : null;
  const otherBookings = (conflict?.bookingIds ?? []).flatMap((id) => view.get('booking', id) ?? []);
  const endDate = getDatePart(booking.end);

  return (
    <>
      {booking.hasConflict && (
        <Banner
          tone="error"
          icon="warning-outline"
          title={t('bookings.doubleBooked')}
          message={t('bookings.detail.conflictMessage')}
        />
      )}
      {otherBookings.length > 0 && (
        <Field label={t('bookings.detail.conflictsWith')}>
          <ListCard>
            {otherBookings.map((other) => (
              <BookingRow key={other.id} booking={other} />
            ))}
          </ListCard>
        </Field>
      )}
      {booking.type === 'hotel' && hasArrived(booking) && endDate < today && (
        <Banner
          tone="warning"
          message={t('bookings.detail.overdue', { date: format.date(endDate, 'weekdayDayMonth') })}
        />
      )}
    </>
  );
}
