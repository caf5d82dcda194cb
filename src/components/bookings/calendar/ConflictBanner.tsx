import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Booking } from '@/api/types';
import { Banner } from '@/components/ui';
import { useSession } from '@/contexts/SessionContext';
import { useRecordsBy } from '@/sync/hooks';

import { compareByStart } from '../bookingSelection';

/** Counts the branch's flagged bookings on any date, and opens the earliest. */
export function ConflictBanner({
  onOpen,
}: {
  onOpen: (booking: Booking) => void;
}): ReactElement | null {
  const { t } = useTranslation();
  const { branch, can } = useSession();
  const flaggedBookings = useRecordsBy('booking', 'branchId', branch.id)
    .filter((booking) => booking.hasConflict)
    .sort(compareByStart);
  const [firstBooking] = flaggedBookings;
  if (!firstBooking || !can('manageBookings')) return null;

  return (
    <Banner
      tone="error"
      icon="warning-outline"
      message={t('bookings.calendar.conflicts', { count: flaggedBookings.length })}
      onPress={() => onOpen(firstBooking)}
    />
  );
}
