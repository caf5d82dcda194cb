import { getDatePart } from '@domain/dates';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';

import type { Booking } from '@/api/types';
import { Badge, ListRow } from '@/components/ui';
import { useFormat } from '@/i18n';
import { joinDetails } from '@/i18n/joinDetails';
import { serviceCategoryTones } from '@/theme';

import { BOOKING_TYPE_ICONS } from './bookingIcons';
import { BookingStatusBadge } from './BookingStatusBadge';
import { useBookingText } from './useBookingText';

interface BookingRowProps {
  booking: Booking;
  showDate?: boolean;
  showAlerts?: boolean;
  /** Replaces the status badge, such as a BookingActionButton. */
  action?: ReactNode;
  /** Opens the booking's screen by default. */
  onPress?: () => void;
}

export function BookingRow({
  booking,
  showDate,
  showAlerts,
  action,
  onPress,
}: BookingRowProps): ReactElement {
  const navigation = useNavigation();
  const format = useFormat();
  const { pet, petName, period, summary, resourceName } = useBookingText(booking);
  const hasDate = showDate && booking.type !== 'hotel';
  const date = hasDate ? format.date(getDatePart(booking.start), 'weekdayDayMonth') : '';
  const subtitle = [
    [date, period].filter(Boolean).join(', '),
    joinDetails([summary, resourceName]),
  ].join('\n');

  return (
    <ListRow
      title={petName}
      subtitle={subtitle}
      icon={BOOKING_TYPE_ICONS[booking.type]}
      tone={serviceCategoryTones[booking.type]}
      trailing={action ? null : <BookingStatusBadge booking={booking} />}
      action={action}
      chevron={false}
      onPress={onPress ?? (() => navigation.navigate('BookingDetail', { bookingId: booking.id }))}
    >
      {action && booking.hasConflict ? <BookingStatusBadge booking={booking} /> : null}
      {showAlerts && pet?.alerts ? (
        <Badge tone="error" icon="warning-outline" label={pet.alerts} />
      ) : null}
    </ListRow>
  );
}
