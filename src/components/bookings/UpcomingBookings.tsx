import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Booking } from '@/api/types';
import { Button, ListCard, SectionHeader, Stack } from '@/components/ui';

import { BookingRow } from './BookingRow';

const PAGE_SIZE = 5;

/** Lists the result of `useUpcomingBookings` under a heading; shows nothing when it is empty. */
export function UpcomingBookings({ bookings }: { bookings: Booking[] }): ReactElement | null {
  const { t } = useTranslation();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  if (bookings.length === 0) return null;

  return (
    <Stack gap="sm">
      <SectionHeader title={t('bookings.upcoming', { count: bookings.length })} />
      <ListCard>
        {bookings.slice(0, visibleCount).map((booking) => (
          <BookingRow key={booking.id} booking={booking} showDate />
        ))}
      </ListCard>
      {bookings.length > visibleCount && (
        <Button
          variant="ghost"
          label={t('common.showMore')}
          onPress={() => setVisibleCount(visibleCount * 2)}
        />
      )}
    </Stack>
  );
}
