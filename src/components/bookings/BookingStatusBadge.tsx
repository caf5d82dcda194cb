import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Booking } from '@/api/types';
import { Badge } from '@/components/ui';
import { bookingStatusTones } from '@/theme';

export function BookingStatusBadge({ booking }: { booking: Booking }): ReactElement {
  const { t } = useTranslation();
  if (booking.hasConflict) {
    return <Badge tone="error" icon="warning-outline" label={t('bookings.doubleBooked')} />;
  }
  return (
    <Badge
      tone={bookingStatusTones[booking.status]}
      label={t(`common.bookingStatuses.${booking.status}`)}
    />
  );
}
