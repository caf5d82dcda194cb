import { isActiveBooking, isCancelledOrNoShow } from '@domain/bookings/bookingStatus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Booking } from '@/api/types';
import { GradientCard, Stack, Text } from '@/components/ui';
import { useToday } from '@/contexts/useToday';
import { useFormat } from '@/i18n';

/** `bookings` are the user's own for today. */
export function WorkloadCard({ bookings }: { bookings: Booking[] }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const plannedBookings = bookings.filter((booking) => !isCancelledOrNoShow(booking));
  const remainingCount = plannedBookings.filter(isActiveBooking).length;

  return (
    <GradientCard>
      <Stack gap="none">
        <Text variant="label" weight="regular" tone="muted">
          {format.date(today, 'long')}
        </Text>
        <Text variant="display">
          {t('dashboard.workload.title', { count: plannedBookings.length })}
        </Text>
        <Text variant="label" weight="regular" tone="muted">
          {t('dashboard.workload.progress', {
            done: plannedBookings.length - remainingCount,
            remaining: remainingCount,
          })}
        </Text>
      </Stack>
    </GradientCard>
  );
}
