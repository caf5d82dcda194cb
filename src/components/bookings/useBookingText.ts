import { countNights } from '@domain/bookings/roomCapacity';
import { getTimePart, type Period } from '@domain/bookings/wallClock';
import { getDatePart } from '@domain/dates';
import { useTranslation } from 'react-i18next';

import type { Booking, Pet } from '@/api/types';
import { useFormat } from '@/i18n';
import { useRecord } from '@/sync/hooks';

export interface BookingText {
  pet: Pet | undefined;
  petName: string;
  /** The service, or the number of nights for a stay. */
  summary: string;
  /** The doctor, groomer or room. */
  resourceName: string;
  /** The hours of an appointment, or the dates of a stay. */
  period: string;
  status: string;
}

export function formatHours({ start, end }: Period): string {
  return `${getTimePart(start)}–${getTimePart(end)}`;
}

export function useStayDatesFormatter(): (period: Period) => string {
  const format = useFormat();
  return ({ start, end }) => {
    const startText = format.date(getDatePart(start), 'dayMonth');
    const endText = format.date(getDatePart(end), 'dayMonth');
    return getDatePart(start) === getDatePart(end) ? startText : `${startText} – ${endText}`;
  };
}

export function useBookingText(booking: Booking): BookingText {
  const { t } = useTranslation();
  const formatStayDates = useStayDatesFormatter();
  const pet = useRecord('pet', booking.petId);
  const service = useRecord('item', booking.serviceId);
  const staff = useRecord('staff', booking.staffId);
  const room = useRecord('room', booking.roomId);
  const isStay = booking.type === 'hotel';

  return {
    pet,
    petName: pet?.name ?? t('bookings.unknownPet'),
    summary: isStay
      ? t('bookings.nights', { count: countNights(booking) })
      : (service?.name ?? t(`common.serviceCategories.${booking.type}`)),
    resourceName: (staff ?? room)?.name ?? '',
    period: isStay ? formatStayDates(booking) : formatHours(booking),
    status: t(`common.bookingStatuses.${booking.status}`),
  };
}
