import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { selectBookingsInRange } from '@/components/bookings/bookingSelection';
import { Card, SectionHeader, SegmentedBar, Text } from '@/components/ui';
import { useToday } from '@/contexts/useToday';
import { bookingStatusColors } from '@/theme';

import { useBranchRecords, type HomeScope } from './useBranchRecords';

const STATUS_ORDER = [
  'done',
  'in_service',
  'checked_in',
  'booked',
  'no_show',
  'cancelled',
] as const;

export function BookingsCard({ branchIds }: HomeScope): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const bookings = selectBookingsInRange(
    useBranchRecords('booking', branchIds),
    { from: today, to: today },
    today,
  );
  const statusCounts = STATUS_ORDER.map((status) => ({
    status,
    count: bookings.filter((booking) => booking.status === status).length,
  })).filter(({ count }) => count > 0);
  const summary = statusCounts
    .map(({ status, count }) => `${count} ${t(`common.bookingStatuses.${status}`).toLowerCase()}`)
    .join(' · ');

  return (
    <Card gap="sm">
      <SectionHeader
        title={t('dashboard.bookings.title', { count: bookings.length })}
        action={{
          label: t('dashboard.bookings.calendar'),
          onPress: () => navigation.navigate('Bookings'),
        }}
      />
      <SegmentedBar
        segments={statusCounts.map(({ status, count }) => ({
          value: count,
          color: bookingStatusColors[status],
        }))}
      />
      <Text variant="caption" tone="muted">
        {summary || t('dashboard.bookings.none')}
      </Text>
    </Card>
  );
}
