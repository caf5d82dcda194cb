import { isEditableBooking } from '@domain/bookings/bookingChanges';
import { hasArrived, isActiveBooking } from '@domain/bookings/bookingStatus';
import { getBookingVisitId } from '@domain/clinic/visitOpening';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Booking } from '@/api/types';
import { Button, Row, Stack } from '@/components/ui';
import { useSession } from '@/contexts/SessionContext';

import { BookingActionButton } from '../BookingActionButton';
import { getNextStep } from '../nextStep';

function getEditAction(booking: Booking): 'reschedule' | 'extendStay' | 'change' {
  if (!hasArrived(booking)) return 'reschedule';
  return booking.type === 'hotel' ? 'extendStay' : 'change';
}

export function BookingFooter({ booking }: { booking: Booking }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canBook = useSession().can('manageBookings');
  const { id, type, petId, status } = booking;
  const hasVisit = type === 'clinic' && (hasArrived(booking) || status === 'done');

  return (
    <Row>
      {canBook && isEditableBooking(booking) && (
        <Button
          flex
          variant="secondary"
          label={t(`bookings.detail.${getEditAction(booking)}`)}
          onPress={() => navigation.navigate('BookingForm', { bookingId: id })}
        />
      )}
      {canBook && !isActiveBooking(booking) && (
        <Button
          flex
          variant="secondary"
          label={t('bookings.detail.bookAgain')}
          onPress={() => navigation.navigate('BookingForm', { petId, type })}
        />
      )}
      {hasVisit && (
        <Button
          flex
          label={t('bookings.detail.openVisit')}
          onPress={() => navigation.navigate('Visit', { visitId: getBookingVisitId(id) })}
        />
      )}
      {getNextStep(booking) && (
        <Stack flex>
          <BookingActionButton booking={booking} />
        </Stack>
      )}
    </Row>
  );
}
