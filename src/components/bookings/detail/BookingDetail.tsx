import { isActiveBooking } from '@domain/bookings/bookingStatus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useBookingQuery } from '@/api/bookings';
import { ErrorState, IconButton, Screen, SkeletonCard } from '@/components/ui';
import { useSession } from '@/contexts/SessionContext';
import { useRecord } from '@/sync/hooks';

import { BookingBill } from './BookingBill';
import { BookingFacts } from './BookingFacts';
import { BookingFooter } from './BookingFooter';
import { BookingPetCard } from './BookingPetCard';
import { BookingWarnings } from './BookingWarnings';
import { CancellationButtons } from './CancellationButtons';

interface BookingDetailProps {
  bookingId: string;
  /** Given when it is a side panel of the calendar. */
  onClose?: () => void;
}

export function BookingDetail({ bookingId, onClose }: BookingDetailProps): ReactElement {
  const { t } = useTranslation();
  const { can } = useSession();
  const localBooking = useRecord('booking', bookingId);
  const query = useBookingQuery(bookingId, !localBooking);
  const booking = localBooking ?? query.data;
  const closeButton = onClose && (
    <IconButton icon="close" label={t('common.close')} onPress={onClose} />
  );

  if (!booking) {
    return (
      <Screen title={t('bookings.detail.title.unknown')} width="form" actions={closeButton}>
        {query.error ? (
          <ErrorState error={query.error} onRetry={query.refetch} />
        ) : (
          <SkeletonCard />
        )}
      </Screen>
    );
  }

  const hasActions = isActiveBooking(booking) || can('manageBookings');
  return (
    <Screen
      title={t(`bookings.detail.title.${booking.type}`)}
      width="form"
      actions={closeButton}
      footer={hasActions ? <BookingFooter booking={booking} /> : null}
    >
      <BookingWarnings booking={booking} />
      <BookingPetCard petId={booking.petId} />
      <BookingFacts booking={booking} />
      <BookingBill booking={booking} />
      <CancellationButtons booking={booking} />
    </Screen>
  );
}
